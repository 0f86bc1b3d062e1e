import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, Pressable, View } from 'react-native';

import { type ColorName, createThemedStyles, spacing, useIsTextLarge, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { RichText, stripMarkup } from './RichText';

export interface ListRowProps extends AccessibilityProps {
  /** `title` and `subtitle` may contain `**bold**` spans. */
  title: string;
  subtitle?: string;
  /** Muted text at the end of the row. */
  value?: string;
  icon?: IconSource;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** A control at the end of the row. */
  trailing?: ReactNode;
  /** Colour of the title and the icon. */
  color?: ColorName;
  /** Defaults to true on a pressable row without `trailing`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Makes the row a button, labelled by its texts unless `accessibilityLabel` is given. */
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color,
  onPress,
  hasChevron = onPress !== undefined && trailing === undefined,
  isDisabled = false,
  ...rowProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  // With large text the icon gives its width to the words, and the value goes below them.
  const isTextLarge = useIsTextLarge();
  const leadingElement =
    leading ?? (icon && <Icon icon={icon} size={22} color={colors[color ?? 'textMuted']} />);
  const content = (
    <>
      {!isTextLarge && leadingElement}
      <View style={styles.texts}>
        <RichText color={color}>{title}</RichText>
        {subtitle !== undefined && (
          <RichText variant="caption" color="textMuted" maxFontSizeMultiplier={1.7}>
            {subtitle}
          </RichText>
        )}
        {isTextLarge && value !== undefined && <AppText color="textMuted">{value}</AppText>}
      </View>
      {!isTextLarge && value !== undefined && (
        <AppText color="textMuted" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon icon="chevron-forward" size={18} color={colors.textMuted} />}
    </>
  );

  if (!onPress) {
    return (
      <View {...rowProps} style={[styles.row, isDisabled && styles.disabled]}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={stripMarkup([title, subtitle, value].filter(Boolean).join(', '))}
      {...rowProps}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  pressed: { backgroundColor: colors.surfaceRaised },
  disabled: { opacity: 0.45 },
}));
