import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  COMMAND_POLL_INTERVAL_MS,
  COMMAND_TIMEOUT_MS,
  MAX_CONFIRMATION_AGE_MS,
} from '@badlo/domain/commandRules';
import { ProblemError } from '@badlo/domain/errors';
import { toSerialKey } from '@badlo/domain/identifiers';
import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import {
  assertSameContent,
  requireFound,
  throwIfProblem,
} from '../http/assertions';
import { VehiclesRepository } from '../vehicles/vehicles.repository';
import { CommandLifecycleService } from './commandLifecycle.service';
import { CommandsDispatcher, SEND_LEASE_MS } from './commands.dispatcher';
import { CommandsRepository } from './commands.repository';

// The answer may reach any process, so a waiting request watches the row.
const FIRST_RECHECK_DELAY_MS = 10;
const MAX_RECHECK_DELAY_MS = 100;

function assertSameRequest(command, request) {
  const { type, vehicleId, requestedBy, reason, targetId } = request;
  assertSameContent(
    { ...command, targetId: toSerialKey(command.targetId) },
    {
      type,
      vehicleId,
      requestedBy,
      reason,
      targetId: toSerialKey(targetId),
      slot: type === 'issue' ? request.slot : command.slot,
    },
  );
}

/** A request that waited for signal must not unlock a battery on the road. */
function assertRecentlyConfirmed({ confirmedAt }, nowMs) {
  if (
    confirmedAt &&
    Math.abs(nowMs - Date.parse(confirmedAt)) > MAX_CONFIRMATION_AGE_MS
  ) {
    throw new ProblemError('confirmation_expired');
  }
}

@Injectable()
@Dependencies(
  Database,
  CommandsRepository,
  VehiclesRepository,
  CommandLifecycleService,
  CommandsDispatcher,
)
export class CommandsService {
  constructor(database, commands, vehicles, lifecycle, dispatcher) {
    this.database = database;
    this.commands = commands;
    this.vehicles = vehicles;
    this.lifecycle = lifecycle;
    this.dispatcher = dispatcher;
  }

  async createCommand(caller, body) {
    const request = {
      ...body,
      id: body.id ?? randomUUID(),
      requestedBy: caller.id,
      zoneId: caller.zoneId,
    };
    const { command, vehicle, isNew } = await this.database.runTransaction(
      this.lifecycle.buildAuditContext(request),
      transaction => this.findOrInsertCommand(transaction, request),
    );
    if (isNew) this.dispatcher.startSending(command, vehicle);
    return command;
  }

  async findOrInsertCommand(transaction, request) {
    const vehicle = requireFound(
      await this.vehicles.lockVehicle(transaction, {
        id: request.vehicleId,
        zoneId: request.zoneId,
      }),
    );
    const storedCommand = await this.commands.findCommand(
      request.id,
      transaction,
    );
    if (storedCommand) {
      assertSameRequest(storedCommand, request);
      return { command: storedCommand, vehicle, isNew: false };
    }

    const { problem, targetId, slot } = await this.lifecycle
      .getType(request)
      .checkRule(transaction, request, vehicle);
    const nowMs = Date.now();
    assertRecentlyConfirmed(request, nowMs);
    throwIfProblem(problem);
    const command = await this.commands.insertCommand(transaction, {
      ...request,
      targetId,
      slot,
      riderId: vehicle.riderId,
      createdAt: new Date(nowMs),
      expiresAt: new Date(nowMs + COMMAND_TIMEOUT_MS),
      nextAttemptAt: new Date(nowMs + SEND_LEASE_MS),
    });
    return { command, vehicle, isNew: true };
  }

  async waitForCommand(caller, id, waitMs) {
    const deadlineMs = Date.now() + Math.min(waitMs, COMMAND_POLL_INTERVAL_MS);
    for (let delayMs = FIRST_RECHECK_DELAY_MS; ; delayMs *= 2) {
      const command = await this.commands.findCommand(id);
      requireFound(command?.zoneId === caller.zoneId);
      const remainingMs = deadlineMs - Date.now();
      if (command.state !== 'pending' || remainingMs <= 0) return command;
      await sleep(Math.min(delayMs, MAX_RECHECK_DELAY_MS, remainingMs));
    }
  }
}
