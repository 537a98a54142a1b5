import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Blocks navigation away from the screen while `hasUnsavedInput`. `confirmation` is then the
 * `{ onConfirm, onClose }` of a ConfirmSheet. Call `allowLeaving` before navigating after a save.
 */
export function useLeaveGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    confirmation: pendingAction && {
      onConfirm: () => navigation.dispatch(pendingAction),
      onClose: () => setPendingAction(null),
    },
  };
}
