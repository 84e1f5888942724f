/** The first page of a user's notifications of one kind, newest first. */
export async function listNotificationsOfKind(user, kind) {
  const { items } = await user.api.listNotifications();
  return items.filter((notification) => notification.kind === kind);
}
