import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '@turnout/domain/api/client.ts';
import { hasErrorCode } from '@turnout/domain/api/errors.ts';
import type { Connection } from '@turnout/domain/api/request.ts';
import type { Me } from '@turnout/domain/users/user.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { addClockSync } from '../../platform/clock.ts';
import type { Platform } from '../../platform/platform.ts';
import type { KeyValueStorage } from '../../platform/storage.ts';
import { createConnectivity, type Connectivity } from '../connectivity.ts';
import { createPositionTracker, type PositionTracker } from '../position.ts';
import { createQueryClient } from '../query/query-client.ts';
import { scopeStorage } from '../scoped-storage.ts';

export interface Credentials {
  token: string;
  user: Me;
}

export interface SessionDependencies {
  platform: Platform;
  /** Returns a random UUID. */
  createId: () => string;
}

/** What one signed-in user's features share. None of it needs React. */
export interface SessionServices extends SessionDependencies {
  userId: string;
  token: string;
  /** The user's own record, as the server last sent it. */
  meStore: StoreApi<Me>;
  connection: Connection;
  api: ApiClient;
  /**
   * Sends a request that ends the session on the server. Later requests wait for it, and fail
   * unsent if it succeeds, so that their refusal is not taken for an expired session.
   */
  sendFinalRequest: (sendRequest: (api: ApiClient) => Promise<unknown>) => Promise<void>;
  queryClient: QueryClient;
  connectivity: Connectivity;
  position: PositionTracker;
  /** Private to this user, and cleared when they sign out. */
  storage: KeyValueStorage;
  /** Aborted when the session closes. Every timer and socket of the session must stop then. */
  signal: AbortSignal;
}

export function createSessionServices(
  { platform, createId }: SessionDependencies,
  { token, user }: Credentials,
  { signal, onExpired }: { signal: AbortSignal; onExpired: () => void },
): SessionServices {
  const meStore = createStore(() => user);
  const position = createPositionTracker(
    platform.location,
    () => meStore.getState().sharesLocation,
  );
  const connectivity = createConnectivity(() => probeServer(api), signal);
  const fetchNow = addClockSync(platform.network.fetch);
  let hasEnded = Promise.resolve(false);
  const connection: Connection = {
    serverUrl: platform.serverUrl,
    fetch: async (url, init) => {
      if (await hasEnded) throw new Error('The session was ended by sendFinalRequest');
      return fetchNow(url, init);
    },
    token,
    getPosition: () => position.store.getState().position,
    onSettled: (error) => {
      if (signal.aborted) return;
      connectivity.recordOutcome(error);
      if (hasErrorCode(error, 'unauthenticated')) onExpired();
    },
  };
  const api = createApiClient(connection);
  return {
    platform,
    createId,
    userId: user.id,
    token,
    meStore,
    connection,
    api,
    async sendFinalRequest(sendRequest) {
      const request = sendRequest(createApiClient({ ...connection, fetch: fetchNow }));
      hasEnded = request.then(
        () => true,
        () => false,
      );
      await request;
    },
    queryClient: createQueryClient(),
    connectivity,
    position,
    storage: getUserStorage(platform, user.id),
    signal,
  };
}

export function getUserStorage(platform: Platform, userId: string): KeyValueStorage {
  return scopeStorage(platform.storage, `user:${userId}`);
}

/** Sends a request only so that `connectivity` records its outcome. */
export function probeServer(api: ApiClient): void {
  api.getHealth().catch(() => undefined);
}
