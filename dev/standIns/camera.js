import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image } from 'react-native';

const SCAN_INTERVAL_MS = 400;

/** Returns a camera and a scanner that both show the picture at `device.viewfinderUri`. */
export function createCamera(device) {
  const Viewfinder = ({ style, isTorchOn, onUnavailable }) => {
    const reportUnavailable = useEffectEvent(onUnavailable);
    const brightness = { opacity: isTorchOn ? 1 : 0.7 };

    useEffect(() => {
      if (!device.hasCamera) {
        reportUnavailable();
      }
    }, []);

    return (
      <Image
        source={{ uri: device.viewfinderUri }}
        style={[style, brightness]}
      />
    );
  };

  const CameraView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => device.viewfinderUri,
    }));

    return <Viewfinder {...props} />;
  };

  const ScannerView = ({ onScan, ...props }) => {
    const scanNextBarcode = useEffectEvent(() => {
      if (device.barcodes.length > 0) {
        onScan(device.barcodes.shift());
      }
    });

    useEffect(() => {
      const timer = setInterval(() => scanNextBarcode(), SCAN_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []);

    return <Viewfinder {...props} />;
  };

  return { CameraView, ScannerView };
}
