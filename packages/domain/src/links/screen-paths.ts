export function getEventPath(eventId: string): string {
  return `/events/${eventId}`;
}

/** The id of the event that a notification's `path` belongs to, if any. */
export function findEventId(path: string): string | undefined {
  return /^\/events\/([\w-]+)/.exec(path)?.[1];
}

export function getCommunityPath(communityId: string): string {
  return `/communities/${communityId}`;
}

export function getPostPath(postId: string): string {
  return `/posts/${postId}`;
}

export function getPersonPath(userId: string): string {
  return `/people/${userId}`;
}

export function getDirectChatPath(peerId: string): string {
  return `/chats/with/${peerId}`;
}
