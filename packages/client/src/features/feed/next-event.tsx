import { useNavigation } from '@react-navigation/native';
import { appendTimeZone, formatShortStart } from '@turnout/domain/events/event-time.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import { ActivityIcon } from '../../ui/activity-icon.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles } from '../../ui/theme.ts';
import { radius, space } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';

/** The soonest event that the user is going to. A cached list can hold ones since left or ended. */
export function useNextEvent(now: Date): EventView | undefined {
  const events = useApiList('listMyEvents', { query: { list: 'going' } }).data?.pages[0]?.items;
  return events?.find(
    (event) => event.registration.status === 'going' && getClosedReason(event, now) === null,
  );
}

export function NextEventCard({ event, now }: { event: EventView; now: Date }): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const startText = appendTimeZone(formatShortStart(event, now), event);

  return (
    <Touchable
      label={`Up next: ${event.title}, ${startText}`}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.card}
    >
      <Row gap="md">
        <ActivityIcon activity={event.activity} isSolid />
        <Stack flex>
          <Text variant="detailStrong" color="accent">
            {`Up next · ${startText}`}
          </Text>
          <Text variant="cardTitle" numberOfLines={1}>
            {event.title}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} color="accent" />
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
}));
