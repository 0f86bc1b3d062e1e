import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, MIN_TOUCH_TARGET, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

export interface TextButtonProps {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  size?: 'regular' | 'small';
  icon?: IconSource;
  hasChevron?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A button without a face, for links and secondary actions. */
export function TextButton({
  label,
  color = 'primary',
  size = 'regular',
  icon,
  hasChevron = false,
  isDisabled = false,
  style,
  ...pressableProps
}: TextButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      {...pressableProps}
      accessibilityRole="button"
      disabled={isDisabled}
      style={({ pressed }) => [styles.button, (pressed || isDisabled) && styles.dimmed, style]}
    >
      {icon && <Icon icon={icon} size={18} color={colors[color]} />}
      <AppText
        variant={size === 'small' ? 'captionBold' : 'bodyBold'}
        color={color}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasChevron && <Icon icon="chevron-forward" size={16} color={colors[color]} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
  },
  label: { flexShrink: 1 },
  dimmed: { opacity: 0.5 },
});
