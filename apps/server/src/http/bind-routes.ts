import { contract } from '@turnout/domain/api/contract.ts';
import { API_PREFIX, type Endpoint } from '@turnout/domain/api/endpoint.ts';
import { errorBodySchema } from '@turnout/domain/api/errors.ts';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { createSystemContext, type Viewer } from '../core/context.ts';
import type { Services } from '../core/services.ts';
import { authenticateToken } from '../core/sessions.ts';
import { readBearerToken, readIdempotencyKey, readPosition } from './request-headers.ts';
import type { Route } from './route.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null on a public route. */
    viewer: Viewer | null;
  }
}

/** Registers a Fastify route for every endpoint of the contract, and throws if one has no handler. */
export function bindRoutes(app: FastifyInstance, services: Services, routes: Route[]): void {
  app.decorateRequest('viewer', null);

  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    const ctx = createSystemContext(services);
    request.viewer = await authenticateToken(ctx, readBearerToken(request), readPosition(request));
  }

  for (const [name, endpoint] of Object.entries<Endpoint>(contract)) {
    const route = routes.find((candidate) => candidate.endpoint === endpoint);
    if (!route) throw new Error(`Endpoint ${name} has no route`);
    app.route({
      method: endpoint.method,
      url: API_PREFIX + endpoint.path.replace(/\{(\w+)\}/g, ':$1'),
      schema: toFastifySchema(name, endpoint),
      bodyLimit: endpoint.maxBodyBytes,
      // `onRequest` runs before the body is read, so an anonymous upload is refused unread.
      onRequest: endpoint.isPublic ? [] : [authenticateRequest],
      preValidation: (request, _reply, done) => {
        request.body ??= {};
        done();
      },
      handler: async (request) => {
        const input = {
          params: request.params,
          query: request.query,
          body: request.body,
          idempotencyKey: readIdempotencyKey(request),
          ipAddress: request.ip,
        };
        return await route.handle({ ...createSystemContext(services), ...request.viewer }, input);
      },
    });
  }
}

function toFastifySchema(name: string, endpoint: Endpoint): FastifySchema {
  return {
    operationId: name,
    summary: endpoint.summary,
    security: endpoint.isPublic ? [] : [{ bearerAuth: [] }],
    ...(endpoint.params && { params: endpoint.params }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    response: { 200: endpoint.response, default: errorBodySchema },
  };
}
