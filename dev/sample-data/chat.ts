import { hasErrorCode } from '@turnout/domain/api/errors.ts';
import type { SampleUsers } from './accounts.ts';
import { EVENT_CONVERSATIONS, HOST_INQUIRY, type Conversation } from './fixtures/conversations.ts';
import { EVENTS } from './fixtures/events.ts';
import { createSampleId } from './sample-id.ts';

export async function loadSampleChats(users: SampleUsers): Promise<void> {
  for (const { title, host } of EVENTS) {
    const conversation = EVENT_CONVERSATIONS[title];
    if (!conversation) continue;
    const { items } = await users[host].api.listMyEvents({ query: { list: 'upcoming' } });
    const event = items.find((candidate) => candidate.title === title);
    if (event) await sendConversation(users, event.threadId, conversation).catch(ignoreLostAccess);
  }
  await users.maya.api
    .openDirectThread({ params: { userId: users.ben.id } })
    .then((thread) => sendConversation(users, thread.id, HOST_INQUIRY))
    .catch(ignoreLostAccess);
}

async function sendConversation(
  users: SampleUsers,
  threadId: string,
  conversation: Conversation,
): Promise<void> {
  for (const [index, [username, text]] of conversation.entries()) {
    const sender = users[username];
    const messageId = createSampleId(sender.id, `message ${threadId} ${index}`);
    await sender.api.sendMessage({ params: { id: threadId, messageId }, body: { text } });
  }
}

/** A developer may have made a sample user leave the event, or block another. */
function ignoreLostAccess(error: unknown): void {
  if (!hasErrorCode(error, 'not-found', 'forbidden')) throw error;
}
