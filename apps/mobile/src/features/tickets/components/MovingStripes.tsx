import { memo, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const STRIPE_WIDTH = 16;
const STRIPE_PERIOD = 44;
const PERIOD_DURATION_MS = 1100;

export const MovingStripes = memo(function MovingStripesLayer() {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const movementStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));

  useEffect(() => {
    offset.value = withRepeat(
      withTiming(STRIPE_PERIOD, {
        duration: PERIOD_DURATION_MS,
        easing: Easing.linear,
      }),
      -1,
    );
    return () => cancelAnimation(offset);
  }, [offset]);

  return (
    <Animated.View
      aria-hidden
      testID="security-stripes"
      style={[styles.layer, movementStyle]}
    >
      {Array.from(
        { length: Math.ceil(width / STRIPE_PERIOD) + 3 },
        (_stripe, index) => (
          <View key={index} style={styles.stripe} />
        ),
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -2 * STRIPE_PERIOD,
    flexDirection: 'row',
    alignItems: 'center',
    gap: STRIPE_PERIOD - STRIPE_WIDTH,
    pointerEvents: 'none',
  },
  // Android ignores `skewX`.
  stripe: {
    width: STRIPE_WIDTH,
    height: '200%',
    backgroundColor: 'rgba(255, 255, 255, 0.16)',
    transform: [{ rotate: '24deg' }],
  },
});
