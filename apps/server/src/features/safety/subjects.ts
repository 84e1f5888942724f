import type { SharedActivityView } from '@turnout/domain/activities/activity.ts';
import { formatDuration } from '@turnout/domain/activities/format.ts';
import { ApiError } from '@turnout/domain/api/errors.ts';
import type { SubjectKind } from '@turnout/domain/safety/report.ts';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import { canReadThread } from '../../access/threads.ts';
import type { ReadContext } from '../../core/context.ts';
import { loadCommunityView } from '../communities/view.ts';
import { loadEventView } from '../events/view.ts';
import { loadProfile } from '../people/view.ts';
import { loadCommentView } from '../posts/comments.ts';
import { loadPostView } from '../posts/view.ts';
import { listEndedChatMessages } from './ended-chats.ts';

interface SubjectCopy {
  reportedUserId: string | null;
  text: string;
  photoUrl?: string | null;
}

/** Reads the subject as the user sees it, and throws its own `not-found` when they may not. */
export async function copySubject(
  ctx: ReadContext,
  kind: SubjectKind,
  id: string,
): Promise<SubjectCopy> {
  switch (kind) {
    case 'post': {
      const { authorId, text, photoUrl, activity } = await loadPostView(ctx, id);
      const lines = compact([text, activity && describeActivity(activity)]);
      return { reportedUserId: authorId, text: lines.join('\n'), photoUrl };
    }
    case 'comment': {
      const { authorId, text } = await loadCommentView(ctx, id);
      return { reportedUserId: authorId, text };
    }
    case 'message':
      return (await copyEndedChat(ctx, id)) ?? copyMessage(ctx, id);
    case 'event': {
      const { hostId, title, placeLabel, description, photoUrl } = await loadEventView(ctx, id);
      return {
        reportedUserId: hostId,
        text: [title, placeLabel, description].join('\n'),
        photoUrl,
      };
    }
    case 'community': {
      const { ownerId, name, areaLabel, description, photoUrl } = await loadCommunityView(ctx, id);
      return { reportedUserId: ownerId, text: [name, areaLabel, description].join('\n'), photoUrl };
    }
    case 'person': {
      const { displayName, goals, photoUrl } = await loadProfile(ctx, id);
      return { reportedUserId: id, text: [displayName, ...goals].join('\n'), photoUrl };
    }
  }
}

function describeActivity({ type, distanceM, durationSec }: SharedActivityView): string {
  return `(shared activity: ${type}, ${Math.round(distanceM)} m in ${formatDuration(durationSec)})`;
}

/** Ignores blocks, so that a sender cannot prevent the report by blocking its author. */
function copyMessage(ctx: ReadContext, messageId: string): Promise<SubjectCopy> {
  return ctx.db
    .selectFrom('messages')
    .select(['senderId as reportedUserId', 'text', 'photoUrl'])
    .where('id', '=', messageId)
    .where('isDeleted', '=', false)
    .where(canReadThread(ctx.userId, sql.ref('messages.threadId')))
    .executeTakeFirstOrThrow(() => new ApiError('not-found', "This message isn't available"));
}

/** The user can no longer choose one message, so the copy has several. */
async function copyEndedChat(ctx: ReadContext, messageId: string): Promise<SubjectCopy | null> {
  const messages = await listEndedChatMessages(ctx, messageId);
  if (!messages[0]) return null;
  return {
    reportedUserId: messages[0].senderId,
    text: messages.map(({ text, isDeleted }) => (isDeleted ? '(deleted)' : text)).join('\n'),
    photoUrl: messages.findLast((message) => message.photoUrl !== null)?.photoUrl,
  };
}
