import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../components/IconButton';
import MediaMessage from '../components/MediaMessage';
import MediaModal from '../components/MediaModal';
import Text from '../components/Text';
import ZoomableImage from '../components/ZoomableImage';
import { usePhotoFile } from '../hooks/usePhotoFile';

const FullPhoto = ({ photoId, label }) => {
  const { uri, hasFailed } = usePhotoFile(photoId, 'full');

  if (uri) {
    return <ZoomableImage uri={uri} label={label} />;
  }
  return hasFailed ? (
    <MediaMessage
      icon="image-off-outline"
      title="Photo not available"
      detail="It isn't on this phone yet. Try again with a signal."
    />
  ) : (
    <MediaMessage icon="image-outline" title="Loading photo" />
  );
};

const PhotoViewer = ({ title, photoIds, initialIndex = 0, onClose }) => {
  const [index, setIndex] = useState(initialIndex);
  const moveIndexBy = step =>
    setIndex((index + step + photoIds.length) % photoIds.length);

  const pager = (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label="Previous photo"
        color="onMedia"
        onPress={() => moveIndexBy(-1)}
      />
      <Text
        color="onMedia"
        isTabular
      >{`${index + 1} of ${photoIds.length}`}</Text>
      <IconButton
        icon="chevron-right"
        label="Next photo"
        color="onMedia"
        onPress={() => moveIndexBy(1)}
      />
    </View>
  );

  return (
    <MediaModal
      title={title}
      subtitle="Pinch or double-tap to zoom"
      footer={photoIds.length > 1 && pager}
      onClose={onClose}
    >
      <FullPhoto
        key={photoIds[index]}
        photoId={photoIds[index]}
        label={title}
      />
    </MediaModal>
  );
};

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});

export default PhotoViewer;
