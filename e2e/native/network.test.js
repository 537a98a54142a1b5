import { screen } from '@testing-library/react-native';
import { createTechnician } from '../support/fixtures';
import { launchSignedIn, pressControl } from '../support/nativePhone';

test('a trade chip filters Network', async () => {
  const technician = await createTechnician();
  await createTechnician('septic', technician.sphere);
  await launchSignedIn(technician);
  await pressControl('Network', 'tab');

  await pressControl('Septic', 'radio');

  expect(screen.getByText('Septic · 1 active technician')).toBeOnTheScreen();
  expect(screen.queryByText('Valley well')).not.toBeOnTheScreen();
});
