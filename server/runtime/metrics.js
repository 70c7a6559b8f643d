import { once } from 'node:events';
import { createServer } from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

const SECONDS = [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

/** Prometheus metrics, on a port of their own so that the public one never shows them. */
export async function serveMetrics(http, { settings, realtime, jobs, budgets, clock }) {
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
  const gauge = (name, help, labelNames = []) => new Gauge({ name, help, labelNames, registers });
  const sockets = gauge('beongae_sockets', 'Open sockets');
  const clockInDoubt = gauge('beongae_clock_in_doubt', '1 while timed work waits for the clock');
  const lastSuccess = gauge(
    'beongae_job_last_success_timestamp_seconds',
    'When a job last succeeded on this node, or 0',
    ['task']
  );
  const spent = gauge('beongae_budget_spent', 'How much of a budget is used', ['budget']);
  const size = gauge('beongae_budget_size', 'How large a budget is', ['budget']);

  async function measure() {
    sockets.set(realtime.io.engine.clientsCount);
    clockInDoubt.set(clock.isInDoubt?.() ? 1 : 0);
    for (const [name, at] of jobs.lastSuccesses()) lastSuccess.labels(name).set(at / 1000);
    // While the database is away, the budgets keep their last values and the rest is still served.
    const readings = Object.entries(budgets).map(async ([name, read]) => {
      const budget = await read();
      spent.labels(name).set(budget.spent);
      size.labels(name).set(budget.size);
    });
    await Promise.allSettled(readings);
  }

  // The route's pattern, since an address can hold the browsed area.
  http.addHook('onResponse', (request, reply, next) => {
    const route = request.routeOptions.url ?? 'other';
    requests.labels(request.method, route, reply.statusCode).observe(reply.elapsedTime / 1000);
    next();
  });
  realtime.observe((event, outcome, ms) => events.labels(event, outcome).observe(ms / 1000));

  const server = createServer(async (request, response) => {
    await measure();
    response.setHeader('content-type', registry.contentType);
    response.end(await registry.metrics());
  }).listen(settings.metricsPort, settings.metricsHost);
  await once(server, 'listening');
  http.addHook('onClose', () => server[Symbol.asyncDispose]());
}
