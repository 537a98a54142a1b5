import { View } from 'react-native';
import { makeStyles, radii, spacing } from '../theme';
import Text from './Text';

/** A segmented progress bar for the header. */
const StepProgress = ({ labels, currentIndex }) => {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${currentIndex + 1} of ${labels.length}: ${labels[currentIndex]}`}
      style={styles.row}
    >
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View
            style={[styles.bar, index <= currentIndex && styles.reachedBar]}
          />
          <Text
            variant={index === currentIndex ? 'captionStrong' : 'caption'}
            color={index <= currentIndex ? 'onHeader' : 'onHeaderMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.card,
  },
  step: { flexGrow: 1, gap: spacing.xs },
  bar: {
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.headerTrack,
  },
  reachedBar: { backgroundColor: colors.onHeader },
}));

export default StepProgress;
