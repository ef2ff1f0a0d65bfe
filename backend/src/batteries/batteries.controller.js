import { enumField } from '@badlo/domain/schemas/fields';
import { removalSchema, serialSchema } from '@badlo/domain/schemas/roadside';
import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { object } from 'yup';
import { Allow, Caller, STAFF } from '../auth/access';
import { Operation } from '../http/operation';
import { ValidBody, ValidParams, ValidQuery } from '../http/validation';
import { batteryResponse } from './batteries.responses';
import { BatteriesService } from './batteries.service';

const batteryQuerySchema = object({ purpose: enumField(['issue']) });

@Controller('batteries')
@Dependencies(BatteriesService)
export class BatteriesController {
  constructor(batteries) {
    this.batteries = batteries;
  }

  @Get(':serial')
  @Allow(STAFF)
  @Operation('Read a battery', { response: batteryResponse })
  @Bind(Caller(), ValidParams(serialSchema), ValidQuery(batteryQuerySchema))
  getBattery(caller, { serial }, { purpose }) {
    return this.batteries.getBattery(caller, serial, purpose);
  }

  @Post(':serial/removal')
  @Allow(STAFF)
  @Operation('Record that a battery was taken out of a vehicle', {
    status: 201,
    response: batteryResponse,
  })
  @Bind(Caller(), ValidParams(serialSchema), ValidBody(removalSchema))
  removeBattery(caller, { serial }, removal) {
    return this.batteries.removeBattery(caller, serial, removal);
  }
}
