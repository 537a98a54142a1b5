import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import CameraModal from '../../../components/CameraModal';
import HeaderExtension from '../../../components/HeaderExtension';
import Avatar from '../../../containers/Avatar';
import { useFormField } from '../../../hooks/useForm';

/** `sources` comes from `usePhotoSources`. */
const ProfilePhotoField = ({ displayName, sources }) => {
  const photo = useFormField('photo');
  const { camera } = sources;

  const cameraButton = camera.isDenied
    ? {
        icon: 'camera-off-outline',
        label: 'Allow camera in settings',
        onPress: camera.openSettings,
      }
    : { icon: 'camera', label: 'Camera', onPress: camera.openCamera };

  return (
    <>
      <HeaderExtension>
        <View style={styles.avatar}>
          <Avatar isLarge displayName={displayName} photoId={photo.value?.id} />
        </View>
      </HeaderExtension>
      <ButtonRow
        isEvenlySplit
        secondary={cameraButton}
        primary={{
          variant: 'secondary',
          icon: 'image-multiple',
          label: 'Library',
          onPress: () => sources.pickFromLibrary(1),
        }}
      />
      {photo.value && (
        <Button
          variant="dangerLink"
          label="Remove photo"
          onPress={() => photo.setValue(null)}
        />
      )}
      {camera.isOpen && (
        <CameraModal
          onCapture={sources.acceptCapture}
          onClose={camera.closeCamera}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  avatar: { alignItems: 'center' },
});

export default ProfilePhotoField;
