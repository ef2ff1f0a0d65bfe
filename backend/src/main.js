import { pino } from 'pino';
import { createAdapters } from './adapters/createAdapters';
import { readServerSettings } from './config/settings';
import { createServer } from './createServer';

async function startServer() {
  const settings = readServerSettings(process.env);
  const logger = pino(
    { level: settings.logLevel },
    pino.destination({ sync: false }),
  );
  const server = await createServer({
    settings,
    logger,
    adapters: createAdapters(settings),
  });
  logger.info({ url: await server.listen() }, 'server listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await server.close();
      logger.info({ signal }, 'server stopped');
    });
  }
}

startServer().catch(error => {
  console.error(error.message);
  process.exit(1);
});
