import { expect, test } from '../support/browser.ts';
import { readCalendar } from '../support/calendars.ts';
import { createCommunity, joinCommunity } from '../support/communities.ts';
import { installCamera, showCard } from '../support/door.ts';
import { chooseEventOption } from '../support/event-screens.ts';
import { createPublishedEvent } from '../support/events.ts';
import { copyText, joinAsNewcomer, WITH_CLIPBOARD } from '../support/links.ts';
import { answerDialog, pressButton } from '../support/page.ts';
import { choosePhoto, createImage } from '../support/photos.ts';
import { addSession, createUser } from '../support/users.ts';

const NEWCOMER = { email: 'asha@example.com', name: 'Asha Rao' };

test("the run leader's month", async ({ server, openApp }) => {
  test.slow();
  const leader = await createUser(server, { displayName: 'Maya' });
  const coHost = await createUser(server, { displayName: 'Ben' });
  const club = await createCommunity(leader);
  await joinCommunity(club, [coHost]);
  const firstRun = await createPublishedEvent(leader, {
    title: 'Social 5k',
    communityId: club.id,
    recurrence: { everyWeeks: 1, count: 4 },
  });
  const listDates = async () => (await leader.api.listEventDates({ params: firstRun })).items;
  const eventPath = `/events/${firstRun.id}`;
  const leaderPage = await openApp({ user: leader, path: eventPath, ...WITH_CLIPBOARD });

  const shareUrl = await test.step('the leader adds a cover and copies the link', async () => {
    await pressButton(leaderPage, 'Event options');
    await choosePhoto(leaderPage, 'Add cover photo', await createImage().jpeg().toBuffer());
    await expect.poll(async () => (await listDates())[0].photoUrl).not.toBeNull();
    await pressButton(leaderPage, 'Share event');
    await expect(leaderPage.getByRole('img', { name: 'QR code for Social 5k' })).toBeVisible();
    return copyText(leaderPage, 'Copy link');
  });

  const runnerPage = await openApp({ path: shareUrl, ...WITH_CLIPBOARD });
  await test.step('a newcomer joins from the link with a code and a name', async () => {
    await expect(runnerPage.getByRole('heading', { name: 'Social 5k' })).toBeVisible();
    await runnerPage.getByRole('link', { name: 'Join on Turnout' }).click();
    await joinAsNewcomer(runnerPage, server, NEWCOMER);
    await expect(runnerPage.getByRole('button', { name: 'Leave Social 5k' })).toBeVisible();
  });

  const calendarUrl = await test.step('she joins the other dates and subscribes', async () => {
    await pressButton(runnerPage, 'Choose several dates');
    await runnerPage.getByRole('checkbox', { name: 'All dates' }).click();
    await answerDialog(runnerPage, 'Join several dates', 'Join 3 dates');
    await pressButton(runnerPage, 'Add to calendar');
    await runnerPage.getByRole('button', { name: 'All my events' }).click();
    return copyText(runnerPage, 'Copy address');
  });
  const listCalendarStatuses = async () =>
    (await readCalendar({ url: calendarUrl })).map((entry) => entry.status);

  await test.step('the leader appoints a co-host', async () => {
    await leaderPage.goto(`/communities/${club.id}/members`);
    await pressButton(leaderPage, 'Options for Ben');
    await answerDialog(leaderPage, 'Options for Ben', 'Make co-host');
    await answerDialog(leaderPage, 'Make Ben a co-host?', 'Make co-host');
    await expect
      .poll(() => coHost.api.getCommunity({ params: club }))
      .toMatchObject({ role: 'host' });
  });

  await test.step('the co-host scans her card at the door', async () => {
    const [runner] = (await listDates())[0].attendees;
    const doorPage = await openApp({
      user: coHost,
      path: `${eventPath}/door`,
      beforeLoad: installCamera,
    });
    await showCard(doorPage, await addSession(server, runner));
    await expect(doorPage.getByRole('alert').filter({ hasText: NEWCOMER.name })).toContainText(
      'Checked in',
    );
  });

  await test.step('a cancelled week shows in her calendar', async () => {
    await leaderPage.goto(`/events/${(await listDates())[2].id}`);
    await chooseEventOption(leaderPage, 'Cancel this date');
    await answerDialog(leaderPage, 'Cancel this date?', 'Cancel this date');
    await expect
      .poll(listCalendarStatuses)
      .toEqual(['CONFIRMED', 'CONFIRMED', 'CANCELLED', 'CONFIRMED']);
  });

  await test.step('the leader adds next month', async () => {
    await chooseEventOption(leaderPage, 'Add more dates');
    await answerDialog(leaderPage, 'Add more dates', 'Add dates');
    await expect.poll(listDates).toHaveLength(8);
  });

  await test.step('the leader duplicates a run, and the newcomer finds it by name', async () => {
    await chooseEventOption(leaderPage, 'Duplicate');
    await leaderPage.getByRole('textbox', { name: 'Title' }).fill('Torchlight special');
    await pressButton(leaderPage, 'Publish');
    await expect(leaderPage.getByRole('heading', { name: 'Torchlight special' })).toBeVisible();

    await runnerPage.goto('/');
    await pressButton(runnerPage, 'Search events');
    await runnerPage.getByRole('searchbox', { name: 'Event name' }).fill('torch');
    await expect(runnerPage.getByRole('button', { name: 'Join Torchlight special' })).toBeVisible();
  });

  await test.step("she mutes the first run's chat", async () => {
    await runnerPage.goto(`/chats/${firstRun.threadId}`);
    await pressButton(runnerPage, 'Mute chat');
    await expect(runnerPage.getByRole('button', { name: 'Unmute chat' })).toBeVisible();
  });
});
