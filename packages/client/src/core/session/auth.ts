import { createApiClient, type ApiClient } from '@turnout/domain/api/client.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { clearStorage } from '../scoped-storage.ts';
import { deleteCredentials, readCredentials, writeCredentials, writeUser } from './credentials.ts';
import type { Credentials } from './services.ts';
import { openSession, type Session, type SessionOptions } from './session.ts';

export type AuthState =
  | { status: 'restoring' }
  /** The stored session could not be read. The user is not signed out, and can retry. */
  | { status: 'unreadable' }
  | { status: 'signed-out'; hasSessionExpired: boolean }
  | { status: 'signed-in'; session: Session };

/** Owns the current session, from restoring or signing in to signing out or expiry. */
export interface Auth {
  store: StoreApi<AuthState>;
  /** For the endpoints that need no session. */
  publicApi: ApiClient;
  restoreSession: () => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /**
   * Also deletes the user's cache, unsent changes and unsaved recording from the device.
   * `session` defaults to the current one. Pass it when the server may have just ended it.
   */
  signOut: (session?: Session) => Promise<void>;
  /** Stops the session's activity, and leaves the user signed in on the device. */
  close: () => void;
}

export function createAuth(options: SessionOptions): Auth {
  const { platform } = options;
  const store = createStore<AuthState>(() => ({ status: 'restoring' }));

  function getSession(): Session | undefined {
    const state = store.getState();
    return state.status === 'signed-in' ? state.session : undefined;
  }

  function replaceState(state: AuthState): void {
    getSession()?.close();
    store.setState(state, true);
  }

  async function activateSession(credentials: Credentials): Promise<void> {
    const session = await openSession(
      options,
      credentials,
      () => void expireSession().catch(console.warn),
    );
    session.meStore.subscribe((me) => {
      if (!session.signal.aborted) writeUser(platform, me).catch(console.warn);
    });
    replaceState({ status: 'signed-in', session });
    session.refresh();
  }

  /** The outbox stays on disk, and is sent when the same user signs in again. */
  async function expireSession(): Promise<void> {
    const session = getSession();
    replaceState({ status: 'signed-out', hasSessionExpired: true });
    await deleteCredentials(platform);
    await session?.clearQueryStorage();
    await clearPhotosAndNotifications();
  }

  /** These are held outside the user's storage, where the next user would otherwise find them. */
  async function clearPhotosAndNotifications(): Promise<void> {
    await Promise.all([platform.photos.clearCache(), platform.notifications?.clearAll()]).catch(
      console.warn,
    );
  }

  async function restoreSession(): Promise<void> {
    try {
      const credentials = await readCredentials(platform);
      if (credentials) await activateSession(credentials);
      else replaceState({ status: 'signed-out', hasSessionExpired: false });
    } catch (error) {
      console.warn('The stored session could not be restored', error);
      replaceState({ status: 'unreadable' });
    }
  }

  async function signOut(session = getSession()): Promise<void> {
    if (!session) return;
    await deleteCredentials(platform);
    replaceState({ status: 'signed-out', hasSessionExpired: false });
    // Offline this fails, and the server deletes the session once it has been idle long enough.
    session.api.signOut().catch(() => undefined);
    await Promise.all(session.outbox.store.getState().entries.map(session.outbox.discardEntry));
    await clearStorage(session.storage);
    await clearPhotosAndNotifications();
    await platform.tracking.gps.stop();
    await platform.tracking.recordings.deleteRecording(session.userId);
  }

  return {
    store,
    publicApi: createApiClient({ serverUrl: platform.serverUrl, fetch: platform.network.fetch }),
    restoreSession,
    signIn: async (credentials) => {
      await writeCredentials(platform, credentials);
      await activateSession(credentials);
    },
    signOut,
    close: () => replaceState({ status: 'restoring' }),
  };
}
