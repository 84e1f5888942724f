/** `Intl` numbers weekdays from 1 for Monday to 7 for Sunday. */
const MONDAY = 1;
const SUNDAY = 7;

export function getFirstWeekday(): number {
  // Firefox has no `getWeekInfo`.
  const locale: Partial<Intl.Locale> & { getWeekInfo?: () => { firstDay: number } } =
    new Intl.Locale(navigator.language);
  const firstDay = locale.getWeekInfo?.().firstDay ?? MONDAY;
  return firstDay === SUNDAY ? 0 : firstDay;
}
