import { Dependencies, Injectable } from '@nestjs/common';
import { LedgerRepository } from '../../wallet/ledger.repository';
import {
  createChoiceParser,
  parseCode,
  parseName,
  parsePartnerName,
  parsePhoneLast4,
} from '../cellParsers';
import { describeCell } from '../importError';
import { ImportsRepository } from '../imports.repository';
import { ReferencesRepository } from '../references.repository';
import { PHONE_ALIASES, RIDER_COLUMN } from './references';

@Injectable()
@Dependencies(ImportsRepository, ReferencesRepository, LedgerRepository)
export class RidersImporter {
  columns = {
    ref: {
      aliases: [...RIDER_COLUMN.aliases, 'reference', 'customer id', 'id'],
      parse: parseCode,
    },
    name: {
      aliases: ['rider name', 'driver name', 'full name'],
      parse: parseName,
    },
    phone: { aliases: PHONE_ALIASES, parse: parsePhoneLast4 },
    partner: {
      aliases: ['partner name', 'partner fleet', 'fleet'],
      parse: parsePartnerName,
      isOptional: true,
      clearsWhenEmpty: true,
    },
    consent: {
      aliases: ['sharing consent'],
      parse: createChoiceParser(['yes', 'no'], {
        y: 'yes',
        true: 'yes',
        1: 'yes',
        n: 'no',
        false: 'no',
        0: 'no',
      }),
      isOptional: true,
    },
  };

  constructor(imports, references, ledger) {
    this.imports = imports;
    this.references = references;
    this.ledger = ledger;
  }

  getKey(row) {
    return row.ref;
  }

  async prepareRows(transaction, rows, report) {
    const consentingRows = rows.filter(row => row.consent === 'yes');
    const withdrawnPartners = await this.references.findWithdrawnConsents(
      transaction,
      consentingRows.map(row => row.ref),
    );
    for (const row of consentingRows.filter(({ ref }) =>
      withdrawnPartners.has(ref),
    )) {
      const message = `consent for ${withdrawnPartners.get(row.ref)} stays withdrawn. "admin rider consent" can restore it.`;
      report.warnings.push(describeCell(row, 'consent', message));
    }
    // Taken before any rider row, as billing takes it, so that the two cannot deadlock.
    await this.ledger.lockLedger(transaction);
    return rows;
  }

  async saveRows(transaction, rows) {
    const counts = await this.imports.upsertRiders(transaction, rows, {
      hasPartnerColumn: 'partner' in rows[0],
    });
    // Billing may have sent a rider's events before the rider was imported.
    await this.ledger.refreshRiderBalances(
      transaction,
      rows.map(row => row.ref),
    );
    return counts;
  }
}
