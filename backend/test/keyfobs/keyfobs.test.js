import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

let zone;
let otherZoneVehicle;

const validateUid = async (uid, source) =>
  (await zone.agent.post('/keyfobs/validate', { uid, source })).body;

beforeAll(async () => {
  zone = await server.createStaffedZone();
  otherZoneVehicle = await server.createVehicle({
    zoneId: (await server.createZone()).id,
    keyfob: { uid: '04A1B2C3' },
  });
  await zone.createVehicle({ keyfob: { uid: '1EA68671' } });
});

test.each(['04a1b2c3', '04:A1:B2:C3'])(
  '%s is "Fob already in use", with no word of its rider',
  async uid => {
    const problem = await validateUid(uid);
    expect(problem).toMatchObject({
      status: 409,
      detail: 'Fob already in use',
    });
    expect(JSON.stringify(problem)).not.toContain(otherZoneVehicle.riderId);
  },
);

test('separators show where a missing zero belongs', async () => {
  expect(await validateUid('ED:B:A9:96')).toMatchObject({
    uid: 'ED0BA996',
    status: 'validated',
    source: 'own',
    warnings: [],
  });
});

test('seven digits are malformed, and never padded', async () => {
  expect(await validateUid('EDBA996')).toMatchObject({
    status: 400,
    code: 'keyfob_malformed',
  });
});

test.each([
  ['7186A61E', ['reversed_uid']],
  ['0824A937', ['random_uid']],
  ['AABBBBAA', []],
])('%s is valid, with the warnings %j', async (uid, warnings) => {
  expect(await validateUid(uid)).toMatchObject({
    status: 'validated',
    warnings,
  });
});

test('a new fob is captured with its source, which later validations keep', async () => {
  await validateUid('0A0B0C0D', 'partner');
  expect(await validateUid('0A0B0C0D', 'own')).toMatchObject({
    status: 'validated',
    source: 'partner',
  });
});

test('an unassigned fob becomes validated', async () => {
  expect((await validateUid((await server.createKeyfob()).uid)).status).toBe(
    'validated',
  );
});

test('a disabled fob never validates again', async () => {
  const { keyfob } = await zone.createVehicle();
  await zone.agent.patch(`/keyfobs/${keyfob.uid.toLowerCase()}`, {
    status: 'disabled',
    reason: 'Lost',
  });
  expect((await validateUid(keyfob.uid)).code).toBe('keyfob_disabled');
});
