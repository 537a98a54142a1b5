import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { uploadPhoto } from '../../server/src/photos/service.js';

const requireFromServer = createRequire(
  new URL('../../server/package.json', import.meta.url),
);
const sharp = requireFromServer('sharp');

/** Returns the photo ID of pictures/`pictureName`.svg, which is uploaded once for each `user`. */
export async function uploadPicture(context, user, pictureName) {
  const cacheKey = `${user.id}/${pictureName}`;
  if (!context.photoIdCache.has(cacheKey)) {
    const svg = await readFile(
      new URL(`pictures/${pictureName}.svg`, import.meta.url),
    );
    const photo = await uploadPhoto(context, user, {
      id: randomUUID(),
      takenAt: context.clock.now(),
      file: new Blob([await sharp(svg).jpeg({ quality: 95 }).toBuffer()]),
    });
    context.photoIdCache.set(cacheKey, photo.id);
  }
  return context.photoIdCache.get(cacheKey);
}
