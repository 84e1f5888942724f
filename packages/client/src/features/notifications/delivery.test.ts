import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { deliverNotifications, scheduleReminders } from './delivery.ts';

const REMINDER = { id: 'reminder', remindAt: '2027-03-01T09:00:00Z' };

beforeEach(() => vi.setSystemTime('2027-03-01T08:00:00Z'));
afterEach(() => vi.useRealTimers());

function createDevice() {
  const storedValues = new Map();
  const pendingIds = new Set();
  const notifications = {
    getPermission: async () => 'granted',
    scheduleReminder: async ({ id }) => pendingIds.add(id),
    cancelReminder: async (id) => pendingIds.delete(id),
    listPendingIds: async () => [...pendingIds],
  };
  const storage = {
    getItem: async (key) => storedValues.get(key),
    setItem: async (key, value) => storedValues.set(key, value),
  };
  return { platform: { notifications }, storage, pendingIds };
}

/** Delivers unread notifications with these ids, and returns the ids that were shown. */
async function deliverIds(device, ids) {
  const shownIds = [];
  const notifications = ids.map((id) => ({ id, isRead: false }));
  await deliverNotifications(device, notifications, async ({ id }) => shownIds.push(id));
  return shownIds;
}

async function createDeviceWithDueReminder() {
  const device = createDevice();
  await deliverIds(device, []);
  await scheduleReminders(device, [REMINDER]);
  vi.setSystemTime('2027-03-01T09:01:00Z');
  return device;
}

test('only notifications that arrive after signing in are shown, oldest first', async () => {
  const device = createDevice();

  expect(await deliverIds(device, ['old'])).toEqual([]);
  expect(await deliverIds(device, ['third', 'second', 'old'])).toEqual(['second', 'third']);
});

test('simultaneous deliveries show a notification once', async () => {
  const device = createDevice();
  await deliverIds(device, []);

  const shownIds = await Promise.all([deliverIds(device, ['new']), deliverIds(device, ['new'])]);

  expect(shownIds.flat()).toEqual(['new']);
});

test("the server's copy of a reminder that the system has shown is not shown", async () => {
  const device = await createDeviceWithDueReminder();
  device.pendingIds.clear();
  await scheduleReminders(device, []);

  expect(await deliverIds(device, [REMINDER.id])).toEqual([]);
});

test("the server's copy replaces a reminder that the system has not shown yet", async () => {
  const device = await createDeviceWithDueReminder();

  expect(await deliverIds(device, [REMINDER.id])).toEqual([REMINDER.id]);
  expect(device.pendingIds.size).toBe(0);
});
