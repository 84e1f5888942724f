import { buildFixes, createRecordedActivity } from '../support/activities.ts';
import { expect, test } from '../support/browser.ts';
import { createCommunity, joinCommunity } from '../support/communities.ts';
import { createPublishedEvent } from '../support/events.ts';
import { getVisibleText, pressButton } from '../support/page.ts';
import { choosePhoto, createImage, uploadPhoto } from '../support/photos.ts';
import { createPost } from '../support/posts.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

const SAMPLE_NAMES = [
  'Amara Obi',
  'Tom Hale',
  'Priya Shah',
  'Maximiliana Featherstonehaugh-Cholmondeley',
];
const LOOP_ROUTE = buildFixes([
  [0, 0],
  [1200, 300],
  [1900, 1100],
  [900, 1500],
  [-300, 900],
  [0, 0],
]);

async function createSampleCommunity(server) {
  const [host, ...members] = await Promise.all(
    SAMPLE_NAMES.map((displayName) => createUser(server, { displayName })),
  );
  const community = await createCommunity(host, {
    name: 'Headingley and Meanwood Valley Early Morning Social Runners',
    activities: ['run', 'walk', 'gathering'],
    description:
      'Easy miles before work, and coffee after. Nobody runs alone, whatever their pace.',
  });
  await joinCommunity(community, members);
  return { host, members, communityId: community.id };
}

test('communities', async ({ server, openApp }) => {
  const { host, communityId } = await createSampleCommunity(server);
  await createCommunity(host, {
    name: 'Abbey Yoga',
    activities: ['yoga'],
    description: '',
    lat: 53.83,
  });
  await createPublishedEvent(host, { communityId });

  const page = await openApp({ user: await createUser(server), path: '/communities' });
  await expect(page.getByText('Abbey Yoga')).toBeVisible();
  await captureScreen(page, 'communities');

  await page.getByText('Early Morning Social Runners').click();
  await expect(page.getByText('Park run')).toBeVisible();
  await captureScreen(page, 'community');

  await page.getByRole('button', { name: '4 members' }).click();
  await expect(page.getByText('Tom Hale')).toBeVisible();
  await captureScreen(page, 'community-members');

  await page.goto('/explore');
  await pressButton(page, 'List');
  await expect(page.getByRole('button', { name: 'Abbey Yoga' })).toBeVisible();
  await captureScreen(page, 'explore-communities');

  await page.goto('/communities/new');
  await pressButton(page, 'Create community');
  await expect(page.getByText('Choose an area')).toBeVisible();
  await captureScreen(page, 'community-editor');
});

test('moments', async ({ server, openApp }) => {
  const { host, members, communityId } = await createSampleCommunity(server);
  const event = await createPublishedEvent(host, { communityId });
  const activity = await createRecordedActivity(host, LOOP_ROUTE);
  const fields = { communityId, audience: 'community' };
  await createPost(host, {
    ...fields,
    text: 'Checked the winter loop.',
    activityId: activity.id,
    hasMap: true,
  });
  await createPost(members[2], {
    ...fields,
    audience: 'public',
    photoUrl: await uploadPhoto(members[2]),
    eventId: event.id,
  });
  await createPost(host, {
    ...fields,
    kind: 'update',
    text: 'The north gate is shut until March, so we meet at the café.',
  });

  const page = await openApp({ user: host });
  await expect(page.getByText('The north gate is shut')).toBeVisible();
  await captureScreen(page, 'feed-moments');

  await page.goto(`/communities/${communityId}`);
  await expect(page.getByText('Checked the winter loop.')).toBeVisible();
  await page
    .getByRole('heading', { name: 'Updates' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'community-posts');

  await page.goto(`/posts/new?activityId=${activity.id}&eventId=${event.id}`);
  await page.getByRole('switch', { name: 'Show the map' }).click();
  await captureScreen(page, 'post-composer-activity');

  await page.goto(`/posts/new?communityId=${communityId}&kind=update`);
  await choosePhoto(page, 'Add a photo', await createImage().jpeg().toBuffer());
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await getVisibleText(page, 'Post as an update').scrollIntoViewIfNeeded();
  await captureScreen(page, 'post-composer-update');
});
