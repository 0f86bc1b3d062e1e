import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { HapticEffect } from '../../services/haptics';
import { useHaptics } from '../../services/useHaptics';
import { durations } from '../../theme';

export interface HapticCue {
  timeMs: number;
  effect: HapticEffect;
}

/** One clock on the UI thread that drives any number of `TimelineView`s. */
export interface Timeline {
  elapsedMs: SharedValue<number>;
  durationMs: number;
  isMotionReduced: boolean;
  isFinished: boolean;
  /** Jumps to the end. */
  skip: () => void;
}

interface TimelineOptions {
  durationMs: number;
  cues: readonly HapticCue[];
  onFinish?: () => void;
}

/** Plays once from mount. Reduced motion compresses it to a cross-fade with only the last cue. */
export function useTimeline({ durationMs, cues, onFinish }: TimelineOptions): Timeline {
  const haptics = useHaptics();
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useSharedValue(0);
  const [isFinished, setIsFinished] = useState(false);
  const skip = useCallback(() => setIsFinished(true), []);

  const notifyFinish = useEffectEvent(() => onFinish?.());
  const scheduleCues = useEffectEvent(() => {
    const playedCues = isMotionReduced
      ? cues.slice(-1).map((cue) => ({ ...cue, timeMs: 0 }))
      : cues;
    return playedCues.map(({ timeMs, effect }) => setTimeout(() => haptics.play(effect), timeMs));
  });

  useEffect(() => {
    if (isFinished) {
      elapsedMs.set(durationMs);
      notifyFinish();
      return undefined;
    }
    const duration = isMotionReduced ? durations.crossFade : durationMs;
    elapsedMs.set(
      withTiming(durationMs, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    const timers = [...scheduleCues(), setTimeout(skip, duration)];
    return () => {
      timers.forEach(clearTimeout);
      cancelAnimation(elapsedMs);
    };
  }, [durationMs, elapsedMs, isFinished, isMotionReduced, skip]);

  return { elapsedMs, durationMs, isMotionReduced, isFinished, skip };
}
