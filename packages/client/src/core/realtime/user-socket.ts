import type { EndpointName } from '@turnout/domain/api/contract.ts';
import { USER_SOCKET_PATH } from '@turnout/domain/realtime/protocol.ts';
import { USER_TOPICS, type UserTopic } from '@turnout/domain/realtime/topics.ts';
import { coalesceCalls } from '../coalesce.ts';
import { invalidateEndpoints } from '../query/cache.ts';
import type { SessionServices } from '../session/services.ts';
import { openSocket, type Socket } from './socket.ts';

/** Opens `/ws/me`, and invalidates a topic's endpoints whenever the server reports a change. */
export function openUserSocket(
  session: SessionServices,
  endpointsByTopic: Record<UserTopic, EndpointName[]>,
): Socket {
  // Invalidation cancels a request in flight, so rapid signals would otherwise let none finish.
  const refreshersByTopic = new Map(
    USER_TOPICS.map((topic) => [
      topic,
      coalesceCalls(() => invalidateEndpoints(session.queryClient, endpointsByTopic[topic])),
    ]),
  );
  const refreshTopic = (topic: UserTopic): void => void refreshersByTopic.get(topic)?.();

  return openSocket(session, USER_SOCKET_PATH, {
    onFrame: (frame) => {
      if (frame.type === 'ready') USER_TOPICS.forEach(refreshTopic);
      if (frame.type === 'changed') refreshTopic(frame.topic);
    },
  });
}
