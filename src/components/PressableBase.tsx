import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations, MIN_TOUCH_TARGET, radii, useTheme } from '../theme';

export interface PressableBaseProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPressIn' | 'onPressOut'
> {
  accessibilityLabel: string;
  children: ReactNode;
  /** Defaults to `surfaceRaised`. */
  faceColor?: string;
  /** Defaults to `base`. */
  baseColor?: string;
  /** Draws a 1 pt outline around the face. */
  borderColor?: string;
  radius?: number;
  /** Height of the visible base, which the face sinks by when pressed. */
  depth?: number;
  isDisabled?: boolean;
  /** Placement of the whole control: flex, margins, width. */
  style?: StyleProp<ViewStyle>;
  /** Size, padding and content layout of the face. */
  faceStyle?: StyleProp<ViewStyle>;
}

/** A raised face that sinks onto its base while it is pressed. */
export function PressableBase({
  children,
  faceColor,
  baseColor,
  borderColor,
  radius = radii.md,
  depth = 4,
  isDisabled = false,
  style,
  faceStyle,
  ...pressableProps
}: PressableBaseProps): ReactElement {
  const { colors } = useTheme();
  const pressProgress = useSharedValue(0);
  const sinkStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pressProgress.get() * depth }],
  }));
  const animatePress = (target: number, duration: number): void =>
    pressProgress.set(withTiming(target, { duration, easing: Easing.out(Easing.quad) }));

  return (
    <Pressable
      accessibilityRole="button"
      {...pressableProps}
      disabled={isDisabled}
      onPressIn={() => animatePress(1, durations.pressIn)}
      onPressOut={() => animatePress(0, durations.pressOut)}
      needsOffscreenAlphaCompositing={isDisabled}
      style={[styles.target, { paddingBottom: depth }, isDisabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.base,
          { top: depth, borderRadius: radius, backgroundColor: baseColor ?? colors.base },
        ]}
      />
      <Animated.View
        style={[
          styles.face,
          { borderRadius: radius, backgroundColor: faceColor ?? colors.surfaceRaised },
          borderColor !== undefined && { borderWidth: 1, borderColor },
          faceStyle,
          sinkStyle,
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET },
  base: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
