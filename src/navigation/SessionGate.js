import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { restoreSession } from '../store/auth';
import { selectIsRestored } from '../store/session';

/** Renders `children` once the stored session is read. The splash screen covers the wait. */
const SessionGate = ({ children }) => {
  const dispatch = useDispatch();
  const isRestored = useSelector(selectIsRestored);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (!isRestored) {
      dispatch(restoreSession()).catch(setError);
    }
  }, [dispatch, isRestored]);

  // Unreadable storage goes to the error boundary and its retry; it never signs the user out.
  if (error) {
    throw error;
  }
  return isRestored ? children : null;
};

export default SessionGate;
