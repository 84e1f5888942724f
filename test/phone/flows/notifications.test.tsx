import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { connectUsers } from '../../support/people.ts';
import { createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { notificationCenter, tapNotification } from '../native/notifications.ts';
import { executeTask, registeredTasks } from '../native/task-manager.ts';
import { launchApp, launchSignedIn, pressButton } from '../support/app.tsx';
import { createUser, reserveArea } from '../support/server.ts';

async function createEvent() {
  const host = await createUser();
  const event = await createPublishedEvent(host, await reserveArea());
  return { event, cancelEvent: () => host.api.cancelEvent({ params: { id: event.id }, body: {} }) };
}

/** An attendee has opened the app, which has scheduled the event's reminder, and closed it. */
async function prepareClosedApp() {
  const { event, cancelEvent } = await createEvent();
  const user = await createUser();
  await joinInOrder(event, [user]);
  notificationCenter.isGranted = true;
  await launchSignedIn(user, '/notifications');
  await screen.findByText('News about your events will show up here');
  await waitFor(() => expect(notificationCenter.scheduledRequests.size).toBe(1));
  await screen.unmount();
  return { user, event, cancelEvent };
}

function listShownTitles() {
  return notificationCenter.shownRequests.map(({ content }) => content.title);
}

test('the first Join asks for permission and schedules a reminder', async () => {
  const { event } = await createEvent();
  await launchSignedIn(await createUser(), `/events/${event.id}`);
  await screen.findByRole('button', { name: 'Join Park run' });
  expect(notificationCenter.promptCount).toBe(0);

  await pressButton('Join Park run');

  await waitFor(() =>
    expect([...notificationCenter.scheduledRequests.values()]).toMatchObject([
      { trigger: { timestamp: addHours(event.startAt, -2).getTime() } },
    ]),
  );
});

test('a notification that the open app has shown is not shown again by a poll', async () => {
  const { cancelEvent } = await prepareClosedApp();
  await launchApp('/settings');
  await cancelEvent();
  await waitFor(() => expect(listShownTitles()).toHaveLength(1));

  await executeTask('poll-notifications');

  expect(listShownTitles()).toEqual(['Cancelled: Park run']);
});

test("nothing is shown while the event's chat is open", async () => {
  const { event, cancelEvent } = await prepareClosedApp();
  await launchApp(`/chats/${event.threadId}`);
  await screen.findByRole('button', { name: 'Add a photo' });

  await cancelEvent();
  await waitFor(() => expect(notificationCenter.scheduledRequests.size).toBe(0));
  await screen.findByText('This event was cancelled.');

  expect(listShownTitles()).toEqual([]);
});

test("a poll cancels a cancelled event's reminder", async () => {
  const { cancelEvent } = await prepareClosedApp();
  await cancelEvent();

  await executeTask('poll-notifications');

  expect(notificationCenter.scheduledRequests.size).toBe(0);
});

test('tapping a polled notification starts the app on its event', async () => {
  const { event, cancelEvent } = await prepareClosedApp();
  await cancelEvent();
  await executeTask('poll-notifications');

  tapNotification(notificationCenter.shownRequests[0]);
  await launchApp();

  expect(await screen.findByText(event.description)).toBeOnTheScreen();
});

test('a direct message to a closed app is shown by a poll, and a tap opens the chat', async () => {
  const { user } = await prepareClosedApp();
  const sender = await createUser();
  await connectUsers(sender, user);
  const thread = await sender.api.openDirectThread({ params: { userId: user.id } });
  const params = { id: thread.id, messageId: randomUUID() };
  await sender.api.sendMessage({ params, body: { text: 'Run tonight?' } });
  await executeTask('poll-notifications');

  tapNotification(notificationCenter.shownRequests.at(-1));
  await launchApp();

  expect(await screen.findByText('Run tonight?')).toBeOnTheScreen();
});

test('signing out stops polling and cancels reminders', async () => {
  await prepareClosedApp();
  await launchApp('/settings');

  await pressButton('Sign out');
  await screen.findByText('Sign out of Turnout?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await waitFor(() => expect(notificationCenter.scheduledRequests.size).toBe(0));
  expect(registeredTasks.has('poll-notifications')).toBe(false);
});
