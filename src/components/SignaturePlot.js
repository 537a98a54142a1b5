import { line } from 'd3-shape';
import { Circle, Path, Rect } from 'react-native-svg';
import { getPeakAmps } from '../domain/signature';
import { useColors } from '../theme';

const MARGIN = 5;

/** Returns functions from a point's `position` and `amps` to SVG coordinates. */
export function createPlotScales({ points, signatureEvent, width, height }) {
  // The fallback of 1 avoids a division by zero when every value is 0 A.
  const maxAmps =
    Math.max(
      getPeakAmps(points),
      signatureEvent.baselineAmps,
      signatureEvent.currentAmps,
    ) || 1;
  return {
    getX: position => 1 + position * (width - 1 - MARGIN),
    getY: amps => height - MARGIN - (amps / maxAmps) * (height - 2 * MARGIN),
  };
}

/** SVG content: the band between baseline and current, `children`, the trace and its last reading. */
const SignaturePlot = ({
  points,
  signatureEvent,
  scales: { getX, getY },
  strokeWidth,
  children,
}) => {
  const colors = useColors();
  const baselineY = getY(signatureEvent.baselineAmps);
  const currentY = getY(signatureEvent.currentAmps);
  const lastReading = points.findLast(point => point.amps !== null);
  const buildPath = line()
    .defined(point => point.amps !== null)
    .x(point => getX(point.position))
    .y(point => getY(point.amps))
    .digits(1);

  return (
    <>
      <Rect
        y={Math.min(baselineY, currentY)}
        width={getX(1)}
        height={Math.abs(baselineY - currentY)}
        fill={colors.accentTint}
      />
      {children}
      <Path
        testID="signature-trace"
        d={buildPath(points)}
        fill="none"
        stroke={colors.primary}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={getX(lastReading.position)}
        cy={getY(lastReading.amps)}
        r={strokeWidth + 2}
        fill={colors.accent}
      />
    </>
  );
};

export default SignaturePlot;
