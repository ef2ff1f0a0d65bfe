import { join } from 'node:path';
import { pino } from 'pino';
import { DATABASE_URL } from './postgres';
import { startPreview } from './preview/startPreview';
import { loadSampleFleet } from './sample/loadSampleFleet';
import {
  markSampleLoaded,
  prepareSampleDatabase,
} from './sample/sampleDatabase';
import {
  AGENT_EMAIL,
  MODES_BY_SERIAL,
  SAMPLE_PASSWORD,
  SUPERVISOR_EMAIL,
} from './sample/scenarios';
import { startFeeds } from './startFeeds';
import { startServerWithFakes } from './startServerWithFakes';

async function startDevelopment() {
  const isSampleLoaded = await prepareSampleDatabase(DATABASE_URL);
  const server = await startServerWithFakes({
    databaseUrl: DATABASE_URL,
    port: Number(process.env.PORT ?? 3000),
    photoDirectory: join(__dirname, '../.cache/sample-photos'),
    tokenSecret: 'secret-for-the-sample-database-only',
    logger: pino({ level: process.env.LOG_LEVEL ?? 'warn' }),
  });
  server.batteryBackend.modesByTarget = MODES_BY_SERIAL;

  if (!isSampleLoaded) await loadSampleFleet(server);
  await startFeeds(server, { isFirstStart: !isSampleLoaded });
  await markSampleLoaded(DATABASE_URL);
  const previewUrl = await startPreview(
    server,
    Number(process.env.PREVIEW_PORT ?? 5173),
  );

  console.log(`
Badlo is running with sample data.

  Preview      ${previewUrl}
  Phone only   ${previewUrl}phone.html
  Server       ${server.url}

  Sign in as   ${AGENT_EMAIL} or ${SUPERVISOR_EMAIL}
  Password     ${SAMPLE_PASSWORD}
  Search for   DL 1ER 0123
`);
}

startDevelopment().catch(error => {
  console.error(error.message);
  process.exit(1);
});
