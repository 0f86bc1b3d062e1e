import { useWindowDimensions } from 'react-native';

import { useScreenMargin } from '../theme';

/** Returns the width between the default margins of a `Screen` with this `maxWidth`. */
export function useContentWidth(maxWidth: number): number {
  return Math.min(useWindowDimensions().width, maxWidth) - 2 * useScreenMargin();
}
