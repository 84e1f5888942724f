/** Identifies a chat. A direct chat has no `threadId` until the server has created its thread. */
export type ChatReference =
  { threadId: string; peerId?: string } | { threadId: null; peerId: string };

export function isSameChat(first: ChatReference, second: ChatReference): boolean {
  if (first.threadId === null || second.threadId === null) return first.peerId === second.peerId;
  return first.threadId === second.threadId;
}

/** A key that does not change when a direct chat receives its `threadId`. */
export function getChatKey(chat: ChatReference): string {
  return chat.threadId === null ? chat.peerId : (chat.peerId ?? chat.threadId);
}
