import { uses24HourClock } from 'react-native-localize';
import { locale } from './locale';

jest.mock('react-native-localize', () => ({ uses24HourClock: jest.fn() }));

test.each([true, false])("reports the phone's 24-hour setting %s", setting => {
  uses24HourClock.mockReturnValue(setting);

  expect(locale.uses24HourClock()).toBe(setting);
});
