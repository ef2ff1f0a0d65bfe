import { NestFactory } from '@nestjs/core';
import { pino } from 'pino';
import { readDatabaseSettings } from '../config/settings';
import { CoreModule } from '../core.module';

/** Runs `work` with one of a feature module's services. No HTTP server or periodic task starts. */
export async function runWithService(
  { module, service, adapters, environment = process.env },
  work,
) {
  const core = CoreModule.register({
    settings: {
      database: readDatabaseSettings(environment),
      allowsLongTransactions: true,
    },
    logger: pino({ level: 'warn' }, process.stderr),
    adapters,
  });
  const app = await NestFactory.createApplicationContext(
    { module, imports: [core] },
    { logger: false, abortOnError: false },
  );
  try {
    return await work(app.get(service));
  } finally {
    await app.close();
  }
}
