import { EVENT_TYPES, eventBatchSchema } from '@badlo/domain/schemas/events';
import { Bind, Controller, Dependencies, Post } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { Allow, Caller, EVENT_KEYS } from '../auth/access';
import { Operation } from '../http/operation';
import {
  arrayOf,
  enumOf,
  integer,
  objectOf,
  text,
} from '../http/responseFields';
import { ValidBody } from '../http/validation';
import { EventsService } from './events.service';

const MAX_BATCH_BYTES = 4 * 1024 * 1024;

const batchResponse = objectOf({
  accepted: integer,
  rejected: arrayOf(objectOf({ index: integer, code: text, detail: text })),
});

const eventSchemas = Object.entries(EVENT_TYPES).map(([type, { schema }]) =>
  schema.shape({ type: enumOf([type]) }),
);

@Controller('events')
@Dependencies(EventsService)
export class EventsController {
  constructor(events) {
    this.events = events;
  }

  @Post()
  @Allow(EVENT_KEYS)
  @RouteConfig({ bodyLimit: MAX_BATCH_BYTES })
  @Operation('Send battery or billing events', {
    response: batchResponse,
    itemSchemas: { events: eventSchemas },
  })
  @Bind(Caller(), ValidBody(eventBatchSchema))
  recordEvents(caller, { events }) {
    return this.events.recordEvents(caller, events);
  }
}
