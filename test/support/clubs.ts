import { createCommunity, joinCommunity } from './communities.ts';
import { createPublishedEvent } from './events.ts';
import { createUser, createUsers } from './users.ts';

/** A community with an owner, a co-host and `memberCount` other members. */
export async function createClub(server, memberCount = 1, fields = {}) {
  const owner = await createUser(server, { displayName: 'Olivia' });
  const cohost = await createUser(server, { displayName: 'Cora' });
  const members = await createUsers(server, memberCount);
  const community = await createCommunity(owner, fields);
  await joinCommunity(community, [cohost, ...members]);
  await setRole(owner, community, cohost, 'host');
  const publishEvent = (eventFields = {}, host = owner) =>
    createPublishedEvent(host, { communityId: community.id, ...eventFields });
  return { community, owner, cohost, members, publishEvent };
}

/** The input of a route about one user in a community or an event. */
export function toUserInput({ id }, user) {
  return { params: { id, userId: user.id } };
}

export function setRole(owner, community, user, role) {
  return owner.api.setMemberRole({ ...toUserInput(community, user), body: { role } });
}

export function setNoShows(host, event, users, isNoShow = true) {
  return host.api.setNoShows({
    params: event,
    body: { userIds: users.map(({ id }) => id), isNoShow },
  });
}

export function getRegistration(user, event) {
  return user.api.getRegistration({ params: event });
}
