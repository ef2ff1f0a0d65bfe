import { findRedeploymentProblem } from '@badlo/domain/redeployment';
import {
  findTransitionProblem,
  VEHICLE_TRANSITIONS,
} from '@badlo/domain/statusTransitions';
import { Dependencies, Injectable } from '@nestjs/common';
import { buildStaffAuditContext } from '../database/auditContext';
import { Database } from '../database/database';
import { requireFound, throwIfProblem } from '../http/assertions';
import { NoticesRepository } from '../notices/notices.repository';
import { VehiclesRepository } from './vehicles.repository';

@Injectable()
@Dependencies(Database, VehiclesRepository, NoticesRepository)
export class VehiclesService {
  constructor(database, vehicles, notices) {
    this.database = database;
    this.vehicles = vehicles;
    this.notices = notices;
  }

  async getDetailJson(caller, id) {
    return requireFound(
      await this.vehicles.findDetailJson({ id, zoneId: caller.zoneId }),
    );
  }

  changeVehicle(caller, id, change) {
    const action = change.status
      ? 'vehicle.change_status'
      : 'vehicle.set_redeployment';
    return this.database.runTransaction(
      buildStaffAuditContext(caller.id, action, change),
      async transaction => {
        const vehicle = requireFound(
          await this.vehicles.lockVehicle(transaction, {
            id,
            zoneId: caller.zoneId,
          }),
        );
        if (change.status) {
          await this.changeStatus(transaction, caller, vehicle, change);
        } else {
          throwIfProblem(
            findRedeploymentProblem(change.redeploymentDate, Date.now()),
          );
          await this.vehicles.updateRedeploymentDate(
            transaction,
            id,
            change.redeploymentDate,
          );
        }
        return this.vehicles.findDetail(transaction, vehicle);
      },
    );
  }

  async changeStatus(transaction, caller, vehicle, { status, reason }) {
    const isRepeat =
      vehicle.status === status && vehicle.statusReason === reason;
    if (isRepeat) return;
    throwIfProblem(
      findTransitionProblem(VEHICLE_TRANSITIONS, {
        from: vehicle.status,
        to: status,
        role: caller.role,
      }),
    );
    await this.vehicles.updateStatus(transaction, vehicle.id, {
      status,
      reason,
    });
    await this.notices.insertNotice(transaction, 'vehicle.status', vehicle.id, {
      registration: vehicle.registration,
      status,
    });
  }
}
