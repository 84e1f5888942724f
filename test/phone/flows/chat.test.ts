import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { connectivity } from '../native/network.ts';
import { fillField, launchApp, launchSignedIn, pressButton } from '../support/app.tsx';
import { createUser, reserveArea } from '../support/server.ts';

test('a member sends a message and sees the answer arrive', async () => {
  const [host, member] = [await createUser(), await createUser()];
  const event = await createPublishedEvent(host, await reserveArea());
  const params = { id: event.threadId };
  await joinInOrder(event, [member]);
  await launchSignedIn(member, `/chats/${event.threadId}`);

  await fillField('Message', 'Which gate?');
  await pressButton('Send');
  await waitFor(async () => {
    expect((await host.api.listMessages({ params })).items).toMatchObject([
      { text: 'Which gate?' },
    ]);
  });
  await host.api.sendMessage({
    params: { ...params, messageId: randomUUID() },
    body: { text: 'The north one' },
  });

  expect(await screen.findByText('The north one')).toBeOnTheScreen();
});

test('a direct chat that is started offline is listed in Chats after a restart', async () => {
  const host = await createUser({ displayName: 'Hana' });
  const event = await createPublishedEvent(host, await reserveArea());
  await launchSignedIn(await createUser(), `/events/${event.id}`);
  await screen.findByText(event.description);
  connectivity.isConnected = false;
  await pressButton('Ask the host');
  await fillField('Message', 'Is there parking?');
  await pressButton('Send');
  await screen.findByText('sending');

  await screen.unmount();
  await launchApp('/chats');
  await pressButton(/Hana.*Sending: Is there parking\?/);

  expect(await screen.findByText('Is there parking?')).toBeOnTheScreen();
});
