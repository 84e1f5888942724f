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

/** A host sees the whole register, whatever blocks and privacy settings say. The caller checks who asks. */
export function selectRegister(
  ctx: ReadContext,
  eventId: string,
): SelectQueryBuilder<DB & { register: RegisterRow }, 'register' | 'users', object> {
  // Someone who left keeps their invitation, so they are listed as invited.
  const listedStatus = sql`case when status = 'left' then 'invited' else status end`;
  const register = sql<RegisterRow>`(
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
  const position = cursor ? decodeCursor(cursor, cursorSchema) : [0, 0];
  const rows = await selectRegister(ctx, eventId)
    .select(USER_SUMMARY_COLUMNS)
    .select(['status', 'waitlistPosition', 'checkedIn', 'isWalkIn', 'isNoShow'])
    .select(['isCheckInProposed', 'cardToken', 'statusOrder', 'queueOrder'])
    .where(compareRow(['statusOrder', 'queueOrder'], '>', position))
    .limit(sql.lit(REGISTER_PAGE_SIZE + 1))
    .execute();
  const registrants = rows.map(({ cardToken, ...row }) => ({
    ...row,
    cardDigest: hash('sha256', getCardDigestInput(eventId, cardToken)),
  }));
  return toPage(registrants, (row) => [row.statusOrder, row.queueOrder], REGISTER_PAGE_SIZE);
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
