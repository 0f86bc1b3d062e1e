import type { ReactElement } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, createThemedStyles, MIN_TOUCH_TARGET, radii, useTheme } from '../theme';
import { Icon, type IconSource } from './Icon';
import { PressableBase } from './PressableBase';

export interface IconButtonProps {
  icon: IconSource;
  accessibilityLabel: string;
  onPress: () => void;
  /** `outlined` for top bars, `raised` for action rows, `plain` inside cards. */
  variant?: 'outlined' | 'raised' | 'plain';
  /** Diameter; at least 44. */
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  variant = 'outlined',
  size = MIN_TOUCH_TARGET,
  color = 'text',
  isDisabled = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const dimensions = { width: size, height: size };
  const content = <Icon icon={icon} size={Math.round(size / 2)} color={colors[color]} />;

  if (variant === 'raised') {
    return (
      <PressableBase
        {...pressableProps}
        isDisabled={isDisabled}
        radius={size / 2}
        borderColor={colors.border}
        faceStyle={dimensions}
        style={[{ width: size }, style]}
      >
        {content}
      </PressableBase>
    );
  }
  return (
    <Pressable
      {...pressableProps}
      accessibilityRole="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.button,
        dimensions,
        variant === 'outlined' && styles.outlined,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  pressed: { backgroundColor: colors.surfaceRaised, transform: [{ scale: 0.94 }] },
  disabled: { opacity: 0.45 },
}));
