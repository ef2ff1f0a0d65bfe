import { randomUUID } from 'node:crypto';
import { findRemovalProblem } from '@badlo/domain/commandRules';
import { ProblemError } from '@badlo/domain/errors';
import { Dependencies, Injectable } from '@nestjs/common';
import { buildStaffAuditContext } from '../database/auditContext';
import { Database } from '../database/database';
import {
  assertSameContent,
  requireFound,
  throwIfProblem,
} from '../http/assertions';
import { NoticesRepository } from '../notices/notices.repository';
import { VehiclesRepository } from '../vehicles/vehicles.repository';
import { BatteriesRepository } from './batteries.repository';

@Injectable()
@Dependencies(
  Database,
  BatteriesRepository,
  VehiclesRepository,
  NoticesRepository,
)
export class BatteriesService {
  constructor(database, batteries, vehicles, notices) {
    this.database = database;
    this.batteries = batteries;
    this.vehicles = vehicles;
    this.notices = notices;
  }

  /** A battery in another zone's vehicle reads as unknown, or as "in use" to an agent about to issue it. */
  async getBattery(caller, serial, purpose) {
    const row = await this.batteries.findBatteryWithZone(serial);
    if (!row) throw new ProblemError('battery_unknown');
    const { zoneId, ...battery } = row;
    if (zoneId && zoneId !== caller.zoneId) {
      throw new ProblemError(
        purpose === 'issue' ? 'battery_in_use' : 'battery_unknown',
      );
    }
    return battery;
  }

  async removeBattery(caller, serial, request) {
    const { id = randomUUID(), vehicleId, status } = request;
    await this.database.runTransaction(
      buildStaffAuditContext(caller.id, 'battery.remove', request),
      async transaction => {
        const vehicle = requireFound(
          await this.vehicles.lockVehicle(transaction, {
            id: vehicleId,
            zoneId: caller.zoneId,
          }),
        );
        const battery = await this.batteries.lockBattery(transaction, serial);
        const removal = {
          id,
          serial: battery?.serial,
          vehicleId,
          status,
          reason: request.reason || null,
          removedBy: caller.id,
        };

        const storedRemoval = await this.batteries.findRemoval(transaction, id);
        if (storedRemoval) return assertSameContent(storedRemoval, removal);

        throwIfProblem(
          findRemovalProblem(vehicle, removal.serial, caller.role),
        );
        if (battery.lockState === 'locked' && !removal.reason)
          throw new ProblemError('field_required', { field: 'reason' });

        await this.batteries.insertRemoval(transaction, removal);
        await this.batteries.placeBatteries(transaction, [
          {
            serial,
            status,
            lockState: battery.lockState,
            at: new Date(Math.max(Date.now(), battery.placedAt)),
          },
        ]);
        await this.notices.insertNotice(
          transaction,
          'battery.removed',
          battery.serial,
          { serial: battery.serial, status },
        );
      },
    );
    return this.getBattery(caller, serial);
  }
}
