import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@badlo/domain/durations';
import { Dependencies, Injectable } from '@nestjs/common';
import { Scheduler } from '../background/scheduler';
import { BATTERY_BACKEND, LOGGER } from '../config/tokens';
import { CommandAnswersService } from './commandAnswers.service';
import {
  CommandLifecycleService,
  resolveCommand,
} from './commandLifecycle.service';
import { CommandsRepository } from './commands.repository';

/** With no outcome of a send after this long, its process may have died, and any process sends again. */
export const SEND_LEASE_MS = 10 * SECOND_MS;

const RETRY_DELAY_MS = SECOND_MS;
const SWEEP_INTERVAL_MS = 250;

function isAwaitingSend(command) {
  return command.state === 'pending' && command.nextAttemptAt !== null;
}

function scheduleAttempt(command, delayMs) {
  return { ...command, nextAttemptAt: new Date(Date.now() + delayMs) };
}

/** Sends commands to the battery backend, retries them and times them out. */
@Injectable()
@Dependencies(
  CommandsRepository,
  CommandLifecycleService,
  CommandAnswersService,
  BATTERY_BACKEND,
  Scheduler,
  LOGGER,
)
export class CommandsDispatcher {
  constructor(commands, lifecycle, answers, batteryBackend, scheduler, logger) {
    this.commands = commands;
    this.lifecycle = lifecycle;
    this.answers = answers;
    this.batteryBackend = batteryBackend;
    this.scheduler = scheduler;
    this.logger = logger;
  }

  onModuleInit() {
    this.scheduler.addPeriodicTask(
      'sweep commands',
      SWEEP_INTERVAL_MS,
      async () => {
        for (const command of await this.commands.listDueCommands(new Date()))
          await this.scheduler.runTask('retry command', () =>
            this.retryCommand(command),
          );
      },
    );
  }

  startSending(command, vehicle) {
    this.scheduler.runTask('send command', () =>
      this.sendCommand(command, vehicle),
    );
  }

  async sendCommand(command, { registration, rider }) {
    const { id, type, targetId, slot, expiresAt } = command;
    const request = {
      id,
      type,
      targetId,
      registration,
      slot,
      riderRef: rider?.ref ?? null,
      expiresAt,
    };
    let answer;
    try {
      answer = await this.scheduler.runWithTimeout(
        expiresAt - Date.now(),
        signal => this.batteryBackend.sendCommand(request, signal),
      );
    } catch (error) {
      this.logger.warn(
        { commandId: id, cause: error.message },
        'command not answered',
      );
      await this.lifecycle.changeCommand(command, ({ command: current }) =>
        isAwaitingSend(current)
          ? scheduleAttempt(current, RETRY_DELAY_MS)
          : current,
      );
      return;
    }
    await this.storeAnswer(command, {
      ...answer,
      at: answer.at ?? new Date().toISOString(),
    });
  }

  /** Outlasts a database outage: after the deadline, nothing would ask for the answer again. */
  async storeAnswer(command, answer) {
    for (;;) {
      try {
        return await this.answers.recordAnswer(command, answer);
      } catch (error) {
        if (error.code !== 'database_unavailable' || this.scheduler.isStopping)
          throw error;
        this.logger.warn(
          { commandId: command.id, err: error },
          'answer not stored',
        );
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  async retryCommand(dueCommand) {
    let leasedVehicle = null;
    await this.lifecycle.changeCommand(
      dueCommand,
      async ({ transaction, command, vehicle }) => {
        leasedVehicle = null;
        if (!isAwaitingSend(command) || command.nextAttemptAt > Date.now())
          return command;
        const { problem } = await this.lifecycle
          .getType(command)
          .checkRule(transaction, command, vehicle);
        if (problem) return resolveCommand(command, 'failed', problem.code);
        leasedVehicle = vehicle;
        return scheduleAttempt(command, SEND_LEASE_MS);
      },
    );
    if (leasedVehicle) this.startSending(dueCommand, leasedVehicle);
  }
}
