import { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { typography, useColors } from '../../../theme';

const MIN_LABELLED_GAP_WIDTH = 52;

/** SVG text with an outline in the card's color, which keeps it legible over the trace. */
export const ChartLabel = ({
  color,
  variant = 'caption',
  children,
  ...position
}) => {
  const colors = useColors();
  const textProps = {
    ...position,
    fontFamily: typography[variant].fontFamily,
    fontSize: 13,
  };

  return (
    <G>
      <SvgText
        {...textProps}
        stroke={colors.card}
        strokeWidth={4}
        strokeLinejoin="round"
      >
        {children}
      </SvgText>
      <SvgText {...textProps} fill={colors[color]}>
        {children}
      </SvgText>
    </G>
  );
};

export const LevelLine = ({ y, width, color }) => (
  <Line
    x2={width}
    y1={y}
    y2={y}
    stroke={useColors()[color]}
    strokeDasharray="3 4"
  />
);

/** Shades a period with no readings, so that it is not taken for zero draw. */
export const GapBand = ({ startX, endX, height }) => (
  <G>
    <Rect
      x={startX}
      width={endX - startX}
      height={height}
      fill={useColors().neutralTint}
    />
    {endX - startX >= MIN_LABELLED_GAP_WIDTH && (
      <ChartLabel
        x={(startX + endX) / 2}
        y={height / 2}
        textAnchor="middle"
        color="textMuted"
      >
        No data
      </ChartLabel>
    )}
  </G>
);
