export interface NetworkAdapter {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openSocket: (url: string) => WebSocket;
  /**
   * Calls `listener` when the device's connectivity changes, and returns an unsubscribe function.
   * It is only a cue to retry: the app is online when the server responds.
   */
  subscribeToChanges: (listener: () => void) => () => void;
}
