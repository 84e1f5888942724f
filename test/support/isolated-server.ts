import { onTestFinished } from 'vitest';
import { startTestServer } from './test-server.ts';

/** A server for the current test alone, so that moving its clock affects no other test. */
export async function startIsolatedServer(options) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}
