import type { MilestoneView } from '@turnout/domain/achievements/milestones.ts';
import { MILESTONES } from '@turnout/domain/achievements/targets.ts';
import { formatDistance } from '@turnout/domain/units/distance.ts';
import type { Units } from '@turnout/domain/users/user.ts';
import { format } from 'date-fns/format';
import { partition } from 'es-toolkit/array/partition';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../core/query/hooks.ts';
import { useMe } from '../../core/session/me.ts';
import { Medal } from '../../ui/graphics/medal.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { ScrollArea } from '../../ui/layout/scroll-area.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { QueryView } from '../../ui/query/query-view.tsx';
import { ProgressBar } from '../../ui/status/progress-bar.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme/tokens.ts';
import { PersonalBestsSection } from '../activities/best-times-section.tsx';
import { ACHIEVEMENT_STYLES, getAchievementTitle } from './labels.ts';

export function MilestonesTab(): ReactElement {
  const query = useApiQuery('listMilestones', {});
  return (
    <ScrollArea>
      <Stack gap="xl" padding="lg">
        <PersonalBestsSection />
        <QueryView query={query} skeleton={<RowsSkeleton />}>
          {({ items }) => {
            const [earned, unearned] = partition(items, ({ earnedAt }) => earnedAt !== null);
            const nearestFirst = unearned.sort((a, b) => getFraction(b) - getFraction(a));
            return (
              <>
                <MilestoneSection title="Earned" milestones={earned} />
                <MilestoneSection title="Up next" milestones={nearestFirst} />
              </>
            );
          }}
        </QueryView>
      </Stack>
    </ScrollArea>
  );
}

interface MilestoneSectionProps {
  title: string;
  milestones: MilestoneView[];
}

function MilestoneSection({ title, milestones }: MilestoneSectionProps): ReactElement | null {
  if (milestones.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {milestones.map((milestone) => (
          <MilestoneRow key={milestone.code} milestone={milestone} />
        ))}
      </RowGroup>
    </Section>
  );
}

function MilestoneRow({ milestone }: { milestone: MilestoneView }): ReactElement {
  const { units } = useMe();
  const { code, value, earnedAt } = milestone;
  const title = getAchievementTitle(code, units);
  return (
    <Row gap="md" style={{ paddingVertical: space.md }}>
      <Medal {...ACHIEVEMENT_STYLES[code]} isEarned={earnedAt !== null} />
      <Stack flex gap="xs">
        <Text variant="bodyStrong">{title}</Text>
        {!earnedAt && <ProgressBar label={title} value={value} max={MILESTONES[code].target} />}
        <Text variant="detail" color="muted">
          {earnedAt ? format(earnedAt, 'd MMMM yyyy') : describeRemainder(milestone, units)}
        </Text>
      </Stack>
    </Row>
  );
}

function getFraction({ code, value }: MilestoneView): number {
  return value / MILESTONES[code].target;
}

function describeRemainder({ code, value }: MilestoneView, units: Units): string {
  const { metric, target } = MILESTONES[code];
  if (code === 'first-activity') return 'Record an activity or add a workout';
  if (code === 'first-hosted-event') return 'Publish an event';
  if (metric === 'totalDistanceM') return `${formatDistance(target - value, units)} to go`;
  return `${value} of ${target}`;
}
