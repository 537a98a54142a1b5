import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import SignaturePlot, {
  createPlotScales,
} from '../../../components/SignaturePlot';
import Text from '../../../components/Text';
import {
  CHART_WINDOW_MS,
  findNearestReading,
  getGaps,
  getPeakAmps,
  getSeriesPoints,
} from '../../../domain/signature';
import { spacing, useColors } from '../../../theme';
import { formatAmps, formatCount } from '../../../utils/formatNumbers';
import { formatTime, formatWeekdayTime } from '../../../utils/formatTime';
import ChartGap from './ChartGap';
import ChartLegend, { LevelLine } from './ChartLegend';

const HEIGHT = 120;
// The screen's margin, and the card's border and padding, on both sides.
const HORIZONTAL_INSET = 2 * (spacing.lg + 1 + spacing.card);

function describeChart({ baselineAmps, currentAmps }, points, gaps) {
  const gapText =
    gaps.length > 0 ? ` ${formatCount(gaps.length, 'gap')} with no data.` : '';
  const peakAmps = getPeakAmps(points);
  return `Chart of the last 24 hours. Baseline ${formatAmps(baselineAmps)}, current ${formatAmps(currentAmps)}, peak ${formatAmps(peakAmps)}.${gapText}`;
}

const TimeAxis = ({ detectedAt }) => {
  const endTime = Date.parse(detectedAt);
  const labels = [
    formatWeekdayTime(endTime - CHART_WINDOW_MS),
    formatTime(endTime - CHART_WINDOW_MS / 2),
    formatWeekdayTime(endTime),
  ];
  return (
    <View style={styles.axis}>
      {labels.map(label => (
        <Text
          key={label}
          variant="caption"
          color="textMuted"
          style={styles.axisLabel}
        >
          {label}
        </Text>
      ))}
    </View>
  );
};

/** The 24-hour chart. Touching it shows the reading under the finger. */
const SignatureChart = ({ signatureEvent }) => {
  const colors = useColors();
  const width = useWindowDimensions().width - HORIZONTAL_INSET;
  const [selectedReading, setSelectedReading] = useState(null);
  const points = useMemo(
    () => getSeriesPoints(signatureEvent),
    [signatureEvent],
  );
  const gaps = getGaps(points);
  const scales = createPlotScales({
    points,
    signatureEvent,
    width,
    height: HEIGHT,
  });
  const { getX, getY } = scales;
  const { baselineAmps, currentAmps } = signatureEvent;
  const selectedX = selectedReading && getX(selectedReading.position);

  const selectReading = event =>
    setSelectedReading(
      findNearestReading(points, event.nativeEvent.locationX / width),
    );
  const clearSelection = () => setSelectedReading(null);

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(signatureEvent, points, gaps)}
    >
      <ChartLegend
        peakAmps={getPeakAmps(points)}
        selectedReading={selectedReading}
      />
      <View
        style={styles.touchArea}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectReading}
        onResponderMove={selectReading}
        onResponderRelease={clearSelection}
        onResponderTerminate={clearSelection}
      >
        <Svg width={width} height={HEIGHT}>
          <SignaturePlot
            points={points}
            signatureEvent={signatureEvent}
            scales={scales}
            strokeWidth={1.8}
          >
            {gaps.map(({ start, end }) => (
              <ChartGap
                key={start}
                startX={getX(start)}
                endX={getX(end)}
                height={getY(0)}
              />
            ))}
            <LevelLine
              y={getY(baselineAmps)}
              width={getX(1)}
              color="textMuted"
            />
            <LevelLine y={getY(currentAmps)} width={getX(1)} color="accent" />
          </SignaturePlot>
          {selectedReading && (
            <>
              <Line
                x1={selectedX}
                x2={selectedX}
                y2={getY(0)}
                stroke={colors.text}
              />
              <Circle
                cx={selectedX}
                cy={getY(selectedReading.amps)}
                r={4}
                fill={colors.text}
              />
            </>
          )}
        </Svg>
      </View>
      <TimeAxis detectedAt={signatureEvent.detectedAt} />
    </View>
  );
};

const styles = StyleSheet.create({
  // Makes locationX relative to this view instead of the SVG element under the finger.
  touchArea: { pointerEvents: 'box-only', marginVertical: spacing.xs },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  axisLabel: { flexShrink: 1 },
});

export default SignatureChart;
