import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { boardColors, radii } from '../../theme';

export interface TraySummaryItem {
  readonly label: string;
  readonly face: ReactNode;
}

/** The unplaced tiles, small and read-only, while an explanation needs the tray's height. */
export function TraySummary({
  items,
}: {
  readonly items: readonly TraySummaryItem[];
}): ReactElement {
  return (
    <View
      accessible
      testID="tray-summary"
      accessibilityLabel={items.map(({ label }) => label).join(', ')}
      style={styles.summary}
    >
      {items.map(({ face }, index) => (
        <View key={index} style={styles.tile}>
          {face}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
  tile: {
    borderRadius: radii.sm - 4,
    borderWidth: 1,
    borderColor: boardColors.recess,
    backgroundColor: boardColors.tile,
  },
});
