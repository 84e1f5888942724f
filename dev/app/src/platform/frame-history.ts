/**
 * The frames of a tab share one session history, so `history.go(-1)` in one frame can navigate the
 * other. With no entries of its own, a frame goes back through the app's navigation state alone.
 */
export function detachFrameHistory(): void {
  history.pushState = history.replaceState.bind(history);
  history.go = () => undefined;
}
