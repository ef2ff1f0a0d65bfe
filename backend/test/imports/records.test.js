import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runAdmin } from '../../../test/support/builtServer';
import {
  buildPlacedEvent,
  getMinutesAgo,
} from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';
import { ConsentsService } from '../../src/partners/consents.service';
import { createImporter } from './importer';

const server = setUpTestServer();
const importTable = createImporter(server);

let zone;

const getDetail = async ({ id }) =>
  (await zone.agent.get(`/vehicles/${id}`)).body;
const countMatches = async query =>
  (await zone.agent.get(`/search?q=${query}`)).body.items.length;
const buildVehiclesFile = (...lines) =>
  [
    'zone,registration,type,slots',
    ...lines.map(line => `${zone.name},${line}`),
  ].join('\n');

beforeAll(async () => {
  zone = await server.createStaffedZone();
});

test.each(['22 BH 1234 AA', 'PY-01 9999', 'KA 01 EK 171'])(
  'the unusual plate %s is imported and found',
  async registration => {
    await importTable(
      'vehicles',
      buildVehiclesFile(`${registration},two_wheeler,1`),
    );
    expect(await countMatches(registration.replace(/\W/g, ''))).toBe(1);
  },
);

test('a failed import lists every bad row and changes nothing', async () => {
  const file = `${buildVehiclesFile('GOOD 1,two_wheeler,1', 'BAD 2,bus,3', 'good-01,e_rickshaw,1')}\nNowhere,BAD 3,two_wheeler,1`;
  const { message } = await importTable('vehicles', file).catch(error => error);
  expect(message.split('\n').map(line => line.split(':')[0])).toEqual([
    'Line 3, column type',
    'Line 3, column slots',
    'Line 4',
    'Line 5, column zone',
    'Nothing was imported. Errors',
  ]);
  expect(await countMatches('GOOD1')).toBe(0);
});

test('a dry run on the command line prints its counts and saves nothing', async () => {
  const path = join(server.temporaryDirectory, 'vehicles.csv');
  await writeFile(path, buildVehiclesFile('DRY 1,two_wheeler,1'));
  const { stdout } = await runAdmin(['import', 'vehicles', path, '--dry-run'], {
    DATABASE_URL: server.databaseUrl,
  });
  expect(stdout).toContain('vehicles: 1 created, 0 updated, 0 unchanged.');
  expect(await countMatches('DRY1')).toBe(0);
});

test("a rider's full phone number is stored nowhere", async () => {
  await importTable('riders', 'ref,name,phone\nPRIVATE,Someone,8123456789');
  const stored = await server.database.queryRows(
    'SELECT riders::text AS text FROM riders UNION ALL SELECT after::text FROM audit_entries',
  );
  expect(stored.some(({ text }) => text.includes('PRIVATE,Someone,6789'))).toBe(
    true,
  );
  expect(stored.filter(({ text }) => text.includes('8123456789'))).toEqual([]);
});

test('a rider imported after their wallet events gets their balance', async () => {
  await server.sendWalletEvents({
    type: 'wallet.balance',
    riderRef: 'EARLY',
    balancePaise: 4200,
  });
  await importTable('riders', 'ref,name,phone\nEARLY,Someone,1234');
  expect(
    await server.database.queryRow(
      `SELECT wallet_balance_paise AS paise FROM riders WHERE ref = 'EARLY'`,
    ),
  ).toEqual({ paise: 4200 });
});

describe('importing again', () => {
  test("updates a vehicle's type, but not its status, nor its rider without a rider column", async () => {
    const vehicle = await zone.createVehicle({ status: 'blocked' });
    const result = await importTable(
      'vehicles',
      `zone,registration,type,slots,status\n${zone.name},${vehicle.registration},cargo,2,active`,
    );
    expect(result.updatedCount).toBe(1);
    expect(await getDetail(vehicle)).toMatchObject({
      type: 'three_wheeler_cargo',
      status: 'blocked',
      riderId: vehicle.riderId,
    });
  });

  test("clears a vehicle's rider with an empty rider cell", async () => {
    const vehicle = await zone.createVehicle();
    await importTable(
      'vehicles',
      `zone,registration,type,slots,rider\n${zone.name},${vehicle.registration},e_rickshaw,2,`,
    );
    expect((await getDetail(vehicle)).rider).toBeNull();
  });

  test('cannot take away a slot that holds a battery', async () => {
    const { registration } = await zone.createVehicle();
    await expect(
      importTable(
        'vehicles',
        buildVehiclesFile(`${registration},e_rickshaw,1`),
      ),
    ).rejects.toThrow('slot 2 still holds');
  });

  test('does not move a battery', async () => {
    const vehicle = await zone.createVehicle({ charges: [50] });
    await importTable(
      'batteries',
      `serial,status\n${vehicle.batteries[0].serial},faulty`,
    );
    expect((await getDetail(vehicle)).batteries).toHaveLength(1);
  });

  test("updates a fob's source, but not its status or rider", async () => {
    const vehicle = await zone.createVehicle();
    await importTable(
      'keyfobs',
      `uid,source,status,rider\n${vehicle.keyfob.uid},partner,unassigned,`,
    );
    expect((await getDetail(vehicle)).keyfob).toMatchObject({
      source: 'partner',
      status: 'active',
    });
  });

  test('does not reactivate staff', async () => {
    const { id, authSubject } = await server.createStaff({
      zoneId: zone.id,
      active: false,
    });
    await importTable(
      'staff',
      `email,name,role,zone\n${authSubject},New Name,agent,${zone.name}`,
    );
    expect(
      await server.database.queryRow(
        'SELECT name, active FROM staff WHERE id = $1',
        [id],
      ),
    ).toEqual({ name: 'New Name', active: false });
  });

  test('does not restore withdrawn consent, and says so', async () => {
    const file = 'ref,name,phone,partner,consent\nSHY,Someone,1234,Yamuna,yes';
    await importTable('riders', file);
    await server.app.get(ConsentsService).recordConsent('SHY', false);
    expect((await importTable('riders', file)).warnings).toEqual([
      expect.stringContaining('stays withdrawn'),
    ]);
    expect(
      await server.database.queryRows('SELECT granted FROM rider_consents'),
    ).toEqual([{ granted: false }]);
  });
});

test('an older "yes" does not replace an imported "no"', async () => {
  const buildFile = answer =>
    `ref,name,phone,partner,consent\nREFUSED,Someone,1234,Yamuna,${answer}`;
  await importTable('riders', buildFile('no'));
  expect(await importTable('riders', buildFile('yes'))).toMatchObject({
    unchangedCount: 1,
    warnings: [expect.any(String)],
  });
});

test.each(['NA', 'None', 'Own fleet'])(
  'the partner "%s" means none',
  async name => {
    await importTable(
      'riders',
      `ref,name,phone,partner\nSOLO,Someone,1234,${name}`,
    );
    expect(
      await server.database.queryRow('SELECT FROM partners WHERE name = $1', [
        name,
      ]),
    ).toBeNull();
  },
);

describe('an imported placement', () => {
  const buildPlacementFile = (vehicle, ...serials) =>
    [
      'serial,status,registration,slot',
      ...serials.map(
        serial => `${serial},in_vehicle,${vehicle.registration},1`,
      ),
    ].join('\n');

  test('yields to a later event, however old', async () => {
    const vehicle = await zone.createVehicle({ charges: [] });
    await importTable('batteries', buildPlacementFile(vehicle, 'IMPORTED1'));
    expect((await getDetail(vehicle)).batteries).toMatchObject([
      { serial: 'IMPORTED1', lockState: 'locked' },
    ]);
    await server.sendBatteryEvents(
      buildPlacedEvent({ serial: 'IMPORTED1' }, null, {
        at: getMinutesAgo(100_000),
      }),
    );
    expect((await getDetail(vehicle)).batteries).toEqual([]);
  });

  test('yields to an earlier event, with a warning', async () => {
    const vehicle = await zone.createVehicle({ charges: [] });
    await server.sendBatteryEvents(
      buildPlacedEvent({ serial: 'REPORTED' }, vehicle),
    );
    expect(
      (await importTable('batteries', buildPlacementFile(vehicle, 'IMPORTED2')))
        .warnings,
    ).toEqual([expect.stringContaining('IMPORTED2 is in_transit')]);
    expect((await getDetail(vehicle)).batteries).toMatchObject([
      { serial: 'REPORTED' },
    ]);
  });

  test('cannot share a slot with another', async () => {
    const file = buildPlacementFile(
      await zone.createVehicle({ charges: [] }),
      'IMPORTED3',
      'IMPORTED4',
    );
    await expect(importTable('batteries', file)).rejects.toThrow(
      'Line 3, column slot',
    );
  });
});

test('a second active fob for a rider is refused', async () => {
  const { rider, keyfob } = await zone.createVehicle();
  await expect(
    importTable('keyfobs', `uid,source,rider\nABCDEF01,own,${rider.ref}`),
  ).rejects.toThrow(`already has the active fob ${keyfob.uid}`);
});
