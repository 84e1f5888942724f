import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { getErrorCode, StartupError } from './startup-error.ts';

export const LOOPBACK_HOST = '127.0.0.1';

export interface Address {
  host: string;
  port: number;
}

export function toHttpUrl({ host, port }: Address): string {
  return `http://${host}:${port}`;
}

export function findLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new StartupError(
      "This computer has no network address. Join the phone's network, or pass --phone-host.",
    );
  }
  return lanInterface.address;
}

export function findFreePort(): Promise<number> {
  return probePort({ host: LOOPBACK_HOST, port: 0 });
}

/** `portFlag` is the command-line option that chooses another port. */
export async function assertPortIsFree({ host, port }: Address, portFlag: string): Promise<void> {
  try {
    await probePort({ host, port });
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'EADDRNOTAVAIL') {
      throw new StartupError(`${host} is not an address of this computer. Correct --phone-host.`);
    }
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that holds it, or run: npm run dev -- ${portFlag} ${port + 1}`
        : `Port ${port} cannot be opened (${code}). Choose another with ${portFlag}.`,
    );
  }
}

/** Binds the address and releases it. Returns the port that was bound. */
async function probePort(address: Address): Promise<number> {
  await using server = createServer().listen(address);
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}
