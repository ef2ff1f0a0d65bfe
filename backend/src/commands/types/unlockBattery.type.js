import { findUnlockProblem } from '@badlo/domain/commandRules';
import { Dependencies, Injectable } from '@nestjs/common';
import { BatteriesRepository } from '../../batteries/batteries.repository';
import { buildSlotPlacement, isInCommandSlot } from './commandSlot';

@Injectable()
@Dependencies(BatteriesRepository)
export class UnlockBatteryType {
  constructor(batteries) {
    this.auditAction = 'battery.unlock';
    this.batteries = batteries;
  }

  async checkRule(transaction, { targetId }, vehicle) {
    const battery = await this.batteries.lockBattery(transaction, targetId);
    // An event may have moved the battery out between reading the vehicle and taking this lock.
    const serial = battery?.vehicleId === vehicle.id ? battery.serial : null;
    return {
      problem: findUnlockProblem(vehicle, serial),
      targetId: serial,
      slot: battery?.slot,
    };
  }

  async applyConfirmation(transaction, command, at) {
    const battery = await this.batteries.lockBattery(
      transaction,
      command.targetId,
    );
    if (
      !isInCommandSlot(battery, command) ||
      battery.movedAt > command.createdAt
    )
      return false;
    await this.batteries.placeBatteries(transaction, [
      buildSlotPlacement(command, 'unlocked', at),
    ]);
    return at >= battery.placedAt || battery.lockState === 'unlocked';
  }
}
