import { setTimeout as sleep } from 'node:timers/promises';
import { waitUntil } from '../support/waitUntil';

// Longer than the server's database timeouts, so that only they can end the hang.
const SILENCE_DURATION_MS = 18_000;
const PROBE_TIMEOUT_MS = 30_000;

async function getReadyStatus({ url }) {
  const response = await fetch(`${url}/ready`, {
    method: 'HEAD',
    signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
  });
  return response.status;
}

const waitUntilReady = server =>
  waitUntil(async () => (await getReadyStatus(server)) === 204);

async function killServer({ server, durationMs }) {
  await server.kill();
  await sleep(durationMs);
  await server.start();
  await waitUntilReady(server);
}

async function cutDatabaseConnections({ servers }) {
  await Promise.all(
    servers.map(server => server.databaseProxy.cutConnections()),
  );
  await Promise.all(servers.map(waitUntilReady));
}

async function refuseDatabaseConnections(server, durationMs) {
  await server.databaseProxy.refuseConnections();
  await sleep(durationMs);
  const status = await getReadyStatus(server).finally(
    server.databaseProxy.restore,
  );
  if (status !== 503) throw new Error(`/ready gave ${status}, expected 503`);
  await waitUntilReady(server);
}

async function pauseDatabaseTraffic({ server, durationMs }) {
  await server.databaseProxy.pauseTraffic();
  await sleep(durationMs);
  await server.databaseProxy.restore();
  await waitUntilReady(server);
}

async function silenceDatabaseConnections({ server }) {
  await server.databaseProxy.silenceConnections();
  await Promise.all([
    waitUntilReady(server),
    sleep(SILENCE_DURATION_MS),
  ]).finally(server.databaseProxy.restore);
}

function defineModeFault(target, mode) {
  return {
    target,
    async inject(context) {
      context[target].mode = mode;
      await sleep(context.durationMs);
      context[target].mode = 'healthy';
    },
  };
}

function defineOutage(target, proxyName) {
  return {
    target,
    async inject(context) {
      await context[proxyName].refuseConnections();
      await sleep(context.durationMs);
      await context[proxyName].restore();
    },
  };
}

/**
 * `inject` receives the system, with one `server` and a `durationMs`. It resolves after
 * recovery, and rejects if there is none. Faults with different targets may overlap.
 */
export const FAULT_TYPES = {
  'server killed': { target: 'servers', inject: killServer },
  'database connections cut': {
    target: 'servers',
    inject: cutDatabaseConnections,
  },
  'database absent': {
    target: 'servers',
    inject: ({ servers, durationMs }) =>
      Promise.all(
        servers.map(server => refuseDatabaseConnections(server, durationMs)),
      ),
  },
  'database slow': { target: 'servers', inject: pauseDatabaseTraffic },
  'database connections silent': {
    target: 'servers',
    inject: silenceDatabaseConnections,
  },
  'requests dropped': defineModeFault('network', 'dropRequest'),
  'replies dropped': defineModeFault('network', 'dropReply'),
  'requests repeated': defineModeFault('network', 'repeatRequest'),
  'battery backend slow': defineModeFault('batteryBackend', 'slow'),
  'battery backend wrong': defineModeFault('batteryBackend', 'wrong'),
  'battery backend late': defineModeFault('batteryBackend', 'late'),
  'battery backend failing': defineModeFault('batteryBackend', 'failing'),
  'battery backend absent': defineOutage(
    'batteryBackend',
    'batteryBackendProxy',
  ),
  'mail server slow': defineModeFault('mailServer', 'slow'),
  'mail server wrong': defineModeFault('mailServer', 'wrong'),
  'mail server absent': defineOutage('mailServer', 'mailProxy'),
};
