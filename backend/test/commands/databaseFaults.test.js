import {
  buildUnlock,
  expireCommand,
  startCommand,
  waitForCommand,
} from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';
import { waitUntil } from '../../../test/support/waitUntil';
import { CommandsRepository } from '../../src/commands/commands.repository';
import { SYSTEM_AUDIT_CONTEXT } from '../../src/database/auditContext';

const server = setUpTestServer();

let zone;

beforeAll(async () => {
  zone = await server.createStaffedZone();
  await server.database.queryRows(
    `CREATE FUNCTION raise_condition() RETURNS trigger LANGUAGE plpgsql
     AS $$ BEGIN RAISE USING ERRCODE = TG_ARGV[0]; END $$`,
  );
});

afterEach(() => restoreCommandUpdates());

function failCommandUpdates(vehicleId, conditionName) {
  return server.database.queryRows(
    `CREATE TRIGGER fail_update BEFORE UPDATE OF state ON commands FOR EACH ROW
     WHEN (NEW.vehicle_id = '${vehicleId}') EXECUTE FUNCTION raise_condition('${conditionName}')`,
  );
}

function restoreCommandUpdates() {
  return server.database.queryRows(
    'DROP TRIGGER IF EXISTS fail_update ON commands',
  );
}

async function startUnansweredCommand() {
  server.batteryBackend.mode = 'never';
  return waitForCommand(
    zone.agent,
    await startCommand(zone.agent, buildUnlock(await zone.createVehicle())),
    ({ answers }) => answers.length > 0,
  );
}

test('a command that cannot be updated does not keep a later one from timing out', async () => {
  const brokenCommand = await startUnansweredCommand();
  const laterCommand = await startUnansweredCommand();
  await failCommandUpdates(brokenCommand.vehicleId, 'data_corrupted');
  await server.database.queryRows(
    'UPDATE commands SET expires_at = now() WHERE id = $1',
    [brokenCommand.id],
  );

  expect(await expireCommand(server, zone.agent, laterCommand)).toMatchObject({
    state: 'timed_out',
  });
});

test('the sweep skips a command whose vehicle is locked', async () => {
  const lockedCommand = await startUnansweredCommand();
  const laterCommand = await startUnansweredCommand();

  const dueCommands = await server.database.runTransaction(
    SYSTEM_AUDIT_CONTEXT,
    async transaction => {
      await transaction.queryRows(
        'SELECT FROM vehicles WHERE id = $1 FOR NO KEY UPDATE',
        [lockedCommand.vehicleId],
      );
      return server.app
        .get(CommandsRepository)
        .listDueCommands(laterCommand.expiresAt);
    },
  );
  const dueIds = dueCommands.map(({ id }) => id);
  expect(dueIds).toContain(laterCommand.id);
  expect(dueIds).not.toContain(lockedCommand.id);
});

test('a confirmation takes effect after a database outage that outlasts the deadline', async () => {
  const vehicle = await zone.createVehicle();
  await failCommandUpdates(vehicle.id, 'disk_full');
  const command = await startCommand(zone.agent, buildUnlock(vehicle));
  await waitUntil(() =>
    server.logLines.some(line => line.includes('disk_full')),
  );
  await server.database.queryRows(
    'UPDATE commands SET expires_at = now() WHERE id = $1',
    [command.id],
  );
  await restoreCommandUpdates();

  expect(
    await waitForCommand(
      zone.agent,
      command,
      ({ answers }) => answers.length > 0,
    ),
  ).toMatchObject({ state: 'timed_out', applied: true });
});
