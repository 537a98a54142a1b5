import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fillField, launchApp, pressControl } from '../support/nativePhone';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('an invalid submit announces only the first field error', async () => {
  await launchApp();

  await pressControl('Continue');

  const [firstError] = await screen.findAllByRole('alert');
  const { calls } = AccessibilityInfo.announceForAccessibility.mock;
  expect(calls).toHaveLength(1);
  expect(firstError).toHaveTextContent(calls[0][0]);
});

test('a submit that the server rejects is announced on iOS', async () => {
  await launchApp();
  await fillField('E-mail', 'unknown@example.com');
  await fillField('Invite code', 'ABCD-EFGH-JKMN');

  await pressControl('Continue');

  await screen.findByText('Invitation not valid');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Invitation not valid'],
  ]);
});
