import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';
import type { Context } from '../context';
import { rows } from '../db/query';
import { freeBytes } from '../disk-space';
import type { Api } from '../http/api';

const PREFIX = 'staff_messaging_';

const gauge = (name: string, help: string, ...labelNames: string[]): Gauge =>
  new Gauge({ name: PREFIX + name, help, labelNames });

/** A route is labelled by its pattern, so no address reaches the metrics and their number stays small. */
export function measureRequests(app: FastifyInstance): void {
  const seconds = new Histogram({
    name: `${PREFIX}request_seconds`,
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
  });
  app.addHook('onResponse', ({ method, routeOptions: { url } }, reply, done) => {
    const labels = { method: url ? method : '', route: url ?? '', status: reply.statusCode };
    seconds.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

export function metricsRoutes(api: Api, ctx: Context): void {
  collectDefaultMetrics({ eventLoopMonitoringPrecision: 100 });
  const databaseUp = gauge('database_up', '1 if the database answered');
  const sockets = gauge('sockets', 'Apps connected to this process');
  const diskFree = gauge('disk_free_bytes', 'Room on the disk that holds DATA_DIR');
  const waiting = gauge('jobs', 'Jobs that are not done yet, in all processes', 'kind');
  const oldest = gauge('oldest_job_seconds', 'Age of the oldest of those jobs', 'kind');

  api.get('/admin/metrics', { schema: { summary: 'Metrics in Prometheus’s format' } }, async (_, reply) => {
    // It answers without a database too, which is when it is needed most.
    const jobs = await rows<{ kind: string; count: number; seconds: number }>(
      ctx.db,
      sql`select kind, count(*)::int, extract(epoch from now() - min(created_at))::float8 as seconds
          from jobs where recurring_kind is null group by kind`,
    ).catch(() => null);
    diskFree.set(await freeBytes(ctx.settings));
    databaseUp.set(jobs ? 1 : 0);
    sockets.set(ctx.live.of('/').sockets.size);
    waiting.reset();
    oldest.reset();
    for (const { kind, count, seconds } of jobs ?? []) {
      waiting.set({ kind }, count);
      oldest.set({ kind }, seconds);
    }
    return reply.type(register.contentType).send(await register.metrics());
  });
}
