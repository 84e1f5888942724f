import { readFile } from 'node:fs/promises';
import { DRAW_REASONS } from '@turnout/domain/events/draw.ts';
import { addHours } from 'date-fns/addHours';
import { expect, test } from '../support/browser.ts';
import { createClub, getRegistration } from '../support/clubs.ts';
import { installCamera, showCard, showCode } from '../support/door.ts';
import { joinInOrder } from '../support/events.ts';
import { goOffline } from '../support/offline.ts';
import { answerDialog, getVisibleText, pressButton } from '../support/page.ts';
import { createUser } from '../support/users.ts';

async function chooseOption(page, menuLabel, optionName) {
  await pressButton(page, menuLabel);
  await answerDialog(page, menuLabel, optionName);
}

test("the pickleball organiser's month", async ({ server, openApp }) => {
  const { owner, members, community, publishEvent } = await createClub(server, 11, {
    name: 'Park Pickleball',
  });
  const newcomer = await createUser(server, { displayName: 'Nina' });
  const players = [...members, newcomer];
  const event = await publishEvent({
    title: 'Doubles',
    activity: 'pickleball',
    capacity: 8,
    startAt: `${addHours(new Date(), 120).toISOString().slice(0, 10)}T18:00:00Z`,
    recurrence: { everyWeeks: 1, count: 4 },
  });
  const { items: dates } = await owner.api.listEventDates({ params: event });
  const page = await openApp({
    user: owner,
    path: `/events/${event.id}/edit`,
    beforeLoad: installCamera,
  });

  async function moveClockTo(date, hoursAfterStart) {
    server.clock.advanceBy(addHours(date.startAt, hoursAfterStart) - server.clock.getNow());
    await server.advanceClock({ seconds: 1 });
  }

  async function listPlayers(date, expectedStatus) {
    const { items } = await owner.api.listRegistrants({ params: date });
    return items
      .filter(({ status }) => status === expectedStatus)
      .map(({ id }) => players.find((player) => player.id === id));
  }

  await test.step('she keeps the series for members, with fair turns', async () => {
    await page.getByRole('radio', { name: 'Members only' }).click();
    await page.getByRole('switch', { name: 'Open sign-up at a set time' }).click();
    await page.getByRole('radio', { name: '12 hours' }).click();
    await pressButton(page, 'Save this and later');
    await expect(page.getByRole('button', { name: 'Not open yet Doubles' })).toBeDisabled();
  });

  await test.step('she turns approval on', async () => {
    await page.goto(`/communities/${community.id}/edit`);
    await page.getByRole('switch', { name: 'Approve new members' }).click();
    await pressButton(page, 'Save changes');
    await expect(page.getByRole('button', { name: 'Open chat' })).toBeVisible();
  });

  const newcomerPage = await openApp({ user: newcomer, path: `/communities/${community.id}` });
  await test.step('she approves a newcomer, and invites the whole club', async () => {
    await pressButton(newcomerPage, 'Ask to join Park Pickleball');
    await page.getByRole('button', { name: '1 person asked to join' }).click();
    await pressButton(page, 'Approve Nina');
    await expect(newcomerPage.getByRole('button', { name: 'Open chat' })).toBeVisible();

    await page.goto(`/events/${event.id}`);
    await pressButton(page, 'Invite');
    await pressButton(page, 'Invite all of Park Pickleball');
    await answerDialog(page, 'Invite everyone in Park Pickleball?', 'Invite all');
    await expect.poll(() => listPlayers(event, 'invited')).toHaveLength(12);
  });

  await test.step('week 1: twelve ask for eight spots', async () => {
    await moveClockTo(event, -72);
    await joinInOrder(event, members);
    await newcomerPage.goto(`/events/${event.id}`);
    await pressButton(newcomerPage, 'Enter draw Doubles');
    await expect(getVisibleText(newcomerPage, "You're in the draw")).toBeVisible();
    await moveClockTo(event, -60);
    await expect(getVisibleText(newcomerPage, DRAW_REASONS.regular)).toBeVisible();
  });

  const [absentee, ...attendees] = await listPlayers(event, 'going');
  const [substitute] = await listPlayers(event, 'waitlist');
  const getResult = (title) =>
    page.getByRole('alert').filter({ has: page.getByText(title, { exact: true }) });

  await test.step('she scans cards with no signal', async () => {
    await moveClockTo(event, 0);
    await page.goto(`/events/${event.id}/attendance`);
    await pressButton(page, 'Scan cards');
    await showCode(page, 'A bus ticket');
    await expect(getResult('Not a member card')).toBeVisible();
    await goOffline(page);
    for (const attendee of attendees) {
      await showCard(page, attendee);
      await expect(getResult(attendee.displayName)).toContainText('Checked in');
    }
    await showCard(page, substitute);
    await expect(getResult(substitute.displayName)).toContainText('Waitlist #1');
    await pressButton(page, 'Let in as a walk-in');
    await page.context().setOffline(false);
    await expect(getResult(substitute.displayName)).toContainText('Checked in');
  });

  await test.step('she adds a guest, marks the no-show and exports the register', async () => {
    await pressButton(page, 'Add by name');
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('=Sam');
    await answerDialog(page, 'Add by name', 'Check in');
    await page.goBack();
    await chooseOption(page, 'Register options', 'Mark the rest as no-shows');
    await answerDialog(page, 'Mark a no-show for 1 person?', 'Mark no-shows');
    await expect.poll(() => getRegistration(absentee, event)).toMatchObject({ isNoShow: true });

    const download = page.waitForEvent('download');
    await chooseOption(page, 'Register options', 'Export as CSV');
    const csvText = await readFile(await (await download).path(), 'utf8');
    expect(csvText).toContain(`"${absentee.displayName}","Going",,No,No,Yes`);
    expect(csvText).toContain(`"'=Sam","Guest"`);
    expect(csvText.match(/"Going",,Yes/g)).toHaveLength(8);
  });

  await test.step('weeks 2 to 4: nobody but the no-show misses out twice running', async () => {
    for (const [previousIndex, date] of dates.slice(1).entries()) {
      const previousWaitlist = await listPlayers(dates[previousIndex], 'waitlist');
      await moveClockTo(date, -72);
      await joinInOrder(date, players);
      await moveClockTo(date, -60);
      const waitlist = await listPlayers(date, 'waitlist');
      expect(waitlist.pop()).toBe(absentee);
      expect(waitlist.filter((player) => previousWaitlist.includes(player))).toEqual([]);
    }
    const absenteePage = await openApp({ user: absentee, path: `/events/${dates[3].id}` });
    await expect(getVisibleText(absenteePage, DRAW_REASONS['no-show'])).toBeVisible();
  });

  await test.step('she bans one member, and hands the club to another', async () => {
    await page.goto(`/communities/${community.id}/members`);
    await page.getByRole('searchbox', { name: 'Search by name' }).fill('user 11');
    await expect(page.getByRole('button', { name: 'Options for Cora' })).toBeHidden();
    await chooseOption(page, 'Options for User 11', 'Ban');
    await answerDialog(page, 'Ban User 11?', 'Ban');
    await expect(getVisibleText(page, 'No member has that name')).toBeVisible();

    await page.getByRole('searchbox', { name: 'Search by name' }).clear();
    await chooseOption(page, 'Options for Cora', 'Make owner');
    await answerDialog(page, 'Hand this community over to Cora?', 'Make owner');
    await expect(page.getByRole('button', { name: 'Cora Owner' })).toBeVisible();
  });
});
