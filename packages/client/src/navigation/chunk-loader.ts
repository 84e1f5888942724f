import { useIsFetching } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useTimeout } from '../platform/use-timeout.ts';
import type * as DeferredChunk from './deferred-chunk.ts';

/** Long enough for the first screen to draw its responses. */
const PREFETCH_DELAY_MS = 500;

export type Chunk = typeof DeferredChunk;

interface ChunkState {
  chunk: Chunk | null;
  hasFailed: boolean;
}

// Unlike `React.lazy`, a store can be filled ahead of use and can retry after a failure.
const chunkStore = createStore<ChunkState>(() => ({ chunk: null, hasFailed: false }));

export function useChunkState(): ChunkState {
  return useStore(chunkStore);
}

/** A browser downloads the chunk. A phone has it in its bundle, and only evaluates it. */
export function loadChunk(): void {
  if (chunkStore.getState().chunk) return;
  chunkStore.setState({ hasFailed: false });
  import('./deferred-chunk.ts').then(
    (chunk) => chunkStore.setState({ chunk }),
    (error: unknown) => {
      console.warn('Loading the deferred chunk failed', error);
      chunkStore.setState({ hasFailed: true });
    },
  );
}

/**
 * Loads the chunk once no query is fetching, so that every screen opens offline. Reconnecting
 * fetches queries again, which therefore also retries a failed load.
 */
export function ChunkPrefetcher(): null {
  const isIdle = useIsFetching() === 0;
  useTimeout(loadChunk, isIdle ? PREFETCH_DELAY_MS : null);
  return null;
}
