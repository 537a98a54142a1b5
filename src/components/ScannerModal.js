import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../hooks/usePlatform';
import { makeStyles, radii, spacing } from '../theme';
import Button from './Button';
import MediaMessage from './MediaMessage';
import MediaModal from './MediaModal';
import TorchButton from './TorchButton';

/** Passes each decoded barcode to `onScan`. `torch` is the props of TorchButton. */
const ScannerModal = ({ title, subtitle, torch, onScan, onClose }) => {
  const { ScannerView } = usePlatform().camera;
  const styles = useStyles();
  const [isUnavailable, setIsUnavailable] = useState(false);

  return (
    <MediaModal
      title={title}
      subtitle={subtitle}
      trailing={!isUnavailable && <TorchButton {...torch} />}
      footer={
        <Button
          variant="secondary"
          icon="keyboard-outline"
          label="Type it instead"
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      {isUnavailable ? (
        <MediaMessage
          icon="camera-off-outline"
          title="Camera not available"
          detail="You can still type the code."
        />
      ) : (
        <>
          <ScannerView
            isTorchOn={torch.isOn}
            onScan={onScan}
            onUnavailable={() => setIsUnavailable(true)}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.frame} />
        </>
      )}
    </MediaModal>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    height: 160,
    marginHorizontal: spacing.xl,
    borderWidth: 3,
    borderColor: colors.onMedia,
    borderRadius: radii.sheet,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
    pointerEvents: 'none',
  },
}));

export default ScannerModal;
