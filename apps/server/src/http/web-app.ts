import fastifyStatic from '@fastify/static';
import { ApiError } from '@turnout/domain/api/errors.ts';
import { API_PREFIX } from '@turnout/domain/api/protocol.ts';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

const CONTENT_HASHED_FILE = /[.-][0-9a-f]{32}[^/]*$/;

/** Serves the browser build from `webRoot`, if there is one, and answers unknown paths. */
export async function registerWebApp(
  app: FastifyInstance,
  webRoot: string | undefined,
): Promise<void> {
  if (webRoot) {
    await app.register(fastifyStatic, {
      root: webRoot,
      preCompressed: true,
      setHeaders: setCacheHeader,
    });
  }

  app.setNotFoundHandler((request, reply) => {
    // Every screen has a path, and the app's own router resolves it.
    if (webRoot && isPageRequest(request)) return reply.sendFile('index.html');
    throw new ApiError('not-found', 'Not found');
  });
}

function setCacheHeader(reply: FastifyReply, filePath: string): void {
  if (CONTENT_HASHED_FILE.test(filePath)) {
    reply.header('cache-control', 'public, max-age=31536000, immutable');
  }
}

function isPageRequest({ method, url, headers }: FastifyRequest): boolean {
  const acceptsHtml = headers.accept?.includes('text/html') ?? false;
  return ['GET', 'HEAD'].includes(method) && acceptsHtml && !url.startsWith(`${API_PREFIX}/`);
}
