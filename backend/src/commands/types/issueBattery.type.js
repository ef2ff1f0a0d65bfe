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

  async checkRule(transaction, command, vehicle) {
    const { targetId, slot } = command;
    const battery = await this.batteries.lockBattery(transaction, targetId);
    if (!battery) return { problem: new ProblemError('battery_unknown') };
    // An event may report a pending command's own effect before its confirmation arrives.
    if (command.state === 'pending' && isInCommandSlot(battery, command))
      return { problem: null };
    return {
      problem: findIssueProblem(vehicle, battery, slot),
      targetId: battery.serial,
      slot,
    };
  }

  async applyConfirmation(transaction, command, at, vehicle) {
    if (command.slot > vehicle.slotCount) return false;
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
