import { randomUUID } from 'node:crypto';

/** A running club in Leeds, unless `fields` differ. */
export function createCommunity(owner, fields = {}, id = randomUUID()) {
  const body = {
    name: 'Moor Runners',
    description: 'Easy miles, good company.',
    activities: ['run'],
    lat: 53.82,
    lon: -1.58,
    areaLabel: 'Headingley, Leeds, United Kingdom',
    ...fields,
  };
  return owner.api.createCommunity({ params: { id }, body });
}

export async function joinCommunity(community, users) {
  await Promise.all(users.map((user) => user.api.joinCommunity({ params: { id: community.id } })));
}
