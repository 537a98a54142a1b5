import { AppRegistry, Platform } from 'react-native';

import NativePushSocket from '../../specs/NativePushSocket';
import {
  displayCancellation,
  displayOffer,
  removeAllNotifications,
  removeNotification,
} from './notifications';
import {
  discardBufferedTap,
  registerTapListeners,
  subscribeToTaps,
} from './notificationTaps';
import {
  clearOfferHistory,
  isOfferRecorded,
  recordOffer,
} from './offerHistory';

// PushFrameTaskService.kt starts this task.
const HEADLESS_TASK_NAME = 'PushFrame';

const messageHandlers = new Set();
let frameQueue = Promise.resolve();
// Initially false, because Android's service delivers frames to a process that never called register.
let isUnregistered = false;

async function processMessage(message) {
  const { type, dispatchId } = message;
  const isReplay = type === 'offered' && (await isOfferRecorded(dispatchId));
  if (isReplay || isUnregistered) {
    return;
  }

  // Handlers run first, so the queue refreshes even when the notification fails.
  messageHandlers.forEach(handler => handler(message));

  if (type === 'offered') {
    await displayOffer(message);
    await recordOffer(dispatchId);
  } else if (type === 'cancelled') {
    await displayCancellation(message);
  } else if (type === 'withdrawn') {
    await removeNotification(dispatchId);
  }
}

/**
 * Processes frames serially, so a withdrawal cannot precede its offer's notification.
 * Never rejects: a rejected headless task holds its wake lock until the task timeout.
 */
function enqueueFrame(frame) {
  frameQueue = frameQueue
    .then(() => processMessage(JSON.parse(frame)))
    .catch(error => console.error('Push frame processing failed', error));
  return frameQueue;
}

async function unregister() {
  isUnregistered = true;
  discardBufferedTap();
  await NativePushSocket.stop();
  await frameQueue;
  await removeAllNotifications();
  await clearOfferHistory();
}

/** Registers the frame source and notifee's tap handlers. Call once, from the entry point. */
export function registerPushHandlers() {
  if (Platform.OS === 'android') {
    const runTask = ({ frame }) => enqueueFrame(frame);
    AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => runTask);
  } else {
    NativePushSocket.onFrame(enqueueFrame);
  }
  registerTapListeners();
}

export function createPushGateway(apiUrl) {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/push/socket`;

  return {
    /** Call in the foreground at every signed-in launch: iOS keeps token only in memory. */
    async register(token) {
      isUnregistered = false;
      await NativePushSocket.start(socketUrl, token);
    },
    unregister,
    onMessage(handler) {
      messageHandlers.add(handler);
      return () => {
        messageHandlers.delete(handler);
      };
    },
    onOpen: subscribeToTaps,
  };
}
