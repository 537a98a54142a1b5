import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles, radii } from '../theme';
import ListRow from './ListRow';

const THUMB_TRAVEL = 20;

/** The whole row is the switch, because the system's own control is too small for a gloved hand. */
const SwitchRow = ({ value, onValueChange, ...rowProps }) => {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
};

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  trackOn: { backgroundColor: colors.success },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
  },
}));

export default SwitchRow;
