import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsWide } from '../theme';

/** Lays out each child as a column of equal width on a tablet, and stacks them elsewhere. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  return (
    <View style={isWide && styles.row} testID="columns">
      {Children.map(children, (child) => (
        <View style={isWide && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});
