import { Dependencies, Injectable } from '@nestjs/common';
import { buildStaffAuditContext } from '../database/auditContext';
import { Database } from '../database/database';
import { MetricsService } from '../metrics/metrics.service';
import { VehiclesRepository } from '../vehicles/vehicles.repository';
import { CommandsRepository } from './commands.repository';
import { IssueBatteryType } from './types/issueBattery.type';
import { ProvisionKeyfobType } from './types/provisionKeyfob.type';
import { UnlockBatteryType } from './types/unlockBattery.type';

export function resolveCommand(command, state, errorCode = null) {
  return {
    ...command,
    state,
    errorCode,
    resolvedAt: new Date(),
    nextAttemptAt: null,
  };
}

/**
 * What all command types share. A type supplies:
 * - `auditAction`;
 * - `checkRule(transaction, command, vehicle)`, giving `{ problem, targetId, slot }`;
 * - `applyConfirmation(transaction, command, at, vehicle)`, giving whether the command now holds.
 */
@Injectable()
@Dependencies(
  Database,
  CommandsRepository,
  VehiclesRepository,
  MetricsService,
  UnlockBatteryType,
  IssueBatteryType,
  ProvisionKeyfobType,
)
export class CommandLifecycleService {
  constructor(
    database,
    commands,
    vehicles,
    metrics,
    unlockType,
    issueType,
    provisionType,
  ) {
    this.database = database;
    this.commands = commands;
    this.vehicles = vehicles;
    this.metrics = metrics;
    this.types = {
      unlock: unlockType,
      issue: issueType,
      provision_fob: provisionType,
    };
  }

  getType(command) {
    return this.types[command.type];
  }

  /** Every write of a command is audited under the person who requested it. */
  buildAuditContext(command) {
    return buildStaffAuditContext(
      command.requestedBy,
      this.getType(command).auditAction,
      { ...command, commandId: command.id },
    );
  }

  /**
   * Reads a command afresh under its vehicle's lock, times it out if it has expired,
   * and saves the command that `change({ transaction, command, vehicle })` resolves to.
   */
  async changeCommand(knownCommand, change) {
    const { before, after } = await this.database.runTransaction(
      this.buildAuditContext(knownCommand),
      async transaction => {
        const vehicle = await this.vehicles.lockVehicle(transaction, {
          id: knownCommand.vehicleId,
        });
        const stored = await this.commands.findCommand(
          knownCommand.id,
          transaction,
        );
        const hasExpired =
          stored.state === 'pending' && stored.expiresAt <= Date.now();
        const changed = await change({
          transaction,
          vehicle,
          command: hasExpired ? resolveCommand(stored, 'timed_out') : stored,
        });
        if (changed !== stored)
          await this.commands.updateCommand(transaction, changed);
        return { before: stored, after: changed };
      },
    );
    if (after.state !== before.state) this.metrics.recordCommandOutcome(after);
  }
}
