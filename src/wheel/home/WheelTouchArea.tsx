import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';

import { useHaptics } from '../../services/useHaptics';
import { palettes } from '../../theme';
import { findTrecenaAt, getTrecenaSector, WHEEL_UNITS } from '../graphic/geometry';
import { buildSectorPath, type Point } from '../graphic/polar';
import { createWholeViewport } from '../graphic/viewport';
import { ViewportSvg } from '../graphic/ViewportSvg';
import { TRECENAS } from '../wheelLayout';
import { TrecenaTarget } from './TrecenaTarget';

const SLIDE_DISTANCE = 8;
const MAX_TAP_DURATION_MS = 60_000;

interface WheelTouchAreaProps {
  size: number;
  /** Outlined while no sector is pressed. */
  selectedTrecena: number | undefined;
  /** A tap on a `TrecenaTarget` may report its trecena twice, so this must be idempotent. */
  onSelect: (trecena: number) => void;
  children: ReactNode;
}

/**
 * Pressing outlines a sector, sliding changes it and releasing selects it. Touches are resolved
 * from their coordinates, because `onPress` on SVG paths is unreliable on Android.
 */
export function WheelTouchArea({
  size,
  selectedTrecena,
  onSelect,
  children,
}: WheelTouchAreaProps): ReactElement {
  const haptics = useHaptics();
  const [pressedTrecena, setPressedTrecena] = useState<number>();

  useEffect(() => {
    if (pressedTrecena !== undefined) haptics.play('selection');
  }, [haptics, pressedTrecena]);

  const findTouchedTrecena = ({ x, y }: Point): number | undefined =>
    findTrecenaAt({ x: (x / size - 0.5) * WHEEL_UNITS, y: (y / size - 0.5) * WHEEL_UNITS });
  const trackTouch = (point: Point): void => setPressedTrecena(findTouchedTrecena(point));
  const releaseTouch = (point: Point, isSuccessful: boolean): void => {
    const trecena = findTouchedTrecena(point);
    if (isSuccessful && trecena !== undefined) onSelect(trecena);
  };

  const slide = Gesture.Pan()
    .withTestId('wheel-slide')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(SLIDE_DISTANCE)
    .onBegin(trackTouch)
    .onUpdate(trackTouch)
    .onEnd(releaseTouch)
    .onFinalize(() => setPressedTrecena(undefined));
  const tap = Gesture.Tap()
    .withTestId('wheel-tap')
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd(releaseTouch);
  const outlinedTrecena = pressedTrecena ?? selectedTrecena;

  return (
    <GestureDetector gesture={Gesture.Race(slide, tap)}>
      <View style={{ width: size, height: size }} collapsable={false} testID="wheel-touch-area">
        {children}
        {outlinedTrecena !== undefined && (
          <View style={styles.outline} aria-hidden>
            <ViewportSvg viewport={createWholeViewport(size)}>
              <Path
                d={buildSectorPath(getTrecenaSector(outlinedTrecena))}
                fill={palettes.dark.text}
                fillOpacity={0.14}
                stroke={palettes.dark.text}
                strokeWidth={1.8}
                strokeLinejoin="round"
              />
            </ViewportSvg>
          </View>
        )}
        {TRECENAS.map((trecena) => (
          <TrecenaTarget key={trecena} trecena={trecena} wheelSize={size} onPress={onSelect} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ outline: { position: 'absolute', pointerEvents: 'none' } });
