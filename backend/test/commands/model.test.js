import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import {
  buildPlacedEvent,
  buildResultEvent,
} from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';
import { CommandsDispatcher } from '../../src/commands/commands.dispatcher';
import { FleetModel } from './fleetModel';

const server = setUpTestServer();
const BATTERY_CHARGES = [90, 60, 40, 10];

const anyStep = fc.noBias(
  fc.record({
    action: fc.constantFrom(
      'create',
      'create',
      'create',
      'create',
      'answer',
      'answer',
      'answer',
      'expire',
      'expire',
      'place',
      'place',
      'remove',
      'disable',
      'toggleBlock',
    ),
    type: fc.constantFrom('unlock', 'issue', 'provision_fob'),
    target: fc.nat(BATTERY_CHARGES.length - 1),
    vehicle: fc.nat(1),
    slot: fc.constantFrom(1, 2),
    commandAge: fc.nat(3),
    answer: fc.constantFrom(
      'acknowledged',
      'acknowledged',
      'acknowledged',
      'failed',
    ),
    status: fc.constantFrom(
      'in_vehicle',
      'in_vehicle',
      'in_vehicle',
      'at_station',
      'faulty',
    ),
    role: fc.constantFrom('agent', 'supervisor'),
  }),
);

/** Each action takes one step on both the model and the server. */
function createActions({ model, zone, vehicles, batteries, keyfobs }) {
  const selectCommand = ({ commandAge }) =>
    model.commands.at(-1 - commandAge) ?? model.commands[0];
  return {
    async create(step) {
      const { type, target, vehicle, slot } = step;
      const command = model.createCommand(step);
      const targetId =
        type === 'provision_fob'
          ? keyfobs[target].uid
          : batteries[target].serial;
      const { status, body } = await zone.agent.post('/commands', {
        type,
        targetId,
        slot,
        vehicleId: vehicles[vehicle].id,
        reason: 'swap',
      });
      expect(status).toBe(command ? 201 : 409);
      if (command) command.stored = body;
    },
    async answer(step) {
      const command = selectCommand(step);
      if (!command) return;
      model.answerCommand(command, step.answer);
      await server.sendBatteryEvents(
        buildResultEvent(command.stored, { state: step.answer }),
      );
    },
    async expire(step) {
      const command = selectCommand(step);
      if (command?.state !== 'pending') return;
      command.state = 'timed_out';
      await server.database.queryRows(
        'UPDATE commands SET expires_at = created_at WHERE id = $1',
        [command.stored.id],
      );
      await server.app.get(CommandsDispatcher).retryCommand(command.stored);
    },
    async place({ target, vehicle, slot, status }) {
      model.placeBattery(target, {
        status,
        lockState: 'locked',
        ...(status === 'in_vehicle' && { vehicle, slot }),
      });
      await server.sendBatteryEvents(
        buildPlacedEvent(batteries[target], vehicles[vehicle], {
          status,
          slot,
        }),
      );
    },
    async remove(step) {
      const removal = {
        vehicleId: vehicles[step.vehicle].id,
        status: 'in_transit',
        reason: 'Jammed',
      };
      const { status } = await zone[step.role].post(
        `/batteries/${batteries[step.target].serial}/removal`,
        removal,
      );
      expect(status).toBe(model.removeBattery(step) ? 201 : 409);
    },
    async disable({ target }) {
      const { status } = await zone.agent.patch(
        `/keyfobs/${keyfobs[target].uid}`,
        { status: 'disabled', reason: 'Lost' },
      );
      expect(status).toBe(model.disableKeyfob(target) ? 200 : 404);
    },
    async toggleBlock({ vehicle }) {
      const wasBlocked = model.blockedVehicles.delete(vehicle);
      if (!wasBlocked) model.blockedVehicles.add(vehicle);
      await zone.supervisor.patch(`/vehicles/${vehicles[vehicle].id}`, {
        status: wasBlocked ? 'active' : 'blocked',
        reason: 'Test',
      });
    },
  };
}

async function expectSameState({ model, vehicles, batteries, keyfobs }) {
  const stored = await server.database.queryRow(
    `SELECT
       ARRAY(SELECT json_build_array(status, vehicle_id, slot, lock_state) FROM batteries WHERE serial = ANY($1) ORDER BY serial) AS batteries,
       ARRAY(SELECT json_build_array(status, rider_id) FROM keyfobs WHERE uid = ANY($2) ORDER BY uid) AS keyfobs,
       ARRAY(SELECT state::text FROM commands WHERE id = ANY($3) ORDER BY created_at) AS commands`,
    [
      batteries.map(({ serial }) => serial),
      keyfobs.map(({ uid }) => uid),
      model.commands.map(command => command.stored.id),
    ],
  );
  expect(stored).toEqual({
    batteries: model.batteries.map(({ status, vehicle, slot, lockState }) => [
      status,
      vehicles[vehicle]?.id ?? null,
      slot,
      lockState,
    ]),
    keyfobs: model.keyfobs.map(({ status, vehicle }) => [
      status,
      vehicles[vehicle]?.riderId ?? null,
    ]),
    commands: model.commands.map(({ state }) => state),
  });
}

test('random commands, answers, removals and station events keep the server equal to the model', async () => {
  const zone = await server.createStaffedZone();
  server.batteryBackend.mode = 'never';

  await fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 40, maxLength: 60 }),
      async steps => {
        const fleet = {
          zone,
          model: new FleetModel({
            batteryCharges: BATTERY_CHARGES,
            keyfobCount: BATTERY_CHARGES.length,
          }),
          vehicles: await Promise.all(
            [0, 1].map(() => zone.createVehicle({ charges: [], keyfob: null })),
          ),
          batteries: await Promise.all(
            BATTERY_CHARGES.map(socPercent =>
              server.createBattery({ socPercent }),
            ),
          ),
          keyfobs: await Promise.all(
            BATTERY_CHARGES.map(() =>
              server.createKeyfob({ status: 'validated' }),
            ),
          ),
        };
        const actions = createActions(fleet);
        for (const step of steps) {
          // Gives each step a millisecond of its own, as it has in the model.
          await sleep(2);
          fleet.model.time += 1;
          await actions[step.action](step);
          await expectSameState(fleet);
        }
      },
    ),
    { numRuns: 25, endOnFailure: true },
  );
});
