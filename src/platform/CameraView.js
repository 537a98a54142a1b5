import { useImperativeHandle } from 'react';
import { usePhotoOutput } from 'react-native-vision-camera';

import RearCamera from './RearCamera';

/** A camera preview. `ref.current.capturePhoto()` resolves the URI of a temporary JPEG file. */
const CameraView = ({ ref, isTorchOn, onUnavailable, style }) => {
  const output = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await output.capturePhotoToFile({}, {});
        return `file://${filePath}`;
      },
    }),
    [output],
  );

  return (
    <RearCamera
      output={output}
      isTorchOn={isTorchOn}
      onUnavailable={onUnavailable}
      style={style}
    />
  );
};

export default CameraView;
