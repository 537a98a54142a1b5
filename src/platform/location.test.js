import Geolocation from '@react-native-community/geolocation';

import { location } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const PERMISSION_DENIED = { code: 1, message: 'Permission denied' };
const POSITION_UNAVAILABLE = { code: 2, message: 'No location provider' };
const TIMEOUT = { code: 3, message: 'Location request timed out' };

function mockPosition() {
  Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({ coords: { latitude: 44.5, longitude: -72.5 } }),
  );
}

function mockFailure(error) {
  Geolocation.getCurrentPosition.mockImplementationOnce((_, onError) =>
    onError(error),
  );
}

beforeEach(() => Geolocation.getCurrentPosition.mockReset());

test('never prompts for permission itself', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test('resolves the coordinates', async () => {
  mockPosition();

  await expect(location.getCurrentPosition()).resolves.toEqual({
    lat: 44.5,
    lng: -72.5,
  });
});

test.each([POSITION_UNAVAILABLE, TIMEOUT])(
  'falls back to low accuracy after "$message"',
  async error => {
    mockFailure(error);
    mockPosition();

    await location.getCurrentPosition();

    expect(
      Geolocation.getCurrentPosition.mock.calls.map(
        ([, , options]) => options.enableHighAccuracy,
      ),
    ).toEqual([true, false]);
  },
);

test('rejects when both attempts time out', async () => {
  mockFailure(TIMEOUT);
  mockFailure(TIMEOUT);

  await expect(location.getCurrentPosition()).rejects.toThrow(TIMEOUT.message);
});

test('rejects without a fallback when permission is denied', async () => {
  mockFailure(PERMISSION_DENIED);
  mockPosition();

  await expect(location.getCurrentPosition()).rejects.toThrow(
    PERMISSION_DENIED.message,
  );
});
