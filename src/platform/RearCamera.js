import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { Camera } from 'react-native-vision-camera';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const getAppState = () => AppState.currentState;

/** The preview that CameraView and ScannerView share. */
const RearCamera = ({ output, isTorchOn, onUnavailable, style }) => {
  const cameraRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);
  const appState = useSyncExternalStore(subscribeToAppState, getAppState);

  // The torchMode prop reports to onError, so a torch failure would end a working preview.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (!isRunning || !controller?.device.hasTorch) {
      return;
    }
    const torchMode = isTorchOn ? 'on' : 'off';
    controller
      .setTorchMode(torchMode)
      .catch(error =>
        console.warn(`setTorchMode("${torchMode}") failed`, error),
      );
  }, [isRunning, isTorchOn]);

  const handleError = error => {
    console.warn('The camera session failed', error);
    onUnavailable();
  };

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device="back"
      outputs={[output]}
      isActive={appState === 'active'}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
};

export default RearCamera;
