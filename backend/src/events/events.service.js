import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MINUTE_MS } from '@badlo/domain/durations';
import { ProblemError } from '@badlo/domain/errors';
import { EVENT_TYPES } from '@badlo/domain/schemas/events';
import { parseInput } from '@badlo/domain/schemas/parseInput';
import { Dependencies, Injectable } from '@nestjs/common';
import { BatteryEventsService } from '../batteries/batteryEvents.service';
import { CommandAnswersService } from '../commands/commandAnswers.service';
import { KeyfobsService } from '../keyfobs/keyfobs.service';
import { MetricsService } from '../metrics/metrics.service';
import { LedgerService } from '../wallet/ledger.service';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const TYPE_NAMES = Object.keys(EVENT_TYPES);
// Other requests are served between slices of a large batch.
const EVENTS_PER_SLICE = 200;

function parseEvent(input, index, scope, receivedAtMs) {
  const type = input?.type;
  if (!TYPE_NAMES.includes(type))
    throw new ProblemError('field_not_allowed', {
      field: 'type',
      values: TYPE_NAMES.join(', '),
    });
  if (EVENT_TYPES[type].scope !== scope)
    throw new ProblemError('event_type_not_allowed');
  const event = parseInput(EVENT_TYPES[type].schema, input);
  const atMs = Date.parse(event.at);
  if (atMs > receivedAtMs + MAX_CLOCK_SKEW_MS)
    throw new ProblemError('event_in_future');
  return Object.assign(event, { index, type, atMs });
}

async function parseBatch(inputs, scope, receivedAtMs) {
  const events = [];
  const rejections = [];
  for (const [index, input] of inputs.entries()) {
    if (index > 0 && index % EVENTS_PER_SLICE === 0) await yieldToEventLoop();
    try {
      events.push(parseEvent(input, index, scope, receivedAtMs));
    } catch (problem) {
      if (!(problem instanceof ProblemError)) throw problem;
      rejections.push({ index, problem });
    }
  }
  return { events, rejections };
}

@Injectable()
@Dependencies(
  BatteryEventsService,
  CommandAnswersService,
  KeyfobsService,
  LedgerService,
  MetricsService,
)
export class EventsService {
  constructor(batteryEvents, commandAnswers, keyfobs, ledger, metrics) {
    this.batteryEvents = batteryEvents;
    this.commandAnswers = commandAnswers;
    this.keyfobs = keyfobs;
    this.ledger = ledger;
    this.metrics = metrics;
  }

  async recordEvents(caller, inputs) {
    const receivedAtMs = Date.now();
    const { events, rejections } = await parseBatch(
      inputs,
      caller.role,
      receivedAtMs,
    );

    // Each group commits on its own. Events are idempotent, so a sender can repeat a failed batch.
    async function recordGroup(types, record) {
      const group = events.filter(event => types.includes(event.type));
      if (group.length > 0) rejections.push(...(await record(group)));
    }
    // Placements go first, because they register the serials that readings name.
    await recordGroup(['battery.placed'], group =>
      this.batteryEvents.recordPlacements(group, receivedAtMs),
    );
    await recordGroup(['battery.reading'], group =>
      this.batteryEvents.recordReadings(group, receivedAtMs),
    );
    await recordGroup(['command.result'], group =>
      this.commandAnswers.recordResults(group),
    );
    await recordGroup(['keyfob.refused'], group =>
      this.keyfobs.recordRefusals(group, receivedAtMs),
    );
    await recordGroup(['wallet.entry', 'wallet.balance'], group =>
      this.ledger.recordLedgerEvents(group),
    );
    await recordGroup(['wallet.checkpoint'], group =>
      this.ledger.recordCheckpoints(group, rejections),
    );

    const rejectedIndexes = new Set(rejections.map(({ index }) => index));
    const acceptedTimes = events
      .filter(({ index }) => !rejectedIndexes.has(index))
      .map(({ atMs }) => atMs);
    if (acceptedTimes.length > 0)
      this.metrics.recordEventTime(caller.role, Math.max(...acceptedTimes));
    return {
      accepted: acceptedTimes.length,
      rejected: rejections
        .map(({ index, problem }) => ({
          index,
          code: problem.code,
          detail: problem.message,
        }))
        .sort((left, right) => left.index - right.index),
    };
  }
}
