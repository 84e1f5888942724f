import type { Command } from '../outbox/command.ts';
import { openOutbox, type Outbox } from '../outbox/outbox.ts';
import { persistQueries, restoreQueries } from '../query/persistence.ts';
import { clearStorage, scopeStorage } from '../scoped-storage.ts';
import {
  createSessionServices,
  probeServer,
  type Credentials,
  type SessionDependencies,
  type SessionServices,
} from './services.ts';

export interface Session extends SessionServices {
  outbox: Outbox;
  /** Reads the user's record and the device's position again. */
  refresh: () => void;
  /** Stops all activity. Stored data stays. */
  close: () => void;
  clearQueryStorage: () => Promise<void>;
}

export interface SessionOptions extends SessionDependencies {
  commands: Command[];
}

/** Restores the user's cache and outbox. It waits for no request, so it also works offline. */
export async function openSession(
  options: SessionOptions,
  credentials: Credentials,
  onExpired: () => void,
): Promise<Session> {
  const controller = new AbortController();
  const services = createSessionServices(options, credentials, {
    signal: controller.signal,
    onExpired,
  });
  const { api, connectivity, meStore, platform, position, queryClient } = services;

  const queryStorage = scopeStorage(services.storage, 'query');
  await restoreQueries(queryClient, queryStorage);
  const outbox = await openOutbox(services, options.commands);

  const unsubscribers = [
    persistQueries(queryClient, queryStorage),
    platform.network.subscribeToChanges(() => probeServer(api)),
    connectivity.subscribeToReconnect(
      () => void queryClient.invalidateQueries({}, { cancelRefetch: false }),
    ),
    position.store.subscribe(() => {
      void queryClient.invalidateQueries({
        predicate: (query) => query.meta?.usesPosition === true,
      });
    }),
    meStore.subscribe((me, previousMe) => {
      if (me.sharesLocation !== previousMe.sharesLocation) position.refreshPosition();
    }),
  ];

  return {
    ...services,
    outbox,
    refresh: () => {
      position.refreshPosition();
      void refreshMe(services);
    },
    close: () => {
      controller.abort();
      for (const unsubscribe of unsubscribers) unsubscribe();
      queryClient.clear();
    },
    clearQueryStorage: () => clearStorage(queryStorage),
  };
}

async function refreshMe({ api, meStore }: SessionServices): Promise<void> {
  const meBeforeRequest = meStore.getState();
  const me = await api.getMe().catch(() => null);
  // A profile change that was saved meanwhile is newer than this response.
  if (me && meStore.getState() === meBeforeRequest) meStore.setState(me);
}
