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
import { ChartLabel, GapBand, LevelLine } from './ChartAnnotations';

const HEIGHT = 136;
const LABEL_HEIGHT = 20;
const LABEL_GAP = 6;
// The screen's margin, and the card's border and padding, on both sides.
const HORIZONTAL_INSET = 2 * (spacing.lg + 1 + spacing.card);

function describeChart({ baselineAmps, currentAmps }, points, gaps) {
  const gapText =
    gaps.length > 0 ? ` ${formatCount(gaps.length, 'gap')} with no data.` : '';
  const peakAmps = getPeakAmps(points);
  return `Chart of the last 24 hours. Baseline ${formatAmps(baselineAmps)}, current ${formatAmps(currentAmps)}, peak ${formatAmps(peakAmps)}.${gapText}`;
}

/** Puts a level's label above its line, or below it when the other level's line is in the way. */
function getLabelY(y, otherY) {
  const isCrowded = otherY <= y && y - otherY < LABEL_HEIGHT;
  if (!isCrowded) {
    return y - LABEL_GAP;
  }
  const hasRoomBelow = y + LABEL_HEIGHT < HEIGHT;
  return (
    (hasRoomBelow ? y + LABEL_HEIGHT : otherY - LABEL_HEIGHT) - LABEL_GAP + 2
  );
}

const TimeAxis = ({ detectedAt, selectedReading }) => {
  const endTime = Date.parse(detectedAt);
  if (selectedReading) {
    return (
      <Text variant="captionStrong" isTabular style={styles.selection}>
        {`${formatAmps(selectedReading.amps)} on ${formatWeekdayTime(selectedReading.t)}`}
      </Text>
    );
  }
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
    topMargin: LABEL_HEIGHT,
  });
  const { getX, getY } = scales;
  const { baselineAmps, currentAmps } = signatureEvent;
  const baselineY = getY(baselineAmps);
  const currentY = getY(currentAmps);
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
              <GapBand
                key={start}
                startX={getX(start)}
                endX={getX(end)}
                height={getY(0)}
              />
            ))}
            <LevelLine y={baselineY} width={getX(1)} color="textMuted" />
            <LevelLine y={currentY} width={getX(1)} color="accent" />
          </SignaturePlot>
          <ChartLabel
            x={2}
            y={getLabelY(baselineY, currentY)}
            color="textMuted"
          >
            {`Baseline ${formatAmps(baselineAmps)}`}
          </ChartLabel>
          <ChartLabel
            x={2}
            y={
              currentY === baselineY
                ? currentY - LABEL_GAP
                : getLabelY(currentY, baselineY)
            }
            color="accent"
            variant="captionStrong"
          >
            {`Current ${formatAmps(currentAmps)}`}
          </ChartLabel>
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
      <TimeAxis
        detectedAt={signatureEvent.detectedAt}
        selectedReading={selectedReading}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // Makes locationX relative to this view instead of the SVG element under the finger.
  touchArea: { pointerEvents: 'box-only', marginBottom: 2 },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  axisLabel: { flexShrink: 1 },
  selection: { textAlign: 'center' },
});

export default SignatureChart;
