import { contract } from '@turnout/domain/api/contract.ts';
import { binaryBodySchema, errorBodySchema, type Endpoint } from '@turnout/domain/api/endpoint.ts';
import { ApiError } from '@turnout/domain/api/errors.ts';
import { API_PREFIX, SERVER_TIME_HEADER } from '@turnout/domain/api/protocol.ts';
import type { FastifyInstance, FastifyRequest, FastifySchema, RouteOptions } from 'fastify';
import { createSystemContext, type SystemContext, type Viewer } from '../core/context.ts';
import type { Services } from '../core/services.ts';
import { authenticateToken } from '../core/sessions.ts';
import { DatabaseOutageError } from '../db/outages.ts';
import { addBinaryBodyRoute, streamBinaryBody } from './binary-body.ts';
import { readBearerToken, readIdempotencyKey, readPosition } from './request-headers.ts';
import type { RequestMetadata, Route } from './route.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null on a public route. */
    viewer: Viewer | null;
  }
}

/** Registers a Fastify route for every endpoint of the contract, and throws if one has no handler. */
export function bindRoutes(app: FastifyInstance, services: Services, routes: Route[]): void {
  app.decorateRequest('viewer', null);

  for (const [name, endpoint] of Object.entries<Endpoint>(contract)) {
    const route = routes.find((candidate) => candidate.endpoint === endpoint);
    if (!route) throw new Error(`Endpoint ${name} has no route`);
    const options = toRouteOptions(services, name, route);
    if (endpoint.body === binaryBodySchema) addBinaryBodyRoute(app, options);
    else app.route(options);
  }
}

function toRouteOptions(services: Services, name: string, route: Route): RouteOptions {
  const { endpoint, responseHeaders } = route;

  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    const ctx = createSystemContext(services);
    request.viewer = await authenticateToken(ctx, readBearerToken(request), readPosition(request));
  }

  async function handleRequest(
    request: FastifyRequest,
    ctx: SystemContext,
    input: RequestMetadata,
  ): Promise<unknown> {
    try {
      return await route.handle(ctx, input);
    } catch (error) {
      // A query fails if the account was deleted during the request, which is no fault of the server.
      const isUnexpected = !(error instanceof ApiError || error instanceof DatabaseOutageError);
      if (isUnexpected && request.viewer) await authenticateRequest(request);
      throw error;
    }
  }

  return {
    method: endpoint.method,
    url: API_PREFIX + endpoint.path.replace(/\{(\w+)\}/g, ':$1'),
    schema: toFastifySchema(name, endpoint),
    bodyLimit: endpoint.maxBodyBytes,
    // `onRequest` runs before the body is read, so an anonymous upload is refused unread.
    onRequest: endpoint.isPublic ? [] : [authenticateRequest],
    preValidation: (request, _reply, done) => {
      request.body ??= endpoint.body === binaryBodySchema ? streamBinaryBody(request) : {};
      done();
    },
    handler: async (request, reply) => {
      const input = {
        params: request.params,
        query: request.query,
        body: request.body,
        idempotencyKey: readIdempotencyKey(request),
        ipAddress: request.ip,
      };
      const ctx = { ...createSystemContext(services), ...request.viewer };
      const response = await handleRequest(request, ctx, input);
      if (endpoint.responseMediaType) reply.type(endpoint.responseMediaType);
      reply.headers({ 'cache-control': 'no-store', ...responseHeaders });
      if (!responseHeaders?.['cache-control']) reply.header(SERVER_TIME_HEADER, ctx.now.getTime());
      return response;
    },
  };
}

function toFastifySchema(name: string, endpoint: Endpoint): FastifySchema {
  return {
    operationId: name,
    summary: endpoint.summary,
    security: endpoint.isPublic ? [] : [{ bearerAuth: [] }],
    ...(endpoint.params && { params: endpoint.params }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    ...(endpoint.body === binaryBodySchema && { consumes: ['*/*'] }),
    ...(endpoint.responseMediaType && { produces: [endpoint.responseMediaType] }),
    response: { 200: endpoint.response, default: errorBodySchema },
  };
}
