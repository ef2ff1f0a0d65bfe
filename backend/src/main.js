import { pino } from 'pino';
import { createAdapters } from './adapters/createAdapters';
import { readServerSettings } from './config/settings';
import {
  assertDatabaseUsable,
  assertPhotoDirectoryUsable,
} from './config/startupChecks';
import { createServer } from './createServer';

// Log lines are written 8 KiB at a time, and at least every 100 ms.
const LOG_BUFFERING = { sync: false, minLength: 8192, periodicFlush: 100 };

async function startListening(server) {
  try {
    return await server.listen();
  } catch (error) {
    if (!['listen', 'getaddrinfo'].includes(error.syscall)) throw error;
    // The API binds its port before the metrics do.
    const names = server.app.getHttpServer().listening
      ? 'METRICS_HOST or METRICS_PORT'
      : 'HOST or PORT';
    throw new Error(`${names} is not usable: ${error.message}`, {
      cause: error,
    });
  }
}

async function startServer() {
  const settings = readServerSettings(process.env);
  const adapters = createAdapters(settings);
  await assertDatabaseUsable(settings.database);
  await assertPhotoDirectoryUsable(adapters.photoStore);

  const logger = pino(
    { level: settings.logLevel },
    pino.destination(LOG_BUFFERING),
  );
  const server = await createServer({ settings, logger, adapters });
  // Nest reports http: even when its adapter serves TLS.
  const url = (await startListening(server)).replace(
    /^https?/,
    settings.http.tls ? 'https' : 'http',
  );

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await server.close();
      logger.info({ signal }, 'server stopped');
    });
  }
  logger.info({ url }, 'server listening');
}

startServer().catch(error => {
  console.error(error.message);
  process.exit(1);
});
