import { View } from 'react-native';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { makeStyles, radii, spacing } from '../../../theme';

/** A null `value` shows a dash. `rate`, from 0 to 1, adds a bar. */
const MetricTile = ({ label, value, unit, rate, detail }) => {
  const styles = useStyles();

  return (
    <View accessible testID={label} style={styles.tile}>
      <Text variant="captionStrong" color="onHeaderMuted">
        {label}
      </Text>
      <Text variant="reading" color="onHeader" isTabular>
        {value ?? '—'}
        {value !== null && (
          <Text variant="section" color="onHeaderMuted">{` ${unit}`}</Text>
        )}
      </Text>
      {rate !== undefined && (
        <ProgressBar
          progress={rate ?? 0}
          color="onHeader"
          trackColor="headerTrack"
        />
      )}
      <Text variant="caption" color="onHeaderMuted">
        {detail}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.headerTile,
  },
}));

export default MetricTile;
