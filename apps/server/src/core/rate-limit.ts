import { ApiError } from '@turnout/domain/api/errors.ts';
import type { Duration } from 'date-fns';
import { formatDuration } from 'date-fns/formatDuration';
import { milliseconds } from 'date-fns/milliseconds';
import { memoize } from 'es-toolkit';
import ipaddr from 'ipaddr.js';
import { sql, type RawBuilder } from 'kysely';
import { defineStatement, type Placeholders } from '../db/statement.ts';
import type { SystemContext } from './context.ts';

const IPV6_SUBSCRIBER_PREFIX_LENGTH = 64;

/**
 * A fixed window for each key, which opens at the key's first use. Declare each as a constant, since
 * its statement is cached by identity.
 */
export interface RateLimit {
  /** Unique among all limits. It is stored with each counter. */
  name: string;
  /** What is counted, as a plural noun that users see, such as "photo uploads". */
  label: string;
  maxCount: number;
  window: Duration;
  /** A sentence that tells a refused user what to do. The default is to try again later. */
  advice?: string;
}

/**
 * Adds `cost` to the counter of `key`, or throws `rate-limited` and adds nothing. It is one
 * statement, so it holds under concurrent requests and across processes. In a transaction it rolls
 * back with the rest, so a limit on failed attempts must be consumed before the transaction.
 */
export async function consumeRateLimit(
  ctx: SystemContext,
  limit: RateLimit,
  key: string,
  cost = 1,
): Promise<void> {
  const upsertCounter = getCounterStatement(limit);
  const rows = await upsertCounter(ctx.db, { now: ctx.now, key, cost });
  if (rows.length === 0) throw createRateLimitError(limit);
}

const getCounterStatement = memoize((limit: RateLimit) =>
  defineStatement(
    (_db, { now, key, cost }: Placeholders<{ now: Date; key: string; cost: number }>) =>
      sql`with costs as (select ${key}::text, ${cost}::bigint) ${buildCounterUpsert(limit, now, sql`costs`)}`,
  ),
);

/**
 * Adds each `(key, cost)` row of `costs` to its counter, and returns the keys that stayed within
 * the limit. Rows are locked in key order, against deadlock.
 */
export function buildCounterUpsert(
  limit: RateLimit,
  now: RawBuilder<Date>,
  costs: RawBuilder<unknown>,
): RawBuilder<{ key: string }> {
  const maxCount = sql.lit(limit.maxCount);
  const endsAt = sql`${now}::timestamptz + ${sql.lit(`${milliseconds(limit.window)} milliseconds`)}`;
  const isWindowOpen = sql`counter.window_ends_at > ${now}`;
  const newCount = sql`excluded.used_count + case when ${isWindowOpen} then counter.used_count else 0 end`;
  return sql`
    insert into rate_limit_counters as counter (limit_name, key, used_count, window_ends_at)
    select ${sql.lit(limit.name)}, key, cost, ${endsAt}
    from ${costs} as request (key, cost)
    where cost <= ${maxCount}
    order by key
    on conflict (limit_name, key) do update set
      used_count = ${newCount},
      window_ends_at =
        case when ${isWindowOpen} then counter.window_ends_at else excluded.window_ends_at end
    where ${newCount} <= ${maxCount}
    returning key
  `;
}

/** Takes back one use, for an attempt that was counted before its outcome was known. */
export async function refundRateLimit(
  ctx: SystemContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await ctx.db
    .updateTable('rateLimitCounters')
    .set((eb) => ({ usedCount: eb('usedCount', '-', 1) }))
    .where('limitName', '=', limit.name)
    .where('key', '=', key)
    .where('usedCount', '>', 0)
    .execute();
}

export async function resetRateLimit(
  ctx: SystemContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await ctx.db
    .deleteFrom('rateLimitCounters')
    .where('limitName', '=', limit.name)
    .where('key', '=', key)
    .execute();
}

export async function deleteExpiredRateLimitCounters(ctx: SystemContext): Promise<void> {
  await ctx.db.deleteFrom('rateLimitCounters').where('windowEndsAt', '<=', ctx.now).execute();
}

/** The key of a limit per network. One IPv6 subscriber can use every address of a /64. */
export function toNetworkKey(ipAddress: string): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.IPv6.parse(ipAddress);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  const cidr = `${ipAddress}/${IPV6_SUBSCRIBER_PREFIX_LENGTH}`;
  return ipaddr.IPv6.networkAddressFromCIDR(cidr).toString();
}

export function createRateLimitError({
  label,
  maxCount,
  window,
  advice = 'Try again later.',
}: RateLimit): ApiError {
  return new ApiError(
    'rate-limited',
    `Too many ${label}. The limit is ${maxCount} in ${formatDuration(window)}. ${advice}`,
  );
}
