import { Linking, Platform } from 'react-native';

import { maps } from './maps';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => ({}));

const SITE = { lat: 44.5, lng: -72.5, address: '1 A&B Rd #2 (rear)' };
const ENCODED_ADDRESS = '1%20A%26B%20Rd%20%232%20%28rear%29';

test.each([
  [true, 'key'],
  [false, ''],
  [false, undefined],
])('isAvailable is %s when GOOGLE_MAPS_API_KEY is %j', (expectedValue, key) => {
  jest.isolateModules(() => {
    require('react-native-config').GOOGLE_MAPS_API_KEY = key;

    expect(require('./maps').maps.isAvailable).toBe(expectedValue);
  });
});

test.each([
  ['ios', `https://maps.apple.com/?ll=44.5,-72.5&q=${ENCODED_ADDRESS}`],
  ['android', `geo:44.5,-72.5?q=44.5,-72.5(${ENCODED_ADDRESS})`],
])(
  'opens the map app on %s with the address encoded',
  async (os, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', os);

    await maps.openDirections(SITE);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  },
);

test('rejects when no map app is installed', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(maps.openDirections(SITE)).rejects.toThrow('No Activity found');
});
