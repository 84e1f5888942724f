export const BROKEN_ROUTE = '**/api/blocks';

/** Opens Blocked people with a response that makes the screen throw while it renders. */
export function openBrokenScreen(openApp, user) {
  return openApp({
    user,
    path: '/settings/blocked',
    beforeLoad: (page) => {
      // React logs the error that a boundary catches.
      page.removeAllListeners('console');
      const json = { items: [{ id: 'id', displayName: {} }], nextCursor: null };
      return page.route(BROKEN_ROUTE, (route) => route.fulfill({ json }));
    },
  });
}
