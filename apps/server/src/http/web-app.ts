import fastifyStatic from '@fastify/static';
import { API_PREFIX } from '@turnout/domain/api/endpoint.ts';
import { ApiError } from '@turnout/domain/api/errors.ts';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Serves the browser build from `webRoot`, if there is one, and answers unknown paths. */
export async function registerWebApp(
  app: FastifyInstance,
  webRoot: string | undefined,
): Promise<void> {
  if (webRoot) await app.register(fastifyStatic, { root: webRoot });

  app.setNotFoundHandler((request, reply) => {
    // Every screen has a path, and the app's own router resolves it.
    if (webRoot && isPageRequest(request)) return reply.sendFile('index.html');
    throw new ApiError('not-found', 'Not found');
  });
}

function isPageRequest({ method, url, headers }: FastifyRequest): boolean {
  const acceptsHtml = headers.accept?.includes('text/html') ?? false;
  return method === 'GET' && acceptsHtml && !url.startsWith(`${API_PREFIX}/`);
}
