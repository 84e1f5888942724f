import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../core/settings.ts';

export async function registerSecurityHeaders(
  app: FastifyInstance,
  settings: Settings,
): Promise<void> {
  const isHttps = settings.publicUrl.startsWith('https:');
  // A map style names its own tile, glyph and sprite hosts, which only the browser learns.
  const mapSources = settings.mapStyleUrl ? [new URL(settings.mapStyleUrl).origin, 'https:'] : [];
  await app.register(helmet, {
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
}
