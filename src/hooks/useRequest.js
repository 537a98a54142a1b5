import { useIsFocused } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSyncRequestCount } from '../store/connection';
import { entryConfirmed, selectOutboxEntries } from '../store/outbox';
import { logBackgroundError } from '../utils/logError';

const isLastConfirmationOfSubject = (action, state) =>
  entryConfirmed.match(action) &&
  !selectOutboxEntries(state).some(
    ({ subjectId }) => subjectId === action.payload.entry.subjectId,
  );

/**
 * Dispatches `createThunk(argument)` when the screen gains focus, and on reconnect or app
 * foreground while it has focus. The screen reads the data from the store, so it never waits.
 */
export function useRequest(createThunk, argument) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const syncRequestCount = useSelector(selectSyncRequestCount);
  const requestCountRef = useRef(0);
  const [error, setError] = useState(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const sendRequest = useCallback(async () => {
    requestCountRef.current += 1;
    const requestNumber = requestCountRef.current;
    try {
      await dispatch(createThunk(argument));
      setError(null);
    } catch (requestError) {
      logBackgroundError(requestError);
      if (requestNumber === requestCountRef.current) {
        setError(requestError);
      }
    }
  }, [dispatch, createThunk, argument]);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    sendRequest();
    // On reconnect this read can overtake the outbox, and would miss a new earning, for example.
    return dispatch(
      addListener({
        predicate: isLastConfirmationOfSubject,
        effect: sendRequest,
      }),
    );
  }, [dispatch, isFocused, syncRequestCount, sendRequest]);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await sendRequest();
    setIsRefreshing(false);
  }, [sendRequest]);

  return { error, isRefreshing, refresh };
}
