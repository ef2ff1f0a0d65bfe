import { MINUTE_MS } from '@badlo/domain/durations';
import { waitUntil } from './waitUntil';

export const getMinutesAgo = minuteCount =>
  new Date(Date.now() - minuteCount * MINUTE_MS);

export function buildUnlock(vehicle, values) {
  return {
    type: 'unlock',
    vehicleId: vehicle.id,
    targetId: vehicle.batteries[0].serial,
    reason: 'swap',
    ...values,
  };
}

export function buildIssue(vehicle, battery, slot = 1) {
  return {
    type: 'issue',
    vehicleId: vehicle.id,
    targetId: battery.serial,
    slot,
  };
}

export function buildProvision(vehicle, keyfob) {
  return { type: 'provision_fob', vehicleId: vehicle.id, targetId: keyfob.uid };
}

export function buildReport(vehicle, values) {
  return {
    vehicleId: vehicle.id,
    category: 'battery_stuck',
    description: 'The latch is bent.',
    ...values,
  };
}

/** Places a battery in a vehicle's slot or, with no vehicle, at a station. */
export function buildPlacedEvent({ serial }, vehicle, values) {
  const position = vehicle
    ? { status: 'in_vehicle', registration: vehicle.registration, slot: 1 }
    : { status: 'at_station' };
  return {
    type: 'battery.placed',
    serial,
    lockState: 'locked',
    ...position,
    ...values,
  };
}

export function buildResultEvent(command, values) {
  return {
    type: 'command.result',
    commandId: command.id,
    state: 'acknowledged',
    ...values,
  };
}

export function waitForCommand(
  staff,
  { id },
  isDone = command => command.state !== 'pending',
) {
  return waitUntil(async () => {
    const { body } = await staff.get(`/commands/${id}`);
    return isDone(body) && body;
  });
}

export async function startCommand(staff, request) {
  const { status, body } = await staff.post('/commands', request);
  if (status !== 201)
    throw new Error(`POST /commands gave ${status} ${body.code}`);
  return body;
}

/** Resolves to the command once it is no longer pending. */
export async function completeCommand(staff, request) {
  return waitForCommand(staff, await startCommand(staff, request));
}

/** Moves a command's deadline to now, and resolves to the command once the server has resolved it. */
export async function expireCommand(server, staff, command) {
  await server.database.queryRows(
    'UPDATE commands SET expires_at = now() WHERE id = $1',
    [command.id],
  );
  return waitForCommand(staff, command);
}

/** Resolves to a command that the battery backend accepted and never answered. */
export async function timeOutCommand(server, staff, request) {
  server.batteryBackend.mode = 'never';
  const command = await waitForCommand(
    staff,
    await startCommand(staff, request),
    ({ answers }) => answers.length > 0,
  );
  server.batteryBackend.mode = 'acknowledge';
  return expireCommand(server, staff, command);
}

/** Follows `nextCursor` to the end of a list. `path` must have a query string. */
export async function listAllPages(client, path) {
  const items = [];
  let cursor = '';
  do {
    const { body } = await client.get(`${path}&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
