import type { Services } from './core/services.ts';
import { createThreadSocketRoute } from './features/chat/socket.ts';
import { relayUnreadSignals } from './features/chat/unread-signals.ts';
import { createSocketIndex } from './realtime/socket-index.ts';
import type { SocketRoute } from './realtime/socket.ts';
import { createUserSocketRoute } from './realtime/user-socket.ts';

export function createSocketRoutes(services: Services, signal: AbortSignal): SocketRoute[] {
  const userSockets = createSocketIndex();
  // Subscribers are called in order, and a message is more urgent than its unread signal.
  const threadRoute = createThreadSocketRoute(services, signal);
  relayUnreadSignals(services, userSockets);
  return [createUserSocketRoute(services.bus, userSockets), threadRoute];
}
