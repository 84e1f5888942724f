import { execFile, spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { findFreePort, LOOPBACK_HOST, toHttpUrl, type Address } from './network.ts';
import { superviseProcess, type SupervisedProcess } from './supervised-process.ts';

const EXPO_COMMAND = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const PREPARE_PUBLIC_SCRIPT = fileURLToPath(
  import.meta.resolve('@turnout/web/scripts/prepare-public.ts'),
);
const BROWSER_PROJECT = path.resolve(import.meta.dirname, '../app');
const PHONE_PROJECT = path.resolve(import.meta.dirname, '../../apps/phone');
const READY_LOG_LINE = /Logs for your project will appear below/;

/** Keeps Expo CLI from contacting Expo's servers and from downloading its debugger. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export interface Metro extends Pick<SupervisedProcess, 'failure'> {
  url: string;
}

interface MetroOptions {
  directory: string;
  address: Address;
  environment?: Record<string, string>;
}

export async function startBrowserMetro(cleanup: AsyncDisposableStack): Promise<Metro> {
  await promisify(execFile)(process.execPath, [PREPARE_PUBLIC_SCRIPT], { cwd: BROWSER_PROJECT });
  const address = { host: LOOPBACK_HOST, port: await findFreePort() };
  return startMetro({ directory: BROWSER_PROJECT, address }, cleanup);
}

export function startPhoneMetro(
  address: Address,
  serverUrl: string,
  cleanup: AsyncDisposableStack,
): Promise<Metro> {
  const environment = {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: address.host,
  };
  return startMetro({ directory: PHONE_PROJECT, address, environment }, cleanup);
}

async function startMetro(
  { directory, address, environment }: MetroOptions,
  cleanup: AsyncDisposableStack,
): Promise<Metro> {
  const hostFlag = address.host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const args = [EXPO_COMMAND, 'start', hostFlag, '--port', String(address.port)];
  const child = spawn(process.execPath, args, {
    cwd: directory,
    // With CI set, Expo turns live reload off.
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment, CI: undefined },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const { failure, stop } = superviseProcess(child, 'Metro');
  cleanup.defer(stop);

  // The lines up to the ready line are dropped: they advertise an address that has no API.
  const ready = new Promise<void>((resolve) => {
    let isReady = false;
    createInterface(child.stdout).on('line', (line) => {
      if (isReady && line !== '') console.log(line);
      isReady ||= READY_LOG_LINE.test(line);
      if (isReady) resolve();
    });
  });
  await Promise.race([ready, failure]);
  return { failure, url: toHttpUrl(address) };
}
