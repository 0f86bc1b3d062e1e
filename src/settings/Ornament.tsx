import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing, useTheme } from '../theme';

/** A stepped rule that closes a page. */
export function Ornament(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={120} height={12} viewBox="0 0 120 12" style={styles.ornament} aria-hidden>
      <Path d="M0 11h46V6h8V1h12v5h8v5h46" fill="none" stroke={colors.border} strokeWidth={1.5} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ornament: { alignSelf: 'center', marginTop: spacing.xl, marginBottom: spacing.sm },
});
