import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import yauzl from 'yauzl';
import { buildStraightFixes } from './activities.ts';

const POLL_INTERVAL_MS = 10;

/** A straight run at 4 m/s (4:10 /km) on a day of June 2026, with totals that agree with it. */
export function buildRun(distanceM, day = 6) {
  const startMs = Date.UTC(2026, 5, day, 8);
  const route = buildStraightFixes(distanceM, { startMs });
  return { route, totals: { startMs, distanceM, durationSec: distanceM / 4 } };
}

/** Adds one hill of 60 m, with a heart rate that follows it. */
export function addSensorReadings(route) {
  return route.map((point, index) => {
    const effort = Math.sin((Math.PI * index) / (route.length - 1)) ** 2;
    return { ...point, elevationM: 100 + 60 * effort, heartRateBpm: Math.round(130 + 40 * effort) };
  });
}

export async function waitForImport(user, { id }) {
  for (;;) {
    const job = await user.api.getActivityImport({ params: { id } });
    if (job.status !== 'running') return job;
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Resolves with the import once it has ended. */
export async function importFile(user, content, fileName = 'upload') {
  const body = Buffer.from(content);
  return waitForImport(user, await user.api.createActivityImport({ query: { fileName }, body }));
}

export async function listActivityDetails(user) {
  const { items } = await user.api.listActivities();
  return Promise.all(items.map(({ id }) => user.api.getActivity({ params: { id } })));
}

/** The text of each file, by name. */
export async function readZip(bytes) {
  const zip = await yauzl.fromBufferPromise(Buffer.from(bytes));
  const textsByName = {};
  for await (const entry of zip.eachEntry()) {
    textsByName[entry.fileName] = await text(await zip.openReadStreamPromise(entry));
  }
  return textsByName;
}
