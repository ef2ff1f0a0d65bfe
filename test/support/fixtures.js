import {
  getRegistrationSuffix,
  toRegistrationKey,
  toSerialKey,
} from '@badlo/domain/identifiers';

const toSnakeCase = name =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/** Inserts records directly. Each `create` function takes the column values to override. */
export function createFixtures(database) {
  let recordCount = 0;
  const getNextNumber = () => String((recordCount += 1)).padStart(6, '0');

  async function insertRow(table, values) {
    const columns = Object.keys(values).map(toSnakeCase);
    const placeholders = columns.map((_column, index) => `$${index + 1}`);
    const { id } = await database.queryRow(
      `INSERT INTO ${table} (${columns}) VALUES (${placeholders}) RETURNING *`,
      Object.values(values),
    );
    return { id, ...values };
  }

  const createZone = () =>
    insertRow('zones', { name: `Zone ${getNextNumber()}` });
  const createPartner = () =>
    insertRow('partners', { name: `Partner ${getNextNumber()}` });

  function createStaff(values) {
    const number = getNextNumber();
    return insertRow('staff', {
      authSubject: `staff${number}@badlo.example`,
      name: `Staff ${number}`,
      role: 'agent',
      ...values,
    });
  }

  function createRider(values) {
    const number = getNextNumber();
    return insertRow('riders', {
      ref: `R${number}`,
      name: `Rider ${number}`,
      phoneLast4: '9999',
      ...values,
    });
  }

  function createBattery({
    serial = `BX${getNextNumber()}`,
    socPercent = 80,
    ...values
  } = {}) {
    const socUpdatedAt =
      socPercent === null ? null : new Date(Date.now() - 1000);
    return insertRow('batteries', {
      serial,
      serialKey: toSerialKey(serial),
      status: 'at_station',
      socPercent,
      socUpdatedAt,
      ...values,
    });
  }

  function createKeyfob(values) {
    return insertRow('keyfobs', {
      uid: `04AB${getNextNumber()}`,
      source: 'own',
      ...values,
    });
  }

  /** `charges` fills the slots in order. `rider` and `keyfob` are overrides, or null for none. */
  async function createVehicle({
    charges = [80, 60],
    rider: riderValues,
    keyfob: keyfobValues,
    ...values
  }) {
    const { registration = `KA 01 EV ${getNextNumber()}` } = values;
    const rider = riderValues === null ? null : await createRider(riderValues);
    const vehicle = await insertRow('vehicles', {
      registration,
      registrationKey: toRegistrationKey(registration),
      registrationSuffix: getRegistrationSuffix(registration),
      type: 'e_rickshaw',
      slotCount: 2,
      riderId: rider?.id,
      ...values,
    });
    const hasKeyfob = rider && keyfobValues !== null;
    const keyfob = hasKeyfob
      ? await createKeyfob({
          status: 'active',
          riderId: rider.id,
          ...keyfobValues,
        })
      : null;
    const batteries = [];
    for (const [index, socPercent] of charges.entries()) {
      batteries.push(
        await createBattery({
          socPercent,
          status: 'in_vehicle',
          vehicleId: vehicle.id,
          slot: index + 1,
        }),
      );
    }
    return { ...vehicle, rider, keyfob, batteries };
  }

  return {
    insertRow,
    createZone,
    createPartner,
    createStaff,
    createRider,
    createBattery,
    createKeyfob,
    createVehicle,
  };
}
