import { render, screen } from '@testing-library/react-native';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import ScannerView from './ScannerView';

jest.mock('react-native-vision-camera', () => ({ Camera: 'Camera' }));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const getScannerOptions = () => useBarcodeScannerOutput.mock.lastCall[0];

test('reports the first barcode that has a value', () => {
  const onScan = jest.fn();
  render(<ScannerView onScan={onScan} />);

  getScannerOptions().onBarcodeScanned([
    {},
    { rawValue: 'A' },
    { rawValue: 'B' },
  ]);

  expect(onScan.mock.calls).toEqual([['A']]);
});

test('ignores a frame with no barcode', () => {
  const onScan = jest.fn();
  render(<ScannerView onScan={onScan} />);

  getScannerOptions().onBarcodeScanned([]);

  expect(onScan).not.toHaveBeenCalled();
});

test('reports a value once across consecutive frames', () => {
  const onScan = jest.fn();
  render(<ScannerView onScan={onScan} />);

  for (const rawValue of ['A', 'A', 'B']) {
    getScannerOptions().onBarcodeScanned([{ rawValue }]);
  }

  expect(onScan.mock.calls).toEqual([['A'], ['B']]);
});

test('passes the same barcodeFormats array on each render', () => {
  render(<ScannerView />);
  const { barcodeFormats } = getScannerOptions();

  screen.rerender(<ScannerView isTorchOn />);

  expect(getScannerOptions().barcodeFormats).toBe(barcodeFormats);
});

test('stays available when one frame fails to decode', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const onUnavailable = jest.fn();
  render(<ScannerView onUnavailable={onUnavailable} />);

  getScannerOptions().onError(new Error('Image is already closed'));

  expect(onUnavailable).not.toHaveBeenCalled();
});
