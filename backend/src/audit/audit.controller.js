import { COMMAND_STATES } from '@badlo/domain/enums';
import { auditQuerySchema } from '@badlo/domain/schemas/audit';
import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { Allow, Caller, SUPERVISORS } from '../auth/access';
import { Operation } from '../http/operation';
import {
  arrayOf,
  decimal,
  enumOf,
  flag,
  integer,
  objectOf,
  pageOf,
  text,
  time,
  uuid,
} from '../http/responseFields';
import { ValidQuery } from '../http/validation';
import { AuditService } from './audit.service';

const stepResponse = objectOf({
  id: uuid,
  at: time,
  action: text,
  entityType: text,
  entityId: text,
  before: objectOf({}).nullable(),
  after: objectOf({}),
});

const entryResponse = stepResponse.shape({
  source: text,
  actorId: uuid.nullable(),
  vehicleId: uuid.nullable(),
  batterySerial: text.nullable(),
  keyfobUid: text.nullable(),
  reason: text.nullable(),
  lat: decimal.nullable(),
  lng: decimal.nullable(),
  commandId: uuid.nullable(),
  command: objectOf({
    state: enumOf(COMMAND_STATES),
    errorCode: text.nullable(),
    slot: integer.nullable(),
    applied: flag.nullable(),
    lateConfirmedAt: time.nullable(),
  }).nullable(),
  steps: arrayOf(stepResponse),
  // The name or registration behind each id that the entry mentions.
  labels: objectOf({}),
});

@Controller('audit')
@Dependencies(AuditService)
export class AuditController {
  constructor(audit) {
    this.audit = audit;
  }

  @Get()
  @Allow(SUPERVISORS)
  @Operation("List the zone's audit log", { response: pageOf(entryResponse) })
  @Bind(Caller(), ValidQuery(auditQuerySchema))
  listEntries(caller, query) {
    return this.audit.listEntries(caller, query);
  }
}
