import { hash } from 'node:crypto';
import type { Page } from '@turnout/domain/api/page.ts';
import type { RegistrationState } from '@turnout/domain/events/registration.ts';
import {
  getCardDigestInput,
  REGISTER_STATUSES,
  type Registrant,
} from '@turnout/domain/hosting/register.ts';
import type { UserSummary } from '@turnout/domain/users/user.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, toPage } from '../../core/paging.ts';
import { compareRow } from '../../db/expressions.ts';
import type { DB } from '../../db/tables.ts';
import { findHostedEvent } from '../events/locks.ts';
import { loadRegistrationStates } from '../events/registration-view.ts';
import { USER_SUMMARY_COLUMNS } from '../users/view.ts';

/** Above the largest capacity, so the first page, which devices store, has everyone who is going. */
const REGISTER_PAGE_SIZE = 1000;

const cursorSchema = z.tuple([z.int32(), z.int()]);

interface RegisterRow extends Omit<Registrant, keyof UserSummary | 'cardDigest'> {
  userId: string;
  statusOrder: number;
  queueOrder: number;
}

type RegisterPosition = z.infer<typeof cursorSchema>;

/** A host sees the whole register, whatever blocks and privacy settings say. The caller checks who asks. */
export function selectRegister(
  ctx: ReadContext,
  eventId: string,
  { after = [0, 0], limit = null }: { after?: RegisterPosition; limit?: number | null } = {},
): SelectQueryBuilder<DB & { register: RegisterRow }, 'register' | 'users', object> {
  // Someone who left keeps their invitation, so they are listed as invited.
  const listedStatus = sql`case when status = 'left' then 'invited' else status end`;
  const registrations = sql<RegisterRow>`(
    select user_id, checked_in, is_walk_in, is_no_show, queue_order,
      status = 'going' and not checked_in and user_id in (
        select user_id from activity_links where event_id = ${eventId} and not is_reviewed
      ) as is_check_in_proposed,
      ${listedStatus} as status,
      array_position(${REGISTER_STATUSES}::registration_status[], ${listedStatus}) as status_order,
      case when status = 'waitlist'
        then row_number() over (partition by status order by queue_order) end as waitlist_position
    from registrations
    where event_id = ${eventId} and (status <> 'left' or is_invited)
  )`;
  // Sorted before the join, so that only the page's users are read, and each row is sent as it is ready.
  const register = ctx.db
    .selectFrom(registrations.as('register'))
    .select(['userId', 'status', 'waitlistPosition', 'statusOrder', 'queueOrder'])
    .select(['checkedIn', 'isWalkIn', 'isNoShow', 'isCheckInProposed'])
    .where(compareRow(['statusOrder', 'queueOrder'], '>', after))
    .orderBy('statusOrder')
    .orderBy('queueOrder')
    .limit(sql.lit(limit));
  return ctx.db
    .selectFrom('users')
    .innerJoin(register.as('register'), 'register.userId', 'users.id')
    .orderBy('statusOrder')
    .orderBy('queueOrder');
}

export async function listRegistrants(
  ctx: ReadContext,
  eventId: string,
  cursor: string | undefined,
): Promise<Page<Registrant>> {
  await findHostedEvent(ctx, eventId);
  const after = cursor ? decodeCursor(cursor, cursorSchema) : undefined;
  const rows = await selectRegister(ctx, eventId, { after, limit: REGISTER_PAGE_SIZE + 1 })
    .select(USER_SUMMARY_COLUMNS)
    .select(['status', 'waitlistPosition', 'checkedIn', 'isWalkIn', 'isNoShow'])
    .select(['isCheckInProposed', 'cardToken', 'statusOrder', 'queueOrder'])
    .execute();
  const page = toPage(rows, (row) => [row.statusOrder, row.queueOrder], REGISTER_PAGE_SIZE);
  const items = page.items.map((row) => ({
    id: row.id,
    displayName: row.displayName,
    photoUrl: row.photoUrl,
    status: row.status,
    waitlistPosition: row.waitlistPosition,
    checkedIn: row.checkedIn,
    isWalkIn: row.isWalkIn,
    isNoShow: row.isNoShow,
    isCheckInProposed: row.isCheckInProposed,
    cardDigest: hash('sha256', getCardDigestInput(eventId, row.cardToken)),
  }));
  return { ...page, items };
}

export async function loadRegistrantState(
  ctx: ReadContext,
  eventId: string,
  userId: string,
): Promise<RegistrationState> {
  await findHostedEvent(ctx, eventId);
  const getState = await loadRegistrationStates(ctx, eventId, [userId]);
  return getState(userId);
}
