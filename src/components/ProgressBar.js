import { StyleSheet, View } from 'react-native';
import { radii, useColors } from '../theme';

/** `progress` runs from 0 to 1. Text beside the bar states the value for screen readers. */
const ProgressBar = ({
  progress,
  color = 'primary',
  trackColor = 'border',
}) => {
  const colors = useColors();

  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View
        style={{ width: `${progress * 100}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});

export default ProgressBar;
