import { startBuiltServer } from '../../../test/support/builtServer';
import {
  buildIssue,
  buildProvision,
  buildUnlock,
} from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
const REQUEST_COUNT = 50;

let zone;
let secondServer;

const createEmptyVehicle = () =>
  zone.createVehicle({ charges: [], keyfob: null });
const createValidatedKeyfob = () =>
  server.createKeyfob({ status: 'validated' });

/** Each scenario resolves to a builder of requests that all contend for one thing. */
const SCENARIOS = {
  async 'one installed battery'() {
    const vehicle = await zone.createVehicle();
    return async () => buildUnlock(vehicle);
  },
  async 'one spare battery'() {
    const battery = await server.createBattery();
    return async () => buildIssue(await createEmptyVehicle(), battery);
  },
  async 'one slot'() {
    const vehicle = await createEmptyVehicle();
    return async () => buildIssue(vehicle, await server.createBattery());
  },
  async 'one fob'() {
    const keyfob = await createValidatedKeyfob();
    return async () => buildProvision(await createEmptyVehicle(), keyfob);
  },
  async "one rider's fob"() {
    const vehicle = await createEmptyVehicle();
    return async () => buildProvision(vehicle, await createValidatedKeyfob());
  },
};

describe('fifty simultaneous requests over two processes', () => {
  beforeAll(async () => {
    zone = await server.createStaffedZone();
    secondServer = await startBuiltServer(server.environment);
  });
  afterAll(() => secondServer.stop());

  // An unlocked battery may be unlocked again, so that scenario needs its winner to stay pending.
  test.each([
    ...Object.keys(SCENARIOS).map(name => [name, 'never']),
    ...Object.keys(SCENARIOS)
      .slice(1)
      .map(name => [name, 'acknowledge']),
  ])('for %s have one winner (backend mode %s)', async (name, mode) => {
    server.batteryBackend.mode = mode;
    const clients = [
      zone.agent,
      server.createClient(zone.supervisor.token, secondServer.url),
    ];
    const requests = await Promise.all(
      Array.from({ length: REQUEST_COUNT }, await SCENARIOS[name]()),
    );

    const responses = await Promise.all(
      requests.map((request, index) =>
        clients[index % 2].post('/commands', request),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      201,
      ...Array(REQUEST_COUNT - 1).fill(409),
    ]);
  });
});
