import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SEC = [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 8];

/**
 * Serves Prometheus metrics about `app` on a listener of their own. No route of the public listener
 * exposes them, so a reverse proxy cannot do so by mistake.
 */
export function serveMetrics(app: FastifyInstance, address: { host: string; port: number }): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  recordRequests(app, registry);
  recordOpenSockets(app, registry);

  const metricsApp = fastify();
  metricsApp.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  app.addHook('onClose', () => metricsApp.close());
  app.addHook('onReady', async () => {
    app.log.info(`Metrics are at ${await metricsApp.listen(address)}/metrics`);
  });
}

function recordRequests(app: FastifyInstance, registry: Registry): void {
  const histogram = new Histogram({
    name: 'turnout_http_request_duration_seconds',
    help: 'Time to respond to an HTTP request',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SEC,
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode };
    histogram.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

function recordOpenSockets(app: FastifyInstance, registry: Registry): void {
  const gauge: Gauge = new Gauge({
    name: 'turnout_open_sockets',
    help: 'Open WebSocket connections',
    registers: [registry],
    collect: () => gauge.set(app.websocketServer.clients.size),
  });
}
