import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const INSETS = { top: 47, right: 0, bottom: 28, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const SMALL_PHONE_MAX_HEIGHT = 667;

/** Reports the insets of a phone of this window's size; neither a browser nor Jest has any. */
const FixedSafeAreaProvider = ({ children }) => {
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext
        value={height > SMALL_PHONE_MAX_HEIGHT ? INSETS : SMALL_PHONE_INSETS}
      >
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
};

export default FixedSafeAreaProvider;
