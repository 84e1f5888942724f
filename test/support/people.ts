export function addConnection(user, peer) {
  return user.api.addConnection({ params: { userId: peer.id } });
}

export function removeConnection(user, peer) {
  return user.api.removeConnection({ params: { userId: peer.id } });
}

export async function connectUsers(sender, recipient) {
  await addConnection(sender, recipient);
  await addConnection(recipient, sender);
}

export function getPerson(reader, user) {
  return reader.api.getPerson({ params: { userId: user.id } });
}

export function blockUser(blocker, user) {
  return blocker.api.blockUser({ params: { userId: user.id } });
}

export function unblockUser(blocker, user) {
  return blocker.api.unblockUser({ params: { userId: user.id } });
}
