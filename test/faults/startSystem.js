import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Pool } from 'pg';
import { runAdmin } from '../support/builtServer';
import { createDatabase } from '../support/databases';
import { createJournal } from './journal';
import { createRandom } from './random';
import { seedFleet } from './seedFleet';
import { startBatteryBackend } from './services/batteryBackend';
import { startMailServer } from './services/mailServer';
import { createNetwork } from './services/network';
import { createServerProcess } from './services/serverProcess';
import { startTcpProxy } from './services/tcpProxy';
import { startThreadedTcpProxy } from './services/threadedTcpProxy';

const SERVER_COUNT = 3;

async function prepareDatabase(addCleanup) {
  const { url, drop } = await createDatabase({ template: 'template0' });
  addCleanup(drop);
  const pool = new Pool({ connectionString: url, max: 1 });
  // Dropping the database can terminate the connection while it is closing.
  pool.on('error', () => {});
  addCleanup(() => pool.end());
  const queryRows = async (text, values) =>
    (await pool.query(text, values)).rows;

  async function readAdminOutput(...commandArguments) {
    const { exitCode, stdout, stderr } = await runAdmin(commandArguments, {
      DATABASE_URL: url,
    });
    if (exitCode !== 0) throw new Error(stderr);
    return stdout.trim().split('\n');
  }
  const createKey = async scope =>
    (await readAdminOutput('key', 'create', scope, '--scope', scope)).at(-1);

  await readAdminOutput('migrate');
  const [fleet, battery, billing] = await Promise.all([
    seedFleet(queryRows),
    createKey('battery'),
    createKey('billing'),
  ]);
  return { databaseUrl: url, queryRows, fleet, keys: { battery, billing } };
}

/** Starts the servers on a new database. Each reaches everything else through a proxy. */
export async function startSystem(seed, addCleanup) {
  async function closeAfterRun(startingService) {
    const service = await startingService;
    addCleanup(service.close);
    return service;
  }

  const journal = createJournal();
  const database = await prepareDatabase(addCleanup);
  const photoDirectory = await mkdtemp(join(tmpdir(), 'badlo-faults-'));
  addCleanup(() => rm(photoDirectory, { recursive: true }));
  const batteryBackend = await closeAfterRun(
    startBatteryBackend(createRandom(seed, 'battery backend')),
  );
  const batteryBackendProxy = await closeAfterRun(
    startThreadedTcpProxy(batteryBackend.url),
  );
  const mailServer = await closeAfterRun(startMailServer());
  const mailProxy = await closeAfterRun(startTcpProxy(mailServer.url));

  const environment = {
    TOKEN_SECRET: randomUUID(),
    SMTP_URL: mailProxy.url,
    MAIL_FROM: 'badlo@badlo.example',
    AUDIT_HEAD_EMAIL: 'auditor@badlo.example',
    BATTERY_BACKEND_URL: batteryBackendProxy.url,
    BATTERY_BACKEND_TOKEN: batteryBackend.token,
    PHOTO_DIR: photoDirectory,
  };
  const secrets = [
    environment.TOKEN_SECRET,
    batteryBackend.token,
    database.fleet.password,
    ...Object.values(database.keys),
  ];

  async function startServer() {
    const databaseProxy = await closeAfterRun(
      startThreadedTcpProxy(database.databaseUrl),
    );
    const server = createServerProcess({
      environment,
      databaseProxy,
      secrets,
      journal,
    });
    addCleanup(server.kill);
    await server.start();
    return server;
  }
  const servers = await Promise.all(
    Array.from({ length: SERVER_COUNT }, startServer),
  );

  return {
    ...database,
    seed,
    journal,
    photoDirectory,
    batteryBackend,
    batteryBackendProxy,
    mailServer,
    mailProxy,
    servers,
    network: createNetwork({
      servers,
      journal,
      random: createRandom(seed, 'network'),
    }),
  };
}
