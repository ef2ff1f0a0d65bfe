import { NestFactory } from '@nestjs/core';
import { AppModule } from './app.module';
import { Scheduler } from './background/scheduler';
import { createHttpAdapter } from './http/createHttpAdapter';
import { MetricsService } from './metrics/metrics.service';

/** Builds the HTTP server around the given adapters. Nothing runs until `listen()`. */
export async function createServer({ settings, adapters, logger }) {
  const httpAdapter = createHttpAdapter(settings.http);
  const app = await NestFactory.create(
    AppModule.register({ settings, adapters, logger }),
    httpAdapter,
    {
      logger: false,
      abortOnError: false,
      bodyParser: false,
    },
  );
  const fastify = httpAdapter.getInstance();
  const scheduler = app.get(Scheduler);
  const metrics = app.get(MetricsService);

  fastify.addHook('onResponse', (request, reply, done) => {
    // The route pattern is logged, not the URL: a search query can hold a phone number.
    const summary = {
      requestId: request.id,
      method: request.method,
      route: request.routeOptions.url ?? 'unmatched',
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime * 10) / 10,
      callerId: request.caller?.id,
    };
    logger.info(summary, 'request completed');
    if (settings.metrics) metrics.recordRequest(summary);
    done();
  });

  return {
    app,

    /** Resolves to the server's URL. */
    async listen() {
      await app.listen(settings.http.port, settings.http.host);
      if (settings.metrics) await metrics.listen(settings.metrics);
      scheduler.start();
      return app.getUrl();
    },

    /** Finishes requests and background tasks in progress, then releases every connection. */
    close() {
      return app.close();
    },
  };
}
