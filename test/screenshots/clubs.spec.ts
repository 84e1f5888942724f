import { expect, test } from '../support/browser.ts';
import { createClub } from '../support/clubs.ts';
import { installCamera, showCard } from '../support/door.ts';
import { joinInOrder } from '../support/events.ts';
import { getVisibleText, pressButton } from '../support/page.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';

test('the team and fair turns', async ({ server, openApp }) => {
  const { owner, members, community, publishEvent } = await createClub(server, 5, {
    name: 'North Leeds Pickleball',
  });
  await owner.api.updateCommunity({ params: community, body: { requiresApproval: true } });
  const applicant = await createUser(server, { displayName: LONG_NAME });
  await applicant.api.joinCommunity({ params: community });
  const fields = {
    activity: 'pickleball',
    visibility: 'members',
    capacity: 4,
    drawWindowHours: 12,
  };
  const event = await publishEvent({ ...fields, title: 'Thursday doubles', signUpLeadHours: 48 });
  await publishEvent({ ...fields, title: 'Ladder night', signUpLeadHours: 24 });
  await joinInOrder(event, members);

  const page = await openApp({ user: owner, path: `/communities/${community.id}/members` });
  await pressButton(page, 'Options for User 1');
  await captureScreen(page, 'club-members');
  await page.goto(`/communities/${community.id}/members?list=requested`);
  await expect(getVisibleText(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'club-requests');
  await page.goto('/');
  await expect(getVisibleText(page, 'Ladder night')).toBeVisible();
  await captureScreen(page, 'club-draw-cards');
  await page.goto(`/events/${event.id}`);
  await expect(getVisibleText(page, '5 people entered so far')).toBeVisible();
  await captureScreen(page, 'club-draw');
  await pressButton(page, 'Invite');
  await expect(getVisibleText(page, 'Invite all')).toBeVisible();
  await captureScreen(page, 'club-invite');
  await page.goto(`/events/${event.id}/edit`);
  await page.getByText('Everyone who asks in that time').scrollIntoViewIfNeeded();
  await captureScreen(page, 'club-draw-editor');
});

test('the door', async ({ server, openApp }) => {
  const { owner, cohost, members, publishEvent } = await createClub(server, 3);
  const attendee = await createUser(server, { displayName: LONG_NAME });
  const event = await publishEvent({ capacity: 4 });
  await joinInOrder(event, [attendee, ...members]);

  const page = await openApp({
    user: owner,
    path: `/events/${event.id}/attendance`,
    beforeLoad: installCamera,
  });
  await pressButton(page, 'Scan cards');
  await showCard(page, attendee);
  await expect(getVisibleText(page, 'Checked in')).toBeVisible();
  await captureScreen(page, 'door-checked-in');
  await showCard(page, cohost);
  await expect(getVisibleText(page, 'Not on the register')).toBeVisible();
  await captureScreen(page, 'door-walk-in');
  await pressButton(page, 'Let in as a walk-in');
  await expect(getVisibleText(page, 'Cora')).toBeVisible();
  await page.goBack();
  await captureScreen(page, 'door-register');
});
