import { postPhoto } from '../api/photos';
import {
  getPhotoFileName,
  uploadEnded,
  uploadProgressed,
  uploadStarted,
} from '../store/photos';
import { commitRecords } from '../store/records';
import { createRejection } from '../store/rejections';
import { isRejection } from './errorClassification';

const rejectUpload = (upload, code) =>
  commitRecords(state => ({
    uploads: { [upload.id]: null },
    rejections: {
      [upload.id]: createRejection(state, upload, {
        type: 'photo',
        code,
        photoIds: [upload.id],
      }),
    },
  }));

/** Sends one photo and removes its upload record. Throws when it should be retried. */
export const uploadPhoto =
  upload =>
  async (dispatch, getState, { client, platform, timing }) => {
    const fileName = getPhotoFileName(upload.id);
    const fileNames = await platform.photoFiles.listFileNames();
    if (!fileNames.includes(fileName)) {
      await dispatch(rejectUpload(upload, 'photo_missing'));
      return;
    }
    try {
      dispatch(uploadStarted(upload.id));
      const file = await platform.photoFiles.createUploadPart(fileName);
      await postPhoto(
        client,
        { ...upload, file },
        {
          timeoutMs: timing.photoTimeoutMs,
          onProgress: progress =>
            dispatch(uploadProgressed({ photoId: upload.id, progress })),
        },
      );
      await dispatch(commitRecords(() => ({ uploads: { [upload.id]: null } })));
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      await dispatch(rejectUpload(upload, error.code));
    } finally {
      dispatch(uploadEnded());
    }
  };
