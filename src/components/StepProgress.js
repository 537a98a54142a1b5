import { View } from 'react-native';
import { makeStyles, radii, spacing } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** A segmented progress bar for the header. With `onSelect`, its steps are tabs. */
const StepProgress = ({ labels, currentIndex, onSelect }) => {
  const styles = useStyles();
  const Step = onSelect ? Touchable : View;
  const getTabProps = index => ({
    role: 'tab',
    'aria-selected': index === currentIndex,
    hitSlop: { top: spacing.sm, bottom: spacing.card },
    onPress: () => onSelect(index),
  });

  return (
    <View
      accessible={!onSelect}
      role={onSelect ? 'tablist' : 'progressbar'}
      aria-label={`Step ${currentIndex + 1} of ${labels.length}: ${labels[currentIndex]}`}
      style={styles.row}
    >
      {labels.map((label, index) => (
        <Step
          key={label}
          style={styles.step}
          {...(onSelect && getTabProps(index))}
        >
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
        </Step>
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
  step: { flexGrow: 1, minWidth: '16%', gap: spacing.xs },
  bar: {
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.headerTrack,
  },
  reachedBar: { backgroundColor: colors.onHeader },
}));

export default StepProgress;
