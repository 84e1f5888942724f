import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';
import type { SampleUsers } from './accounts.ts';

/** Every third day for a month, and fortnightly for the rest of a year. */
const WEIGHT_DAYS_AGO = [...range(1, 30, 3), ...range(35, 365, 14)];

/** Load it last: it marks what the other sample data earned as celebrated. */
export async function loadSampleProgress(users: SampleUsers, now: Date): Promise<void> {
  const { api } = users.maya;
  if ((await api.listWeights()).items.length > 0) return;
  for (const daysAgo of WEIGHT_DAYS_AGO) {
    const instant = subDays(now, daysAgo);
    const kg = Number((64 + daysAgo / 70 + Math.sin(daysAgo / 2) / 3).toFixed(1));
    await api.logWeight({
      params: { date: format(instant, 'yyyy-MM-dd') },
      body: { kg, loggedAt: instant.toISOString() },
    });
  }
  await Promise.all(Object.values(users).map((user) => user.api.claimCelebrations()));
}
