import { randomUUID } from 'node:crypto';
import {
  chatCommands,
  deleteMessageCommand,
  sendMessageCommand,
} from '@turnout/client/features/chat/commands.ts';
import { getThreadSync } from '@turnout/client/features/chat/sync/thread-sync.ts';
import { createDevice } from './device.ts';

/** A signed-in device with the thread's screen open. The caller closes `device.auth`. */
export async function openChatOnDevice(server, user, threadId) {
  const device = createDevice(server, chatCommands);
  await device.signIn(user);
  const getSync = () => getThreadSync(device.session, threadId);
  const getState = () => getSync().store.getState();
  let closeScreen = getSync().open();

  return {
    device,
    getState,
    listTexts: () => getState().log.messages.map((message) => message.text),
    fetchOlderMessages: () => getSync().fetchOlderMessages(),
    /** Returns the message's id once it is in the outbox. */
    async sendMessage(text) {
      const messageId = randomUUID();
      await device.session.outbox.enqueue(sendMessageCommand, { threadId, messageId, text });
      return messageId;
    },
    deleteMessage: (messageId) =>
      device.session.outbox.enqueue(deleteMessageCommand, { threadId, messageId }),
    openScreen() {
      closeScreen ??= getSync().open();
    },
    closeScreen() {
      closeScreen?.();
      closeScreen = undefined;
    },
    async restart() {
      await device.restart();
      closeScreen = getSync().open();
    },
  };
}
