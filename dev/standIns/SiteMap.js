import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const DEGREES_PER_POINT = 0.00002;
const LIGHT_PALETTE = {
  land: '#E9EDE4',
  park: '#D3E5C9',
  water: '#C3DAEF',
  road: '#FFFFFF',
};
const DARK_PALETTE = {
  land: '#1D2531',
  park: '#1D3026',
  water: '#16324D',
  road: '#35415A',
};

/** A drawn map with its pin at the center. With `onPinMove`, a tap moves the pin by its offset. */
const SiteMap = ({ lat, lng, isDark, pinColor, onPinMove, style }) => {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const [size, setSize] = useState({ width: 0, height: 0 });

  const movePin = ({ nativeEvent: { locationX, locationY } }) =>
    onPinMove({
      lat: lat - (locationY - size.height / 2) * DEGREES_PER_POINT,
      lng: lng + (locationX - size.width / 2) * DEGREES_PER_POINT,
    });

  return (
    <View
      testID="site-map"
      style={style}
      onLayout={event => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => Boolean(onPinMove)}
      onResponderRelease={movePin}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 220"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={360} height={220} fill={palette.land} />
        <Path d="M238 0h122v88l-114 6z" fill={palette.park} />
        <Path
          d="M0 142c40-22 62 28 130 32s60 46 60 46H0z"
          fill={palette.water}
        />
        <G fill="none" stroke={palette.road}>
          <Path d="M0 102l360 30M84 0l50 220M236 0l26 220" strokeWidth={7} />
          <Path
            d="M0 68l100 5M176 116l16 104M252 166l108-12M92 30l146 8"
            strokeWidth={4}
          />
        </G>
        <Path
          d="M180 116c-9-11-15-19-15-27a15 15 0 0 1 30 0c0 8-6 16-15 27z"
          fill={pinColor}
        />
        <Circle cx={180} cy={89} r={5.5} fill={palette.land} />
      </Svg>
    </View>
  );
};

export default SiteMap;
