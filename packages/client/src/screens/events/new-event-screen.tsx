import { getCommunityPlace } from '@turnout/domain/communities/community.ts';
import { getMainActivity } from '@turnout/domain/interests/activity.ts';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { useSession } from '../../core/session/context.ts';
import { useMe } from '../../core/session/me.ts';
import { EventEditor } from '../../features/events/editor/event-editor.tsx';
import { createDefaultValues } from '../../features/events/editor/form-values.ts';
import { useNow } from '../../ui/hooks/use-now.ts';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';

export function NewEventScreen({ route, navigation }: ScreenProps<'NewEvent'>): ReactElement {
  const [eventId] = useState(useSession().createId);
  const communityId = route.params?.communityId ?? null;
  // Read from the cache only: the form takes its values on mount.
  const { data: community } = useApiQuery(
    'getCommunity',
    { params: { id: communityId ?? '' } },
    { enabled: false },
  );
  const defaultValues = createDefaultValues(useMe(), useNow());
  const communityValues = community && {
    activity: getMainActivity(community),
    place: getCommunityPlace(community),
  };

  return (
    <EventEditor
      header={<ScreenHeader title="New event" />}
      eventId={eventId}
      initialValues={{ ...defaultValues, ...communityValues, communityId }}
      savedFields={null}
      isDraft
      onSaved={() => navigation.replace('EventDetail', { eventId })}
    />
  );
}
