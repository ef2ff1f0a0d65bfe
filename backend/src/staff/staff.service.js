import { idParamsSchema } from '@badlo/domain/schemas/fields';
import { Dependencies, Injectable } from '@nestjs/common';
import { OPERATOR_AUDIT_CONTEXT } from '../database/auditContext';
import { Database } from '../database/database';
import { buildPage, decodeCursor } from '../http/pagination';
import { StaffRepository } from './staff.repository';

@Injectable()
@Dependencies(Database, StaffRepository)
export class StaffService {
  constructor(database, staff) {
    this.database = database;
    this.staff = staff;
  }

  async listStaff(caller, { cursor, limit }) {
    const position = decodeCursor(cursor, idParamsSchema);
    return buildPage(
      await this.staff.listZoneStaff(caller.zoneId, position?.id, limit + 1),
      limit,
    );
  }

  async setActive(email, isActive) {
    const account = await this.database.runTransaction(
      OPERATOR_AUDIT_CONTEXT,
      transaction => this.staff.updateActive(transaction, email, isActive),
    );
    if (!account)
      throw new Error(`No member of staff has the e-mail address ${email}.`);
  }
}
