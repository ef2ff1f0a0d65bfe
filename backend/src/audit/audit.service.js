import { addDays, getIndianDayStart } from '@badlo/domain/days';
import { toSerialKey } from '@badlo/domain/identifiers';
import { numberField, timeField } from '@badlo/domain/schemas/fields';
import { Dependencies, Injectable } from '@nestjs/common';
import { object } from 'yup';
import { buildPage, decodeCursor } from '../http/pagination';
import { AuditRepository } from './audit.repository';
import { formatEntry, listReferences } from './entryFormat';

const cursorSchema = object({
  at: timeField().required(),
  sequenceNumber: numberField()
    .integer()
    .min(0)
    .max(Number.MAX_SAFE_INTEGER)
    .required(),
});

@Injectable()
@Dependencies(AuditRepository)
export class AuditService {
  constructor(audit) {
    this.audit = audit;
  }

  async listEntries(caller, { from, to, battery, cursor, limit, ...filters }) {
    const endOfRange = {
      at: to ? getIndianDayStart(addDays(to, 1)) : 'infinity',
      sequenceNumber: 0,
    };
    const rows = await this.audit.listEntries({
      ...filters,
      zoneId: caller.zoneId,
      serialKey: battery && toSerialKey(battery),
      since: from ? getIndianDayStart(from) : '-infinity',
      position: decodeCursor(cursor, cursorSchema) ?? endOfRange,
      rowCount: limit + 1,
    });
    const { items, nextCursor } = buildPage(rows, limit);
    const labels = await this.audit.findLabels(items.flatMap(listReferences));
    return {
      items: items.map(entry => formatEntry(entry, labels)),
      nextCursor,
    };
  }
}
