import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource, type PlateVariant, TypePlate } from '../../components';
import { type PieceState, selectPieceState } from '../../progress/selectors';
import { getPiece } from '../../puzzles/content';
import { useAppSelector } from '../../state/hooks';
import { type ColorName, createThemedStyles, radii, useTheme } from '../../theme';

const PLATE_VARIANTS: Record<PieceState, PlateVariant> = {
  solved: 'gold',
  inProgress: 'jade',
  open: 'outlined',
  locked: 'dim',
};

const BADGES: Partial<Record<PieceState, { icon: IconSource; color: ColorName }>> = {
  solved: { icon: 'checkmark-circle', color: 'goldText' },
  inProgress: { icon: 'contrast', color: 'primary' },
  locked: { icon: 'lock-closed', color: 'textMuted' },
};

interface PiecePlateProps {
  dayIndex: number;
  size: number;
  hasBadge?: boolean;
}

/** The icon of a piece's type in the colour of its state; the badge repeats the state as a mark. */
export function PiecePlate({ dayIndex, size, hasBadge = false }: PiecePlateProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const pieceState = useAppSelector((state) => selectPieceState(state, dayIndex));
  const badge = hasBadge ? BADGES[pieceState] : undefined;
  return (
    <View>
      <TypePlate
        typeId={getPiece(dayIndex).typeId}
        size={size}
        variant={PLATE_VARIANTS[pieceState]}
      />
      {badge && (
        <View style={styles.badge}>
          <Icon icon={badge.icon} size={14} color={colors[badge.color]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -4,
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
