import { VEHICLE_STATUSES, VEHICLE_TYPES } from '@badlo/domain/enums';
import {
  getRegistrationSuffix,
  toRegistrationKey,
} from '@badlo/domain/identifiers';
import { Dependencies, Injectable } from '@nestjs/common';
import { createChoiceParser, parseSlotNumber } from '../cellParsers';
import { describeCell } from '../importError';
import { ImportsRepository } from '../imports.repository';
import { ReferencesRepository } from '../references.repository';
import {
  REGISTRATION_COLUMN,
  resolveReference,
  RIDER_COLUMN,
  ZONE_COLUMN,
} from './references';

// "3W" alone could be a rickshaw or a cargo vehicle, so it has no entry.
const TYPE_SYNONYMS = {
  '2 wheeler': 'two_wheeler',
  '2W': 'two_wheeler',
  scooter: 'two_wheeler',
  rickshaw: 'e_rickshaw',
  'electric rickshaw': 'e_rickshaw',
  '3 wheeler cargo': 'three_wheeler_cargo',
  '3W cargo': 'three_wheeler_cargo',
  cargo: 'three_wheeler_cargo',
  loader: 'three_wheeler_cargo',
};

const STATUS_SYNONYMS = {
  'under repair': 'in_repair',
  'awaiting redeployment': 'awaiting_redeploy',
};

@Injectable()
@Dependencies(ImportsRepository, ReferencesRepository)
export class VehiclesImporter {
  columns = {
    registration: REGISTRATION_COLUMN,
    type: {
      aliases: ['vehicle type', 'category'],
      parse: createChoiceParser(VEHICLE_TYPES, TYPE_SYNONYMS),
    },
    slots: {
      aliases: [
        'slot count',
        'battery slots',
        'no of slots',
        'number of slots',
      ],
      parse: parseSlotNumber,
    },
    zone: ZONE_COLUMN,
    rider: { ...RIDER_COLUMN, clearsWhenEmpty: true },
    status: {
      aliases: ['vehicle status'],
      parse: createChoiceParser(VEHICLE_STATUSES, STATUS_SYNONYMS),
      isOptional: true,
    },
  };

  constructor(imports, references) {
    this.imports = imports;
    this.references = references;
  }

  getKey(row) {
    return toRegistrationKey(row.registration);
  }

  async prepareRows(transaction, rows, report) {
    const zoneIds = await this.references.findZoneIds(
      transaction,
      rows.map(row => row.zone),
    );
    const riderIds = await this.references.findRiderIds(
      transaction,
      rows.map(row => row.rider),
    );
    const vehicles = rows.map(row => ({
      ...row,
      registrationKey: this.getKey(row),
      registrationSuffix: getRegistrationSuffix(row.registration),
      zoneId: resolveReference(row, 'zone', zoneIds, report),
      riderId: resolveReference(row, 'rider', riderIds, report),
    }));

    const oneSlotVehicles = vehicles.filter(vehicle => vehicle.slots === 1);
    const serials = await this.references.findSecondSlotSerials(
      transaction,
      oneSlotVehicles.map(vehicle => vehicle.registrationKey),
    );
    for (const vehicle of oneSlotVehicles) {
      const serial = serials.get(vehicle.registrationKey);
      if (serial)
        report.errors.push(
          describeCell(
            vehicle,
            'slots',
            `slot 2 still holds battery ${serial}.`,
          ),
        );
    }
    return vehicles;
  }

  saveRows(transaction, rows) {
    return this.imports.upsertVehicles(transaction, rows, {
      hasRiderColumn: 'rider' in rows[0],
    });
  }
}
