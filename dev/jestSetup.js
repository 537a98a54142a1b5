/* global jest */
import { Platform, ReactNativeVersion } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The Jest preset reports version 1000.0.0. For that version @react-navigation/stack loads
// InteractionManager, which logs a deprecation warning; for the installed one it does not.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });
