import { enqueueRecording } from '@turnout/client/features/tracking/enqueue-recording.ts';
import { createRecorder } from '@turnout/client/features/tracking/recorder.ts';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { sendOutbox } from '../../stored-data/phone.ts';
import { readSnapshots, restorePhone, restoreServer } from '../../stored-data/snapshot.ts';

describe.each(readSnapshots())('a phone that is updated from release $version', (snapshot) => {
  const { expected } = snapshot;
  let server, phone;
  beforeAll(async () => {
    server = await restoreServer(snapshot);
  });
  beforeEach(async () => {
    phone = await restorePhone(server, snapshot);
  });
  afterEach(() => phone.auth.close());
  afterAll(() => server.close());

  test('stays signed in while offline', () => {
    expect(phone.session.userId).toBe(expected.userId);
  });

  test('loads every outbox entry, in order', () => {
    expect(phone.entries.map(({ type }) => type)).toEqual(expected.commandTypes);
  });

  test('describes every outbox entry', () => {
    for (const { command, payload } of phone.entries) {
      expect(command.describe(payload)).not.toContain('undefined');
    }
  });

  test('sends every outbox entry with all its fields', async () => {
    await sendOutbox(phone);

    for (const { request, body } of expected.writes) {
      expect(phone.acceptedWrites).toContainEqual({ request, body: expect.objectContaining(body) });
    }
  });

  test('saves the whole interrupted recording', async () => {
    const { outbox, api } = phone.session;
    const { type, distanceM, durationSec, pointCount } = expected.recording;
    for (const entry of phone.entries) await outbox.discardEntry(entry);
    const recorder = createRecorder(phone.platform.tracking, phone.session);
    await recorder.restore();
    const { recording } = recorder.store.getState();

    await enqueueRecording(outbox, recorder, recording, '');
    await sendOutbox(phone);

    const activity = await api.getActivity({ params: { id: recording.id } });
    expect(activity).toMatchObject({ type, durationSec, distanceM: expect.closeTo(distanceM, 0) });
    expect(activity.route).toHaveLength(pointCount);
  });
});
