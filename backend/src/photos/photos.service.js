import { createHash, randomUUID } from 'node:crypto';
import { ProblemError } from '@badlo/domain/errors';
import { Dependencies, Injectable } from '@nestjs/common';
import { PHOTO_STORE } from '../config/tokens';
import { buildStaffAuditContext } from '../database/auditContext';
import { Database } from '../database/database';
import { assertSameContent, requireFound } from '../http/assertions';
import { assertValidJpeg, removeMetadata } from './jpeg';
import { PhotosRepository } from './photos.repository';

const PHOTO_PATH = /^\/photos\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export function getPhotoPath(id) {
  return `/photos/${id}`;
}

function throwStoreUnavailable(cause) {
  throw new ProblemError('photo_store_unavailable', {}, { cause });
}

@Injectable()
@Dependencies(Database, PhotosRepository, PHOTO_STORE)
export class PhotosService {
  constructor(database, photos, photoStore) {
    this.database = database;
    this.photos = photos;
    this.photoStore = photoStore;
  }

  async storePhoto(caller, { id = randomUUID(), bytes }) {
    const content = {
      sha256: createHash('sha256').update(bytes).digest('hex'),
      uploadedBy: caller.id,
    };
    if (!(await this.photos.findPhoto(id))) {
      await assertValidJpeg(bytes);
      // The file comes first, so that no row ever names a missing one.
      await this.photoStore
        .writePhoto(content.sha256, bytes)
        .catch(throwStoreUnavailable);
      await this.database.runTransaction(
        buildStaffAuditContext(caller.id, 'issue.report'),
        transaction =>
          this.photos.insertPhoto(transaction, {
            id,
            ...content,
            byteCount: bytes.length,
            zoneId: caller.zoneId,
          }),
      );
    }
    assertSameContent(await this.photos.findPhoto(id), content);
    return { id, path: getPhotoPath(id) };
  }

  async assertUploadedBy(caller, paths) {
    for (const path of paths) {
      const id = path.match(PHOTO_PATH)?.[1];
      const photo = id && (await this.photos.findPhoto(id));
      if (photo?.uploadedBy !== caller.id || photo.zoneId !== caller.zoneId)
        throw new ProblemError('photo_unknown');
    }
  }

  async readZonePhoto(caller, id) {
    const photo = await this.photos.findPhoto(id);
    requireFound(photo?.zoneId === caller.zoneId);
    return this.photoStore.readPhoto(photo.sha256).catch(throwStoreUnavailable);
  }

  async readPhotoWithoutMetadata(id) {
    const photo = await this.photos.findPhoto(id);
    return removeMetadata(
      await this.photoStore
        .readPhoto(photo.sha256)
        .catch(throwStoreUnavailable),
    );
  }
}
