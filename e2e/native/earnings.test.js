import { screen } from '@testing-library/react-native';
import { createTechnicianWithHistory } from '../support/fixtures';
import { launchSignedIn, pressControl } from '../support/nativePhone';

test('an entry opens its job with the read-only outcome', async () => {
  await launchSignedIn(await createTechnicianWithHistory(1));
  await pressControl('Earnings', 'tab');

  await pressControl('Barn well');

  expect(
    await screen.findByText('Pressure switch contacts burned'),
  ).toBeOnTheScreen();
});

test("a month's total covers entries beyond the first page", async () => {
  await launchSignedIn(await createTechnicianWithHistory(51));

  await pressControl('Earnings', 'tab');

  expect(await screen.findByText('51 jobs · $7,395.00')).toBeOnTheScreen();
});
