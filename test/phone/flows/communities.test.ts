import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createCommunity } from '../../support/communities.ts';
import { fillField, launchSignedIn, pressButton } from '../support/app.tsx';
import { createUser, reserveArea } from '../support/server.ts';

test('a user joins a community from its link and shares a moment with its members', async () => {
  const [owner, user] = await Promise.all([createUser(), createUser()]);
  const { id: communityId } = await createCommunity(owner, await reserveArea());
  await launchSignedIn(user, `/communities/${communityId}`);

  await pressButton('Join community Moor Runners');
  await pressButton('Share a moment');
  await fillField('Your moment', 'Hello, everyone');
  await pressButton('Post');

  await screen.findByText('Posted');
  const { items } = await owner.api.listPosts({ query: { communityId } });
  expect(items).toMatchObject([{ text: 'Hello, everyone', audience: 'community' }]);
});
