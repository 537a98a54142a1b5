import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_CHROME_FONT_SCALE, spacing } from '../../../theme';
import { formatCount, formatInteger } from '../../../utils/formatNumbers';
import { formatMinutesAndSeconds } from '../../../utils/formatTime';
import MetricTile from './MetricTile';

function formatFigure(value, formatValue) {
  return value === null ? null : formatValue(value);
}

const formatPercent = rate => formatInteger(rate * 100);
const formatMinutes = seconds => formatInteger(seconds / 60);

const PulseFigures = ({ pulse }) => {
  const { fontScale } = useWindowDimensions();
  const rowStyle = [
    styles.pair,
    fontScale <= MAX_CHROME_FONT_SCALE && styles.sideBySide,
  ];
  const {
    acceptedCount,
    declinedCount,
    expiredCount,
    arrivedCount,
    completedCount,
  } = pulse;

  return (
    <>
      <View style={rowStyle}>
        <MetricTile
          label="Median accept time"
          value={formatFigure(
            pulse.medianAcceptSeconds,
            formatMinutesAndSeconds,
          )}
          unit="min"
          detail={formatCount(acceptedCount, 'accepted job')}
        />
        <MetricTile
          label="Median arrival time"
          value={formatFigure(pulse.medianArrivalSeconds, formatMinutes)}
          unit="min"
          detail={formatCount(arrivedCount, 'arrival')}
        />
      </View>
      <View style={rowStyle}>
        <MetricTile
          label="Acceptance rate"
          value={formatFigure(pulse.acceptanceRate, formatPercent)}
          unit="%"
          rate={pulse.acceptanceRate}
          detail={`${acceptedCount} of ${formatCount(acceptedCount + declinedCount + expiredCount, 'offer')}`}
        />
        <MetricTile
          label="Completion rate"
          value={formatFigure(pulse.completionRate, formatPercent)}
          unit="%"
          rate={pulse.completionRate}
          detail={`${completedCount} of ${acceptedCount} accepted`}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
});

export default PulseFigures;
