import type { EventView } from '@turnout/domain/events/event.ts';
import { describeEventPace } from '@turnout/domain/pace/describe.ts';
import {
  compareGroupPace,
  getGroupPace,
  getPacedType,
  NO_EVENT_PACE,
  type GroupPace,
  type PaceComparison,
} from '@turnout/domain/pace/pace.ts';
import Gauge from 'lucide-react-native/icons/gauge';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps, ReactElement } from 'react';
import { useApiQuery } from '../../core/query/hooks.ts';
import { useMe } from '../../core/session/me.ts';
import { IconText } from '../../ui/graphics/icon-text.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Tag } from '../../ui/status/tag.tsx';
import { Text } from '../../ui/text.tsx';

const SOURCE_LABELS: Record<GroupPace['source'], string> = {
  stated: 'The pace stated by the host',
  kept: 'The pace really kept, from linked recordings',
};

const COMPARISON_TAGS: Record<PaceComparison, ComponentProps<typeof Tag>> = {
  faster: { label: 'Faster than your usual', tone: 'warning' },
  similar: { label: 'About your pace', tone: 'accent' },
  slower: { label: 'Slower than your usual' },
};

/** Compares an event's distance and pace with the reader's. Draws nothing if it has neither. */
export function PaceCard({ event }: { event: EventView }): ReactElement | null {
  const { units } = useMe();
  const type = getPacedType(event.activity);
  const { data } = useApiQuery(
    'getEventPace',
    { params: { id: event.id } },
    { enabled: type !== null },
  );
  const pace = data ?? NO_EVENT_PACE;
  const description = type && describeEventPace(type, event, pace, units);
  if (!description) return null;
  const groupPace = getGroupPace(event, pace);
  const { ownPaceSecPerKm } = pace;

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text role="heading" aria-level={2} variant="cardTitle">
          Can I keep up?
        </Text>
        {groupPace && ownPaceSecPerKm !== null && (
          <Tag {...COMPARISON_TAGS[compareGroupPace(groupPace, ownPaceSecPerKm)]} />
        )}
      </Row>
      <Text>{description}</Text>
      <Stack gap="xs">
        {groupPace && <IconText icon={Gauge}>{SOURCE_LABELS[groupPace.source]}</IconText>}
        {data && (
          <IconText icon={Lock}>
            {ownPaceSecPerKm === null
              ? `Record or import a ${type} to compare privately`
              : 'Only you see your pace'}
          </IconText>
        )}
      </Stack>
    </Card>
  );
}
