import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google host to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls listener(isConnected) with the current state and on each change. Returns an unsubscribe function. */
function subscribe(listener) {
  let wasConnected;

  return NetInfo.addEventListener(state => {
    // An unknown state (null) counts as connected, so that requests are attempted.
    const isConnected = state.isConnected !== false;
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      listener(isConnected);
    }
  });
}

export const network = { subscribe };
