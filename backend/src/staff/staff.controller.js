import { STAFF_ROLES } from '@badlo/domain/enums';
import { pageFields } from '@badlo/domain/schemas/fields';
import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { object } from 'yup';
import { Allow, Caller, SUPERVISORS } from '../auth/access';
import { Operation } from '../http/operation';
import {
  enumOf,
  flag,
  objectOf,
  pageOf,
  text,
  uuid,
} from '../http/responseFields';
import { ValidQuery } from '../http/validation';
import { StaffService } from './staff.service';

const staffResponse = objectOf({
  id: uuid,
  name: text,
  role: enumOf(STAFF_ROLES),
  zoneId: uuid,
  active: flag,
});

@Controller('staff')
@Dependencies(StaffService)
export class StaffController {
  constructor(staff) {
    this.staff = staff;
  }

  @Get()
  @Allow(SUPERVISORS)
  @Operation("List the zone's staff by name", {
    response: pageOf(staffResponse),
  })
  @Bind(Caller(), ValidQuery(object(pageFields)))
  listStaff(caller, query) {
    return this.staff.listStaff(caller, query);
  }
}
