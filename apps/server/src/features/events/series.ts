import { ApiError } from '@turnout/domain/api/errors.ts';
import { formatStart, type Schedule } from '@turnout/domain/events/schedule.ts';
import { mapValues } from 'es-toolkit';

/**
 * Applies a change to the other dates of a series, in order. A refusal names the date that caused
 * it, and rolls the transaction back, so no date is saved.
 */
export async function applyToDates<EventDate extends Schedule, Result>(
  dates: EventDate[],
  applyChange: (date: EventDate) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const date of dates) {
    try {
      results.push(await applyChange(date));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const appendDate = (message: string): string => `${message} (${formatStart(date)})`;
      throw new ApiError(
        error.code,
        appendDate(error.message),
        mapValues(error.fields ?? {}, appendDate),
      );
    }
  }
  return results;
}
