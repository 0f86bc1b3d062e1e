import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createRange } from '../../engine/arrays';
import { durations, goldRamp } from '../../theme';
import { getCenter, type BoardLayout, type Frame } from '../geometry';
import { getFrameStyle } from './frameStyle';

const BAND_COUNT = 10;
const PEAK_OPACITY = 0.8;
/** Low enough to keep the solved board readable. */
const RESTING_OPACITY = 0.3;

interface GildingBandProps {
  readonly frames: readonly Frame[];
  readonly scale: number;
  readonly band: number;
}

function GildingBand({ frames, scale, band }: GildingBandProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  useEffect(() => {
    const fade = { duration: durations.crossFade, reduceMotion: ReduceMotion.Never };
    const settle = withTiming(RESTING_OPACITY, fade);
    opacity.set(
      isMotionReduced
        ? settle
        : withDelay(
            band * durations.gildStagger,
            withSequence(withTiming(PEAK_OPACITY, fade), settle),
          ),
    );
  }, [opacity, band, isMotionReduced]);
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
          band={band}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  gold: { backgroundColor: goldRamp.main, borderColor: goldRamp.light, borderWidth: 1.5 },
});
