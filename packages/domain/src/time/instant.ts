import { z } from 'zod';

const SUPPORTED_YEAR = /^(19[7-9]|2[01]\d)\d-/;
/** PostgreSQL refuses an offset of 16 hours or more, and a very long fraction of a second. */
const SUPPORTED_TIME = /T[\d:]+(\.\d{1,9})?(Z|[+-](0\d|1[0-5]):\d\d)$/;

export const supportedYearCheck = z.regex(SUPPORTED_YEAR, 'Choose a year from 1970 to 2199');

/** An ISO 8601 date and time with `Z` or a UTC offset. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .check(supportedYearCheck)
  .regex(SUPPORTED_TIME, 'A time needs a UTC offset under 16 hours, and at most 9 decimals');
