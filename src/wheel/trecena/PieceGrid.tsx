import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EnterView } from '../../components';
import { createThemedStyles, radii, spacing, useIsNarrow } from '../../theme';
import { getTrecenaDayIndexes } from '../wheelLayout';
import { PieceTile } from './PieceTile';

const MAX_GRID_WIDTH = 720;
/** From this system font scale on, a name no longer fits half of a phone's width. */
const SINGLE_COLUMN_FONT_SCALE = 1.25;

interface PieceGridProps {
  trecena: number;
  bottomInset: number;
}

/** The 13 pieces in two columns, the last one spanning both; one column where space is short. */
export function PieceGrid({ trecena, bottomInset }: PieceGridProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columnCount = useIsNarrow() || fontScale >= SINGLE_COLUMN_FONT_SCALE ? 1 : 2;
  const dayIndexes = getTrecenaDayIndexes(trecena);
  const rows = Array.from({ length: Math.ceil(dayIndexes.length / columnCount) }, (_, rowIndex) =>
    dayIndexes.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
      {rows.map((row, rowIndex) => (
        <EnterView key={rowIndex} index={rowIndex} style={styles.row}>
          {row.map((dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              <PieceTile dayIndex={dayIndex} />
            </View>
          ))}
        </EnterView>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
  row: {
    width: '100%',
    maxWidth: MAX_GRID_WIDTH,
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  cell: { flex: 1 },
}));
