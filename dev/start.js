import { join } from 'node:path';
import { pino } from 'pino';
import { parsePort, readOptional } from '../backend/src/config/settingParsers';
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
  const port = readOptional(process.env, 'PORT', parsePort) ?? 3000;
  const previewPort =
    readOptional(process.env, 'PREVIEW_PORT', parsePort) ?? 5173;
  const isSampleLoaded = await prepareSampleDatabase(DATABASE_URL);
  const server = await startServerWithFakes({
    databaseUrl: DATABASE_URL,
    port,
    photoDirectory: join(__dirname, '../.cache/sample-photos'),
    tokenSecret: 'secret-for-the-sample-database-only',
    logger: pino({ level: process.env.LOG_LEVEL ?? 'warn' }),
  });
  server.batteryBackend.modesByTarget = MODES_BY_SERIAL;

  if (!isSampleLoaded) await loadSampleFleet(server);
  await startFeeds(server, { isFirstStart: !isSampleLoaded });
  await markSampleLoaded(DATABASE_URL);
  const previewUrl = await startPreview(server, previewPort);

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
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use: set PORT to a free one.`
      : error.message,
  );
  process.exit(1);
});
