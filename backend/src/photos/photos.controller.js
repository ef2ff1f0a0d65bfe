import { ProblemError } from '@badlo/domain/errors';
import { idParamsSchema } from '@badlo/domain/schemas/fields';
import { photoUploadSchema } from '@badlo/domain/schemas/issues';
import { parseInput } from '@badlo/domain/schemas/parseInput';
import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Post,
  Req,
  StreamableFile,
} from '@nestjs/common';
import { Allow, Caller, STAFF } from '../auth/access';
import { Operation } from '../http/operation';
import { objectOf, text, uuid } from '../http/responseFields';
import { ValidParams } from '../http/validation';
import { PhotosService } from './photos.service';

const UPLOAD_LIMITS = {
  fileSize: 5 * 1024 * 1024,
  files: 1,
  fields: 5,
  fieldSize: 100,
};

async function readUpload(request) {
  const upload = {};
  try {
    for await (const part of request.parts({ limits: UPLOAD_LIMITS })) {
      if (part.type === 'file') upload.bytes = await part.toBuffer();
      else if (part.fieldname === 'id') upload.id = part.value;
    }
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE')
      throw new ProblemError('photo_too_large');
    throw new ProblemError('request_malformed', { cause: error.message });
  }
  if (!upload.bytes?.length)
    throw new ProblemError('field_required', { field: 'file' });
  return { ...parseInput(photoUploadSchema, upload), bytes: upload.bytes };
}

@Controller('photos')
@Dependencies(PhotosService)
export class PhotosController {
  constructor(photos) {
    this.photos = photos;
  }

  @Post()
  @Allow(STAFF)
  @Operation('Upload a JPEG photo', {
    status: 201,
    response: objectOf({ id: uuid, path: text }),
    uploadSchema: photoUploadSchema,
  })
  @Bind(Caller(), Req())
  async uploadPhoto(caller, request) {
    return this.photos.storePhoto(caller, await readUpload(request));
  }

  @Get(':id')
  @Allow(STAFF)
  @Operation('Download a photo', { mediaType: 'image/jpeg' })
  @Bind(Caller(), ValidParams(idParamsSchema))
  async getPhoto(caller, { id }) {
    return new StreamableFile(await this.photos.readZonePhoto(caller, id), {
      type: 'image/jpeg',
    });
  }
}
