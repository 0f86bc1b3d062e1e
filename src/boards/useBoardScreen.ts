import { useWindowDimensions, type TextStyle } from 'react-native';

import { textStyles, type TextVariant } from '../components/AppText';

const SHORT_SCREEN_HEIGHT = 620;
const MIN_TABLET_SIDE = 700;
const TABLET_TEXT_SCALE = 1.4;

/** True where a board cannot fill the width above two rows of words and two rows of keys. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}

/** The factor by which word lists and reference tables grow, to match a tablet's large board. */
export function useReferenceScale(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIDE ? TABLET_TEXT_SCALE : 1;
}

export function getScaledTextStyle(variant: TextVariant, scale: number): TextStyle {
  const { fontSize, lineHeight } = textStyles[variant];
  return { fontSize: scale * fontSize, lineHeight: scale * lineHeight };
}
