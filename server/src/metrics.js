import {subscribe} from 'node:diagnostics_channel';
import Fastify from 'fastify';
import {
  collectDefaultMetrics,
  Counter,
  Gauge,
  Histogram,
  Registry,
} from 'prom-client';

function registerFigures(registers, {calls, lines, speech, spool}) {
  const gauge = (name, help, read) =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        // A figure that cannot be read must not hide the others during an outage.
        this.set(await read().catch(() => NaN));
      },
    });

  return [
    gauge(
      'saidso_calls_running',
      'Calls on this node',
      async () => calls.figures().running,
    ),
    gauge(
      'saidso_spools',
      'Calls on this node whose MP3 or transcript is not stored yet',
      async () => (await spool.list()).length,
    ),
    gauge(
      'saidso_speech_ready',
      'Whether the speech model is loaded',
      async () => Number(speech.status().state === 'ready'),
    ),
    gauge(
      'saidso_lines_free',
      'Recorder lines that a new account can get',
      async () =>
        (await lines.list()).filter(line => line.status === 'free').length,
    ),
    new Counter({
      name: 'saidso_calls_ended_total',
      help: 'Calls that ended on this node',
      labelNames: ['reason'],
      registers,
      collect() {
        this.reset();
        calls
          .figures()
          .endedByReason.forEach((count, reason) => this.inc({reason}, count));
      },
    }),
  ];
}

function timeRequests(registers) {
  const durations = new Histogram({
    name: 'saidso_http_request_seconds',
    help: 'How long requests took',
    labelNames: ['endpoint', 'status'],
    registers,
  });
  subscribe('saidso:response', ({seconds, ...labels}) =>
    durations.observe(labels, seconds),
  );
}

/** Prometheus metrics, on an address of their own so that they are never public. */
export async function serveMetrics(context) {
  const registry = new Registry();
  collectDefaultMetrics({register: registry});
  registerFigures([registry], context);
  timeRequests([registry]);
  const app = Fastify();
  app.get('/metrics', async (request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  await app.listen(context.settings.metricsListen);
  return app;
}
