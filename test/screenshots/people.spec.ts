import { test } from '../support/browser.ts';
import { createCommunity, joinCommunity } from '../support/communities.ts';
import { createPublishedEvent, joinInOrder } from '../support/events.ts';
import { answerDialog, pressButton } from '../support/page.ts';
import { addConnection, connectUsers } from '../support/people.ts';
import { createPost } from '../support/posts.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

const RUN = { activity: 'run', skill: 'intermediate' };
const YOGA = { activity: 'yoga', skill: 'beginner' };
const PICKLEBALL = { activity: 'pickleball', skill: 'advanced' };

const SAMPLE_PROFILES = [
  {
    displayName: 'Amara Obi',
    interests: [RUN, YOGA],
    goals: ['Train for a race'],
    homeLat: 53.82,
    homeLon: -1.58,
  },
  {
    displayName: 'Maximiliana Featherstonehaugh-Cholmondeley Okonkwo',
    interests: [RUN, PICKLEBALL],
  },
  { displayName: 'Tom Hale', interests: [RUN], homeLat: 53.83, homeLon: -1.57 },
  { displayName: 'Priya Shah', interests: [RUN, YOGA], homeLat: 53.84, homeLon: -1.5 },
  { displayName: 'Jo Lind', interests: [YOGA], sharesLocation: false },
  { displayName: 'Sam Reid', interests: [PICKLEBALL], homeLat: 53.9, homeLon: -1.69 },
];

test('people', async ({ server, openApp }) => {
  const user = await createUser(server, { interests: [RUN, YOGA] });
  const [friend, sender, member, recipient] = await Promise.all(
    SAMPLE_PROFILES.map((profile) => createUser(server, profile)),
  );
  await connectUsers(friend, user);
  await addConnection(sender, user);
  await addConnection(user, recipient);
  await joinCommunity(await createCommunity(friend), [user, member]);
  await joinInOrder(await createPublishedEvent(friend, { title: 'Canal 5k and coffee' }), [friend]);
  await createPost(friend);

  const page = await openApp({ user, path: '/people' });
  await page.getByText('Tom Hale').waitFor();
  await captureScreen(page, 'people');

  await pressButton(page, 'Requests (1)');
  await page.getByRole('heading', { name: 'Requests' }).waitFor();
  await captureScreen(page, 'people-requests');

  await page.goto(`/people/${friend.id}`);
  await page.getByText('Canal 5k and coffee').waitFor();
  await captureScreen(page, 'person-connected');

  await page.goto(`/people/${sender.id}`);
  await page.getByText('Events attended').waitFor();
  await captureScreen(page, 'person-request');

  await pressButton(page, 'Profile options');
  await answerDialog(page, 'Profile options', 'Report person');
  await page.getByRole('heading', { name: 'Report person' }).waitFor();
  await captureScreen(page, 'report');

  await pressButton(page, 'Back');
  await pressButton(page, 'Profile options');
  await answerDialog(page, 'Profile options', `Block ${sender.displayName}`);
  await page.getByRole('dialog', { name: `Block ${sender.displayName}?` }).waitFor();
  await captureScreen(page, 'block-confirmation');

  await answerDialog(page, `Block ${sender.displayName}?`, 'Block');
  await page.getByText(`${sender.displayName} is blocked`).waitFor();
  await page.goto('/settings/blocked');
  await page.getByRole('button', { name: 'Unblock' }).waitFor();
  await captureScreen(page, 'blocked-people');
});
