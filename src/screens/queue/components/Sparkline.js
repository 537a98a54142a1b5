import { memo } from 'react';
import Svg from 'react-native-svg';
import SignaturePlot, {
  createPlotScales,
} from '../../../components/SignaturePlot';
import { getSparklinePoints } from '../../../domain/signature';

const HEIGHT = 40;

const Sparkline = ({ signatureEvent, width }) => {
  const points = getSparklinePoints(signatureEvent);
  if (points.length === 0) {
    return null;
  }
  const scales = createPlotScales({
    points,
    signatureEvent,
    width,
    height: HEIGHT,
  });

  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <SignaturePlot
        points={points}
        signatureEvent={signatureEvent}
        scales={scales}
        strokeWidth={1.4}
      />
    </Svg>
  );
};

export default memo(Sparkline);
