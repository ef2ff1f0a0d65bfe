import { COMMAND_STATES, COMMAND_TYPES } from '@badlo/domain/enums';
import { idParamsSchema } from '@badlo/domain/schemas/fields';
import {
  commandQuerySchema,
  commandRequestSchema,
} from '@badlo/domain/schemas/roadside';
import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { Allow, Caller, STAFF } from '../auth/access';
import { Operation } from '../http/operation';
import {
  arrayOf,
  decimal,
  enumOf,
  flag,
  integer,
  objectOf,
  text,
  time,
  uuid,
} from '../http/responseFields';
import { ValidBody, ValidParams, ValidQuery } from '../http/validation';
import { CommandsService } from './commands.service';

const commandResponse = objectOf({
  id: uuid,
  type: enumOf(COMMAND_TYPES),
  targetId: text,
  vehicleId: uuid,
  zoneId: uuid,
  riderId: uuid.nullable(),
  slot: integer.nullable(),
  reason: text.nullable(),
  requestedBy: uuid,
  lat: decimal.nullable(),
  lng: decimal.nullable(),
  state: enumOf(COMMAND_STATES),
  errorCode: text.nullable(),
  answers: arrayOf(
    objectOf({
      state: enumOf(['accepted', 'acknowledged', 'failed']),
      errorCode: text.nullable(),
      at: time,
    }),
  ),
  applied: flag.nullable(),
  createdAt: time,
  expiresAt: time,
  nextAttemptAt: time.nullable(),
  resolvedAt: time.nullable(),
  lateConfirmedAt: time.nullable(),
});

@Controller('commands')
@Dependencies(CommandsService)
export class CommandsController {
  constructor(commands) {
    this.commands = commands;
  }

  @Post()
  @Allow(STAFF)
  @Operation('Unlock or issue a battery, or provision a keyfob', {
    status: 201,
    response: commandResponse,
  })
  @Bind(Caller(), ValidBody(commandRequestSchema))
  createCommand(caller, request) {
    return this.commands.createCommand(caller, request);
  }

  @Get(':id')
  @Allow(STAFF)
  @Operation('Read a command, waiting up to 2,000 ms for it to resolve', {
    response: commandResponse,
  })
  @Bind(Caller(), ValidParams(idParamsSchema), ValidQuery(commandQuerySchema))
  getCommand(caller, { id }, { waitMs }) {
    return this.commands.waitForCommand(caller, id, waitMs);
  }
}
