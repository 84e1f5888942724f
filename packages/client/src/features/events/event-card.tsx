import { useNavigation } from '@react-navigation/native';
import { appendTimeZone, formatShortStart } from '@turnout/domain/events/event-time.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { canChangeRegistration } from '@turnout/domain/events/lifecycle.ts';
import { ACTIVITY_LABELS } from '@turnout/domain/interests/activity.ts';
import { LEVEL_LABELS } from '@turnout/domain/interests/skill.ts';
import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { isWaitingEntry } from '../../core/outbox/entry.ts';
import { ActionRow } from '../../ui/controls/action-row.tsx';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { useNow } from '../../ui/hooks/use-now.ts';
import { Card } from '../../ui/layout/card.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Tag } from '../../ui/status/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { useActivityStyle } from '../../ui/theme/activity-style.ts';
import { CoverPhoto } from '../photos/cover-photo.tsx';
import { useDistanceText } from '../places/use-distance-text.ts';
import { EntryStatus } from '../sync/entry-status.tsx';
import { UserAvatarStack } from '../users/user-avatar.tsx';
import { JoinButton } from './join-button.tsx';
import { formatAvailability, getStatusTag, VISIBILITY_LABELS } from './labels.ts';
import { useRegistrationEntry } from './use-registration-entry.ts';
import { useSignUpPhase } from './use-sign-up-phase.ts';

interface EventCardProps {
  event: EventView;
  /** False in the community's own list. */
  showsCommunity?: boolean;
}

export function EventCard({ event, showsCommunity = true }: EventCardProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const isWaiting = isWaitingEntry(useRegistrationEntry(event.id));
  const statusTag = isWaiting ? null : getStatusTag(event, now);

  return (
    <Card
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      footer={<EventCardFooter event={event} isOpen={canChangeRegistration(event, now)} />}
    >
      {event.photoUrl ? <CoverPhoto photoUrl={event.photoUrl} /> : null}
      <EventCardHeading event={event} />
      <Row wrap>
        <Tag label={`${ACTIVITY_LABELS[event.activity]} · ${LEVEL_LABELS[event.level]}`} />
        {event.visibility !== 'public' && <Tag label={VISIBILITY_LABELS[event.visibility]} />}
        {statusTag && <Tag {...statusTag} />}
        {showsCommunity && event.communityName !== null && (
          <Tag icon={UsersRound} label={event.communityName} />
        )}
      </Row>
    </Card>
  );
}

export function EventCardHeading({ event }: { event: EventView }): ReactElement {
  const now = useNow();
  const activityStyle = useActivityStyle(event.activity);
  const distanceText = useDistanceText(event);
  const startText = appendTimeZone(formatShortStart(event, now), event);
  const placeText = [splitPlaceLabel(event.placeLabel).name, distanceText]
    .filter(Boolean)
    .join(' · ');

  return (
    <Row gap="md" align="flex-start">
      <ActivityIcon activity={event.activity} />
      <Stack flex>
        <Text variant="detailStrong" style={{ color: activityStyle.solid }}>
          {startText}
        </Text>
        <Text variant="cardTitle" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={2}>
          {placeText}
        </Text>
      </Stack>
    </Row>
  );
}

function EventCardFooter({ event, isOpen }: { event: EventView; isOpen: boolean }): ReactElement {
  const entry = useRegistrationEntry(event.id);
  const availabilityText = formatAvailability(event, useSignUpPhase(event), useNow());
  return (
    <>
      <ActionRow actions={isOpen && <JoinButton event={event} size="compact" />}>
        <Row wrap>
          <UserAvatarStack
            label={`${event.goingCount} going`}
            users={event.attendees}
            totalCount={event.goingCount}
          />
          {isWaitingEntry(entry) ? (
            <EntryStatus entry={entry} />
          ) : (
            <Text variant="detail" color="muted">
              {isOpen ? availabilityText : `${event.goingCount} signed up`}
            </Text>
          )}
        </Row>
      </ActionRow>
      {entry?.refusal ? <EntryStatus entry={entry} /> : null}
    </>
  );
}
