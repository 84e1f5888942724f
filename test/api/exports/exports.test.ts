import { toPhotoId } from '@turnout/domain/photos/photo.ts';
import { getPhotoFileName } from '@turnout/server/features/photos/file-name.ts';
import { afterAll, expect, test } from 'vitest';
import { buildFit, buildTcx } from '../../../dev/support/track-files.ts';
import { createManualActivity, createRecordedActivity } from '../../support/activities.ts';
import { createHostedEvent } from '../../support/hosting.ts';
import {
  addSensorReadings,
  buildRun,
  importFile,
  listActivityDetails,
  readZip,
} from '../../support/imports.ts';
import { addConnection, blockUser, removeConnection } from '../../support/people.ts';
import { uploadPhoto } from '../../support/photos.ts';
import { createPost } from '../../support/posts.ts';
import { createWeightEntry } from '../../support/progress.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

async function listActivitiesWithoutIds(user) {
  return (await listActivityDetails(user)).map(({ id, ...activity }) => activity);
}

async function downloadArchive(user) {
  return readZip(await user.api.exportMyData());
}

test('the activities of my archive import again unchanged', async () => {
  const [user, otherUser] = await createUsers(server, 2);
  const [monday, tuesday, wednesday] = [1, 2, 3].map((day) => buildRun(1000, day));
  await createRecordedActivity(user, monday.route, {
    notes: '</trk> & "hills"\r\n\u0007\uFFFF 🏃',
  });
  // It overlaps the recording, and must still be restored.
  await createManualActivity(user, { type: 'other', startedAt: '2026-06-01T08:00:01Z' });
  await importFile(
    user,
    buildTcx(addSensorReadings(tuesday.route), { ...tuesday.totals, distanceM: 1100 }),
  );
  await importFile(user, buildFit([], wednesday.totals));

  const job = await importFile(otherUser, await user.api.exportMyData());

  expect(job.savedCount).toBe(4);
  expect(await listActivitiesWithoutIds(otherUser)).toEqual(await listActivitiesWithoutIds(user));
});

test('GPX writes a point beside the prime meridian without an exponent', async () => {
  const user = await createUser(server);
  const activity = await createRecordedActivity(
    user,
    buildRun(100).route.map((fix) => ({ ...fix, lon: 1e-7 })),
  );

  const gpx = await user.api.exportActivity({ params: activity });

  expect(Buffer.from(gpx).toString()).toContain('<trkpt lat="53.9" lon="0.0000001">');
});

test('my archive holds my weights, posts and photos', async () => {
  const user = await createUser(server);
  const photoUrl = await uploadPhoto(user);
  await createPost(user, { text: 'First parkrun', photoUrl });
  await createWeightEntry(user, 0, 70.5);

  const files = await downloadArchive(user);

  expect(JSON.parse(files['weights.json'])).toMatchObject([{ kg: 70.5 }]);
  expect(JSON.parse(files['posts.json'])).toMatchObject([{ text: 'First parkrun', photoUrl }]);
  expect(Object.keys(files)).toContain(`photos/${toPhotoId(photoUrl)}.jpg`);
});

test('my archive does not reveal that my request was declined', async () => {
  const [sender, recipient] = await createUsers(server, 2);
  await addConnection(sender, recipient);
  const filesBefore = await downloadArchive(sender);

  await removeConnection(recipient, sender);

  expect((await downloadArchive(sender))['connections.json']).toBe(filesBefore['connections.json']);
});

test('my archive keeps my registration for an event that I can no longer see', async () => {
  const {
    host,
    users: [user],
  } = await createHostedEvent(server, { userCount: 1 });
  await blockUser(host, user);

  const files = await downloadArchive(user);

  expect(JSON.parse(files['registrations.json'])).toMatchObject([{ eventId: null, title: null }]);
});

test('a file that cannot be read fails the download', async () => {
  const user = await createUser(server);
  await server.services.photos.deleteFile(
    getPhotoFileName(toPhotoId(await uploadPhoto(user)), 'full'),
  );

  await expect(user.api.exportMyData()).rejects.toMatchObject({ reason: 'unreachable' });
});
