import { useRef } from 'react';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import RearCamera from './RearCamera';

// A new array on each render would recreate the output.
const BARCODE_FORMATS = ['all-formats'];

/** A camera preview that calls onScan(rawValue) whenever the decoded value changes. */
const ScannerView = ({ isTorchOn, onScan, onUnavailable, style }) => {
  const lastValueRef = useRef(null);

  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => {
      const rawValue = barcodes.find(barcode => barcode.rawValue)?.rawValue;
      if (rawValue && rawValue !== lastValueRef.current) {
        lastValueRef.current = rawValue;
        onScan(rawValue);
      }
    },
    // The next frame is the retry.
    onError: error => console.warn('Barcode decoding failed', error),
  });

  return (
    <RearCamera
      output={output}
      isTorchOn={isTorchOn}
      onUnavailable={onUnavailable}
      style={style}
    />
  );
};

export default ScannerView;
