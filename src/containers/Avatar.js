import { View } from 'react-native';
import Text from '../components/Text';
import { makeStyles, radii } from '../theme';
import { getInitials } from '../utils/formatText';
import Thumbnail from './Thumbnail';

/** A user's photo or initials, for the header's background. */
const Avatar = ({ displayName, photoId, isLarge }) => {
  const styles = useStyles();
  const style = [styles.circle, isLarge && styles.large];

  if (photoId) {
    return <Thumbnail photoId={photoId} style={style} />;
  }
  return (
    <View aria-hidden style={style}>
      <Text
        variant={isLarge ? 'display' : 'section'}
        color="onHeader"
        maxFontSizeMultiplier={1}
      >
        {getInitials(displayName)}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.headerTile,
  },
  large: { width: 72, height: 72 },
}));

export default Avatar;
