import { setTimeout as sleep } from 'node:timers/promises';
import type { UserTopic } from '@turnout/domain/realtime/topics.ts';
import { chunk } from 'es-toolkit';
import type { Logger } from 'pino';
import { openBusConnection, type BusConnection } from './bus-connection.ts';

/** Keeps a payload of UUIDs under NOTIFY's limit of 8,000 bytes. */
const MAX_IDS_PER_PAYLOAD = 150;
const RECONNECT_DELAY_MS = 500;

/** Each topic carries the ids of what its first word names. */
export type BusTopic =
  | 'import-queued'
  | 'mail-queued'
  | 'thread-messages'
  | 'thread-access'
  | 'user-access'
  | `user:${UserTopic}`;

type Payload = [topic: BusTopic, ids: string[]];

/** Wakes subscribers in every server process. It carries ids only: the tables hold the data. */
export interface Bus {
  /** Signals of one tick are merged. Features publish through `signals.ts`, after commit. */
  publish: (topic: BusTopic, ids: readonly string[]) => void;
  subscribe: (topic: BusTopic, listener: (ids: string[]) => void) => void;
  /** Calls `listener` when signals may have been lost, so that it catches up from the tables. */
  subscribeToLoss: (listener: () => void) => void;
  /** Sends the signals that are still pending, and disconnects. */
  close: () => Promise<void>;
}

export async function connectBus(databaseUrl: string, logger: Logger): Promise<Bus> {
  const subscriptions: { topic: BusTopic; listener: (ids: string[]) => void }[] = [];
  const lossListeners: (() => void)[] = [];
  const pendingIdsByTopic = new Map<BusTopic, Set<string>>();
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

  function deliverSignal(topic: BusTopic, ids: string[]): void {
    if (isClosed) return;
    for (const subscription of subscriptions) {
      if (subscription.topic === topic) subscription.listener(ids);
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
    const signals = [...pendingIdsByTopic];
    pendingIdsByTopic.clear();
    for (const [topic, ids] of signals) {
      for (const idChunk of chunk([...ids], MAX_IDS_PER_PAYLOAD)) {
        unsentPayloads.add(JSON.stringify([topic, idChunk] satisfies Payload));
      }
      deliverSignal(topic, [...ids]);
    }
    await sendPayloads();
  }

  return {
    publish: (topic, ids) => {
      if (ids.length === 0) return;
      if (pendingIdsByTopic.size === 0) setImmediate(() => void flushSignals());
      const pendingIds = pendingIdsByTopic.get(topic) ?? new Set();
      for (const id of ids) pendingIds.add(id);
      pendingIdsByTopic.set(topic, pendingIds);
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
