import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** Returns a sharp pipeline for a JPEG of noise, so that each one has different bytes. */
export function createJpegImage({ width = 64, height = 48 } = {}) {
  return sharp({
    create: {
      width,
      height,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  }).jpeg();
}

export function buildPhotoForm(bytes, id = randomUUID()) {
  const form = new FormData();
  form.append('id', id);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Uploads a photo as `staff` and resolves to `{ id, path }`. */
export async function uploadPhoto(staff, bytes) {
  const { body } = await staff.post(
    '/photos',
    buildPhotoForm(bytes ?? (await createJpegImage().toBuffer())),
  );
  return body;
}
