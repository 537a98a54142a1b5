import { useState } from 'react';
import Button from '../../../../components/Button';
import ScannerModal from '../../../../components/ScannerModal';
import { normalizeBarcode } from '../../../../domain/barcodes';

/**
 * Passes one scanned code, other than `ignoredCode`, to `onScan`. `camera` comes from
 * `useCameraAccess`. The torch keeps its setting from one scan to the next.
 */
const ScanButton = ({ camera, label, subject, ignoredCode, onScan }) => {
  const [isTorchOn, setIsTorchOn] = useState(false);

  const handleScan = rawValue => {
    const code = normalizeBarcode(rawValue);
    if (code !== ignoredCode) {
      camera.closeCamera();
      onScan(code);
    }
  };

  return (
    <>
      <Button
        variant="secondary"
        icon={camera.isDenied ? 'camera-off-outline' : 'barcode-scan'}
        label={camera.isDenied ? 'Allow camera in settings' : label}
        onPress={camera.isDenied ? camera.openSettings : camera.openCamera}
      />
      {camera.isOpen && (
        <ScannerModal
          title={label}
          subtitle={subject}
          torch={{ isOn: isTorchOn, onChange: setIsTorchOn }}
          onScan={handleScan}
          onClose={camera.closeCamera}
        />
      )}
    </>
  );
};

export default ScanButton;
