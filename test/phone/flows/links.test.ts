import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { createEmailAddress } from '../../support/sign-in.ts';
import { fillField, launchApp, launchSignedIn, pressButton } from '../support/app.tsx';
import { createUserNearEvent, serverUrl } from '../support/server.ts';
import { signInByCode } from '../support/sign-in.ts';

test('a share link opens the app, and a newcomer joins with a code and a name', async () => {
  const { event } = await createUserNearEvent();
  await launchApp(`/share/event/${event.id}`);

  await signInByCode(createEmailAddress());
  await fillField('Name', 'Asha Rao');
  await pressButton('Join');

  expect(await screen.findByRole('button', { name: 'Leave Park run' })).toBeOnTheScreen();
});

test("Send hands the link to the system's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { user, event } = await createUserNearEvent();
  await launchSignedIn(user, `/events/${event.id}`);

  await pressButton('Share event');
  await pressButton('Send');

  const [{ url, message }] = share.mock.lastCall;
  expect(url ?? message).toBe(`${serverUrl}/share/event/${event.id}`);
});

test("adding an event hands its calendar file's address to the system", async () => {
  const { user, event } = await createUserNearEvent();
  await launchSignedIn(user, `/events/${event.id}`);

  await pressButton('Add to calendar');
  await pressButton(/^Just this event/);

  const { url } = await user.api.getEventCalendarAddress({ params: event });
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});
