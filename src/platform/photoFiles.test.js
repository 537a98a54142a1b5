import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import { photoFiles } from './photoFiles';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const PHOTO_PATH = '/documents/photos/a.jpg';
const SOURCE_URI = 'file:///cache/source.heic';
const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]).buffer;

beforeEach(() => {
  jest.resetAllMocks();
  ImageResizer.createResizedImage.mockResolvedValue({
    path: '/cache/resized.jpg',
  });
});

describe('importPhoto', () => {
  test('scales down to a 1600 px JPEG without metadata', async () => {
    await photoFiles.importPhoto(SOURCE_URI, 'a.jpg');

    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      SOURCE_URI,
      1600,
      1600,
      'JPEG',
      80,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  test('moves the resized file into the photo directory', async () => {
    await photoFiles.importPhoto(SOURCE_URI, 'a.jpg');

    expect(moveFile).toHaveBeenCalledWith('/cache/resized.jpg', PHOTO_PATH);
  });

  test('excludes the photo directory from backups', async () => {
    await photoFiles.importPhoto(SOURCE_URI, 'a.jpg');

    expect(mkdir).toHaveBeenCalledWith('/documents/photos', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('rejects when the source cannot be decoded', async () => {
    ImageResizer.createResizedImage.mockRejectedValue(
      new Error('Unable to load source image'),
    );

    await expect(photoFiles.importPhoto(SOURCE_URI, 'a.jpg')).rejects.toThrow(
      'Unable to load source image',
    );
  });
});

describe('writePhoto', () => {
  test('writes the bytes to a temporary file, then moves it', async () => {
    await photoFiles.writePhoto('a.jpg', JPEG_BYTES);

    expect(writeFile).toHaveBeenCalledWith(
      expect.stringMatching(/^\/cache\//),
      '/9j/',
      'base64',
    );
    expect(moveFile).toHaveBeenCalledWith(
      writeFile.mock.lastCall[0],
      PHOTO_PATH,
    );
  });

  test('replaces an existing file', async () => {
    await photoFiles.writePhoto('a.jpg', JPEG_BYTES);

    expect(unlink).toHaveBeenCalledWith(PHOTO_PATH);
    expect(unlink.mock.invocationCallOrder[0]).toBeLessThan(
      moveFile.mock.invocationCallOrder[0],
    );
  });

  test('keeps the existing file when the write fails', async () => {
    writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(photoFiles.writePhoto('a.jpg', JPEG_BYTES)).rejects.toThrow(
      'ENOSPC',
    );
    expect(unlink).not.toHaveBeenCalled();
  });
});

describe('createUploadPart', () => {
  test('resolves a FormData file part', async () => {
    exists.mockResolvedValue(true);

    await expect(photoFiles.createUploadPart('a.jpg')).resolves.toEqual({
      uri: `file://${PHOTO_PATH}`,
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });

  test('rejects when the file is missing', async () => {
    exists.mockResolvedValue(false);

    await expect(photoFiles.createUploadPart('a.jpg')).rejects.toThrow(
      'Photo file "a.jpg" does not exist',
    );
  });
});

describe('listFileNames', () => {
  test('lists the photo directory', async () => {
    exists.mockResolvedValue(true);
    readdir.mockResolvedValue(['a.jpg']);

    await expect(photoFiles.listFileNames()).resolves.toEqual(['a.jpg']);
  });

  test('resolves [] before the directory exists', async () => {
    exists.mockResolvedValue(false);

    await expect(photoFiles.listFileNames()).resolves.toEqual([]);
  });
});

describe('deleteFile', () => {
  test('resolves when the file is missing', async () => {
    unlink.mockRejectedValue(new Error('ENOENT'));
    exists.mockResolvedValue(false);

    await expect(photoFiles.deleteFile('a.jpg')).resolves.toBeUndefined();
  });

  test('rejects when the file remains', async () => {
    unlink.mockRejectedValue(new Error('EACCES'));
    exists.mockResolvedValue(true);

    await expect(photoFiles.deleteFile('a.jpg')).rejects.toThrow('EACCES');
  });
});
