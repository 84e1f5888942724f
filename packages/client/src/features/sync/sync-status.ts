import { formatQuantity } from '@turnout/domain/units/count.ts';

export interface SyncState {
  isOnline: boolean;
  /** Entries that have been waiting long enough to mention. */
  waitingCount: number;
  refusedCount: number;
}

/** The text of the banner above every screen, or null when there is nothing to report. */
export function describeSyncState({
  isOnline,
  waitingCount,
  refusedCount,
}: SyncState): string | null {
  const parts: string[] = [];
  if (!isOnline) parts.push("You're offline");
  if (refusedCount > 0) parts.push(`${formatQuantity(refusedCount, 'change')} not sent`);
  else if (waitingCount > 0) parts.push(`${formatQuantity(waitingCount, 'change')} waiting`);
  return parts.length > 0 ? parts.join(' · ') : null;
}
