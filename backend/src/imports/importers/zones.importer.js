import { Dependencies, Injectable } from '@nestjs/common';
import { ImportsRepository } from '../imports.repository';
import { ZONE_COLUMN } from './references';

@Injectable()
@Dependencies(ImportsRepository)
export class ZonesImporter {
  columns = { name: { ...ZONE_COLUMN, aliases: ['zone name', 'zone'] } };

  constructor(imports) {
    this.imports = imports;
  }

  getKey(row) {
    return row.name.toLowerCase();
  }

  prepareRows(_transaction, rows) {
    return rows;
  }

  saveRows(transaction, rows) {
    return this.imports.upsertZones(transaction, rows);
  }
}
