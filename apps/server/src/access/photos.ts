import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { DB } from '../db/tables.ts';
import { canSeeCommunity } from './communities.ts';
import { canSeeEvent } from './events.ts';
import { canSeePost } from './posts.ts';
import { canReadThread, canSeeMessage } from './threads.ts';
import { isNotBlocked } from './users.ts';

interface PhotoAttachment {
  /** A table whose indexed `photo_url` column references `photos (url)`. */
  table: keyof DB;
  /** Whether `userId` may see the current row of `table`. */
  canSeeRow: (userId: string) => Expression<SqlBool>;
}

/** Everything that a photo can be attached to. Both reading and the sweep follow this list. */
export const PHOTO_ATTACHMENTS: PhotoAttachment[] = [
  { table: 'users', canSeeRow: (userId) => isNotBlocked(userId, 'users.id') },
  {
    table: 'messages',
    canSeeRow: (userId) => sql`
      ${canReadThread(userId, sql.ref('messages.threadId'))}
      and ${canSeeMessage(userId, sql.ref('messages.threadId'))}
    `,
  },
  // A report keeps its photo from the sweep, and shows it to no user.
  { table: 'reports', canSeeRow: () => sql`false` },
  { table: 'posts', canSeeRow: canSeePost },
  { table: 'events', canSeeRow: canSeeEvent },
  { table: 'communities', canSeeRow: canSeeCommunity },
];

/** A condition on `photos`. Nobody can see a photo whose owner has deleted their account. */
export function canSeePhoto(userId: string): RawBuilder<SqlBool> {
  const isAttachedToVisibleRow = hasAttachment(({ canSeeRow }) => canSeeRow(userId));
  return sql`(
    photos.is_stored
    and photos.owner_id is not null
    and (photos.owner_id = ${userId} or ${isAttachedToVisibleRow})
  )`;
}

/** A condition on `photos`. */
export function isPhotoAttached(): RawBuilder<SqlBool> {
  return hasAttachment(() => sql`true`);
}

function hasAttachment(
  getRowCondition: (attachment: PhotoAttachment) => Expression<SqlBool>,
): RawBuilder<SqlBool> {
  const conditions = PHOTO_ATTACHMENTS.map(
    (attachment) => sql`exists (
      select from ${sql.table(attachment.table)}
      where photo_url = photos.url and (${getRowCondition(attachment)})
    )`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}
