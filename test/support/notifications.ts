/** The first page of a user's notifications of one kind, newest first. */
export async function listNotificationsOfKind(user, kind) {
  const { items } = await user.api.listNotifications();
  return items.filter((notification) => notification.kind === kind);
}

/** Opens the feed in a browser once the inbox has loaded, so that any later notification pops up. */
export async function openAppForNotifications(openApp, user) {
  const page = await openApp({ user, path: '/notifications' });
  await page.getByRole('button', { name: 'Find an event' }).click();
  return page;
}
