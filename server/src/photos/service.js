import { runTransaction } from '../database/pool.js';
import {
  ApiError,
  createInvalidRequestError,
  requireRecord,
} from '../errors.js';
import { encodePhoto } from './encoding.js';
import * as queries from './queries.js';

/** Reserves the unused IDs in `photoIds` for `userId`. Another user's ID is an error at `path`. */
export async function reservePhotoIds(db, { photoIds, userId, path }) {
  if (photoIds.length === 0) {
    return;
  }
  await queries.insertPhotoReservations(db, photoIds, userId);
  const foreignPhotos = await queries.findPhotosOfOtherOwners(
    db,
    photoIds,
    userId,
  );
  if (foreignPhotos.length > 0) {
    throw createInvalidRequestError(
      foreignPhotos.map(({ id }) => ({
        path,
        problem: `photo ID ${id} is not available`,
      })),
    );
  }
}

export async function uploadPhoto(
  { pool, clock, photoStorage },
  user,
  { id, takenAt, file },
) {
  const bytes = Buffer.from(await file.arrayBuffer());
  const { full, thumbnail } = await encodePhoto(bytes);

  return runTransaction(pool, async db => {
    await queries.insertPhotoReservations(db, [id], user.id);
    const photo = await queries.lockPhoto(db, id);
    if (photo.ownerId !== user.id) {
      throw new ApiError('forbidden', `Photo ID ${id} is not available`);
    }
    if (photo.uploaded) {
      return photo;
    }
    await photoStorage.writePhoto(id, 'full', full);
    await photoStorage.writePhoto(id, 'thumbnail', thumbnail);
    await queries.markPhotoUploaded(db, { id, takenAt, now: clock.now() });
    return { ...photo, takenAt, uploaded: true };
  });
}

export async function readVisiblePhoto(
  { pool, clock, photoStorage },
  user,
  { id, size },
) {
  const photo = await queries.findVisiblePhoto(pool, {
    photoId: id,
    user,
    now: clock.now(),
  });
  requireRecord(photo, `Photo ${id}`);
  return photoStorage.readPhoto(id, size);
}
