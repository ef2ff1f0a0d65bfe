import { ProblemError } from '@badlo/domain/errors';
import { uuidField } from '@badlo/domain/schemas/fields';
import { Dependencies, Injectable } from '@nestjs/common';
import { PARTNER_AUDIT_CONTEXT } from '../database/auditContext';
import { Database } from '../database/database';
import { requireFound } from '../http/assertions';
import {
  buildPage,
  decodeCursor,
  FIRST_TIME_AND_ID,
  timeAndIdCursorSchema,
} from '../http/pagination';
import { getPhotoPath, PhotosService } from '../photos/photos.service';
import { DisclosuresRepository } from './disclosures.repository';
import { PartnersRepository } from './partners.repository';

const vehicleCursorSchema = timeAndIdCursorSchema.shape({
  vehicleId: uuidField().required(),
});
const FIRST_VEHICLE_POSITION = {
  ...FIRST_TIME_AND_ID,
  vehicleId: FIRST_TIME_AND_ID.id,
};

/** Returns the grants whose fields may be added to `row`: held by the key, and consented to. */
function listUsableGrants(caller, row) {
  return row.hasConsent
    ? caller.grants.filter(grant => grant in row.fieldsByGrant)
    : [];
}

@Injectable()
@Dependencies(
  Database,
  PartnersRepository,
  DisclosuresRepository,
  PhotosService,
)
export class PartnersService {
  constructor(database, partners, disclosures, photos) {
    this.database = database;
    this.partners = partners;
    this.disclosures = disclosures;
    this.photos = photos;
  }

  async listVehicles(caller, { cursor, limit }) {
    const position =
      decodeCursor(cursor, vehicleCursorSchema) ?? FIRST_VEHICLE_POSITION;
    const rows = await this.partners.listVehicles(
      caller.partnerId,
      position,
      limit + 1,
    );
    return this.disclosePage(caller, 'vehicles', buildPage(rows, limit));
  }

  async listIssues(caller, { cursor, limit }) {
    const position =
      decodeCursor(cursor, timeAndIdCursorSchema) ?? FIRST_TIME_AND_ID;
    const rows = await this.partners.listIssues(
      caller.partnerId,
      position,
      limit + 1,
    );
    return this.disclosePage(caller, 'issues', buildPage(rows, limit));
  }

  async readPhoto(caller, id) {
    const issue = requireFound(
      await this.partners.findIssueWithPhoto(
        caller.partnerId,
        getPhotoPath(id),
      ),
    );
    if (!issue.hasConsent || !caller.grants.includes('photos'))
      throw new ProblemError('not_allowed');
    const bytes = await this.photos.readPhotoWithoutMetadata(id);
    await this.recordDisclosures(caller, [
      { riderId: issue.riderId, kinds: ['photos'] },
    ]);
    return bytes;
  }

  /** The disclosure is committed before any of the page leaves the server. */
  async disclosePage(caller, kind, { items: rows, nextCursor }) {
    const items = [];
    const disclosures = [];
    for (const row of rows) {
      const grants = listUsableGrants(caller, row);
      items.push(
        Object.assign(
          row.fields,
          ...grants.map(grant => row.fieldsByGrant[grant]),
        ),
      );
      disclosures.push({ riderId: row.riderId, kinds: [kind, ...grants] });
    }
    await this.recordDisclosures(caller, disclosures);
    return { items, nextCursor };
  }

  recordDisclosures(caller, disclosures) {
    return this.database.runTransaction(PARTNER_AUDIT_CONTEXT, transaction =>
      this.disclosures.insertDisclosures(transaction, caller, disclosures),
    );
  }
}
