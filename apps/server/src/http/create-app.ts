import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { API_PREFIX, SERVER_TIME_HEADER } from '@turnout/domain/api/protocol.ts';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { Services } from '../core/services.ts';
import { bindRoutes } from './bind-routes.ts';
import { drainOnClose } from './drain.ts';
import { handleError } from './error-handler.ts';
import { registerJsonParser } from './json-body.ts';
import { serveMetrics } from './metrics.ts';
import { registerRequestLog } from './request-log.ts';
import type { Route } from './route.ts';
import { registerSecurityHeaders } from './security-headers.ts';
import { compileSerializer } from './serializer.ts';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const PREFLIGHT_MAX_AGE_SEC = 7200;
/** On large JSON, the default level 6 takes twice as long for about a tenth fewer bytes. */
const GZIP_LEVEL = 3;
/** Covers a typical page, which compresses in under a millisecond and is not worth a stream. */
const MAX_SYNC_COMPRESSION_BYTES = 64 * 1024;

export async function createApp(services: Services, routes: Route[]): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.logger;
  const app = fastify({
    loggerInstance,
    // `registerRequestLog` replaces the default request log.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: services.settings.trustProxy ?? false,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  registerJsonParser(app);
  registerRequestLog(app);
  const { metricsHost, metricsPort } = services.settings;
  if (metricsPort !== undefined) serveMetrics(app, { host: metricsHost, port: metricsPort });

  registerSecurityHeaders(app, services.settings);
  // Requests carry a bearer token and never a cookie, so any origin may call the API.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: GZIP_LEVEL },
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
    globalDecompression: false,
  });
  await registerOpenApi(app);
  bindRoutes(app, services, drainOnClose(app, routes));
  return app;
}

async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Turnout API', version: '1' },
      components: {
        securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, () => app.swagger());
}
