import { KeysService } from '../backend/src/keys/keys.service';
import { createApiCaller } from './apiCaller';
import {
  buildInitialBatteryEvents,
  buildNextReadings,
} from './fakes/batteryFeed';
import { buildNextWalletEvents, buildWalletHistory } from './fakes/billingFeed';

const FEED_INTERVAL_MS = 20_000;

/** A key can be read only when it is created, so each start replaces the previous one. */
async function createEventSender({ url, app }, scope) {
  const keys = app.get(KeysService);
  const name = `sample-${scope}-feed`;
  if ((await keys.listKeys()).some(key => key.name === name && !key.revokedAt))
    await keys.revokeKey(name);
  const callApi = createApiCaller(url, await keys.createKey({ name, scope }));
  return events => callApi('POST', '/events', { events });
}

/** Pushes changing charge and balances through `POST /events`. Resolves to a function that stops it. */
export async function startFeeds(server, { isFirstStart }) {
  const { database, batteryBackend } = server;
  const sendBatteryEvents = await createEventSender(server, 'battery');
  const sendWalletEvents = await createEventSender(server, 'billing');
  const printError = error =>
    console.error(`Sample feed failed: ${error.message}`);

  async function sendNextEvents() {
    await sendBatteryEvents(await buildNextReadings(database));
    await sendWalletEvents(await buildNextWalletEvents(database));
  }

  batteryBackend.onLateResult = event =>
    sendBatteryEvents([event]).catch(printError);
  if (isFirstStart) await sendWalletEvents(await buildWalletHistory(database));
  await sendBatteryEvents(buildInitialBatteryEvents());
  await sendNextEvents();
  const timer = setInterval(
    () => sendNextEvents().catch(printError),
    FEED_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}
