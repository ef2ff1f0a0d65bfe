import { idParamsSchema } from '@badlo/domain/schemas/fields';
import { vehicleChangeSchema } from '@badlo/domain/schemas/roadside';
import { Bind, Controller, Dependencies, Get, Patch } from '@nestjs/common';
import { Allow, Caller, STAFF } from '../auth/access';
import { Operation } from '../http/operation';
import { ValidBody, ValidParams } from '../http/validation';
import { vehicleDetailResponse } from './vehicles.responses';
import { VehiclesService } from './vehicles.service';

@Controller('vehicles')
@Dependencies(VehiclesService)
export class VehiclesController {
  constructor(vehicles) {
    this.vehicles = vehicles;
  }

  @Get(':id')
  @Allow(STAFF)
  @Operation('Read a vehicle with its rider, wallet, batteries and keyfob', {
    response: vehicleDetailResponse,
  })
  @Bind(Caller(), ValidParams(idParamsSchema))
  getVehicle(caller, { id }) {
    return this.vehicles.getDetailJson(caller, id);
  }

  @Patch(':id')
  @Allow(STAFF)
  @Operation("Change a vehicle's status or redeployment date", {
    response: vehicleDetailResponse,
  })
  @Bind(Caller(), ValidParams(idParamsSchema), ValidBody(vehicleChangeSchema))
  changeVehicle(caller, { id }, change) {
    return this.vehicles.changeVehicle(caller, id, change);
  }
}
