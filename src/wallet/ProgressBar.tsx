import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';

/** A thin Ink-coloured bar. `fraction` is clamped to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(1, fraction) * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 3, borderRadius: 2, backgroundColor: colors.border },
  fill: { height: 3, borderRadius: 2, backgroundColor: colors.ink },
}));
