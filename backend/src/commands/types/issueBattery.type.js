import { findIssueProblem } from '@badlo/domain/commandRules';
import { ProblemError } from '@badlo/domain/errors';
import { Dependencies, Injectable } from '@nestjs/common';
import { BatteriesRepository } from '../../batteries/batteries.repository';
import { buildSlotPlacement, isInCommandSlot } from './commandSlot';

@Injectable()
@Dependencies(BatteriesRepository)
export class IssueBatteryType {
  constructor(batteries) {
    this.auditAction = 'battery.issue';
    this.batteries = batteries;
  }

  async checkRule(transaction, { targetId, slot }, vehicle) {
    const battery = await this.batteries.lockBattery(transaction, targetId);
    if (!battery) return { problem: new ProblemError('battery_unknown') };
    return {
      problem: findIssueProblem(vehicle, battery, slot),
      targetId: battery.serial,
      slot,
    };
  }

  async applyConfirmation(transaction, command, at) {
    const battery = await this.batteries.lockBattery(
      transaction,
      command.targetId,
    );
    const isSuperseded =
      battery.movedAt > command.createdAt ||
      (await this.batteries.wasSlotFilledAfter(
        transaction,
        command,
        command.createdAt,
      ));
    if (isSuperseded) return isInCommandSlot(battery, command);
    // A newer event that restates the battery's old place also outranks the confirmation.
    if (battery.placedAt > at) return false;
    await this.batteries.placeBatteries(transaction, [
      buildSlotPlacement(command, 'locked', at),
    ]);
    return true;
  }
}
