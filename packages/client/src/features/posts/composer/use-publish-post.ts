import type { SharedActivityView } from '@turnout/domain/activities/activity.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { postViewSchema, type PostView } from '@turnout/domain/posts/post.ts';
import type { SubmitOutcome } from '../../../core/outbox/outcome-waiters.ts';
import { getQueryKey } from '../../../core/query/cache.ts';
import { useSession } from '../../../core/session/context.ts';
import { useMe } from '../../../core/session/me.ts';
import { getNow } from '../../../platform/clock.ts';
import { saveUnsentPhoto } from '../../photos/upload.ts';
import { useMyCommunities } from '../../users/my-communities.ts';
import { createPostCommand } from '../commands.ts';
import type { PostFormValues } from './form-options.ts';

type PublishPost = (
  values: PostFormValues,
  activity: SharedActivityView | null,
) => Promise<SubmitOutcome>;

/** Returns a function that queues a post, with the preview that lists draw until it is sent. */
export function usePublishPost(): PublishPost {
  const session = useSession();
  const me = useMe();
  const communities = useMyCommunities();

  function findCachedEvent(id: string): EventView | null {
    return (
      session.queryClient.getQueryData<EventView>(getQueryKey('getEvent', { params: { id } })) ??
      null
    );
  }

  return async (values, activity) => {
    const fields = {
      ...values,
      text: values.text.trim(),
      photoUrl: values.photoUrl && (await saveUnsentPhoto(session, values.photoUrl)),
    };
    const post: PostView = {
      ...fields,
      id: session.createId(),
      authorId: me.id,
      author: me,
      community: communities.find(({ id }) => id === fields.communityId) ?? null,
      event: fields.eventId ? findCachedEvent(fields.eventId) : null,
      activity,
      cheerCount: 0,
      commentCount: 0,
      hasCheered: false,
      createdAt: getNow().toISOString(),
    };
    // Parsing drops the fields of the author, community and event that a post does not show.
    const preview = postViewSchema.parse(post);
    return session.outbox.submit(createPostCommand, { ...fields, preview });
  };
}
