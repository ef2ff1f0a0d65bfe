import { randomUUID } from 'node:crypto';
import { startBuiltServer } from '../../../test/support/builtServer';
import {
  buildResultEvent,
  buildUnlock,
  completeCommand,
  expireCommand,
  getMinutesAgo,
  startCommand,
  timeOutCommand,
  waitForCommand,
} from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';
import { CommandsDispatcher } from '../../src/commands/commands.dispatcher';

const server = setUpTestServer();

let zone;
let agent;
let vehicle;

const getDetail = async () => (await agent.get(`/vehicles/${vehicle.id}`)).body;
const getLockState = async () => (await getDetail()).batteries[0].lockState;
const listDeliveries = ({ id }) =>
  server.batteryBackend.receivedCommands.filter(command => command.id === id);

beforeAll(async () => {
  zone = await server.createStaffedZone();
  agent = zone.agent;
});

beforeEach(async () => {
  vehicle = await zone.createVehicle();
});

describe('creating a command', () => {
  test('stores it as pending, with a deadline 30 s later', async () => {
    const { state, createdAt, expiresAt } = await startCommand(
      agent,
      buildUnlock(vehicle),
    );
    expect([state, Date.parse(expiresAt) - Date.parse(createdAt)]).toEqual([
      'pending',
      30_000,
    ]);
  });

  test("sends the battery backend the contract's fields", async () => {
    const { id, targetId, expiresAt } = await completeCommand(
      agent,
      buildUnlock(vehicle),
    );
    expect(listDeliveries({ id })).toEqual([
      {
        id,
        type: 'unlock',
        targetId,
        registration: vehicle.registration,
        slot: 1,
        riderRef: vehicle.rider.ref,
        expiresAt,
      },
    ]);
  });

  test('twice with one id sends it once', async () => {
    const request = buildUnlock(vehicle, { id: randomUUID() });
    await Promise.all([
      completeCommand(agent, request),
      completeCommand(agent, { ...request, lat: 28.5, lng: 77.2 }),
    ]);
    expect(listDeliveries(request)).toHaveLength(1);
  });

  test('with a used id and other content is a conflict', async () => {
    const { id } = await completeCommand(agent, buildUnlock(vehicle));
    expect(
      (
        await agent.post(
          '/commands',
          buildUnlock(vehicle, { id, reason: 'fault' }),
        )
      ).body.code,
    ).toBe('id_conflict');
  });

  test('that was confirmed over 30 s ago is refused and not stored', async () => {
    const request = buildUnlock(vehicle, {
      id: randomUUID(),
      confirmedAt: getMinutesAgo(0.6),
    });
    expect((await agent.post('/commands', request)).body).toMatchObject({
      status: 409,
      code: 'confirmation_expired',
    });
    expect((await agent.get(`/commands/${request.id}`)).status).toBe(404);
  });

  test('again after 30 s still returns the stored command', async () => {
    const { id } = await completeCommand(agent, buildUnlock(vehicle));
    expect(
      await startCommand(
        agent,
        buildUnlock(vehicle, { id, confirmedAt: getMinutesAgo(1) }),
      ),
    ).toMatchObject({ id, state: 'acknowledged' });
  });
});

describe('the answer', () => {
  test('"acknowledged" unlocks the battery', async () => {
    expect(await completeCommand(agent, buildUnlock(vehicle))).toMatchObject({
      state: 'acknowledged',
      applied: true,
    });
    expect(await getLockState()).toBe('unlocked');
  });

  test('"failed" keeps the battery locked, with the error code', async () => {
    server.batteryBackend.mode = 'refuse';
    expect(await completeCommand(agent, buildUnlock(vehicle))).toMatchObject({
      state: 'failed',
      errorCode: 'latch_jammed',
    });
    expect(await getLockState()).toBe('locked');
  });

  test('202 and nothing more times out, with the battery locked', async () => {
    expect(
      (await timeOutCommand(server, agent, buildUnlock(vehicle))).state,
    ).toBe('timed_out');
    expect(await getLockState()).toBe('locked');
  });

  test('that arrives as an event ends a waiting poll', async () => {
    server.batteryBackend.mode = 'never';
    const command = await startCommand(agent, buildUnlock(vehicle));
    const poll = agent.get(`/commands/${command.id}?waitMs=2000`);
    await server.sendBatteryEvents(buildResultEvent(command));
    expect((await poll).body.state).toBe('acknowledged');
  });

  test('that contradicts the first one is recorded and changes nothing', async () => {
    server.batteryBackend.mode = 'refuse';
    const command = await completeCommand(agent, buildUnlock(vehicle));
    await server.sendBatteryEvents(
      buildResultEvent(command),
      buildResultEvent(command),
    );
    expect(await waitForCommand(agent, command)).toMatchObject({
      state: 'failed',
      answers: [{ state: 'failed' }, { state: 'acknowledged' }],
    });
    expect(await getLockState()).toBe('locked');
  });

  test('to an unknown command is rejected', async () => {
    expect(
      (await server.sendBatteryEvents(buildResultEvent({ id: randomUUID() })))
        .rejected,
    ).toMatchObject([{ code: 'command_unknown' }]);
  });
});

describe('while the battery backend is down', () => {
  let command;
  beforeEach(async () => {
    server.batteryBackend.mode = 'down';
    command = await startCommand(agent, buildUnlock(vehicle));
  });

  test('the vehicle shows the pending command', async () => {
    expect((await getDetail()).pendingCommands).toMatchObject([
      { id: command.id, slot: 1 },
    ]);
  });

  test('the command is sent again under its id when the backend returns', async () => {
    await waitForCommand(
      agent,
      command,
      ({ nextAttemptAt }) => nextAttemptAt !== command.nextAttemptAt,
    );
    server.batteryBackend.mode = 'acknowledge';
    expect((await waitForCommand(agent, command)).state).toBe('acknowledged');
    expect(listDeliveries(command)).toHaveLength(1);
  });

  test('the command is never sent after its deadline', async () => {
    const expired = await expireCommand(server, agent, command);
    server.batteryBackend.mode = 'acknowledge';
    await server.app
      .get(CommandsDispatcher)
      .sendCommand(
        { ...expired, expiresAt: new Date(expired.expiresAt) },
        vehicle,
      );
    expect([expired.state, listDeliveries(command)]).toEqual(['timed_out', []]);
  });

  test('blocking the vehicle fails the command unsent', async () => {
    await zone.supervisor.patch(`/vehicles/${vehicle.id}`, {
      status: 'blocked',
      reason: 'Stolen',
    });
    server.batteryBackend.mode = 'acknowledge';
    expect(await waitForCommand(agent, command)).toMatchObject({
      state: 'failed',
      errorCode: 'vehicle_blocked',
    });
    expect(listDeliveries(command)).toEqual([]);
  });
});

test('a command whose server was killed resolves by its deadline, and frees the battery', async () => {
  const doomedServer = await startBuiltServer(server.environment);
  server.batteryBackend.mode = 'never';
  const command = await startCommand(
    server.createClient(agent.token, doomedServer.url),
    buildUnlock(vehicle),
  );
  await doomedServer.stop('SIGKILL');

  expect((await expireCommand(server, agent, command)).state).toBe('timed_out');
  server.batteryBackend.mode = 'acknowledge';
  expect((await completeCommand(agent, buildUnlock(vehicle))).state).toBe(
    'acknowledged',
  );
});
