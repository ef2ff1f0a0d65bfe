import { findProvisionProblem } from '@badlo/domain/commandRules';
import { ProblemError } from '@badlo/domain/errors';
import { Dependencies, Injectable } from '@nestjs/common';
import { KeyfobsRepository } from '../../keyfobs/keyfobs.repository';
import { KeyfobsService } from '../../keyfobs/keyfobs.service';

@Injectable()
@Dependencies(KeyfobsRepository, KeyfobsService)
export class ProvisionKeyfobType {
  constructor(keyfobs, keyfobsService) {
    this.auditAction = 'keyfob.provision';
    this.keyfobs = keyfobs;
    this.keyfobsService = keyfobsService;
  }

  async checkRule(transaction, { targetId, riderId }, vehicle) {
    if (riderId && riderId !== vehicle.riderId)
      return { problem: new ProblemError('vehicle_rider_changed') };
    const keyfob = await this.keyfobs.lockKeyfob(transaction, targetId);
    return {
      problem: findProvisionProblem(vehicle, keyfob),
      targetId,
      slot: null,
    };
  }

  async applyConfirmation(
    transaction,
    { targetId: uid, riderId, createdAt },
    at,
  ) {
    await this.keyfobs.lockRiderProvisioning(transaction, riderId);
    await this.keyfobs.markActive(transaction, {
      uid,
      riderId,
      at,
      unchangedSince: createdAt,
    });
    const keyfob = await this.keyfobs.lockKeyfob(transaction, uid);
    const isActiveForRider =
      keyfob.status === 'active' && keyfob.riderId === riderId;
    // The stations must be corrected if they now accept a fob that Badlo does not,
    // or if an earlier correction that is still on its way would block this one.
    if (
      !isActiveForRider ||
      (await this.keyfobsService.hasUndeliveredNotice(transaction, uid))
    )
      await this.keyfobsService.notifyStations(transaction, uid);
    return isActiveForRider;
  }
}
