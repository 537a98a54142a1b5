import { useEffect } from 'react';
import { usePlatform } from '../hooks/usePlatform';

/** Opens a tapped notification's job. The gateway holds a cold-start tap until this subscribes. */
export function useNotificationRouting(navigationRef, isEnabled) {
  const { pushGateway } = usePlatform();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return pushGateway.onOpen(({ dispatchId }) =>
      navigationRef.navigate('Job', { dispatchId }),
    );
  }, [isEnabled, navigationRef, pushGateway]);
}
