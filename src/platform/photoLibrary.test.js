import { launchImageLibrary } from 'react-native-image-picker';

import { photoLibrary } from './photoLibrary';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => {
  launchImageLibrary.mockReset();
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }],
  });
});

test('resolves the selected URIs', async () => {
  await expect(photoLibrary.pickPhotos(3)).resolves.toEqual([
    'file:///a.jpg',
    'file:///b.jpg',
  ]);
});

test('limits the picker to maxCount photos', async () => {
  await photoLibrary.pickPhotos(3);

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ mediaType: 'photo', selectionLimit: 3 }),
  );
});

test('discards photos beyond maxCount', async () => {
  await expect(photoLibrary.pickPhotos(1)).resolves.toEqual(['file:///a.jpg']);
});

test('does not open the picker when maxCount is 0', async () => {
  await expect(photoLibrary.pickPhotos(0)).resolves.toEqual([]);
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('resolves [] when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await expect(photoLibrary.pickPhotos(3)).resolves.toEqual([]);
});

test.each(['permission', 'others'])(
  'rejects on errorCode %s',
  async errorCode => {
    launchImageLibrary.mockResolvedValue({ errorCode });

    await expect(photoLibrary.pickPhotos(3)).rejects.toThrow(errorCode);
  },
);
