import { buildFixes } from '../../support/activities.ts';
import { executeTask } from '../native/task-manager.ts';

const WAYPOINTS = [
  [0, 0],
  [0, 1000],
];

/** Delivers a run of 1,000 m, which starts now, to the recording task in one batch. */
export function deliverRunLocations() {
  const fixes = buildFixes(WAYPOINTS, { startMs: Date.now() });
  const locations = fixes.map(({ lat, lon, t, accuracy }) => ({
    coords: { latitude: lat, longitude: lon, accuracy },
    timestamp: t,
  }));
  return executeTask('record-route', { data: { locations } });
}
