import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import { buildSettings } from '../native/constants.ts';
import { setConnected } from '../native/network.ts';
import {
  choosePlace,
  fillField,
  launchSignedIn,
  openLink,
  openTab,
  pressButton,
  restartApp,
} from '../support/app.tsx';
import { pickDateOrTime } from '../support/pickers.ts';
import { createUser, createUserNearEvent } from '../support/server.ts';

async function getRegistrationStatus(user, event) {
  return (await user.api.getRegistration({ params: { id: event.id } })).status;
}

test('Join on a feed card registers the user', async () => {
  const { user, event } = await createUserNearEvent();
  await launchSignedIn(user);

  await pressButton('Join Park run');

  await screen.findByRole('button', { name: 'Leave Park run' });
  expect(await getRegistrationStatus(user, event)).toBe('going');
});

test('a Join made offline survives a restart and is sent on reconnecting', async () => {
  const { user, event } = await createUserNearEvent();
  await launchSignedIn(user);
  await screen.findByText('Park run');
  await act(() => setConnected(false));
  await pressButton('Join Park run');
  await screen.findByText('Waiting to send');

  await restartApp();
  await screen.findByText('Waiting to send');
  await act(() => setConnected(true));

  await screen.findByText('Going');
  expect(await getRegistrationStatus(user, event)).toBe('going');
});

test("the editor's pickers set the local time of the event's place, not of the phone", async () => {
  const host = await createUser();
  const date = format(addDays(new Date(), 10), 'yyyy-MM-dd');
  await launchSignedIn(host, '/events/new');

  await fillField('Title', 'Palace loop');
  await choosePlace('Place', 'Tokyo');
  await pickDateOrTime('Start date', date);
  await pickDateOrTime('Start time', '18:30');
  await pickDateOrTime('End time', '20:15');
  await pressButton('Publish');

  await screen.findByRole('heading', { name: 'Palace loop' });
  expect((await host.api.listMyEvents({ query: {} })).items).toMatchObject([
    { startAt: `${date}T09:30:00.000Z`, endAt: `${date}T11:15:00.000Z` },
  ]);
});

test('a multiline field does not scroll itself, so that iOS keeps it above the keyboard', async () => {
  await launchSignedIn(await createUser(), '/events/new');
  expect(await screen.findByLabelText(/^Description/)).toHaveProp('scrollEnabled', false);
});

test('a link that launches the app opens its event', async () => {
  const { user, event } = await createUserNearEvent();
  await launchSignedIn(user, `/events/${event.id}`);
  expect(await screen.findByText(event.description)).toBeOnTheScreen();
});

test('a link opens its event in the running app', async () => {
  const { user, event } = await createUserNearEvent();
  await launchSignedIn(user);
  await screen.findByText('Park run');

  await openLink(`/events/${event.id}`);

  expect(await screen.findByText(event.description)).toBeOnTheScreen();
});

test('a pin on the Explore map opens its event', async () => {
  const { user, event } = await createUserNearEvent();
  await launchSignedIn(user);
  await openTab('Explore');
  await screen.findByLabelText('Map of events');

  await pressButton('Park run');

  expect(await screen.findByText(event.description)).toBeOnTheScreen();
});

test('without a Google Maps key, Explore falls back to the list on Android only', async () => {
  buildSettings.hasGoogleMapsApiKey = false;
  const { user } = await createUserNearEvent();

  await launchSignedIn(user, '/explore');

  await screen.findAllByRole('button', { name: /Park run/ });
  const showsNotice = screen.queryByText('Map unavailable') !== null;
  expect(showsNotice).toBe(Platform.OS === 'android');
});
