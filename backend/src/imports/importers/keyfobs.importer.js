import { KEYFOB_SOURCES, KEYFOB_STATUSES } from '@badlo/domain/enums';
import { Dependencies, Injectable } from '@nestjs/common';
import { createChoiceParser, parseUid } from '../cellParsers';
import { describeCell } from '../importError';
import { ImportsRepository } from '../imports.repository';
import { ReferencesRepository } from '../references.repository';
import { resolveReference, RIDER_COLUMN } from './references';

function findRiderError(keyfob, activeUid) {
  if (keyfob.status === 'disabled') return null;
  if (keyfob.status !== 'active')
    return keyfob.rider
      ? `must be empty for a fob that is ${keyfob.status}.`
      : null;
  if (!keyfob.rider) return 'is required for an active fob.';
  return activeUid
    ? `${keyfob.rider} already has the active fob ${activeUid}.`
    : null;
}

@Injectable()
@Dependencies(ImportsRepository, ReferencesRepository)
export class KeyfobsImporter {
  columns = {
    uid: {
      aliases: [
        'keyfob uid',
        'fob uid',
        'fob id',
        'tag id',
        'rfid',
        'keyfob',
        'fob',
      ],
      parse: parseUid,
    },
    source: {
      aliases: ['fleet'],
      parse: createChoiceParser(KEYFOB_SOURCES, {
        'own fleet': 'own',
        'partner fleet': 'partner',
      }),
    },
    status: {
      aliases: ['fob status'],
      parse: createChoiceParser(KEYFOB_STATUSES),
      isOptional: true,
    },
    rider: RIDER_COLUMN,
  };

  constructor(imports, references) {
    this.imports = imports;
    this.references = references;
  }

  getKey(row) {
    return row.uid;
  }

  async prepareRows(transaction, rows, report) {
    const riderRefs = rows.map(row => row.rider);
    const riderIds = await this.references.findRiderIds(transaction, riderRefs);
    const activeUids = await this.references.findActiveUids(
      transaction,
      riderRefs,
    );
    const knownSources = await this.references.findKeyfobSources(
      transaction,
      rows.map(this.getKey),
    );
    const keyfobs = [];

    for (const row of rows) {
      const riderId = resolveReference(row, 'rider', riderIds, report);
      if (knownSources.has(row.uid)) {
        // A known fob keeps its status and rider.
        if (knownSources.get(row.uid) !== row.source)
          keyfobs.push({ uid: row.uid, source: row.source });
        continue;
      }
      const keyfob = {
        ...row,
        riderId,
        status: row.status ?? (row.rider ? 'active' : 'unassigned'),
      };
      const error = findRiderError(keyfob, activeUids.get(row.rider));
      if (error) report.errors.push(describeCell(row, 'rider', error));
      if (keyfob.status === 'active') activeUids.set(row.rider, row.uid);
      keyfobs.push(keyfob);
    }
    return keyfobs;
  }

  saveRows(transaction, rows) {
    return this.imports.upsertKeyfobs(transaction, rows);
  }
}
