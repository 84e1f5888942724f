import { test } from '../support/browser.ts';
import { fillRequiredEventFields } from '../support/event-screens.ts';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../support/events.ts';
import { goOffline } from '../support/offline.ts';
import { getVisibleText, pressButton } from '../support/page.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

const SAMPLE_NAMES = [
  'Priya Nair',
  'Tom Okafor',
  'Maximiliana Featherstonehaugh-Cholmondeley',
  'Wei Chen',
  'Sofia Rossi',
  'Jo',
];
const AWKWARD_FIELDS = {
  title: 'Sunrise vinyasa flow and guided breathing by the lake, with coffee and pastries!',
  activity: 'yoga',
  level: 'intermediate',
  placeLabel: 'The Old Boathouse Community Wellbeing Centre, Roundhay, Leeds, United Kingdom',
  timeZone: 'America/Los_Angeles',
  capacity: 4,
  recurrence: { everyWeeks: 2, count: 26 },
};

function createSampleUsers(server) {
  return Promise.all(SAMPLE_NAMES.map((displayName) => createUser(server, { displayName })));
}

async function captureWithText(page, text, name) {
  await getVisibleText(page, text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('Event Detail for a participant', async ({ server, openApp }) => {
  const [host, user, ...attendees] = await createSampleUsers(server);
  const event = await createPublishedEvent(host, { title: 'Easy 5K and coffee' });
  await joinInOrder(event, attendees);
  const page = await openApp({ user, path: `/events/${event.id}` });
  await captureWithText(page, '4 of 10 going', 'event-detail');

  await pressButton(page, `Join ${event.title}`);
  await captureWithText(page, "You're going", 'event-going');
  await page.getByRole('button', { name: '5 of 10 going' }).click();
  await captureWithText(page, 'Wei Chen', 'event-attendees');

  await server.advanceClock({ days: 3 });
  await pressButton(page, 'Back');
  await captureWithText(page, 'This event has ended', 'event-ended');
});

test('a full series with awkward data', async ({ server, openApp }) => {
  const [host, user, ...attendees] = await createSampleUsers(server);
  const event = await createPublishedEvent(host, AWKWARD_FIELDS);
  await joinInOrder(event, [...attendees, user]);
  await joinInOrder(await createPublishedEvent(host), [user, ...attendees]);
  await createPublishedEvent(user, { title: 'Doubles', activity: 'tennis', visibility: 'invite' });
  const page = await openApp({ user, path: '/my-events' });
  await captureWithText(page, 'Waitlist #1', 'my-events');

  await getVisibleText(page, event.title).click();
  await captureWithText(page, "You're #1 on the waitlist", 'event-waitlist');
  await pressButton(page, 'Show all 25');
  await getVisibleText(page, '4 spots left').nth(2).scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-other-dates');
});

test('a Join that is refused', async ({ server, openApp }) => {
  const [host, user] = await createSampleUsers(server);
  const event = await createPublishedEvent(host);
  const page = await openApp({ user, path: `/events/${event.id}` });
  await page.getByRole('heading', { name: event.title }).waitFor();
  await host.api.cancelEvent({ params: { id: event.id }, body: {} });

  await pressButton(page, `Join ${event.title}`);
  await getVisibleText(page, 'Discard').waitFor();
  await page.reload();
  await captureWithText(page, '0 signed up', 'event-cancelled');
});

test('Event Detail for the host', async ({ server, openApp }) => {
  const [host] = await createSampleUsers(server);
  const event = await createDraftEvent(host, { title: 'Five-a-side', activity: 'football' });
  const page = await openApp({ user: host, path: `/events/${event.id}` });
  await captureWithText(page, /^This is a draft/, 'event-draft');

  await pressButton(page, 'Publish');
  await captureWithText(page, '0 of 10 going', 'event-hosting');
});

test('the Event Editor', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: '/my-events' });
  await captureWithText(page, 'You have nothing coming up', 'my-events-empty');
  await pressButton(page, 'Host an event');
  await captureWithText(page, 'Title', 'event-editor');

  await pressButton(page, 'Change time zone');
  await captureWithText(page, 'Abidjan time', 'event-editor-time-zone');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await captureWithText(page, 'Anyone can find it and join.', 'event-editor-details');

  await fillRequiredEventFields(page, 'Lakeside 5K');
  await page.getByLabel('End time').fill('09:00');
  await pressButton(page, 'Publish');
  await captureWithText(page, 'End time must be after the start time', 'event-editor-error');

  await page.getByLabel('End time').fill('19:30');
  await goOffline(page);
  await pressButton(page, 'Publish');
  await captureWithText(page, /^Saved on this device/, 'event-unsent');
  await pressButton(page, 'Back');
  await captureWithText(page, 'My events', 'my-events-unsent');
});
