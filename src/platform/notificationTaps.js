import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

const handlers = new Set();
let bufferedTap = null;
let lastNotificationKey = null;

function deliverTap(notification) {
  const { dispatchId, displayedAt } = notification?.data ?? {};
  // On an Android cold start, one tap can arrive both as an event and as the initial notification.
  const notificationKey = `${dispatchId}/${displayedAt}`;
  if (!dispatchId || notificationKey === lastNotificationKey) {
    return;
  }
  lastNotificationKey = notificationKey;

  if (handlers.size === 0) {
    bufferedTap = { dispatchId };
    return;
  }
  handlers.forEach(handler => handler({ dispatchId }));
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    deliverTap(detail.notification);
  }
}

export function registerTapListeners() {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  // iOS reports a cold-start tap as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => deliverTap(initial?.notification))
      .catch(error => console.error('getInitialNotification failed', error));
  }
}

/** The first handler also receives the latest tap that arrived while there was none. */
export function subscribeToTaps(handler) {
  handlers.add(handler);
  if (bufferedTap) {
    const tap = bufferedTap;
    bufferedTap = null;
    handler(tap);
  }
  return () => {
    handlers.delete(handler);
  };
}

export function discardBufferedTap() {
  bufferedTap = null;
}
