import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Holds back navigation away from the screen while `hasUnsavedInput`. `confirmation` is then the
 * `{ onConfirm, onClose }` of a ConfirmSheet. Call `allowLeaving` before navigating after a save.
 */
export function useLeaveGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(action);
    } else {
      setHeldAction(action);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    confirmation: heldAction && {
      onConfirm: () => navigation.dispatch(heldAction),
      onClose: () => setHeldAction(null),
    },
  };
}
