import { ProblemError } from '@badlo/domain/errors';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  CommandLifecycleService,
  resolveCommand,
} from './commandLifecycle.service';
import { CommandsRepository } from './commands.repository';

/** An answer's own time counts, but only between the command's creation and now. */
function normalizeAnswer(command, { state, errorCode, at }) {
  const atMs = Math.min(at ? Date.parse(at) : Infinity, Date.now());
  return {
    state,
    errorCode: state === 'failed' ? errorCode || 'refused' : null,
    at: new Date(Math.max(atMs, command.createdAt)),
  };
}

/** Records the battery backend's answers, whether they come as HTTP responses or as events. */
@Injectable()
@Dependencies(CommandsRepository, CommandLifecycleService)
export class CommandAnswersService {
  constructor(commands, lifecycle) {
    this.commands = commands;
    this.lifecycle = lifecycle;
  }

  /** Stores `command.result` events and resolves to the `{ index, problem }` of rejected ones. */
  async recordResults(events) {
    const rejections = [];
    for (const event of events) {
      const command = await this.commands.findCommand(event.commandId);
      if (command) await this.recordAnswer(command, event);
      else
        rejections.push({
          index: event.index,
          problem: new ProblemError('command_unknown'),
        });
    }
    return rejections;
  }

  recordAnswer(knownCommand, answer) {
    return this.lifecycle.changeCommand(knownCommand, context =>
      this.addAnswer(context, normalizeAnswer(context.command, answer)),
    );
  }

  async addAnswer({ transaction, command, vehicle }, answer) {
    const isRepeat = command.answers.some(
      ({ state, errorCode }) =>
        state === answer.state && errorCode === answer.errorCode,
    );
    if (isRepeat) return command;

    const answered = {
      ...command,
      answers: [...command.answers, answer],
      nextAttemptAt: null,
    };
    // The first confirmation or refusal decides. A contradicting answer is only recorded.
    const isDecided = command.answers.some(({ state }) => state !== 'accepted');
    if (isDecided || answer.state === 'accepted') return answered;

    const isPending = command.state === 'pending';
    if (answer.state === 'failed')
      return isPending
        ? resolveCommand(answered, 'failed', answer.errorCode)
        : answered;

    const applied = await this.lifecycle
      .getType(command)
      .applyConfirmation(transaction, command, answer.at, vehicle);
    return isPending
      ? resolveCommand({ ...answered, applied }, 'acknowledged')
      : { ...answered, applied, lateConfirmedAt: new Date() };
  }
}
