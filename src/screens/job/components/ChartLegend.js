import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import Text from '../../../components/Text';
import { spacing, useColors } from '../../../theme';
import { formatAmps } from '../../../utils/formatNumbers';
import { formatWeekdayTime } from '../../../utils/formatTime';

const SAMPLE_WIDTH = 17;

export const LevelLine = ({ y, width, color }) => {
  const colors = useColors();

  return (
    <Line
      x2={width}
      y1={y}
      y2={y}
      stroke={colors[color]}
      strokeWidth={1.25}
      strokeDasharray="3 4"
    />
  );
};

const LegendItem = ({ label, color }) => (
  <View style={styles.item}>
    <Svg width={SAMPLE_WIDTH} height={4}>
      <LevelLine y={2} width={SAMPLE_WIDTH} color={color} />
    </Svg>
    <Text variant="caption" color={color}>
      {label}
    </Text>
  </View>
);

/** Sits above the plot, where neither the trace nor a finger can cover it. */
const ChartLegend = ({ peakAmps, selectedReading }) => {
  if (selectedReading) {
    return (
      <Text variant="captionStrong" isTabular style={styles.selection}>
        {`${formatAmps(selectedReading.amps)} on ${formatWeekdayTime(selectedReading.t)}`}
      </Text>
    );
  }
  return (
    <View style={styles.row}>
      <LegendItem label="Baseline" color="textMuted" />
      <LegendItem label="Current" color="accent" />
      <Text
        variant="caption"
        color="textMuted"
        style={styles.peak}
      >{`Peak ${formatAmps(peakAmps)}`}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  peak: { marginLeft: 'auto' },
  selection: { textAlign: 'center' },
});

export default ChartLegend;
