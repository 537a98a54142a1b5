import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Button from '../components/Button';
import CameraModal from '../components/CameraModal';
import ConfirmSheet from '../components/ConfirmSheet';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { makeStyles, radii, spacing, useColors } from '../theme';
import PhotoGrid from './PhotoGrid';

const SourceTile = ({ icon, label, onPress }) => {
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={24} color="primary" />
      <Text
        variant="captionStrong"
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
};

/** Adds and removes up to `maxCount` photos. `sources` comes from `usePhotoSources`. */
const PhotoPicker = ({ photoIds, maxCount, sources, onRemove }) => {
  const styles = useStyles();
  const colors = useColors();
  const [photoIdToRemove, setPhotoIdToRemove] = useState(null);
  const { camera, pendingCount } = sources;
  const remainingCount = maxCount - photoIds.length - pendingCount;
  const canAdd = remainingCount > 0;

  return (
    <View style={styles.container}>
      <PhotoGrid photoIds={photoIds} onRemove={setPhotoIdToRemove}>
        {canAdd && !camera.isDenied && (
          <SourceTile
            icon="camera"
            label="Camera"
            onPress={camera.openCamera}
          />
        )}
        {canAdd && (
          <SourceTile
            icon="image-multiple"
            label="Library"
            onPress={() => sources.pickFromLibrary(remainingCount)}
          />
        )}
        {pendingCount > 0 && (
          <View style={styles.tile}>
            <ActivityIndicator
              aria-label="Adding photos"
              color={colors.primary}
            />
          </View>
        )}
      </PhotoGrid>
      {canAdd && camera.isDenied && (
        <Button
          variant="secondary"
          icon="camera-off-outline"
          label="Allow camera in settings"
          onPress={camera.openSettings}
        />
      )}
      {camera.isOpen && (
        <CameraModal
          onCapture={sources.acceptCapture}
          onClose={camera.closeCamera}
        />
      )}
      {photoIdToRemove && (
        <ConfirmSheet
          title="Remove this photo?"
          detail="A photo taken in Inrush isn't saved anywhere else."
          cancelLabel="Keep photo"
          confirmLabel="Remove photo"
          onConfirm={() => onRemove(photoIdToRemove)}
          onClose={() => setPhotoIdToRemove(null)}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
}));

export default PhotoPicker;
