import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, useScreenMargin } from '../theme';

/** Returns the width of a `Screen`'s content between its default margins. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * useScreenMargin();
}
