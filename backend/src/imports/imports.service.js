import { Dependencies, Injectable } from '@nestjs/common';
import { ModuleRef } from '@nestjs/core';
import { OPERATOR_AUDIT_CONTEXT } from '../database/auditContext';
import { Database } from '../database/database';
import { formatCellMessage, ImportError } from './importError';
import { BatteriesImporter } from './importers/batteries.importer';
import { KeyfobsImporter } from './importers/keyfobs.importer';
import { RidersImporter } from './importers/riders.importer';
import { StaffImporter } from './importers/staff.importer';
import { VehiclesImporter } from './importers/vehicles.importer';
import { ZonesImporter } from './importers/zones.importer';
import { ImportsRepository } from './imports.repository';
import { parseRows } from './parseRows';
import { readTable } from './readTable';

/**
 * An importer supplies:
 * - `columns`, each with `aliases`, `parse(text)`, `isOptional` and `clearsWhenEmpty`;
 * - `getKey(row)`, which identifies a record;
 * - `prepareRows(transaction, rows, report)`, which adds to `report.errors` and
 *   `report.warnings` and resolves to the rows to save;
 * - `saveRows(transaction, rows)`, which resolves to `{ createdCount, updatedCount }`.
 */
export const IMPORTERS = {
  zones: ZonesImporter,
  staff: StaffImporter,
  riders: RidersImporter,
  vehicles: VehiclesImporter,
  batteries: BatteriesImporter,
  keyfobs: KeyfobsImporter,
};

const ROWS_PER_STATEMENT = 2000;

@Injectable()
@Dependencies(Database, ImportsRepository, ModuleRef)
export class ImportsService {
  constructor(database, imports, moduleRef) {
    this.database = database;
    this.imports = imports;
    this.moduleRef = moduleRef;
  }

  /** Imports the whole file or nothing. An ImportError lists every bad row. */
  async importFile(kind, path, { isDryRun = false, onProgress } = {}) {
    const importer = this.moduleRef.get(IMPORTERS[kind]);
    const { rows, errors, ignoredColumns } = parseRows(
      await readTable(path, importer.columns),
      importer,
    );

    return this.database.runTransaction(
      OPERATOR_AUDIT_CONTEXT,
      async transaction => {
        await this.imports.beginImport(transaction);
        const report = { errors: [...errors], warnings: [] };
        const preparedRows = await importer.prepareRows(
          transaction,
          rows,
          report,
        );
        if (report.errors.length > 0) throw new ImportError(report.errors);

        const { createdCount, updatedCount } = await this.saveRows(
          transaction,
          importer,
          preparedRows,
          onProgress,
        );
        if (isDryRun) await this.imports.discardImport(transaction);
        return {
          createdCount,
          updatedCount,
          unchangedCount: rows.length - createdCount - updatedCount,
          ignoredColumns,
          warnings: report.warnings.map(formatCellMessage),
        };
      },
    );
  }

  async saveRows(transaction, importer, rows, onProgress) {
    const totals = { createdCount: 0, updatedCount: 0 };
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
      const { createdCount, updatedCount } = await importer.saveRows(
        transaction,
        chunk,
      );
      totals.createdCount += createdCount;
      totals.updatedCount += updatedCount;
      onProgress?.(start + chunk.length, rows.length);
    }
    return totals;
  }
}
