import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../theme';

const RISE_DISTANCE = 12;

export interface EnterViewProps extends ViewProps {
  /** Position in a staggered sequence: each index starts 40 ms later. */
  index?: number;
}

/** Fades and rises into place when mounted. With reduced motion it only fades. */
export function EnterView({ index = 0, style, ...viewProps }: EnterViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    const fadeIn = withTiming(1, {
      duration: isMotionReduced ? durations.crossFade : durations.enter,
      easing: Easing.out(Easing.cubic),
      reduceMotion: ReduceMotion.Never,
    });
    progress.set(isMotionReduced ? fadeIn : withDelay(index * durations.enterStagger, fadeIn));
  }, [index, isMotionReduced, progress]);

  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: isMotionReduced ? 0 : (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View {...viewProps} style={[style, enterStyle]} />;
}
