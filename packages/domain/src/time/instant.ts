import { z } from 'zod';

const SUPPORTED_YEAR = /^(19[7-9]|2[01]\d)\d-/;

export const supportedYearCheck = z.regex(SUPPORTED_YEAR, 'Choose a year from 1970 to 2199');

/** An ISO 8601 date and time with `Z` or a UTC offset. */
export const instantSchema = z.iso.datetime({ offset: true }).check(supportedYearCheck);
