import { afterAll, describe, expect, test } from 'vitest';
import { createClub, getRegistration, toUserInput } from '../../support/clubs.ts';
import { joinInOrder } from '../../support/events.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

const FORBIDDEN = { code: 'forbidden' };

describe('with approval', () => {
  async function createRequest() {
    const club = await createClub(server);
    const params = club.community;
    await club.owner.api.updateCommunity({ params, body: { requiresApproval: true } });
    const applicant = await createUser(server);
    await applicant.api.joinCommunity({ params });
    return { ...club, applicant, params, input: toUserInput(params, applicant) };
  }

  test('joining twice is one request, of which the hosts are told', async () => {
    const { applicant, cohost, params } = await createRequest();
    const { community } = await applicant.api.joinCommunity({ params });
    expect(community).toMatchObject({ role: null, standing: 'requested', requestCount: 0 });
    expect((await cohost.api.listNonMembers({ params })).items).toMatchObject([
      { id: applicant.id },
    ]);
    expect(await listNotificationsOfKind(cohost, 'membership-requested')).toHaveLength(1);
  });

  test.each([
    ['approveMember', { role: 'member', standing: null }],
    ['declineRequest', { role: null, standing: null }],
    ['banMember', { role: null, standing: 'banned' }],
  ])('%s answers a request', async (name, expectedState) => {
    const { applicant, cohost, params, input } = await createRequest();
    await cohost.api[name](input);
    expect(await applicant.api.getCommunity({ params })).toMatchObject(expectedState);
  });

  test('a withdrawn request cannot be approved', async () => {
    const { applicant, cohost, params, input } = await createRequest();
    await applicant.api.leaveCommunity({ params });
    await cohost.api.approveMember(input);
    expect(await applicant.api.getCommunity({ params })).toMatchObject({ role: null });
  });
});

describe('a ban', () => {
  async function createBan() {
    const {
      cohost,
      members: [user],
      community,
      publishEvent,
    } = await createClub(server);
    const event = await publishEvent();
    await joinInOrder(event, [user]);
    await cohost.api.banMember(toUserInput(community, user));
    return { cohost, user, community, event };
  }

  test('frees the spot at a public event, and prevents rejoining it', async () => {
    const { user, event } = await createBan();
    expect(await getRegistration(user, event)).toMatchObject({ goingCount: 0 });
    await expect(user.api.joinEvent({ params: event })).rejects.toMatchObject(FORBIDDEN);
  });

  test('survives leaving', async () => {
    const { user, community: params } = await createBan();
    await user.api.leaveCommunity({ params });
    await expect(user.api.joinCommunity({ params })).rejects.toMatchObject(FORBIDDEN);
  });

  test('can be lifted', async () => {
    const { cohost, user, community } = await createBan();
    await cohost.api.unbanMember(toUserInput(community, user));
    expect(await user.api.joinCommunity({ params: community })).toMatchObject({
      community: { role: 'member' },
    });
  });
});
