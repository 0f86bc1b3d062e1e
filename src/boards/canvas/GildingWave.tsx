import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { createRange } from '../../engine/arrays';
import { durations, goldRamp } from '../../theme';
import { getCenter, type BoardLayout, type Frame } from '../geometry';
import { getFrameStyle } from './frameStyle';

const BAND_COUNT = 10;
const GOLD_OPACITY = 0.62;

interface GildingBandProps {
  readonly frames: readonly Frame[];
  readonly scale: number;
  readonly delay: number;
}

function GildingBand({ frames, scale, delay }: GildingBandProps): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => {
    const fade = { duration: durations.crossFade, reduceMotion: ReduceMotion.Never };
    opacity.set(withDelay(delay, withTiming(GOLD_OPACITY, fade), ReduceMotion.Never));
  }, [opacity, delay]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      {frames.map((frame, index) => (
        <View key={index} style={[getFrameStyle(frame, scale), styles.gold]} />
      ))}
    </Animated.View>
  );
}

interface GildingWaveProps {
  readonly layout: BoardLayout;
  readonly frames: readonly Frame[];
  readonly scale: number;
}

/** Turns `frames` gold in diagonal bands; all at once with reduced motion. */
export function GildingWave({ layout, frames, scale }: GildingWaveProps): ReactElement {
  const stagger = useReducedMotion() ? 0 : durations.gildStagger;
  const getBand = (frame: Frame): number => {
    const { x, y } = getCenter(frame);
    return Math.floor(((x + y) / (layout.width + layout.height)) * BAND_COUNT);
  };
  return (
    <>
      {createRange(BAND_COUNT).map((band) => (
        <GildingBand
          key={band}
          frames={frames.filter((frame) => getBand(frame) === band)}
          scale={scale}
          delay={band * stagger}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  gold: { backgroundColor: goldRamp.main, borderColor: goldRamp.light, borderWidth: 1.5 },
});
