import type { ImportedActivity } from './imported-activity.ts';
import type { StravaRow } from './strava-table.ts';
import type { ByteRange } from './unpack.ts';

export const MAX_ACTIVITY_COUNT = 20_000;
export const TOO_MANY_ACTIVITIES_REASON = `This holds too many activities. The limit is ${MAX_ACTIVITY_COUNT.toLocaleString('en')}.`;

export interface Upload {
  filePath: string;
  fileName: string;
}

/** One unit of an import's work. The same upload always gives the same items in the same order. */
export type ImportItem =
  | { kind: 'file'; name: string; range: ByteRange; stravaRow?: StravaRow }
  | { kind: 'manual'; name: string; stravaRow: StravaRow }
  | Failure;

export interface Failure {
  kind: 'failure';
  name: string;
  reason: string;
}

export type ParsedItem = { kind: 'activity'; name: string; activity: ImportedActivity } | Failure;

export function createFailure(name: string, reason: string): Failure {
  return { kind: 'failure', name, reason };
}
