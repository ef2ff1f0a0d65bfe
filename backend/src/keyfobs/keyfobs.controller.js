import {
  keyfobChangeSchema,
  keyfobUidSchema,
  keyfobValidationSchema,
} from '@badlo/domain/schemas/roadside';
import { Bind, Controller, Dependencies, Patch, Post } from '@nestjs/common';
import { Allow, Caller, STAFF } from '../auth/access';
import { Operation } from '../http/operation';
import { ValidBody, ValidParams } from '../http/validation';
import { keyfobResponse, validatedKeyfobResponse } from './keyfobs.responses';
import { KeyfobsService } from './keyfobs.service';

@Controller('keyfobs')
@Dependencies(KeyfobsService)
export class KeyfobsController {
  constructor(keyfobs) {
    this.keyfobs = keyfobs;
  }

  @Post('validate')
  @Allow(STAFF)
  @Operation('Validate a keyfob, capturing it if it is new', {
    response: validatedKeyfobResponse,
  })
  @Bind(Caller(), ValidBody(keyfobValidationSchema))
  validateKeyfob(caller, request) {
    return this.keyfobs.validateKeyfob(caller, request);
  }

  @Patch(':uid')
  @Allow(STAFF)
  @Operation("Disable a rider's keyfob for good", { response: keyfobResponse })
  @Bind(Caller(), ValidParams(keyfobUidSchema), ValidBody(keyfobChangeSchema))
  disableKeyfob(caller, { uid }, change) {
    return this.keyfobs.disableKeyfob(caller, uid, change);
  }
}
