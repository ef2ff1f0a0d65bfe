import { BATTERY_STATUSES } from '@badlo/domain/enums';
import { toRegistrationKey, toSerialKey } from '@badlo/domain/identifiers';
import { Dependencies, Injectable } from '@nestjs/common';
import { BatteriesRepository } from '../../batteries/batteries.repository';
import { VehiclesRepository } from '../../vehicles/vehicles.repository';
import {
  createChoiceParser,
  parseSerial,
  parseSlotNumber,
} from '../cellParsers';
import { describeCell } from '../importError';
import { ReferencesRepository } from '../references.repository';
import { REGISTRATION_COLUMN } from './references';

// Older than every event, so that an imported placement yields to any of them.
const IMPORTED_PLACEMENT = {
  lockState: 'locked',
  at: '-infinity',
  eventKey: '',
};

function findPlacementError(row, vehicle) {
  if (row.status !== 'in_vehicle') {
    return row.registration
      ? describeCell(
          row,
          'registration',
          `must be empty for a battery that is ${row.status}.`,
        )
      : null;
  }
  if (!row.registration)
    return describeCell(
      row,
      'registration',
      'is required for a battery in a vehicle.',
    );
  if (!vehicle)
    return describeCell(
      row,
      'registration',
      `there is no vehicle "${row.registration}". Import vehicles first.`,
    );
  if (!row.slot)
    return describeCell(row, 'slot', 'is required for a battery in a vehicle.');
  return row.slot > vehicle.slotCount
    ? describeCell(row, 'slot', `${row.registration} has only one slot.`)
    : null;
}

@Injectable()
@Dependencies(BatteriesRepository, VehiclesRepository, ReferencesRepository)
export class BatteriesImporter {
  columns = {
    serial: {
      aliases: [
        'battery serial',
        'serial number',
        'serial no',
        'battery id',
        'battery',
      ],
      parse: parseSerial,
    },
    status: {
      aliases: ['battery status'],
      parse: createChoiceParser(BATTERY_STATUSES, {
        installed: 'in_vehicle',
        station: 'at_station',
        defective: 'faulty',
      }),
    },
    registration: { ...REGISTRATION_COLUMN, isOptional: true },
    slot: {
      aliases: ['slot number', 'slot no'],
      parse: parseSlotNumber,
      isOptional: true,
    },
  };

  constructor(batteries, vehicles, references) {
    this.batteries = batteries;
    this.vehicles = vehicles;
    this.references = references;
  }

  getKey(row) {
    return toSerialKey(row.serial);
  }

  /** Every column but the serial is state, so only new batteries are saved. */
  async prepareRows(transaction, rows, report) {
    const getRegistrationKey = row => toRegistrationKey(row.registration ?? '');
    const knownSerials = await this.references.findKnownSerials(
      transaction,
      rows.map(this.getKey),
    );
    const vehicles = await this.vehicles.findByRegistrationKeys(
      transaction,
      rows.map(getRegistrationKey),
    );

    const placements = [];
    for (const row of rows) {
      const vehicle = vehicles.get(getRegistrationKey(row));
      const error = findPlacementError(row, vehicle);
      if (error) report.errors.push(error);
      else if (!knownSerials.has(this.getKey(row))) {
        placements.push({
          ...row,
          ...IMPORTED_PLACEMENT,
          vehicleId: vehicle?.id,
          slot: vehicle && row.slot,
        });
      }
    }
    await this.checkSlots(
      transaction,
      placements.filter(placement => placement.vehicleId),
      report,
    );
    return placements;
  }

  async checkSlots(transaction, placements, report) {
    const slotSources = await this.references.findSlotSources(
      transaction,
      placements.map(placement => placement.vehicleId),
    );
    for (const placement of placements) {
      const slotKey = `${placement.vehicleId} ${placement.slot}`;
      const source = slotSources.get(slotKey);
      if (source === 'import') {
        report.errors.push(
          describeCell(
            placement,
            'slot',
            'another imported battery is in this slot.',
          ),
        );
      } else if (source === 'event') {
        report.warnings.push(
          describeCell(
            placement,
            'slot',
            `an event or an agent has already used this slot, so ${placement.serial} is in_transit.`,
          ),
        );
      }
      slotSources.set(slotKey, 'import');
    }
  }

  async saveRows(transaction, placements) {
    await this.batteries.placeBatteries(transaction, placements);
    return { createdCount: placements.length, updatedCount: 0 };
  }
}
