import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { goldRamp, type Palette, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { PressableBase } from './PressableBase';

const MAX_FONT_SCALE = 1.4;

export type ButtonVariant = 'primary' | 'secondary' | 'gold' | 'danger';

export interface ButtonProps {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
  /** A second, smaller line. */
  caption?: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconSource;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface ButtonColors {
  face: string;
  base: string;
  content: string;
  border?: string;
}

function getButtonColors(variant: ButtonVariant, colors: Palette): ButtonColors {
  switch (variant) {
    case 'primary':
      return { face: colors.primary, base: colors.primaryBase, content: colors.onPrimary };
    case 'secondary':
      return {
        face: colors.surfaceRaised,
        base: colors.base,
        content: colors.text,
        border: colors.border,
      };
    case 'gold':
      return {
        face: goldRamp.main,
        base: goldRamp.base,
        content: goldRamp.onGold,
        border: goldRamp.light,
      };
    case 'danger':
      return { face: colors.error, base: colors.errorBase, content: colors.onPrimary };
  }
}

export function Button({
  label,
  caption,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  onPress,
  ...baseProps
}: ButtonProps): ReactElement {
  const { face, base, content, border } = getButtonColors(variant, useTheme().colors);
  const isSmall = size === 'small';
  return (
    <PressableBase
      {...baseProps}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      aria-busy={isLoading}
      faceColor={face}
      baseColor={base}
      borderColor={border}
      faceStyle={[styles.face, isSmall ? styles.small : styles.regular]}
    >
      {isLoading && <ActivityIndicator color={content} />}
      {!isLoading && icon && <Icon icon={icon} size={isSmall ? 18 : 22} color={content} />}
      <View style={styles.labels}>
        <AppText
          variant={isSmall ? 'bodyBold' : 'button'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          align="center"
          style={{ color: content }}
        >
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText
            variant={isSmall ? 'small' : 'caption'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            align="center"
            style={{ color: content }}
          >
            {caption}
          </AppText>
        )}
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  regular: { minHeight: 52, paddingHorizontal: spacing.md },
  small: { minHeight: 40, paddingHorizontal: spacing.md },
  labels: { flexShrink: 1 },
});
