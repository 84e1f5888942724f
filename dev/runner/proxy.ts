import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { API_PREFIX } from '@turnout/domain/api/protocol.ts';
import { createProxyServer } from 'http-proxy-3';
import { CONTROL_API_PREFIX } from '../app/src/control-contract.ts';
import type { Address } from './network.ts';

const SERVER_PATH_PREFIXES = [`${API_PREFIX}/`, '/ws/'];

type ChooseTarget = (request: IncomingMessage) => Promise<string>;

/** Forwards each request and WebSocket to the origin that `chooseTarget` returns. */
export async function startProxy(
  address: Address,
  chooseTarget: ChooseTarget,
): Promise<{ close: () => void }> {
  const proxy = createProxyServer();
  // On any failure the connection drops, as it would with no proxy in front of a stopped server.
  proxy.on('error', (_error, request) => request.socket.destroy());

  const server = createServer((request, response) => {
    chooseTarget(request)
      .then((target) => proxy.web(request, response, { target }))
      .catch(() => response.destroy());
  });
  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    chooseTarget(request)
      .then((target) => proxy.ws(request, socket, head, { target }))
      .catch(() => socket.destroy());
  });
  await once(server.listen(address), 'listening');
  return { close: () => server.close().closeAllConnections() };
}

interface Targets {
  getServerUrl: () => Promise<string>;
  controlUrl: string;
  metroUrl: string;
}

/** Gives the API, the server's pages and the browser app one origin, as they have in production. */
export function createBrowserRouter({ getServerUrl, controlUrl, metroUrl }: Targets): ChooseTarget {
  /** As in production, the app gets every page that the server does not have. */
  async function isServerPage(url: string): Promise<boolean> {
    const response = await fetch((await getServerUrl()) + url, {
      method: 'HEAD',
      redirect: 'manual',
    });
    // A page such as "Not recognised" also has the status 404. An unknown path is answered in JSON.
    const isHtml = response.headers.get('content-type')?.startsWith('text/html') ?? false;
    return isHtml || response.status !== 404;
  }

  return async ({ method, url = '/', headers }) => {
    if (url.startsWith(CONTROL_API_PREFIX)) return controlUrl;
    if (SERVER_PATH_PREFIXES.some((prefix) => url.startsWith(prefix))) return getServerUrl();
    if (!headers.accept?.includes('text/html')) return metroUrl;
    return method === 'POST' || (await isServerPage(url)) ? getServerUrl() : metroUrl;
  };
}
