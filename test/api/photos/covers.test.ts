import { afterAll, expect, test } from 'vitest';
import { createCommunity } from '../../support/communities.ts';
import { createPublishedEvent } from '../../support/events.ts';
import { startIsolatedServer } from '../../support/isolated-server.ts';
import { downloadPhoto, uploadPhoto } from '../../support/photos.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const [host, stranger] = await createUsers(server, 2);

async function createEventWithCover(host, fields) {
  const event = await createPublishedEvent(host, fields);
  return host.api.setEventCover({ params: event, body: { photoUrl: await uploadPhoto(host) } });
}

test("a series' cover is on every date, through an edit and an extension", async () => {
  const event = await createEventWithCover(host, { recurrence: { everyWeeks: 1, count: 2 } });

  await host.api.updateEvent({ params: event, body: { title: 'New title', scope: 'later' } });
  await host.api.extendSeries({ params: event, body: { count: 1 } });

  const { items: dates } = await stranger.api.listEventDates({ params: event });
  expect(dates.map((date) => date.photoUrl)).toEqual(Array(3).fill(event.photoUrl));
});

test("a stranger cannot reuse another host's cover", async () => {
  const { photoUrl } = await createEventWithCover(host);
  const ownEvent = await createPublishedEvent(stranger);

  await expect(
    stranger.api.setEventCover({ params: ownEvent, body: { photoUrl } }),
  ).rejects.toMatchObject({ code: 'photo-not-uploaded' });
});

test('covers outlast the sweep, and others can read them', async () => {
  const server = await startIsolatedServer();
  const [host, stranger] = await createUsers(server, 2);
  const event = await createEventWithCover(host);
  const community = await host.api.setCommunityCover({
    params: await createCommunity(host),
    body: { photoUrl: await uploadPhoto(host) },
  });

  await server.advanceClock({ hours: 25 });

  expect(await downloadPhoto(stranger, event.photoUrl)).toBeInstanceOf(Uint8Array);
  expect(await downloadPhoto(stranger, community.photoUrl)).toBeInstanceOf(Uint8Array);
});
