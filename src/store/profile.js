import { getCurrentUser, patchCurrentUser } from '../api/users';
import { commitRecords } from './records';
import { selectUser, userUpdated } from './session';

const storeUser =
  user =>
  (dispatch, getState, { persistence }) =>
    persistence.runExclusive(async () => {
      if (selectUser(getState())?.id === user.id) {
        await persistence.writeSession({ user });
        dispatch(userUpdated(user));
      }
    });

export const fetchProfile =
  () =>
  async (dispatch, getState, { client }) =>
    dispatch(storeUser(await getCurrentUser(client)));

/** Needs a connection. A new `photo`, a `{ id, takenAt }`, uploads in the background afterwards. */
export const saveProfile =
  ({ displayName, phone, photo }) =>
  async (dispatch, getState, { client }) => {
    const user = await patchCurrentUser(client, {
      displayName,
      phone,
      photoId: photo?.id ?? null,
    });
    if (photo?.takenAt) {
      const upload = { ...photo, subjectId: user.id, subjectName: 'Profile' };
      await dispatch(
        commitRecords(() => ({ uploads: { [photo.id]: upload } })),
      );
    }
    await dispatch(storeUser(user));
  };
