import { hashSecret } from '../../backend/src/staff/secretHashing';
import { createFixtures } from '../support/fixtures';

const ZONE_COUNT = 4;
const AGENTS_PER_ZONE = 8;
const VEHICLES_PER_AGENT = 12;
const STATION_BATTERY_COUNT = 100;
const PASSWORD = 'a password for the fault run';

async function createMany(count, createOne) {
  const records = [];
  while (records.length < count) records.push(await createOne());
  return records;
}

/** Creates the staff, each with the `vehicles` that they attend, and batteries at stations. */
export async function seedFleet(queryRows) {
  const fixtures = createFixtures({
    queryRow: async (text, values) => (await queryRows(text, values))[0],
  });
  const passwordHash = await hashSecret(PASSWORD);
  const createAgent = async zoneId => ({
    ...(await fixtures.createStaff({ zoneId, passwordHash })),
    vehicles: await createMany(VEHICLES_PER_AGENT, () =>
      fixtures.createVehicle({ zoneId }),
    ),
  });

  const staff = [];
  for (const zone of await createMany(ZONE_COUNT, fixtures.createZone))
    staff.push(
      ...(await createMany(AGENTS_PER_ZONE, () => createAgent(zone.id))),
    );

  return {
    staff,
    password: PASSWORD,
    vehicles: staff.flatMap(({ vehicles }) => vehicles),
    stationBatteries: await createMany(
      STATION_BATTERY_COUNT,
      fixtures.createBattery,
    ),
  };
}
