import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

export function createWeightEntry(user, daysAgo, kg) {
  const instant = subDays(new Date(), daysAgo);
  const params = { date: format(instant, 'yyyy-MM-dd') };
  return user.api.logWeight({ params, body: { kg, loggedAt: instant.toISOString() } });
}
