import { Children, useState } from 'react';
import { View } from 'react-native';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { makeStyles, radii, spacing } from '../theme';
import PhotoViewer from './PhotoViewer';
import Thumbnail from './Thumbnail';

/** Four tiles a row: `children` first, then the photos. With `onRemove`, each photo has a remove button. */
const PhotoGrid = ({ photoIds, onRemove, children }) => {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState(null);

  return (
    <View style={styles.grid}>
      {Children.toArray(children).map(tile => (
        <View key={tile.key} style={styles.cell}>
          {tile}
        </View>
      ))}
      {photoIds.map((photoId, index) => (
        <View key={photoId} style={styles.cell}>
          <Touchable
            aria-label={`View photo ${index + 1}`}
            onPress={() => setViewedIndex(index)}
          >
            <Thumbnail photoId={photoId} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              hitSlop={11}
              onPress={() => onRemove(photoId)}
              style={styles.removeButton}
            >
              <Icon name="close" size={18} color="onMedia" />
            </Touchable>
          )}
        </View>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          title="Photo"
          photoIds={photoIds}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  removeButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));

export default PhotoGrid;
