import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import uuid from 'react-native-uuid';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const LONG_EDGE_PX = 1600;
const JPEG_QUALITY = 80;

// iOS changes the container path on every app update, so callers persist fileName, never the URI.
const getFilePath = fileName => `${PHOTO_DIRECTORY}/${fileName}`;
const getFileUri = fileName => `file://${getFilePath(fileName)}`;

async function deleteFile(fileName) {
  try {
    await unlink(getFilePath(fileName));
  } catch (error) {
    if (await exists(getFilePath(fileName))) {
      throw error;
    }
  }
}

async function moveIntoPhotoDirectory(sourcePath, fileName) {
  await mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  // On iOS, moveFile rejects when the destination exists.
  await deleteFile(fileName);
  await moveFile(sourcePath, getFilePath(fileName));
}

async function importPhoto(sourceUri, fileName) {
  const resizedImage = await ImageResizer.createResizedImage(
    sourceUri,
    LONG_EDGE_PX,
    LONG_EDGE_PX,
    'JPEG',
    JPEG_QUALITY,
    0, // rotation
    null, // outputPath: the cache directory
    false, // keepMeta
    { mode: 'contain', onlyScaleDown: true },
  );
  await moveIntoPhotoDirectory(resizedImage.path, fileName);
}

/** Writes through a temporary file, so an interrupted write leaves no partial photo. */
async function writePhoto(fileName, arrayBuffer) {
  const temporaryPath = `${CachesDirectoryPath}/${uuid.v4()}.tmp`;
  await writeFile(
    temporaryPath,
    fromByteArray(new Uint8Array(arrayBuffer)),
    'base64',
  );
  await moveIntoPhotoDirectory(temporaryPath, fileName);
}

async function createUploadPart(fileName) {
  // Uploading a missing file fails as a network error, which would be retried without limit.
  if (!(await exists(getFilePath(fileName)))) {
    throw new Error(`Photo file "${fileName}" does not exist`);
  }
  return { uri: getFileUri(fileName), name: fileName, type: 'image/jpeg' };
}

async function listFileNames() {
  return (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [];
}

export const photoFiles = {
  importPhoto,
  writePhoto,
  getFileUri,
  createUploadPart,
  listFileNames,
  deleteFile,
};
