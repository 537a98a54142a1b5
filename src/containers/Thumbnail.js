import { Image, StyleSheet, View } from 'react-native';
import Icon from '../components/Icon';
import { usePhotoFile } from '../hooks/usePhotoFile';
import { makeStyles, radii } from '../theme';

/** A decorative square picture, with a placeholder until its file is on the phone. */
const Thumbnail = ({ photoId, style }) => {
  const styles = useStyles();
  const { uri, hasFailed } = usePhotoFile(photoId, 'thumbnail');

  return (
    <View aria-hidden style={[styles.tile, style]}>
      {uri ? (
        <Image
          testID="thumbnail"
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={hasFailed ? 'image-off-outline' : 'image-outline'}
          size={24}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.neutralTint,
  },
}));

export default Thumbnail;
