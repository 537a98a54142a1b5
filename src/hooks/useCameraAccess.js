import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { requestPermission, selectPermission } from '../store/device';
import { showErrorToast } from '../utils/toasts';
import { usePlatform } from './usePlatform';

/** `openCamera` asks for permission first. After a refusal, `isDenied` is true until settings grant it. */
export function useCameraAccess() {
  const dispatch = useDispatch();
  const { permissions } = usePlatform();
  const status = useSelector(state => selectPermission(state, 'camera'));
  const [wasRefused, setWasRefused] = useState(false);
  const [isOpen, setIsOpen] = useState(false);

  const openCamera = async () => {
    const requestedStatus = await dispatch(requestPermission('camera'));
    // With 'unavailable' the camera view opens and explains that there is no camera.
    const isRefused =
      requestedStatus === 'denied' || requestedStatus === 'blocked';
    setWasRefused(isRefused);
    setIsOpen(!isRefused);
  };

  return {
    isOpen,
    isDenied: status === 'blocked' || (wasRefused && status === 'denied'),
    openCamera: () => openCamera().catch(showErrorToast),
    closeCamera: () => setIsOpen(false),
    openSettings: () => permissions.openSettings().catch(showErrorToast),
  };
}
