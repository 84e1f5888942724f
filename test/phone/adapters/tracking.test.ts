import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { createRecorder } from '@turnout/client/features/tracking/recorder.ts';
import { getRecordedSec } from '@turnout/domain/activities/recording.ts';
import { addOffset } from '@turnout/domain/geo/offset.ts';
import { tracking } from '../../../apps/phone/src/adapters/tracking.ts';
import { deviceLocation } from '../native/location.ts';
import { executeTask, registeredTasks } from '../native/task-manager.ts';

const TASK_NAME = 'record-route';
const SPEED_MPS = 3;
/** A multiple of 5 s, shortly after this process started. */
const START_MS = Math.ceil(Date.now() / 5000) * 5000;
const HOUR_SEC = 3600;

let sessionController;

beforeEach(() => {
  deviceLocation.permission = 'precise';
  jest.useFakeTimers({ now: START_MS });
});

afterEach(() => sessionController.abort());

async function openRecorder() {
  sessionController = new AbortController();
  const session = { userId: 'user', createId: () => 'recording', signal: sessionController.signal };
  const recorder = createRecorder(tracking, session);
  await recorder.restore();
  return recorder;
}

/** Starts a run at `startSec`, and leaves nothing but the task to receive its fixes. */
async function startInBackground(startSec = 0) {
  jest.setSystemTime(START_MS + startSec * 1000);
  await (await openRecorder()).start('run');
  sessionController.abort();
}

/** Delivers one batch with a location for each second of a run due north, as iOS does. */
function deliverLocations(firstSec, lastSec, accuracy = 5) {
  const locations = Array.from({ length: lastSec - firstSec + 1 }, (_value, index) => {
    const timeSec = firstSec + index;
    const { lat, lon } = addOffset(
      { lat: 53.8, lon: -1.55 },
      { eastM: 0, northM: timeSec * SPEED_MPS },
    );
    return {
      coords: { latitude: lat, longitude: lon, accuracy, altitude: 120, altitudeAccuracy: 3 },
      timestamp: START_MS + timeSec * 1000,
    };
  });
  return executeTask(TASK_NAME, { data: { locations } });
}

async function readStoredTimesSec() {
  const fixes = await tracking.recordings.readFixes('recording');
  return fixes.map(({ t }) => (t - START_MS) / 1000);
}

test('late, repeated and overlapping batches are stored once, in order, 5 s apart', async () => {
  await startInBackground();
  jest.setSystemTime(START_MS + 30_000);
  await deliverLocations(20, 30);
  await Promise.all([deliverLocations(0, 9), deliverLocations(0, 9), deliverLocations(10, 24)]);
  expect(await readStoredTimesSec()).toEqual([0, 5, 10, 15, 20, 25, 30]);
});

test('what the task stored with no screen mounted is in the distance when the app opens', async () => {
  await startInBackground();
  jest.setSystemTime(START_MS + 300_000);
  await deliverLocations(200, 300);
  await deliverLocations(0, 199);
  await deliverLocations(100, 199);
  expect((await openRecorder()).store.getState()).toMatchObject({
    recording: { status: 'recording' },
    distanceM: expect.closeTo(300 * SPEED_MPS),
  });
});

test('the altitude of a location is stored', async () => {
  await startInBackground();
  await deliverLocations(0, 0);
  expect(await tracking.recordings.readFixes('recording')).toMatchObject([{ elevationM: 120 }]);
});

test('a cached location from before the start is not stored', async () => {
  await startInBackground();
  await deliverLocations(-10, 0);
  expect(await readStoredTimesSec()).toEqual([0]);
});

test('a location that iOS marks as invalid is not stored', async () => {
  await startInBackground();
  await deliverLocations(0, 0, -1);
  expect(await readStoredTimesSec()).toEqual([]);
});

test('an error with no data does not end the recording', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await startInBackground();
  await executeTask(TASK_NAME, { data: null, error: { code: 0, message: 'Location unknown' } });
  await deliverLocations(5, 5);
  expect(await readStoredTimesSec()).toEqual([5]);
});

test('Pause keeps the task registered and discards its locations', async () => {
  const recorder = await openRecorder();
  await recorder.start('run');
  jest.setSystemTime(START_MS + 7000);
  await recorder.pause();
  await deliverLocations(0, 30);
  expect(await readStoredTimesSec()).toEqual([0, 5]);
});

test('Stop unregisters the task', async () => {
  await startInBackground();
  await (await openRecorder()).stop();
  expect(registeredTasks.has(TASK_NAME)).toBe(false);
});

test('an hour during which the app was killed is not counted, although the task restarts', async () => {
  await startInBackground(-HOUR_SEC);
  await deliverLocations(-HOUR_SEC, -HOUR_SEC + 60);
  jest.setSystemTime(START_MS);
  await deliverLocations(0, 0);

  const { recording } = (await openRecorder()).store.getState();
  expect(recording.status).toBe('interrupted');
  expect(getRecordedSec(recording, Date.now())).toBe(60);
});

test('the task asks for every fix, and keeps running in the background', async () => {
  await startInBackground();
  expect(registeredTasks.get(TASK_NAME)).toMatchObject({
    timeInterval: 5000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: expect.any(Object),
  });
});

test('with location switched off, Start says so and leaves no recording', async () => {
  deviceLocation.areServicesEnabled = false;
  await expect((await openRecorder()).start('run')).rejects.toThrow('Location is switched off');
  expect(await tracking.recordings.readRecording('user')).toBeNull();
});
