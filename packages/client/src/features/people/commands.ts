import type { Person } from '@turnout/domain/people/person.ts';
import type { Command } from '../../core/outbox/command.ts';
import { invalidateEndpoints } from '../../core/query/cache.ts';
import { updateCachedEntities } from '../../core/query/update-entities.ts';

interface ConnectionPayload {
  userId: string;
  /** Names the person in the list of unsent changes. */
  displayName: string;
  shouldConnect: boolean;
}

export const setConnectionCommand: Command<ConnectionPayload> = {
  type: 'people.set-connection',
  describe: ({ displayName, shouldConnect }) =>
    `${shouldConnect ? 'Connect with' : 'Disconnect from'} ${displayName}`,
  getSubject: ({ userId }) => `connection:${userId}`,
  isCollapsible: true,
  async send({ api, queryClient }, { userId, shouldConnect }) {
    const input = { params: { userId } };
    const { status } = await (shouldConnect
      ? api.addConnection(input)
      : api.removeConnection(input));
    updateCachedEntities(
      queryClient,
      (value): value is Person =>
        'connectionStatus' in value && 'id' in value && value.id === userId,
      (person) => ({ ...person, connectionStatus: status }),
    );
    void invalidateEndpoints(queryClient, [
      'listConnections',
      'listConnectionRequests',
      'getPersonStats',
      'listPosts',
    ]);
  },
};
