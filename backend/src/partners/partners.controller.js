import { idParamsSchema, pageFields } from '@badlo/domain/schemas/fields';
import {
  Bind,
  Controller,
  Dependencies,
  Get,
  StreamableFile,
} from '@nestjs/common';
import { object } from 'yup';
import { Allow, Caller, PARTNER_KEYS } from '../auth/access';
import { batteryResponse } from '../batteries/batteries.responses';
import { Operation } from '../http/operation';
import {
  arrayOf,
  nullableEnumOf,
  objectOf,
  pageOf,
  text,
} from '../http/responseFields';
import { ValidParams, ValidQuery } from '../http/validation';
import { issueResponse } from '../issues/issues.responses';
import { vehicleFields } from '../vehicles/vehicles.responses';
import { PartnersService } from './partners.service';

const pageQuerySchema = object(pageFields);

// An optional field is present only with its grant and the rider's consent.
const riderResponse = objectOf({
  ref: text,
  name: text,
  phoneLast4: text,
}).optional();

const partnerVehicleResponse = objectOf({
  ...vehicleFields,
  batteries: arrayOf(
    batteryResponse.pick(['serial', 'slot', 'socPercent', 'socUpdatedAt']),
  ),
  keyfobStatus: nullableEnumOf(['active', 'disabled']),
  rider: riderResponse,
});

const partnerIssueResponse = issueResponse
  .pick([
    'id',
    'vehicleId',
    'registration',
    'category',
    'status',
    'createdAt',
    'updatedAt',
  ])
  .concat(
    issueResponse.pick(['description', 'lat', 'lng', 'photoPaths']).partial(),
  )
  .shape({ rider: riderResponse });

@Controller('partner')
@Dependencies(PartnersService)
export class PartnersController {
  constructor(partners) {
    this.partners = partners;
  }

  @Get('vehicles')
  @Allow(PARTNER_KEYS)
  @Operation("List the vehicles of the partner's riders", {
    response: pageOf(partnerVehicleResponse),
  })
  @Bind(Caller(), ValidQuery(pageQuerySchema))
  listVehicles(caller, query) {
    return this.partners.listVehicles(caller, query);
  }

  @Get('issues')
  @Allow(PARTNER_KEYS)
  @Operation('List the issues reported under the partner', {
    response: pageOf(partnerIssueResponse),
  })
  @Bind(Caller(), ValidQuery(pageQuerySchema))
  listIssues(caller, query) {
    return this.partners.listIssues(caller, query);
  }

  @Get('photos/:id')
  @Allow(PARTNER_KEYS)
  @Operation("Download an issue's photo, without metadata", {
    mediaType: 'image/jpeg',
  })
  @Bind(Caller(), ValidParams(idParamsSchema))
  async getPhoto(caller, { id }) {
    return new StreamableFile(await this.partners.readPhoto(caller, id), {
      type: 'image/jpeg',
    });
  }
}
