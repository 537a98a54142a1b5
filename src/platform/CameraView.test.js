import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { usePhotoOutput } from 'react-native-vision-camera';

import CameraView from './CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  usePhotoOutput: jest.fn(),
}));

function renderCameraView() {
  const ref = createRef();
  const output = { capturePhotoToFile: jest.fn() };
  usePhotoOutput.mockReturnValue(output);
  render(<CameraView ref={ref} />);
  return { ref, output };
}

test('attaches a JPEG output to the camera', () => {
  const { output } = renderCameraView();

  expect(usePhotoOutput).toHaveBeenCalledWith({ containerFormat: 'jpeg' });
  expect(screen.root).toHaveProp('outputs', [output]);
});

test('capturePhoto resolves a file URI', async () => {
  const { ref, output } = renderCameraView();
  output.capturePhotoToFile.mockResolvedValue({ filePath: '/cache/a.jpg' });

  await expect(ref.current.capturePhoto()).resolves.toBe('file:///cache/a.jpg');
});

test('capturePhoto rejects when the capture fails', async () => {
  const { ref, output } = renderCameraView();
  output.capturePhotoToFile.mockRejectedValue(new Error('Camera is closed'));

  await expect(ref.current.capturePhoto()).rejects.toThrow('Camera is closed');
});
