import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError, createInvalidRequestError } from '../errors.js';
import { BYTES_PER_MEGABYTE } from '../schemas.js';

export const MAX_PHOTO_BYTES = 10 * BYTES_PER_MEGABYTE;
const MAX_MEGAPIXELS = 50;
const FULL_LONG_EDGE = 1600;
const THUMBNAIL_LONG_EDGE = 400;
// The first bytes of a JPEG, PNG or WebP file, read as Latin-1.
const FILE_SIGNATURE_PATTERN = /^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP)/s;
const FILE_SIGNATURE_LENGTH = 12;

// Bounds decoder memory, and leaves two of Node's four pool threads for passwords and files.
const limitConcurrency = pLimit(2);
// No image is decoded twice, so the cache would only retain memory.
sharp.cache(false);

function rejectUndecodableFile() {
  throw createInvalidRequestError([
    { path: 'file', problem: 'must be a complete JPEG, PNG or WebP image' },
  ]);
}

function encodeJpeg(bytes, longEdge) {
  return sharp(bytes, { autoOrient: true })
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** Reads only the header, so an oversized image is refused before it is decoded. */
async function assertWithinLimits(bytes) {
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `file has ${bytes.length} bytes; the limit is ${MAX_PHOTO_BYTES}`,
    );
  }
  // sharp would parse a whole SVG document just to report its format.
  if (
    !FILE_SIGNATURE_PATTERN.test(
      bytes.toString('latin1', 0, FILE_SIGNATURE_LENGTH),
    )
  ) {
    rejectUndecodableFile();
  }
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectUndecodableFile);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError(
      'payload_too_large',
      `file is ${width} by ${height} pixels; the limit is ${MAX_MEGAPIXELS} megapixels`,
    );
  }
}

/** Decodes the Buffer `bytes` and returns `{ full, thumbnail }` as upright JPEGs with no metadata. */
export async function encodePhoto(bytes) {
  await assertWithinLimits(bytes);
  return limitConcurrency(async () => {
    const full = await encodeJpeg(bytes, FULL_LONG_EDGE).catch(
      rejectUndecodableFile,
    );
    return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_LONG_EDGE) };
  });
}
