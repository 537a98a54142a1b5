import { randomUUID } from 'node:crypto';
import {
  access,
  constants,
  mkdir,
  open,
  readFile,
  rename,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

async function syncDirectory(directory) {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Stores JPEG files under `rootDirectory`. `size` is 'full' or 'thumbnail'. */
export function createPhotoStorage(rootDirectory) {
  function getFilePath(photoId, size) {
    return path.join(
      rootDirectory,
      photoId.slice(0, 2),
      `${photoId}-${size}.jpg`,
    );
  }

  return {
    async assertWritable() {
      try {
        await mkdir(rootDirectory, { recursive: true });
        await access(rootDirectory, constants.W_OK);
      } catch (error) {
        throw new Error(`Cannot write to PHOTO_DIRECTORY (${error.message})`, {
          cause: error,
        });
      }
    },

    readPhoto: (photoId, size) => readFile(getFilePath(photoId, size)),

    /** Resolves once the whole file is on disk, because the phone then deletes its copy. */
    async writePhoto(photoId, size, bytes) {
      const filePath = getFilePath(photoId, size);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, bytes, { flush: true, mode: 0o640 });
      await rename(temporaryPath, filePath);
      await syncDirectory(path.dirname(filePath));
      await syncDirectory(rootDirectory);
    },
  };
}
