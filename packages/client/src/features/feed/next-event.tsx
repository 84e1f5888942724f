import { useNavigation } from '@react-navigation/native';
import { appendTimeZone, formatShortStart } from '@turnout/domain/events/event-time.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { getClosedReason, hasStarted } from '@turnout/domain/events/lifecycle.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useApiList } from '../../core/query/hooks.ts';
import { Touchable } from '../../ui/controls/touchable.tsx';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { Icon } from '../../ui/graphics/icon.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useActivityStyle } from '../../ui/theme/activity-style.ts';
import { radius, space } from '../../ui/theme/tokens.ts';

/** The soonest event that the user is going to. A cached list can hold ones since left or ended. */
export function useNextEvent(now: Date): EventView | undefined {
  const events = useApiList('listMyEvents', { query: { list: 'going' } }).data?.pages[0]?.items;
  return events?.find(
    (event) => event.registration.status === 'going' && getClosedReason(event, now) === null,
  );
}

export function NextEventCard({ event, now }: { event: EventView; now: Date }): ReactElement {
  const navigation = useNavigation();
  const { solid, tint } = useActivityStyle(event.activity);
  const phaseLabel = hasStarted(event, now) ? 'On now' : 'Up next';
  const caption = `${phaseLabel} · ${appendTimeZone(formatShortStart(event, now), event)}`;

  return (
    <Touchable
      label={`${caption}, ${event.title}`}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={[styles.card, { backgroundColor: tint }]}
    >
      <Row gap="md">
        <ActivityIcon activity={event.activity} isSolid />
        <Stack flex>
          <Text variant="detailStrong" style={{ color: solid }}>
            {caption}
          </Text>
          <Text variant="cardTitle" numberOfLines={1}>
            {event.title}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} color="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.card },
});
