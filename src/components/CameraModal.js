import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePlatform } from '../hooks/usePlatform';
import { makeStyles, radii } from '../theme';
import ButtonRow from './ButtonRow';
import MediaMessage from './MediaMessage';
import MediaModal from './MediaModal';
import TorchButton from './TorchButton';
import Touchable from './Touchable';

/** Takes one photo, lets the user retake it, and passes its URI to `onCapture`. */
const CameraModal = ({ onCapture, onClose }) => {
  const { CameraView } = usePlatform().camera;
  const styles = useStyles();
  const cameraRef = useRef(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [capture, setCapture] = useState({ status: 'idle' });

  const handleShutterPress = async () => {
    setCapture({ status: 'pending' });
    try {
      setCapture({
        status: 'done',
        uri: await cameraRef.current.capturePhoto(),
      });
    } catch {
      setCapture({ status: 'failed' });
    }
  };

  if (isUnavailable && !capture.uri) {
    return (
      <MediaModal title="Take a photo" onClose={onClose}>
        <MediaMessage
          icon="camera-off-outline"
          title="Camera not available"
          detail="You can still add a photo from your library."
        />
      </MediaModal>
    );
  }

  const footer = capture.uri ? (
    <ButtonRow
      secondary={{
        label: 'Retake',
        onPress: () => setCapture({ status: 'idle' }),
      }}
      primary={{ label: 'Use photo', onPress: () => onCapture(capture.uri) }}
    />
  ) : (
    <Touchable
      aria-label="Take photo"
      disabled={capture.status === 'pending'}
      onPress={handleShutterPress}
      style={styles.shutter}
    >
      <View style={styles.shutterCenter} />
    </Touchable>
  );

  return (
    <MediaModal
      title="Take a photo"
      subtitle={
        capture.status === 'failed' && "That photo didn't work. Try again."
      }
      trailing={
        !capture.uri && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
      }
      footer={footer}
      onClose={onClose}
    >
      <CameraView
        ref={cameraRef}
        isTorchOn={isTorchOn && !capture.uri}
        onUnavailable={() => setIsUnavailable(true)}
        style={StyleSheet.absoluteFill}
      />
      {capture.uri && (
        <Image
          accessible
          aria-label="The photo you took"
          source={{ uri: capture.uri }}
          resizeMode="contain"
          style={styles.review}
        />
      )}
    </MediaModal>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  review: { flex: 1, backgroundColor: colors.media },
  shutter: {
    alignSelf: 'center',
    padding: 4,
    borderWidth: 4,
    borderColor: colors.onMedia,
    borderRadius: radii.pill,
  },
  shutterCenter: {
    width: 60,
    height: 60,
    borderRadius: radii.pill,
    backgroundColor: colors.onMedia,
  },
}));

export default CameraModal;
