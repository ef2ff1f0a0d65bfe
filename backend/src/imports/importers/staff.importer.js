import { STAFF_ROLES } from '@badlo/domain/enums';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  createChoiceParser,
  parseEmail,
  parseName,
  parsePhoneNumber,
} from '../cellParsers';
import { ImportsRepository } from '../imports.repository';
import { ReferencesRepository } from '../references.repository';
import { PHONE_ALIASES, resolveReference, ZONE_COLUMN } from './references';

@Injectable()
@Dependencies(ImportsRepository, ReferencesRepository)
export class StaffImporter {
  columns = {
    email: {
      aliases: ['email address', 'email id', 'work email', 'mail'],
      parse: parseEmail,
    },
    name: {
      aliases: ['full name', 'staff name', 'employee name'],
      parse: parseName,
    },
    role: {
      aliases: ['designation'],
      parse: createChoiceParser(STAFF_ROLES, {
        'field agent': 'agent',
        'zone supervisor': 'supervisor',
      }),
    },
    zone: ZONE_COLUMN,
    phone: {
      aliases: PHONE_ALIASES,
      parse: parsePhoneNumber,
      isOptional: true,
      clearsWhenEmpty: true,
    },
  };

  constructor(imports, references) {
    this.imports = imports;
    this.references = references;
  }

  getKey(row) {
    return row.email;
  }

  async prepareRows(transaction, rows, report) {
    const zoneIds = await this.references.findZoneIds(
      transaction,
      rows.map(row => row.zone),
    );
    return rows.map(row => ({
      ...row,
      zoneId: resolveReference(row, 'zone', zoneIds, report),
    }));
  }

  saveRows(transaction, rows) {
    return this.imports.upsertStaff(transaction, rows, {
      hasPhoneColumn: 'phone' in rows[0],
    });
  }
}
