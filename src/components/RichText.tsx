import type { ReactElement } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';

import { type ColorName, fontFamilies, useTheme } from '../theme';
import { AppText, type AppTextProps, textStyles } from './AppText';

const BOLD_MARKER = '**';

export interface RichTextProps extends Omit<AppTextProps, 'children'> {
  /** A string in which `**` pairs mark bold spans. */
  children: string;
  boldColor?: ColorName;
  boldStyle?: StyleProp<TextStyle>;
}

/** Removes the bold markers, for use in an accessibility label. */
export function stripMarkup(text: string): string {
  return text.replaceAll(BOLD_MARKER, '');
}

export function RichText({
  children,
  boldColor,
  boldStyle,
  variant = 'body',
  ...textProps
}: RichTextProps): ReactElement {
  const { colors } = useTheme();
  const isSans = textStyles[variant].fontFamily.startsWith('AlegreyaSans');
  const spanStyle = [
    { fontFamily: isSans ? fontFamilies.sansBold : fontFamilies.serifBold },
    boldColor && { color: colors[boldColor] },
    boldStyle,
  ];
  return (
    <AppText variant={variant} {...textProps}>
      {children.split(BOLD_MARKER).map((span, index) =>
        index % 2 === 0 ? (
          span
        ) : (
          <Text key={index} style={spanStyle}>
            {span}
          </Text>
        ),
      )}
    </AppText>
  );
}
