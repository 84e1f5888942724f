import type { NewActivity } from '@turnout/domain/activities/activity.ts';
import { FIX_INTERVAL_MS } from '@turnout/domain/activities/route-points.ts';
import { subDays } from 'date-fns/subDays';
import { createLoopRoute } from '../app/src/loop-route.ts';
import type { SampleUsers } from './accounts.ts';
import { SAMPLE_ACTIVITIES, type SampleActivity } from './fixtures/activities.ts';
import { createSampleId } from './sample-id.ts';

/** The most that a sample runs ahead of or behind its average pace, which makes its splits differ. */
const PACE_VARIATION_MS = 12_000;

/** The dates count back from the first load. */
export async function loadSampleActivities(users: SampleUsers, now: Date): Promise<void> {
  for (const sample of SAMPLE_ACTIVITIES) {
    const { id, api } = users[sample.owner];
    const params = { id: createSampleId(id, `activity ${sample.daysAgo}`) };
    await api.createActivity({ params, body: toNewActivity(sample, now) });
  }
}

function toNewActivity(sample: SampleActivity, now: Date): NewActivity {
  const { type, notes, place, distanceM = 0 } = sample;
  const startMs = subDays(now, sample.daysAgo).setUTCHours(
    sample.hourUtc,
    sample.daysAgo % 60,
    0,
    0,
  );
  const durationSec = sample.durationMinutes * 60;
  const fields = { type, notes, durationSec, startedAt: new Date(startMs).toISOString() };
  if (!place) return { ...fields, distanceM, manual: true };

  const stepCount = (durationSec * 1000) / FIX_INTERVAL_MS;
  const route = createLoopRoute(place, distanceM, stepCount).map((position, index) => {
    const variationMs = PACE_VARIATION_MS * Math.sin((3 * Math.PI * index) / stepCount);
    const hillFraction = Math.sin((2 * Math.PI * index) / stepCount) ** 2;
    return {
      ...position,
      t: Math.round(startMs + index * FIX_INTERVAL_MS + variationMs),
      elevationM: 80 + 35 * hillFraction,
    };
  });
  return { ...fields, route, manual: false };
}
