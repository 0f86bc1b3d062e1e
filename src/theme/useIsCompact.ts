import { useWindowDimensions } from 'react-native';

import { spacing } from './tokens';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 700;
const MIN_SCALED_WIDTH = 270;
const WIDE_SCALED_WIDTH = 720;

/** True below 360 pt of width. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}

/** True below 360 pt of width or 700 pt of height. */
export function useIsCompact(): boolean {
  const { width, height } = useWindowDimensions();
  return width < NARROW_WIDTH || height < SHORT_HEIGHT;
}

/** True when the system font is too large for text to share a row with a value or a button. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}

/** True on a tablet, unless the system font is too large for text in several columns. */
export function useIsWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) >= WIDE_SCALED_WIDTH;
}

/** The horizontal margin of screen content. */
export function useScreenMargin(): number {
  return useIsCompact() ? spacing.md : spacing.lg;
}
