import { ProblemError } from '@badlo/domain/errors';
import pLimit from 'p-limit';
import sharp from 'sharp';

const MAX_PIXEL_COUNT = 50_000_000;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// No photo is decoded twice, so libvips's cache would only hold memory.
sharp.cache(false);

// Bounds the memory of decoded pixels, and leaves two of libuv's four threads
// for DNS lookups, file writes and password hashing.
const limitDecoding = pLimit(2);

/** Decodes the whole image, so that a truncated or damaged file is refused. */
export async function assertValidJpeg(bytes) {
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE))
    throw new ProblemError('photo_invalid');
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const throwInvalid = () => {
    throw new ProblemError('photo_invalid');
  };
  const { width, height } = await image.metadata().catch(throwInvalid);
  if (width * height > MAX_PIXEL_COUNT)
    throw new ProblemError('photo_too_large');
  await limitDecoding(() =>
    image.resize(8, 8, { fit: 'fill' }).raw().toBuffer(),
  ).catch(throwInvalid);
}

/** Re-encodes the pixels alone, upright, which drops any embedded location. */
export function removeMetadata(bytes) {
  return limitDecoding(() =>
    sharp(bytes, { failOn: 'error' })
      .autoOrient()
      // Optimised coding would hold the whole image in memory.
      .jpeg({ optimiseCoding: false })
      .toBuffer(),
  );
}
