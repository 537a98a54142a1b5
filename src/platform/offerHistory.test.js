import {
  clearOfferHistory,
  isOfferRecorded,
  recordOffer,
} from './offerHistory';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(() => clearOfferHistory());

test('does not report an unrecorded offer', async () => {
  await recordOffer('dispatch-1');

  await expect(isOfferRecorded('dispatch-2')).resolves.toBe(false);
});

test('keeps only the latest 200 offers', async () => {
  for (let index = 0; index <= 200; index += 1) {
    await recordOffer(`dispatch-${index}`);
  }

  await expect(isOfferRecorded('dispatch-0')).resolves.toBe(false);
  await expect(isOfferRecorded('dispatch-1')).resolves.toBe(true);
});
