import type { ReactElement } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';

import {
  type ColorName,
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useTheme,
} from '../theme';
import { Icon, type IconSource } from './Icon';
import { RichText, stripMarkup } from './RichText';

const PILL_HEIGHT = 30;

export interface ChipProps {
  /** May contain `**bold**` spans. It is also the accessibility label. */
  label: string;
  icon?: IconSource;
  iconColor?: ColorName;
  isSelected?: boolean;
  /** Makes the chip a button, inside a 44 pt high target. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Chip({
  label,
  icon,
  iconColor = 'textMuted',
  isSelected,
  onPress,
  style,
  testID,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {icon && <Icon icon={icon} size={17} color={colors[isSelected ? 'onPrimary' : iconColor]} />}
      <RichText
        variant="caption"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </RichText>
    </View>
  );

  if (!onPress) {
    return (
      <View style={style} testID={testID}>
        {pill}
      </View>
    );
  }
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={stripMarkup(label)}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, style]}
      testID={testID}
    >
      {pill}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Padding, not a minimum height, keeps the gap between rows when a label wraps or grows.
  target: { flexShrink: 1, paddingVertical: (MIN_TOUCH_TARGET - PILL_HEIGHT) / 2 },
  pressed: { opacity: 0.7 },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
