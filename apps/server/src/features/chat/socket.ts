import { randomUUID } from 'node:crypto';
import type { SendFrame } from '@turnout/domain/realtime/frames.ts';
import { getThreadSocketPath } from '@turnout/domain/realtime/protocol.ts';
import { idParamsSchema } from '@turnout/domain/validation/id.ts';
import { createSystemContext } from '../../core/context.ts';
import type { Services } from '../../core/services.ts';
import { sendFrame, type SocketRoute } from '../../realtime/socket.ts';
import { loadMessage } from './message-view.ts';
import { closeAsForbidden, type RoomSocket } from './room.ts';
import { createRooms } from './rooms.ts';
import { createMessageSender } from './send.ts';

export function createThreadSocketRoute(services: Services, signal: AbortSignal): SocketRoute {
  const rooms = createRooms(services, signal);
  const sendInBatch = createMessageSender(services);

  /** The broadcast is the sender's acknowledgement. A repeated message is echoed to the sender alone. */
  async function handleSendFrame(
    socket: RoomSocket,
    { id = randomUUID(), text, photoUrl }: SendFrame,
  ): Promise<void> {
    const outcome = await sendInBatch(socket.threadId, {
      id,
      text,
      photoUrl,
      senderId: socket.userId,
    });
    if (outcome === 'stored') return;
    sendFrame(socket, {
      type: 'msg',
      message: await loadMessage(createSystemContext(services), id),
    });
  }

  return {
    path: getThreadSocketPath(':id'),
    onOpen: (authenticatedSocket, params) => {
      const threadId = idParamsSchema.safeParse(params).data?.id;
      if (!threadId) {
        closeAsForbidden(authenticatedSocket);
        return undefined;
      }
      const socket: RoomSocket = { ...authenticatedSocket, threadId };
      rooms.addSocket(socket);
      return {
        onSendFrame: (frame) => handleSendFrame(socket, frame),
        onClose: () => rooms.removeSocket(socket),
      };
    },
  };
}
