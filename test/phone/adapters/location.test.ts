import { expect, test } from '@jest/globals';
import { location } from '../../../apps/phone/src/adapters/location.ts';
import { deviceLocation } from '../native/location.ts';

const LEEDS = { lat: 53.8, lon: -1.55 };
const YORK = { lat: 53.96, lon: -1.08 };

test.each(['undetermined', 'denied', 'approximate', 'precise'])(
  'reports the permission as %s',
  async (permission) => {
    deviceLocation.permission = permission;
    expect(await location.getPermission()).toBe(permission);
  },
);

test('reports an expired one-time grant as undetermined, so that the app prompts again', async () => {
  deviceLocation.permission = 'expired';
  expect(await location.getPermission()).toBe('undetermined');
});

test.each(['denied', 'approximate', 'precise'])('returns the prompt answer %s', async (answer) => {
  deviceLocation.promptAnswer = answer;
  expect(await location.requestPermission()).toBe(answer);
});

test('uses a cached position that is a minute old', async () => {
  const cachedPosition = { ...YORK, ageMs: 60_000 };
  Object.assign(deviceLocation, { permission: 'approximate', position: LEEDS, cachedPosition });
  expect(await location.getPosition()).toEqual(YORK);
});

test('takes a new fix when the cached position is an hour old', async () => {
  const cachedPosition = { ...YORK, ageMs: 3_600_000 };
  Object.assign(deviceLocation, { permission: 'precise', position: LEEDS, cachedPosition });
  expect(await location.getPosition()).toEqual(LEEDS);
});

test.each([
  { name: 'the permission is undetermined', state: { permission: 'undetermined' } },
  { name: 'the permission is denied', state: { permission: 'denied' } },
  { name: 'location services are off', state: { areServicesEnabled: false } },
  { name: 'there is no fix', state: { position: null } },
])('returns no position, without prompting, when $name', async ({ state }) => {
  Object.assign(deviceLocation, { permission: 'precise', position: LEEDS }, state);
  expect(await location.getPosition()).toBeNull();
  expect(deviceLocation.promptCount).toBe(0);
});
