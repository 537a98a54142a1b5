import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: 200 };

/** Pinch or double-tap to zoom, and drag to move. */
const ZoomableImage = ({ uri, label }) => {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const moveBy = (changeX, changeY) => {
    'worklet';
    const overflowRatio = (scale.value - 1) / 2;
    offsetX.value = clamp(
      offsetX.value + changeX,
      -width * overflowRatio,
      width * overflowRatio,
    );
    offsetY.value = clamp(
      offsetY.value + changeY,
      -height * overflowRatio,
      height * overflowRatio,
    );
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(event => {
      scale.value = clamp(scale.value * event.scaleChange, 1, MAX_SCALE);
      moveBy(0, 0);
    }),
    Gesture.Pan().onChange(event => moveBy(event.changeX, event.changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.value = withTiming(
          scale.value > 1 ? 1 : DOUBLE_TAP_SCALE,
          TIMING,
        );
        offsetX.value = withTiming(0, TIMING);
        offsetY.value = withTiming(0, TIMING);
      }),
  );

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value },
      { translateY: offsetY.value },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={[styles.fill, transformStyle]}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default ZoomableImage;
