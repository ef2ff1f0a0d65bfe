import { createBatteryBackendClient } from '../backend/src/adapters/batteryBackendClient';
import { createPhotoDirectory } from '../backend/src/adapters/photoDirectory';
import { readDatabaseSettings } from '../backend/src/config/settings';
import { createServer } from '../backend/src/createServer';
import { Database } from '../backend/src/database/database';
import { startFakeBatteryBackend } from './fakes/batteryBackend';
import { createFakeMailbox } from './fakes/mailbox';

/** Starts the real server on loopback, with a fake battery backend and mailbox handed in. */
export async function startServerWithFakes({
  databaseUrl,
  port,
  photoDirectory,
  logger,
  ...settings
}) {
  const batteryBackend = await startFakeBatteryBackend();
  const mailbox = createFakeMailbox();
  const server = await createServer({
    logger,
    settings: {
      ...settings,
      database: readDatabaseSettings({ DATABASE_URL: databaseUrl }),
      http: { host: '127.0.0.1', port },
    },
    adapters: {
      batteryBackend: createBatteryBackendClient(batteryBackend),
      mailer: mailbox,
      smsSender: mailbox,
      photoStore: createPhotoDirectory(photoDirectory),
    },
  });

  return {
    url: await server.listen(),
    app: server.app,
    database: server.app.get(Database),
    databaseUrl,
    batteryBackend,
    mailbox,
    async close() {
      await server.close();
      await batteryBackend.close();
    },
  };
}
