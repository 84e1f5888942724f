import type { WeightChange, WeightEntry } from '@turnout/domain/progress/weight.ts';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** The date of `instant` in the device's calendar. */
export function toWeightDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

/** "Today", "Sat 9 Jan", or "9 Jan 2026" in another year. */
export function formatWeightDate(date: string, now: Date): string {
  const day = parseISO(date);
  if (isSameDay(day, now)) return 'Today';
  return format(day, isSameYear(day, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** Applies `changes` by the server's rule, and returns the entries newest first. */
export function applyWeightChanges(entries: WeightEntry[], changes: WeightChange[]): WeightEntry[] {
  const oldestTypedFirst = [...entries, ...changes].sort(
    (a, b) => Date.parse(a.loggedAt) - Date.parse(b.loggedAt),
  );
  const latestByDate = new Map(oldestTypedFirst.map((change) => [change.date, change]));
  return [...latestByDate.values()]
    .filter((change): change is WeightEntry => change.kg !== null)
    .sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
}

/** The `loggedAt` of a new change. It follows the entry that it replaces even if a clock was wrong. */
export function computeLoggedAt(now: Date, replacedEntry: WeightEntry | undefined): string {
  const earliestMs = replacedEntry ? Date.parse(replacedEntry.loggedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}
