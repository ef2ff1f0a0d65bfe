import { once } from 'node:events';
import { createServer } from 'node:http';
import { SECOND_MS } from '@badlo/domain/durations';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  collectDefaultMetrics,
  Counter,
  Gauge,
  Histogram,
  Registry,
} from 'prom-client';
import { NoticesRepository } from '../notices/notices.repository';

/** Prometheus metrics, served on a port of their own so that the public API never exposes them. */
@Injectable()
@Dependencies(NoticesRepository)
export class MetricsService {
  constructor(notices) {
    this.registry = new Registry();
    const registers = [this.registry];
    const newestEventTimes = new Map();
    this.newestEventTimes = newestEventTimes;

    this.requestDuration = new Histogram({
      name: 'badlo_request_duration_seconds',
      help: 'Time taken to answer a request.',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.015, 0.05, 0.15, 0.5, 2.5],
      registers,
    });
    this.commandOutcomes = new Counter({
      name: 'badlo_commands_total',
      help: 'Commands that this process resolved.',
      labelNames: ['type', 'state'],
      registers,
    });
    this.newestEventAge = new Gauge({
      name: 'badlo_newest_event_age_seconds',
      help: 'Age of the newest event that this process accepted.',
      labelNames: ['scope'],
      registers,
      collect() {
        for (const [scope, timeMs] of newestEventTimes)
          this.set({ scope }, (Date.now() - timeMs) / SECOND_MS);
      },
    });
    this.undeliveredNotices = new Gauge({
      name: 'badlo_undelivered_notices',
      help: 'Notices that the battery backend has not accepted. NaN while the database is unavailable.',
      registers,
      async collect() {
        this.set(await notices.countUndelivered().catch(() => NaN));
      },
    });
  }

  recordRequest({ method, route, status, durationMs }) {
    this.requestDuration.observe(
      { method, route, status },
      durationMs / SECOND_MS,
    );
  }

  recordCommandOutcome({ type, state }) {
    this.commandOutcomes.inc({ type, state });
  }

  recordEventTime(scope, timeMs) {
    this.newestEventTimes.set(
      scope,
      Math.max(timeMs, this.newestEventTimes.get(scope) ?? 0),
    );
  }

  async listen({ host, port }) {
    collectDefaultMetrics({ register: this.registry });
    this.server = createServer(async (_request, response) => {
      response.setHeader('content-type', this.registry.contentType);
      response.end(await this.registry.metrics());
    });
    await once(this.server.listen(port, host), 'listening');
  }

  onModuleDestroy() {
    this.server?.close();
  }
}
