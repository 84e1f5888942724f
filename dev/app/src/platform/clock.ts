const CHANNEL_NAME = 'turnout.clock-offset';

/** Makes `new Date()` and `Date.now()` in this window agree with the server's clock. */
export function installClockOffset(initialOffsetMs: number): void {
  let offsetMs = initialOffsetMs;
  subscribeToClockOffset((newOffsetMs) => {
    offsetMs = newOffsetMs;
  });

  const getRealNow = Date.now.bind(Date);
  Date.now = () => getRealNow() + offsetMs;
  window.Date = new Proxy(Date, {
    construct: (target, args: unknown[], newTarget): Date =>
      Reflect.construct(target, args.length > 0 ? args : [Date.now()], newTarget) as Date,
  });
}

/** Reaches every tab and frame of the dev app, this window included. */
export function broadcastClockOffset(offsetMs: number): void {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.postMessage(offsetMs);
  channel.close();
}

/** Returns an unsubscribe function. */
export function subscribeToClockOffset(listener: (offsetMs: number) => void): () => void {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.onmessage = ({ data }: MessageEvent<number>) => listener(data);
  return () => channel.close();
}
