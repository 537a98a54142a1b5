import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../domain/errorMessages';
import { jobCancelled } from '../store/dispatches';
import { entryConfirmed, entryRejected } from '../store/outbox';
import { formatMoney } from '../utils/formatNumbers';
import { showErrorToast, showToast } from '../utils/toasts';

const LISTENERS = [
  {
    predicate: action =>
      entryConfirmed.match(action) && action.payload.entry.type === 'outcome',
    effect: ({ payload: { entry, response } }) =>
      showToast({
        title: 'Outcome submitted',
        detail: `${formatMoney(response.earning.amountCents)} pending for ${entry.subjectName}`,
      }),
  },
  {
    predicate: action =>
      entryConfirmed.match(action) &&
      action.payload.response?.state === 'handed_off',
    effect: ({ payload: { entry } }) =>
      showToast({
        title: entry.type === 'handoff' ? 'Site handed off' : 'Revision saved',
        detail: entry.subjectName,
      }),
  },
  {
    actionCreator: entryRejected,
    effect: ({ payload }) => showErrorToast(payload),
  },
  {
    actionCreator: jobCancelled,
    effect: ({ payload: job }) =>
      showToast({
        ...getErrorMessage('dispatch_cancelled'),
        detail: job.slot.label,
        tone: 'danger',
        icon: 'cancel',
      }),
  },
];

/** Shows the results of background sync, whichever screen is open. */
export function useSyncToasts() {
  const dispatch = useDispatch();

  useEffect(() => {
    const unsubscribeFunctions = LISTENERS.map(listener =>
      dispatch(addListener(listener)),
    );
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [dispatch]);
}
