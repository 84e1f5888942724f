import type { Origin } from '@turnout/domain/users/origin.ts';
import type { Database } from '../db/database.ts';
import type { Services } from './services.ts';

/** The context of work that no signed-in user started: public routes, jobs and commands. */
export interface SystemContext {
  /** The pool, or the open transaction in a write context. */
  db: Database;
  /** Read once from the clock. SQL receives it as a parameter and never calls `now()`. */
  now: Date;
  services: Services;
}

export interface Viewer {
  userId: string;
  sessionId: string;
  /** Null before onboarding when the request carries no position. */
  origin: Origin | null;
}

export interface InTransaction {
  /** Registers a side effect that must not happen if the transaction rolls back. */
  runAfterCommit: (callback: () => void) => void;
}

export type ReadContext = SystemContext & Viewer;
export type WriteContext = ReadContext & InTransaction;
export type SystemWriteContext = SystemContext & InTransaction;

export function createSystemContext(services: Services): SystemContext {
  return { db: services.db, now: services.clock.getNow(), services };
}
