import type { TimeZoneOption } from '@turnout/domain/events/endpoints.ts';
import { once } from 'es-toolkit';

/** Served to the app because Hermes cannot list time zones. */
export const listTimeZones = once((): TimeZoneOption[] =>
  Intl.supportedValuesOf('timeZone').map((id) => ({ id, name: getGenericName(id) })),
);

function getGenericName(timeZone: string): string {
  const formatter = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' });
  return formatter.formatToParts().find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}
