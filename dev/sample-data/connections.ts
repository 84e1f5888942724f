import { hasErrorCode } from '@turnout/domain/api/errors.ts';
import type { SampleUsers } from './accounts.ts';
import type { Username } from './fixtures/people.ts';

const ACCEPTED_REQUESTS: [sender: Username, recipient: Username][] = [
  ['tom', 'maya'],
  ['priya', 'maya'],
  ['aisha', 'maya'],
  ['grace', 'maya'],
  ['kieran', 'maya'],
  ['maya', 'tess'],
  ['hannah', 'tom'],
  ['kieran', 'tom'],
  ['ben', 'tom'],
  ['farhan', 'priya'],
];

const OPEN_REQUESTS: [sender: Username, recipient: Username][] = [
  ['daniel', 'maya'],
  ['zoe', 'maya'],
  ['maya', 'niamh'],
];

/** Loads only while Maya has no connections, so that a developer's removals and blocks stay. */
export async function loadSampleConnections(users: SampleUsers): Promise<void> {
  const { items } = await users.maya.api.listConnections();
  if (items.length > 0) return;

  async function addConnection(username: Username, peerName: Username): Promise<void> {
    try {
      await users[username].api.addConnection({ params: { userId: users[peerName].id } });
    } catch (error) {
      if (!hasErrorCode(error, 'not-found', 'rate-limited')) throw error;
    }
  }

  const requests = [...ACCEPTED_REQUESTS, ...OPEN_REQUESTS];
  await Promise.all(requests.map(([sender, recipient]) => addConnection(sender, recipient)));
  await Promise.all(
    ACCEPTED_REQUESTS.map(([sender, recipient]) => addConnection(recipient, sender)),
  );
}
