import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Timeline } from './useTimeline';

/** Omitted values are those of an untransformed, opaque view. */
export interface Keyframe {
  opacity?: number;
  scale?: number;
  translateX?: number;
  translateY?: number;
  /** Degrees clockwise. */
  rotation?: number;
}

interface TimelineViewProps extends ViewProps {
  timeline: Timeline;
  startMs: number;
  durationMs: number;
  from?: Keyframe;
  to?: Keyframe;
}

export const TRANSPARENT: Keyframe = { opacity: 0 };
const IDENTITY: Keyframe = {};

function interpolateValue(from: number, to: number, progress: number): number {
  'worklet';
  return from + (to - from) * progress;
}

/**
 * Eases out from the keyframe `from` to the keyframe `to` during one interval of `timeline`. With
 * reduced motion it has its final transform throughout, and its opacity follows the cross-fade.
 */
export function TimelineView({
  timeline,
  startMs,
  durationMs,
  from = IDENTITY,
  to = IDENTITY,
  style,
  ...viewProps
}: TimelineViewProps): ReactElement {
  const { elapsedMs, isMotionReduced, durationMs: totalMs } = timeline;
  const animatedStyle = useAnimatedStyle(() => {
    const linearProgress = Math.min(1, Math.max(0, (elapsedMs.get() - startMs) / durationMs));
    const progress = isMotionReduced ? 1 : 1 - (1 - linearProgress) ** 2;
    const fadeProgress = isMotionReduced ? elapsedMs.get() / totalMs : progress;
    return {
      opacity: interpolateValue(from.opacity ?? 1, to.opacity ?? 1, fadeProgress),
      transform: [
        { translateX: interpolateValue(from.translateX ?? 0, to.translateX ?? 0, progress) },
        { translateY: interpolateValue(from.translateY ?? 0, to.translateY ?? 0, progress) },
        { rotate: `${interpolateValue(from.rotation ?? 0, to.rotation ?? 0, progress)}deg` },
        { scale: interpolateValue(from.scale ?? 1, to.scale ?? 1, progress) },
      ],
    };
  });
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
