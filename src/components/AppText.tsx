import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, fontFamilies, fontSizes, useTheme } from '../theme';

const { sans, sansBold, serif, serifBold, serifItalic } = fontFamilies;

export const textStyles = StyleSheet.create({
  display: { fontFamily: serifBold, fontSize: fontSizes.display, lineHeight: 58 },
  headline: { fontFamily: serifBold, fontSize: fontSizes.xxl, lineHeight: 42 },
  title: { fontFamily: serifBold, fontSize: fontSizes.xl, lineHeight: 32 },
  heading: { fontFamily: serifBold, fontSize: fontSizes.lg, lineHeight: 25 },
  note: { fontFamily: serifItalic, fontSize: fontSizes.lg, lineHeight: 26 },
  prose: { fontFamily: serif, fontSize: fontSizes.md, lineHeight: 23 },
  proseLarge: { fontFamily: serif, fontSize: fontSizes.lg, lineHeight: 29 },
  button: { fontFamily: sansBold, fontSize: fontSizes.lg, lineHeight: 24 },
  bodyLarge: { fontFamily: sans, fontSize: fontSizes.lg, lineHeight: 26 },
  body: { fontFamily: sans, fontSize: fontSizes.md, lineHeight: 21 },
  bodyBold: { fontFamily: sansBold, fontSize: fontSizes.md, lineHeight: 21 },
  caption: { fontFamily: sans, fontSize: fontSizes.sm, lineHeight: 18 },
  captionBold: { fontFamily: sansBold, fontSize: fontSizes.sm, lineHeight: 18 },
  small: { fontFamily: sans, fontSize: fontSizes.xs, lineHeight: 16 },
  smallBold: { fontFamily: sansBold, fontSize: fontSizes.xs, lineHeight: 16 },
  overline: {
    fontFamily: sansBold,
    fontSize: fontSizes.xs,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof textStyles;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** A palette token. For any other colour, use `style`. */
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** Body text may double with the system font size; larger styles and capitals grow less, so words still fit. */
function getMaxFontScale({ fontSize = fontSizes.md, textTransform }: TextStyle): number {
  if (textTransform === 'uppercase') return 1.5;
  if (fontSize >= fontSizes.xxl) return 1.15;
  if (fontSize >= fontSizes.xl) return 1.3;
  return fontSize >= fontSizes.lg ? 1.6 : 2;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = textStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variantStyle)}
      {...textProps}
      style={[baseStyles.text, variantStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}

const baseStyles = StyleSheet.create({ text: { includeFontPadding: false } });
