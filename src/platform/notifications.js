import notifee, { AndroidImportance } from '@notifee/react-native';

import { EVENT_KIND_LABELS, TRADE_LABELS } from '../domain/labels';

const OFFER_LIFETIME_MS = 15 * 60_000;
const CHANNEL = {
  id: 'jobs',
  name: 'Job alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

async function displayNotification({
  dispatchId,
  title,
  details,
  timeoutAfter,
}) {
  await notifee.createChannel(CHANNEL);
  await notifee.displayNotification({
    // One ID per dispatch, so a cancellation replaces the offer.
    id: dispatchId,
    title,
    body: details.filter(Boolean).join(' · '),
    data: { dispatchId, displayedAt: new Date().toISOString() },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      timeoutAfter,
    },
    ios: { sound: 'default' },
  });
}

export function displayOffer({
  dispatchId,
  trade,
  circuitLabel,
  eventKind,
  locality,
}) {
  return displayNotification({
    dispatchId,
    title: `New job: ${TRADE_LABELS[trade]}`,
    details: [circuitLabel, EVENT_KIND_LABELS[eventKind], locality],
    // A phone that is offline at expiry never receives the withdrawn message.
    timeoutAfter: OFFER_LIFETIME_MS,
  });
}

export function displayCancellation({ dispatchId, circuitLabel, locality }) {
  return displayNotification({
    dispatchId,
    title: 'Job was cancelled',
    details: [circuitLabel, locality],
  });
}

export function removeNotification(dispatchId) {
  return notifee.cancelDisplayedNotification(dispatchId);
}

export function removeAllNotifications() {
  return notifee.cancelDisplayedNotifications();
}
