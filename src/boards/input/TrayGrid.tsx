import { memo, useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { createRange } from '../../engine/arrays';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing, useIsCompact } from '../../theme';
import { KeyRow } from './Key';
import { getNextRowCount } from './trayRows';

interface TrayGridProps {
  /** The number of tiles before any is placed. */
  readonly capacity: number;
  readonly slotsPerRow: number;
  /** `TrayTile` elements. */
  readonly tiles: readonly ReactElement[];
  /** `Key` elements, which take the last slots. */
  readonly toolKeys: readonly ReactElement[];
  /** Replaces the slots while they take more than one row. */
  readonly summary?: ReactElement;
}

/** Returns a style with which exactly `slotsPerRow` slots fit in a row, and share its width. */
export function getSlotStyle(slotsPerRow: number): ViewStyle {
  return { flexGrow: 1, flexBasis: `${Math.floor(1000 / (slotsPerRow + 1) + 1) / 10}%` };
}

const EmptySlot = memo(function EmptySlot({
  slotsPerRow,
}: Pick<TrayGridProps, 'slotsPerRow'>): ReactElement {
  const styles = useStyles();
  return <View testID="empty-tray-slot" style={[styles.emptySlot, getSlotStyle(slotsPerRow)]} />;
});

/**
 * The slots of a tray. On a compact screen it drops the rows that placed tiles have vacated. All
 * slots share one parent, so a tile that moves to another row is not remounted.
 */
export function TrayGrid({
  capacity,
  slotsPerRow,
  tiles,
  toolKeys,
  summary,
}: TrayGridProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const fullRowCount = Math.ceil((capacity + toolKeys.length) / slotsPerRow);
  const usedSlotCount = tiles.length + toolKeys.length;
  const [previousRowCount, setPreviousRowCount] = useState(fullRowCount);
  const rowCount = isCompact
    ? getNextRowCount(previousRowCount, { usedSlotCount, slotsPerRow })
    : fullRowCount;
  if (rowCount !== previousRowCount) setPreviousRowCount(rowCount);

  if (summary && rowCount > 1) return summary;
  return (
    <KeyRow>
      <View style={styles.grid}>
        {tiles}
        {createRange(rowCount * slotsPerRow - usedSlotCount).map((index) => (
          <EmptySlot key={index} slotsPerRow={slotsPerRow} />
        ))}
        {toolKeys.map((toolKey) => (
          <View key={toolKey.key} style={[styles.toolSlot, getSlotStyle(slotsPerRow)]}>
            {toolKey}
          </View>
        ))}
      </View>
    </KeyRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  toolSlot: { flexDirection: 'row' },
  emptySlot: {
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: `${colors.base}66`,
  },
}));
