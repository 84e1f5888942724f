import { afterAll, vi } from 'vitest';

// Test files share a worker's globals, so one file's fake clock must not reach the next.
afterAll(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});
