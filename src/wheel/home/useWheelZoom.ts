import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { durations } from '../../theme';
import { getTrecenaCentreAngle, WHEEL_UNITS } from '../graphic/geometry';
import { getHeaderScale, HEADER_TOP_RADIUS } from '../trecena/headerViewport';

/** The Trecena screen starts to fade in halfway through the zoom. */
const NAVIGATION_DELAY_MS = durations.wheelZoom / 2;
const ZOOM_TIMING = { duration: durations.wheelZoom, easing: Easing.out(Easing.cubic) };

interface WheelZoom {
  zoomStyle: AnimatedStyle<ViewStyle>;
  /** Fades out whatever the enlarged wheel would pass behind. */
  fadeStyle: AnimatedStyle<ViewStyle>;
  openTrecena: (trecena: number) => void;
}

/** Turns and enlarges the wheel until it matches the Trecena header, and reverses that on return. */
export function useWheelZoom(wheelSize: number, wheelCentreY: number): WheelZoom {
  const navigation = useAppNavigation();
  const isMotionReduced = useReducedMotion();
  const headerScale = getHeaderScale(useWindowDimensions().height);
  const headerCentreY = useSafeAreaInsets().top + HEADER_TOP_RADIUS * headerScale;
  const [targetTrecena, setTargetTrecena] = useState<number>();
  const progress = useSharedValue(0);
  const rotation = useSharedValue(0);

  useEffect(() => {
    if (targetTrecena === undefined) return undefined;
    const angle = getTrecenaCentreAngle(targetTrecena);
    rotation.set(angle > 180 ? 360 - angle : -angle);
    progress.set(withTiming(1, ZOOM_TIMING));
    const timer = setTimeout(
      () => navigation.navigate('Trecena', { trecena: targetTrecena }),
      NAVIGATION_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation, progress, rotation, targetTrecena]);

  useFocusEffect(
    useCallback(() => {
      progress.set(withTiming(0, ZOOM_TIMING));
      return () => setTargetTrecena(undefined);
    }, [progress]),
  );

  const zoomScale = (headerScale * WHEEL_UNITS) / wheelSize;
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: progress.get() * (headerCentreY - wheelCentreY) },
      { rotate: `${progress.get() * rotation.get()}deg` },
      { scale: 1 + progress.get() * (zoomScale - 1) },
    ],
  }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - 2 * progress.get()) }));

  const openTrecena = (trecena: number): void => {
    if (isMotionReduced) navigation.navigate('Trecena', { trecena });
    else setTargetTrecena((current) => current ?? trecena);
  };
  return { zoomStyle, fadeStyle, openTrecena };
}
