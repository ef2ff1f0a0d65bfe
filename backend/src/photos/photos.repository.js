import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

@Injectable()
@Dependencies(Database)
export class PhotosRepository {
  constructor(database) {
    this.database = database;
  }

  findPhoto(id) {
    return this.database.queryRow(
      'SELECT sha256, uploaded_by AS "uploadedBy", zone_id AS "zoneId" FROM photos WHERE id = $1',
      [id],
    );
  }

  async insertPhoto(
    transaction,
    { id, sha256, byteCount, uploadedBy, zoneId },
  ) {
    await transaction.queryRows(
      `INSERT INTO photos (id, sha256, byte_count, uploaded_by, zone_id) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT DO NOTHING`,
      [id, sha256, byteCount, uploadedBy, zoneId],
    );
  }
}
