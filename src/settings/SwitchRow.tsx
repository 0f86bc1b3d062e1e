import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type IconSource } from '../components';
import { useHaptics } from '../services/useHaptics';
import { createThemedStyles, durations, radii } from '../theme';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon: IconSource;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID: string;
}

/** A list row that is one switch: the whole row is its touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const haptics = useHaptics();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.crossFade }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      accessibilityRole="switch"
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={() => {
        onChange(!isOn);
        haptics.play('selection');
      }}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textMuted,
    backgroundColor: colors.surfaceRaised,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
