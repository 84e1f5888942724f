import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { startIsolatedServer } from '../../support/isolated-server.ts';
import { uploadPhoto } from '../../support/photos.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await startTestServer({
  extraEnvironment: {
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
});
afterAll(server.close);

const host = await createUser(server, { displayName: 'Hana Host' });
const attendee = await createUser(server, { displayName: 'Adam Attendee' });
const community = await createCommunity(host);
const communityId = community.id;
await joinCommunity(community, [attendee]);

/** The id is replaced, so that the pages of two ids can be compared. */
async function fetchPage(kind, { id }) {
  const response = await fetch(`${server.url}/share/${kind}/${id}`);
  return { status: response.status, markup: (await response.text()).replaceAll(id, '{id}') };
}

function getPreviewTag(markup, name) {
  return new RegExp(`property="og:${name}" content="([^"]*)"`).exec(markup)?.[1];
}

test("an event's page has link-preview tags", async () => {
  const { markup } = await fetchPage('event', await createPublishedEvent(host));

  expect(getPreviewTag(markup, 'title')).toBe('Park run');
  expect(getPreviewTag(markup, 'description')).toMatch(/ at \d+:00 · Woodhouse Moor$/);
  expect(getPreviewTag(markup, 'url')).toBe(`${server.url}/share/event/{id}`);
});

test("a members-only event's page asks the visitor to sign in", async () => {
  const event = await createPublishedEvent(host, { communityId, visibility: 'members' });

  expect((await fetchPage('event', event)).markup).toContain('Sign in to see this event');
});

test('during a draw the page gives the capacity, since nobody is going yet', async () => {
  const fields = { capacity: 8, signUpLeadHours: 720, drawWindowHours: 719 };
  const event = await createPublishedEvent(host, fields);

  expect((await fetchPage('event', event)).markup).toContain('Room for 8');
});

test('the preview image needs no session', async () => {
  const event = await createPublishedEvent(host);
  await host.api.setEventCover({ params: event, body: { photoUrl: await uploadPhoto(host) } });
  const { markup } = await fetchPage('event', event);

  const response = await fetch(getPreviewTag(markup, 'image').replace('{id}', event.id));

  expect(response.headers.get('content-type')).toBe('image/jpeg');
});

test("an event with no cover is previewed with its community's", async () => {
  const club = await createCommunity(host);
  await host.api.setCommunityCover({ params: club, body: { photoUrl: await uploadPhoto(host) } });

  const { markup } = await fetchPage(
    'event',
    await createPublishedEvent(host, { communityId: club.id }),
  );

  expect(getPreviewTag(markup, 'image')).toBe(
    `${server.url}/api/links/community/${club.id}/cover.jpg`,
  );
});

test('a link with no cover is previewed with an image of the browser app', async () => {
  const { markup } = await fetchPage('community', community);

  const { pathname } = new URL(getPreviewTag(markup, 'image'));

  expect(existsSync(new URL(`../../../apps/web/static${pathname}`, import.meta.url))).toBe(true);
});

test('pages count people and name none', async () => {
  const event = await createPublishedEvent(host, { communityId });
  await joinInOrder(event, [attendee]);

  const eventPage = await fetchPage('event', event);
  const communityPage = await fetchPage('community', community);

  expect(eventPage.markup).toContain('1 going');
  expect(communityPage.markup).toContain('2 members');
  expect(eventPage.markup + communityPage.markup).not.toMatch(/Adam|Hana/);
});

test("a host's text stays text", async () => {
  const text = '"><script>alert(1)</script>';
  const event = await createPublishedEvent(host, {
    title: text,
    description: text,
    placeLabel: text,
  });

  expect((await fetchPage('event', event)).markup).not.toContain('<script>');
});

test.each([
  ['a draft', () => createDraftEvent(host)],
  ['an invite-only event', () => createPublishedEvent(host, { visibility: 'invite' })],
  [
    'a members-only event',
    () => createPublishedEvent(host, { visibility: 'members', communityId }),
  ],
])('%s has the page of a missing event', async (_name, createEvent) => {
  const missingPage = await fetchPage('event', { id: randomUUID() });

  expect(await fetchPage('event', await createEvent())).toEqual({ ...missingPage, status: 404 });
});

test("a community's page lists only its public events", async () => {
  const club = await createCommunity(host);
  for (const visibility of ['public', 'members', 'invite']) {
    await createPublishedEvent(host, {
      title: `${visibility} run`,
      visibility,
      communityId: club.id,
    });
  }

  const { markup } = await fetchPage('community', club);

  expect(markup.match(/(public|members|invite) run/g)).toEqual(['public run']);
});

test("a community's page lists a series once", async () => {
  const club = await createCommunity(host);
  await createPublishedEvent(host, {
    communityId: club.id,
    recurrence: { everyWeeks: 1, count: 6 },
  });

  const { markup } = await fetchPage('community', club);

  expect(markup.match(/Park run/g)).toHaveLength(1);
});

test("an invite link's page tells nothing about its event", async () => {
  const event = await createPublishedEvent(host, { visibility: 'invite' });
  const { token } = await host.api.createInviteLink({ params: event });

  const { status, markup } = await fetchPage('invite', { id: token });

  expect(status).toBe(200);
  expect(markup).not.toMatch(new RegExp(`Park run|Woodhouse|${event.id}`));
});

test('the association files name the app from the settings', async () => {
  const fetchJson = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();

  const [appleApp] = (await fetchJson('apple-app-site-association')).applinks.details;
  const [androidApp] = await fetchJson('assetlinks.json');

  expect(appleApp.appIDs).toEqual(['ABCDE12345.app.turnout']);
  expect(appleApp.components).toContainEqual({ '/': '/share/*' });
  expect(androidApp.target).toMatchObject({
    package_name: 'app.turnout',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test("the link of a series' past date leads to the next date", async () => {
  const server = await startIsolatedServer();
  const host = await createUser(server);
  const event = await createPublishedEvent(host, { recurrence: { everyWeeks: 1, count: 3 } });
  const { items: dates } = await host.api.listEventDates({ params: event });
  await server.advanceClock({ days: 3 });

  const target = await server.anonymousApi.getLinkTarget({
    params: { kind: 'event', id: event.id },
  });

  expect(target).toMatchObject({ id: dates[1].id, canJoin: true });
});
