import { once } from 'node:events';
import { createServer } from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

const SECONDS = [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

/** Prometheus metrics, on a port of their own so that the public one never shows them. */
export async function serveMetrics(http, { settings, realtime }) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const durations = (name, help, labelNames) =>
    new Histogram({ name, help, labelNames, buckets: SECONDS, registers });
  const requests = durations('beongae_request_seconds', 'HTTP requests', [
    'method',
    'route',
    'status',
  ]);
  const events = durations('beongae_event_seconds', 'Socket events', ['event', 'outcome']);
  registry.registerMetric(
    new Gauge({
      name: 'beongae_sockets',
      help: 'Open sockets',
      registers: [],
      collect() {
        this.set(realtime.io.engine.clientsCount);
      },
    })
  );

  // The route's pattern, since an address can hold the browsed area.
  http.addHook('onResponse', (request, reply, next) => {
    const route = request.routeOptions.url ?? 'other';
    requests.labels(request.method, route, reply.statusCode).observe(reply.elapsedTime / 1000);
    next();
  });
  realtime.observe((event, outcome, ms) => events.labels(event, outcome).observe(ms / 1000));

  const server = createServer(async (request, response) => {
    response.setHeader('content-type', registry.contentType);
    response.end(await registry.metrics());
  }).listen(settings.metricsPort, settings.metricsHost);
  await once(server, 'listening');
  http.addHook('onClose', () => server[Symbol.asyncDispose]());
}
