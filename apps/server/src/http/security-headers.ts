import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../core/settings.ts';

/** Calls helmet directly, since its Fastify plugin parses the options again for every request. */
export function registerSecurityHeaders(app: FastifyInstance, settings: Settings): void {
  const isHttps = settings.publicUrl.startsWith('https:');
  // A map style names its own tile, glyph and sprite hosts, which only the browser learns.
  const mapSources = settings.mapStyleUrl ? [new URL(settings.mapStyleUrl).origin, 'https:'] : [];
  const setHeaders = helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:', ...mapSources],
        imgSrc: ["'self'", 'blob:', 'data:'],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  });
}
