import { setTimeout as sleep } from 'node:timers/promises';
import type { UserTopic } from '@turnout/domain/realtime/topics.ts';
import type { Logger } from 'pino';
import { openBusConnection, type BusConnection } from './bus-connection.ts';
import { splitByPayloadSize } from './payload-size.ts';

const RECONNECT_DELAY_MS = 500;

/** Each topic's items are the ids of what its first word names, except those of `message-json`. */
export type BusTopic =
  | 'import-queued'
  | 'mail-queued'
  | 'message-json'
  | 'thread-messages'
  | 'thread-access'
  | 'user-access'
  | `user:${UserTopic}`;

type Payload = [topic: BusTopic, items: string[]];

/** Wakes subscribers in every server process. A signal can be lost: the tables hold the data. */
export interface Bus {
  /** Signals of one tick are merged. Features publish through `signals.ts`, after commit. */
  publish: (topic: BusTopic, items: readonly string[]) => void;
  subscribe: (topic: BusTopic, listener: (items: string[]) => void) => void;
  /** Calls `listener` when signals may have been lost, so that it catches up from the tables. */
  subscribeToLoss: (listener: () => void) => void;
  /** Sends the signals that are still pending, and disconnects. */
  close: () => Promise<void>;
}

export async function connectBus(databaseUrl: string, logger: Logger): Promise<Bus> {
  const subscriptions: { topic: BusTopic; listener: (items: string[]) => void }[] = [];
  const lossListeners: (() => void)[] = [];
  const pendingItemsByTopic = new Map<BusTopic, Set<string>>();
  const unsentPayloads = new Set<string>();
  let connection: BusConnection | undefined = await openConnection();
  let reconnection: Promise<void> | undefined;
  let isClosed = false;

  function openConnection(): Promise<BusConnection> {
    return openBusConnection(databaseUrl, {
      onPayload: (payload) => deliverSignal(...(JSON.parse(payload) as Payload)),
      onPeerLost: reportLoss,
      onDisconnect: (error) => {
        logFailure(error);
        connection = undefined;
        reconnection = reopenConnection();
      },
    });
  }

  async function reopenConnection(): Promise<void> {
    while (!connection) {
      await sleep(RECONNECT_DELAY_MS);
      if (isClosed) return;
      connection = await openConnection().catch(logFailure);
    }
    reportLoss();
    await sendPayloads();
  }

  function logFailure(error: unknown): undefined {
    logger.warn({ reason: String(error) }, 'Bus connection failed');
  }

  function reportLoss(): void {
    for (const listener of lossListeners) listener();
  }

  function deliverSignal(topic: BusTopic, items: string[]): void {
    if (isClosed) return;
    for (const subscription of subscriptions) {
      if (subscription.topic === topic) subscription.listener(items);
    }
  }

  /** Payloads that cannot be sent are kept for the next connection. */
  async function sendPayloads(): Promise<void> {
    if (!connection || unsentPayloads.size === 0) return;
    const payloads = [...unsentPayloads];
    unsentPayloads.clear();
    await connection.sendPayloads(payloads).catch(() => {
      for (const payload of payloads) unsentPayloads.add(payload);
    });
  }

  async function flushSignals(): Promise<void> {
    const signals = [...pendingItemsByTopic];
    pendingItemsByTopic.clear();
    for (const [topic, items] of signals) {
      for (const payloadItems of splitByPayloadSize([...items])) {
        unsentPayloads.add(JSON.stringify([topic, payloadItems] satisfies Payload));
      }
    }
    // Sent first, so that the other processes do not wait for this one's subscribers.
    const sending = sendPayloads();
    for (const [topic, items] of signals) deliverSignal(topic, [...items]);
    await sending;
  }

  return {
    publish: (topic, items) => {
      if (items.length === 0) return;
      if (pendingItemsByTopic.size === 0) setImmediate(() => void flushSignals());
      const pendingItems = pendingItemsByTopic.get(topic) ?? new Set();
      for (const item of items) pendingItems.add(item);
      pendingItemsByTopic.set(topic, pendingItems);
    },
    subscribe: (topic, listener) => {
      subscriptions.push({ topic, listener });
    },
    subscribeToLoss: (listener) => {
      lossListeners.push(listener);
    },
    close: async () => {
      isClosed = true;
      await reconnection;
      await flushSignals();
      await connection?.close().catch(logFailure);
    },
  };
}
