import { randomUUID } from 'node:crypto';
import { createPublishedEvent, joinInOrder } from './events.ts';
import { connectUsers } from './people.ts';
import { createUser, createUsers } from './users.ts';

/** A new host's event, which `userCount` users have joined in order. */
export async function createHostedEvent(server, { userCount, ...fields }) {
  const host = await createUser(server, { displayName: 'Host' });
  const event = await createPublishedEvent(host, fields);
  const users = await createUsers(server, userCount);
  await joinInOrder(event, users);
  return { host, event, users, params: { id: event.id } };
}

export async function createConnection(server, user, displayName = 'Friend') {
  const friend = await createUser(server, { displayName });
  await connectUsers(user, friend);
  return friend;
}

export function setCheckIn(host, event, user, checkedIn = true) {
  return host.api.setCheckIn({ params: { id: event.id, userId: user.id }, body: { checkedIn } });
}

/** Inserts rows directly, since hundreds of sign-ups through the API would be slow. */
export async function seedRegistrants(server, event, displayNames, status = 'going') {
  const createdAt = server.clock.getNow();
  const users = displayNames.map((displayName) => {
    const id = randomUUID();
    return { id, displayName, email: `${id}@example.com`, createdAt };
  });
  await server.db.insertInto('users').values(users).execute();
  await server.db
    .insertInto('registrations')
    .values(users.map((user) => ({ eventId: event.id, userId: user.id, status, createdAt })))
    .execute();
  return users;
}

export function createNumberedNames(count) {
  return Array.from({ length: count }, (_value, index) => `Runner ${index + 1}`);
}
