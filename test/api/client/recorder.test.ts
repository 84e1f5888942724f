import { activityCommands } from '@turnout/client/features/activities/commands.ts';
import { enqueueRecording } from '@turnout/client/features/tracking/enqueue-recording.ts';
import { createRecorder } from '@turnout/client/features/tracking/recorder.ts';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createDevice } from '../../support/device.ts';
import { startTestServer } from '../../support/test-server.ts';
import { addSession, createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

const START_MS = Date.now();
/** The length of 0.001° of latitude. */
const STEP_M = 111.195;
let user, device, recorder;

beforeEach(async () => {
  setElapsedSec(0);
  user = await createUser(server);
  device = createDevice(server, activityCommands);
  await signIn(user);
  await recorder.start('run');
  await receiveFix(53.8, 0);
});

afterEach(() => {
  device.auth.close();
  vi.useRealTimers();
});

function setElapsedSec(elapsedSec) {
  vi.setSystemTime(START_MS + elapsedSec * 1000);
}

async function signIn(account) {
  await device.signIn(account);
  recorder = createRecorder(device.platform.tracking, device.session);
  await recorder.restore();
}

function receiveFix(lat, elapsedSec) {
  return device.platform.tracking.recordings.receiveFixes([
    { lat, lon: -1.55, t: START_MS + elapsedSec * 1000 },
  ]);
}

async function moveTo(lat, elapsedSec) {
  setElapsedSec(elapsedSec);
  await receiveFix(lat, elapsedSec);
}

async function saveRecording() {
  await recorder.stop();
  const { recording } = recorder.store.getState();
  await enqueueRecording(device.session.outbox, recorder, recording, '');
  await expect.poll(() => device.entries).toEqual([]);
  return device.session.api.getActivity({ params: { id: recording.id } });
}

async function expireSession() {
  await user.api.signOut();
  await expect(device.session.api.getMe()).rejects.toThrow();
}

test('a pause adds neither time nor distance', async () => {
  await moveTo(53.801, 60);
  await recorder.pause();
  await moveTo(53.806, 360);
  setElapsedSec(660);
  await recorder.resume();
  await moveTo(53.811, 660);
  await moveTo(53.812, 720);
  expect(await saveRecording()).toMatchObject({
    distanceM: expect.closeTo(222, 0),
    durationSec: 120,
  });
});

test('a fix taken before a pause counts when it arrives during the pause', async () => {
  setElapsedSec(62);
  await recorder.pause();
  await receiveFix(53.801, 60);
  await expect.poll(() => recorder.store.getState().distanceM).toBeCloseTo(STEP_M);
});

test.each([600, -600])(
  'a device clock that leads the GPS by %d s loses no route',
  async (leadSec) => {
    const moveWithLead = (lat, elapsedSec) => {
      setElapsedSec(elapsedSec + leadSec);
      return receiveFix(lat, elapsedSec);
    };
    await recorder.discard();
    setElapsedSec(leadSec);

    await recorder.start('run');
    await moveWithLead(53.8, 0);
    await moveWithLead(53.801, 60);
    await recorder.pause();
    await moveWithLead(53.806, 180);
    setElapsedSec(300 + leadSec);
    await recorder.resume();
    await moveWithLead(53.811, 300);
    await moveWithLead(53.812, 360);

    expect(await saveRecording()).toMatchObject({
      distanceM: expect.closeTo(2 * STEP_M),
      durationSec: 120,
    });
  },
);

test('a batch that is slow to store is not overtaken by the next one', async () => {
  const { storage } = device.platform;
  const slowRead = Promise.withResolvers();
  vi.spyOn(storage, 'getItem').mockReturnValueOnce(slowRead.promise);
  const deliveries = [moveTo(53.801, 60), moveTo(53.8, 120)];
  setImmediate(() => slowRead.resolve(user.id));
  await Promise.all(deliveries);
  await expect.poll(() => recorder.store.getState().distanceM).toBeCloseTo(2 * STEP_M);
});

test('the saved distance is the one that was on screen', async () => {
  await moveTo(53.8, 120);
  await receiveFix(53.801, 60);
  const { distanceM } = await saveRecording();
  expect(distanceM).toBeCloseTo(2 * STEP_M);
  expect(distanceM).toBe(recorder.store.getState().distanceM);
});

test('changing the type before saving applies its speed limit', async () => {
  await moveTo(53.801, 6);
  await recorder.setType('ride');
  expect((await saveRecording()).distanceM).toBeCloseTo(STEP_M);
});

test('a second Start does not replace the recording', async () => {
  await moveTo(53.801, 60);
  await recorder.start('walk');
  expect(await saveRecording()).toMatchObject({ type: 'run', durationSec: 60 });
});

test('after a crash, the recording ends at its last fix', async () => {
  await moveTo(53.801, 60);
  await device.platform.tracking.gps.stop();
  setElapsedSec(3600);
  await signIn(user);
  expect(recorder.store.getState().recording.status).toBe('interrupted');
  expect(await saveRecording()).toMatchObject({
    distanceM: expect.closeTo(STEP_M),
    durationSec: 60,
  });
});

test('fixes recorded after the system restarted the app in the background are kept', async () => {
  await moveTo(53.801, 60);
  device.platform.tracking.recordings.createdAtMs = START_MS + 300_000;
  await moveTo(53.805, 300);
  await moveTo(53.815, 900);
  await signIn(user);
  expect(await saveRecording()).toMatchObject({
    distanceM: expect.closeTo(11 * STEP_M),
    durationSec: 660,
  });
});

test('a recording continues through an expired session', async () => {
  await expireSession();
  await moveTo(53.801, 60);
  await signIn(await addSession(server, user));
  await moveTo(53.8, 120);
  expect((await saveRecording()).distanceM).toBeCloseTo(2 * STEP_M);
});

test("another user of the device does not get the first one's recording", async () => {
  await expireSession();
  await signIn(await createUser(server));
  expect(recorder.store.getState().recording).toBeNull();
  expect(await device.platform.tracking.gps.isRunning()).toBe(false);
});

test('signing out stops the GPS and deletes the fixes', async () => {
  const { gps, recordings } = device.platform.tracking;
  const { recording } = recorder.store.getState();
  await device.auth.signOut();
  expect(await gps.isRunning()).toBe(false);
  expect(await recordings.readFixes(recording.id)).toEqual([]);
});

test('with no room to store a recording, Start says so and leaves the GPS off', async () => {
  await recorder.discard();
  device.faults.isStorageFull = true;
  await expect(recorder.start('run')).rejects.toThrow('Free some space');
  expect(await device.platform.tracking.gps.isRunning()).toBe(false);
});
