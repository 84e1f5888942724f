import type { ActivityImport, ImportResult } from '@turnout/domain/imports/activity-import.ts';
import { formatCount } from '@turnout/domain/units/count.ts';
import type { Units } from '@turnout/domain/users/user.ts';
import { listCompactFigures } from '../activities/figures.ts';
import { formatStartTime, getActivityTitle } from '../activities/labels.ts';

export const OUTCOME_LABELS = { saved: 'Added', skipped: 'Already here', failed: 'Not imported' };

export function listOutcomeCounts(job: ActivityImport): { label: string; count: number }[] {
  return [
    { label: OUTCOME_LABELS.saved, count: job.savedCount },
    { label: OUTCOME_LABELS.skipped, count: job.skippedCount },
    { label: OUTCOME_LABELS.failed, count: job.failedCount },
  ];
}

/** "2 added, 1 not imported". */
export function describeOutcome(job: ActivityImport): string {
  return listOutcomeCounts(job)
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => `${formatCount(count)} ${label.toLowerCase()}`)
    .join(', ');
}

export function describeProgress({ processedCount, totalCount }: ActivityImport): string {
  if (totalCount === 0) return 'Waiting to start';
  return `Importing ${formatCount(Math.min(processedCount + 1, totalCount))} of ${formatCount(totalCount)}`;
}

/** Why a file failed, or else which activity it is. Strava names its files by number alone. */
export function describeResult({ outcome, reason, activity }: ImportResult, units: Units): string {
  if (!activity) return reason ?? 'You have since deleted this activity';
  const title = getActivityTitle(activity);
  const [mainFigure] = listCompactFigures(activity, units);
  const subject = outcome === 'skipped' ? `Same time as your ${title.toLowerCase()}` : title;
  return `${[subject, mainFigure?.value].join(' · ')}\n${formatStartTime(activity.startedAt)}`;
}
