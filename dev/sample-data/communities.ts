import type { ApiClient } from '@turnout/domain/api/client.ts';
import { drawLandscape } from '../support/draw-landscape.ts';
import type { SampleUsers } from './accounts.ts';
import { COMMUNITIES, type SampleCommunity } from './fixtures/communities.ts';
import type { Username } from './fixtures/people.ts';
import { createSampleId } from './sample-id.ts';

const HUE_STEP_DEG = 70;

export async function loadSampleCommunities(users: SampleUsers): Promise<void> {
  await Promise.all(COMMUNITIES.map((sample) => loadCommunity(users, sample)));
}

/** The id of the sample community that `username` owns, or null. */
export function findOwnedCommunityId(users: SampleUsers, username: Username): string | null {
  const sample = COMMUNITIES.find(({ owner }) => owner === username);
  return sample ? getCommunityId(users, sample) : null;
}

function getCommunityId(users: SampleUsers, { owner, name }: SampleCommunity): string {
  return createSampleId(users[owner].id, `community ${name}`);
}

/** An existing community is left alone, so that a developer's changes to it are kept. */
async function loadCommunity(users: SampleUsers, sample: SampleCommunity): Promise<void> {
  const { owner, area, members, cohost, applicant, posts, ...fields } = sample;
  const communityId = getCommunityId(users, sample);
  const { items: ownCommunities } = await users[owner].api.listMyCommunities();
  if (ownCommunities.some(({ id }) => id === communityId)) return;

  const params = { id: communityId };
  const body = { ...fields, areaLabel: area.label, lat: area.lat, lon: area.lon };
  await users[owner].api.createCommunity({ params, body });
  await addCover(users[owner].api, communityId, COMMUNITIES.indexOf(sample) * HUE_STEP_DEG);
  await Promise.all(members.map((username) => users[username].api.joinCommunity({ params })));
  if (cohost) {
    await users[owner].api.setMemberRole({
      params: { ...params, userId: users[cohost].id },
      body: { role: 'host' },
    });
  }
  if (applicant) {
    await users[owner].api.updateCommunity({ params, body: { requiresApproval: true } });
    await users[applicant].api.joinCommunity({ params });
  }

  for (const [author, text] of posts) {
    const isUpdate = author === owner;
    const post = await users[author].api.createPost({
      params: { id: createSampleId(communityId, text) },
      body: {
        text,
        communityId,
        kind: isUpdate ? 'update' : 'moment',
        audience: isUpdate ? 'public' : 'community',
      },
    });
    const readers = members.filter((username) => username !== author);
    await addReactions(
      readers.map((username) => users[username].api),
      post.id,
    );
  }
}

async function addCover(ownerApi: ApiClient, communityId: string, hueDeg: number): Promise<void> {
  const body = await ownerApi.uploadPhoto({
    params: { id: createSampleId(communityId, 'cover') },
    body: await drawLandscape({ width: 800, height: 400, hueDeg }),
  });
  await ownerApi.setCommunityCover({ params: { id: communityId }, body });
}

/** Every reader cheers, and the first also comments. */
async function addReactions(readerApis: ApiClient[], postId: string): Promise<void> {
  for (const api of readerApis) {
    await api.setCheer({ params: { id: postId }, body: { hasCheered: true } });
  }
  await readerApis[0]?.createComment({
    params: { id: createSampleId(postId, 'comment') },
    body: { postId, text: 'Love this. See you at the next one!' },
  });
}
