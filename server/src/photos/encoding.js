import sharp from 'sharp';
import { ApiError, createInvalidRequestError } from '../errors.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 50;
const FULL_LONG_EDGE = 1600;
const THUMBNAIL_LONG_EDGE = 400;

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

/** Decodes an upload and returns `{ full, thumbnail }` as upright JPEGs with no metadata. */
export async function encodePhoto(bytes) {
  // Reads only the header, so an oversized image is refused before it is decoded.
  const { format, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(rejectUndecodableFile);
  if (!ACCEPTED_FORMATS.includes(format)) {
    rejectUndecodableFile();
  }
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError(
      'payload_too_large',
      `file is ${width} by ${height} pixels; the limit is ${MAX_MEGAPIXELS} megapixels`,
    );
  }
  const full = await encodeJpeg(bytes, FULL_LONG_EDGE).catch(
    rejectUndecodableFile,
  );
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_LONG_EDGE) };
}
