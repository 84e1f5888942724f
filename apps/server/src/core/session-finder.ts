import DataLoader from 'dataloader';
import { jwtVerify, type CryptoKey } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database.ts';
import { hideFromPlanner, isAnyOf } from '../db/expressions.ts';
import { defineStatement, type Placeholders } from '../db/statement.ts';

export const TOKEN_ALGORITHM = 'HS256';
const MAX_VERIFIED_TOKEN_COUNT = 10_000;

const selectSessions = defineStatement((db, { ids }: Placeholders<{ ids: readonly string[] }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'lastUsedAt', 'homeLat', 'homeLon', 'sharesLocation'])
    .where(isAnyOf('sessions.id', hideFromPlanner(ids, 'uuid[]'))),
);

type Session = Awaited<ReturnType<typeof selectSessions>>[number];

/** Resolves to undefined unless `token` is ours and its session is stored. */
export type SessionFinder = (token: string) => Promise<Session | undefined>;

/**
 * Only the check of a token's signature is cached. Its session is read for every request, so a
 * sign-out takes effect at once in every process. Requests that arrive together share one query.
 */
export function createSessionFinder(db: Database, tokenKey: CryptoKey): SessionFinder {
  const sessionIdsByToken = new LRUCache<string, string>({ max: MAX_VERIFIED_TOKEN_COUNT });
  const sessionLoader = new DataLoader((ids: readonly string[]) => loadSessions(db, ids), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  return async (token) => {
    const sessionId = sessionIdsByToken.get(token) ?? (await readSessionId(token, tokenKey));
    if (sessionId === undefined) return undefined;
    sessionIdsByToken.set(token, sessionId);
    return sessionLoader.load(sessionId);
  };
}

async function readSessionId(token: string, tokenKey: CryptoKey): Promise<string | undefined> {
  try {
    const options = { algorithms: [TOKEN_ALGORITHM], requiredClaims: ['sid'] };
    const { payload } = await jwtVerify<{ sid: string }>(token, tokenKey, options);
    return payload.sid;
  } catch {
    return undefined;
  }
}

async function loadSessions(
  db: Database,
  ids: readonly string[],
): Promise<(Session | undefined)[]> {
  const sessions = await selectSessions(db, { ids });
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  return ids.map((id) => sessionsById.get(id));
}
