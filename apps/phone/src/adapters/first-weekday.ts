import { getCalendars, Weekday } from 'expo-localization';

export function getFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}
