import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import ErrorBoundary from './components/ErrorBoundary';
import { TapGuardProvider } from './components/TapGuard';
import ToastHost from './components/ToastHost';
import { PlatformContext } from './hooks/usePlatform';
import RootNavigator from './navigation/RootNavigator';
import SessionGate from './navigation/SessionGate';
import { createStore } from './store/createStore';
import { startSync } from './sync/startSync';
import AppThemeProvider from './theme/AppThemeProvider';
import { setClockFormat } from './utils/formatTime';

/** `platform` holds the device capabilities. `timing` overrides timeouts, backoff and polling. */
const App = ({ platform, timing }) => {
  const [store] = useState(() => createStore(platform, timing));
  const { SafeAreaProvider } = platform;

  useEffect(
    () => setClockFormat(platform.locale.uses24HourClock()),
    [platform],
  );
  useEffect(() => store.dispatch(startSync()), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <Provider store={store}>
              <AppThemeProvider>
                <StatusBar barStyle="light-content" />
                <ErrorBoundary onError={platform.splash.hideSplash}>
                  <SessionGate>
                    <TapGuardProvider>
                      <RootNavigator />
                    </TapGuardProvider>
                  </SessionGate>
                </ErrorBoundary>
                <ToastHost />
              </AppThemeProvider>
            </Provider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
