import { createSlice } from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import { getPhoto } from '../api/photos';
import { getServerTimestamp } from './connection';

const UUID_LENGTH = 36;
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const photosSlice = createSlice({
  name: 'photos',
  initialState: { files: {}, activeUpload: null },
  reducers: {
    filesListed(state, { payload: fileNames }) {
      state.files = Object.fromEntries(
        fileNames.map(fileName => [fileName, true]),
      );
    },
    fileAdded(state, { payload: fileName }) {
      state.files[fileName] = true;
    },
    uploadStarted(state, { payload: photoId }) {
      state.activeUpload = { photoId, progress: 0 };
    },
    uploadProgressed(state, { payload: { photoId, progress } }) {
      // axios throttles progress events, so one can arrive after its request has ended.
      if (state.activeUpload?.photoId === photoId) {
        state.activeUpload.progress = progress;
      }
    },
    uploadEnded(state) {
      state.activeUpload = null;
    },
  },
});

const { filesListed, fileAdded } = photosSlice.actions;
export const { uploadStarted, uploadProgressed, uploadEnded } =
  photosSlice.actions;
export default photosSlice.reducer;

// iOS changes the container path on every app update, so records hold the ID and never a URI.
export function getPhotoFileName(photoId, size = 'full') {
  return `${photoId}-${size}.jpg`;
}

export const selectHasPhotoFile = (state, photoId, size) =>
  Boolean(state.photos.files[getPhotoFileName(photoId, size)]);

/** Returns a number from 0 to 1 while the photo is uploading, otherwise null. */
export const selectUploadProgress = ({ photos: { activeUpload } }, photoId) =>
  activeUpload?.photoId === photoId ? activeUpload.progress : null;

/** Resizes and stores a camera or library picture, and resolves with its `{ id, takenAt }`. */
export const importPhoto =
  sourceUri =>
  async (dispatch, getState, { platform }) => {
    const photo = { id: uuid.v4(), takenAt: getServerTimestamp(getState()) };
    const fileName = getPhotoFileName(photo.id);
    await platform.photoFiles.importPhoto(sourceUri, fileName);
    dispatch(fileAdded(fileName));
    return photo;
  };

export const downloadPhoto =
  (photoId, size) =>
  async (dispatch, getState, { client, platform, timing }) => {
    const bytes = await getPhoto(client, photoId, {
      size,
      timeoutMs: timing.photoTimeoutMs,
    });
    if (!selectHasPhotoFile(getState(), photoId, size)) {
      const fileName = getPhotoFileName(photoId, size);
      await platform.photoFiles.writePhoto(fileName, bytes);
      dispatch(fileAdded(fileName));
    }
  };

export const listPhotoFiles =
  () =>
  async (dispatch, getState, { platform }) => {
    dispatch(filesListed(await platform.photoFiles.listFileNames()));
  };

/**
 * Deletes each photo file whose ID appears in no stored record of any user. It runs only while
 * no form is open, because a new photo's file exists before the draft that refers to it.
 */
export const deleteUnreferencedFiles =
  () =>
  async (dispatch, getState, { persistence, platform }) => {
    const recordTexts = await persistence.compactStorage();
    const referencedIds = new Set(
      recordTexts.flatMap(text => text.match(UUID_PATTERN) ?? []),
    );
    const fileNames = await platform.photoFiles.listFileNames();
    await Promise.all(
      fileNames
        .filter(fileName => !referencedIds.has(fileName.slice(0, UUID_LENGTH)))
        .map(fileName => platform.photoFiles.deleteFile(fileName)),
    );
  };
