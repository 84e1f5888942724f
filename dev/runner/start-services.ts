import { startBackend } from './backend.ts';
import { formatBanner } from './banner.ts';
import { startControlApi } from './control-api.ts';
import { openDevDatabase } from './database.ts';
import { startBrowserMetro, startPhoneMetro, type Metro } from './metro.ts';
import {
  assertPortIsFree,
  findLanHost,
  LOOPBACK_HOST,
  toHttpUrl,
  type Address,
} from './network.ts';
import type { DevOptions } from './options.ts';
import { createBrowserRouter, startProxy } from './proxy.ts';

interface Lifetime {
  /** Receives the function that stops each service. */
  cleanup: AsyncDisposableStack;
  signal: AbortSignal;
}

/** Starts everything and prints the addresses. `failure` rejects if a bundler exits later. */
export async function startServices(
  { isEmpty, shouldReset, port, phone }: DevOptions,
  { cleanup, signal }: Lifetime,
): Promise<{ failure: Promise<unknown> }> {
  const address = { host: LOOPBACK_HOST, port };
  const publicUrl = `http://localhost:${port}`;
  const phoneAddress = phone && { host: phone.host ?? findLanHost(), port: phone.port };
  await assertPortIsFree(address, '--port');
  if (phoneAddress) await assertPortIsFree(phoneAddress, '--phone --phone-port');

  const database = await openDevDatabase({ isEmpty, shouldReset });
  console.log('Starting the server, the mailbox and the bundler…');

  const starts = [
    startBackend({ database, isEmpty, publicUrl }, cleanup),
    startBrowserMetro(cleanup),
  ] as const;
  // If one fails, the other must still finish adding to `cleanup` before that is disposed.
  await Promise.allSettled(starts);
  const [backend, metro] = await Promise.all(starts);
  signal.throwIfAborted();

  const { getServerUrl } = backend;
  const controlApi = await startControlApi(backend);
  cleanup.defer(controlApi.close);
  const router = createBrowserRouter({
    getServerUrl,
    controlUrl: controlApi.url,
    metroUrl: metro.url,
  });
  const proxy = await startProxy(address, router);
  cleanup.defer(proxy.close);

  const phoneMetro =
    phoneAddress && (await servePhone(phoneAddress, { port, getServerUrl }, cleanup));
  signal.throwIfAborted();

  console.log(formatBanner(backend.getState(), { publicUrl, phoneUrl: phoneMetro?.url }));
  return { failure: Promise.all([metro.failure, phoneMetro?.failure]) };
}

/** Opens the server and the phone's bundler to the network. The mailbox and desk stay on loopback. */
async function servePhone(
  metroAddress: Address,
  { port, getServerUrl }: { port: number; getServerUrl: () => Promise<string> },
  cleanup: AsyncDisposableStack,
): Promise<Metro> {
  const serverAddress = { host: metroAddress.host, port };
  // On the loopback address, the browser's proxy already holds the port.
  if (serverAddress.host !== LOOPBACK_HOST) {
    await assertPortIsFree(serverAddress, '--phone --port');
    const proxy = await startProxy(serverAddress, getServerUrl);
    cleanup.defer(proxy.close);
  }
  return startPhoneMetro(metroAddress, toHttpUrl(serverAddress), cleanup);
}
