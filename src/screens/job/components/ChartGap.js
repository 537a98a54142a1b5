import { G, Rect, Text as SvgText } from 'react-native-svg';
import { typography, useColors } from '../../../theme';

const MIN_LABELLED_WIDTH = 52;

/** Shades a period with no readings, so that it is not taken for zero draw. */
const ChartGap = ({ startX, endX, height }) => {
  const colors = useColors();
  const { fontFamily, fontSize } = typography.caption;

  return (
    <G>
      <Rect
        x={startX}
        width={endX - startX}
        height={height}
        fill={colors.neutralTint}
      />
      {endX - startX >= MIN_LABELLED_WIDTH && (
        <SvgText
          x={(startX + endX) / 2}
          y={height / 2}
          textAnchor="middle"
          fontFamily={fontFamily}
          fontSize={fontSize}
          fill={colors.textMuted}
        >
          No data
        </SvgText>
      )}
    </G>
  );
};

export default ChartGap;
