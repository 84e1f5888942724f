import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { afterAll, expect, test } from 'vitest';
import { createClub, toUserInput } from '../../support/clubs.ts';
import { createDraftEvent, joinInOrder } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

const { owner, cohost, members, community, publishEvent } = await createClub(server);
const pastEvent = await publishEvent({}, cohost);
const draft = await createDraftEvent(cohost, {
  communityId: community.id,
  startAt: addDays(new Date(), 10).toISOString(),
});
await joinInOrder(pastEvent, members);
await server.advanceClock({ days: 3 });
await owner.api.banMember(toUserInput(community, cohost));

test('a former co-host does not host the event that the owner publishes from their draft', async () => {
  expect(await owner.api.publishEvent({ params: draft })).toMatchObject({ hostId: owner.id });
});

test.each([
  ['message', 'messageRegistrants', { text: 'Join my new club' }],
  ['remove', 'removeRegistrant', undefined],
  ['check in', 'setCheckIn', { checkedIn: true }],
])(
  'a former co-host cannot %s the attendees of their past event',
  async (_name, endpoint, body) => {
    const params = { id: pastEvent.id, userId: members[0].id, messageId: randomUUID() };

    await expect(cohost.api[endpoint]({ params, body })).rejects.toMatchObject({
      code: 'forbidden',
    });
  },
);
