import { randomUUID } from 'node:crypto';
import { createAuth } from '@turnout/client/core/session/auth.ts';
import { createPhotoAdapter } from './photo-adapter.ts';
import { createTrackingAdapter } from './tracking.ts';

/**
 * Runs the real client code in Node, on in-memory storage and a network that a test controls
 * through `device.faults`. `adapters` adds to or replaces parts of the platform.
 */
export function createDevice(server, commands, adapters = {}) {
  const faults = {
    isOffline: false,
    /** The request reaches the server, and the client never sees the response. */
    shouldDropResponse: (_url, _init) => false,
    /** The socket closes instead of delivering this frame from the server. */
    shouldDropFrame: (_frame) => false,
    areSocketsBlocked: false,
    isStorageFull: false,
  };
  const networkListeners = new Set();
  const sockets = new Set();
  const storedValues = new Map();
  const storage = createStorage(storedValues, faults);
  const platform = {
    serverUrl: server.url,
    storage,
    tokenStorage: createTokenStorage(),
    location: { getPosition: async () => null },
    network: createNetwork(faults, networkListeners, sockets),
    tracking: createTrackingAdapter(storage),
    photos: createPhotoAdapter(),
    ...adapters,
  };
  const createDeviceAuth = () => createAuth({ platform, commands, createId: randomUUID });

  return {
    faults,
    platform,
    storedValues,
    auth: createDeviceAuth(),
    get session() {
      return this.auth.store.getState().session;
    },
    get entries() {
      return this.session.outbox.store.getState().entries;
    },
    async signIn({ token, api }) {
      await this.auth.signIn({ token, user: await api.getMe() });
    },
    setOffline(isOffline) {
      faults.isOffline = isOffline;
      if (isOffline) this.dropSockets();
      for (const listener of networkListeners) listener();
    },
    dropSockets() {
      for (const socket of sockets) socket.close();
    },
    /** Discards everything held in memory, as killing the app does, and launches it again. */
    async restart() {
      this.auth.close();
      this.auth = createDeviceAuth();
      await this.auth.restoreSession();
    },
  };
}

function createStorage(storedValues, faults) {
  return {
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => {
      if (faults.isStorageFull) throw new Error('database or disk is full');
      storedValues.set(key, value);
    },
    removeItem: async (key) => void storedValues.delete(key),
    // Real stores sort by key, not by insertion.
    getAllKeys: async () => [...storedValues.keys()].sort(),
  };
}

function createTokenStorage() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

function createNetwork(faults, listeners, sockets) {
  return {
    fetch: async (url, init) => {
      if (faults.isOffline) throw new TypeError('Network request failed');
      const response = await fetch(url, init);
      if (faults.shouldDropResponse(url, init)) throw new TypeError('Network request failed');
      return response;
    },
    openSocket: (url) => {
      const socket = new WebSocket(url);
      sockets.add(socket);
      socket.addEventListener('close', () => sockets.delete(socket));
      socket.addEventListener('message', (event) => {
        if (!faults.shouldDropFrame(JSON.parse(event.data))) return;
        event.stopImmediatePropagation();
        socket.close();
      });
      if (faults.isOffline || faults.areSocketsBlocked) queueMicrotask(() => socket.close());
      return socket;
    },
    subscribeToChanges: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
