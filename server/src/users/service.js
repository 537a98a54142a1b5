import { runTransaction } from '../database/pool.js';
import { reservePhotoIds } from '../photos/service.js';
import { findUser, updateUserProfile } from './queries.js';

/** Changes only the fields that `changes` has. The photo may be uploaded before or afterwards. */
export function updateProfile({ pool }, userId, changes) {
  return runTransaction(pool, async db => {
    if (changes.photoId) {
      await reservePhotoIds(db, {
        photoIds: [changes.photoId],
        userId,
        path: 'photoId',
      });
    }
    await updateUserProfile(db, userId, changes);
    return findUser(db, userId);
  });
}
