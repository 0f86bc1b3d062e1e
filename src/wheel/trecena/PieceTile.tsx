import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectPieceState, selectSolvedDayIndexes } from '../../progress/selectors';
import { getPiece } from '../../puzzles/content';
import { useAppSelector } from '../../state/hooks';
import {
  createThemedStyles,
  fontSizes,
  MAX_CONTENT_WIDTH,
  radii,
  spacing,
  useIsNarrow,
  useIsTextLarge,
} from '../../theme';
import { getDayName } from '../dayNames';
import { usePieceName } from '../usePieceName';
import { PiecePlate } from './PiecePlate';

/** In two columns below this window width, the longest names need a smaller font. */
const REGULAR_NAME_MIN_WIDTH = 390;

/** One piece of a trecena. A keystone also shows its source pieces and, while locked, explains itself. */
export function PieceTile({ dayIndex }: { dayIndex: number }): ReactElement {
  const { t } = useTranslation('wheel');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  const isTablet = width > MAX_CONTENT_WIDTH;
  const isNameSmall = !useIsNarrow() && width < REGULAR_NAME_MIN_WIDTH;
  const isTextLarge = useIsTextLarge();
  const piece = getPiece(dayIndex);
  const name = usePieceName(piece);
  const pieceState = useAppSelector((state) => selectPieceState(state, dayIndex));
  const solvedDayIndexes = useAppSelector(selectSolvedDayIndexes);
  const missingCount = piece.dependsOn.filter(
    (source) => !solvedDayIndexes.includes(source),
  ).length;

  const dayName = getDayName(dayIndex);
  const subtitle =
    missingCount > 0 ? t('keystone.needs', { dayName, count: missingCount }) : dayName;
  const practiceLabel = piece.isPractice ? t('tile.practice') : undefined;
  const isLocked = pieceState === 'locked';
  const openPiece = (): void => {
    if (isLocked) navigation.navigate('Article', { articleId: 'keystones' });
    else navigation.navigate('Puzzle', { source: { kind: 'wheel', dayIndex } });
  };

  const sourcePlates = piece.isKeystone && (
    <View
      style={[styles.sources, !isTextLarge && styles.trailingSources]}
      testID="keystone-sources"
    >
      {piece.dependsOn.map((source) => (
        <PiecePlate key={source} dayIndex={source} size={isTablet ? 40 : 28} />
      ))}
    </View>
  );

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={[name, subtitle, practiceLabel, t(`tile.${pieceState}`)]
        .filter(Boolean)
        .join(', ')}
      disabled={isLocked && !piece.isKeystone}
      onPress={openPiece}
      style={({ pressed }) => [
        styles.tile,
        piece.isKeystone && styles.keystone,
        isTablet && styles.tablet,
        pieceState === 'inProgress' && styles.inProgress,
        pressed && styles.pressed,
      ]}
      testID={`piece-${dayIndex}`}
    >
      <PiecePlate dayIndex={dayIndex} size={isTablet ? 58 : 40} hasBadge />
      <View style={styles.texts}>
        <AppText
          variant={isTablet ? 'heading' : 'bodyBold'}
          style={[!isTablet && styles.name, isNameSmall && styles.smallName]}
        >
          {name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textMuted" style={styles.subtitle}>
            {subtitle}
          </AppText>
          {practiceLabel !== undefined && (
            <View style={styles.practice}>
              <AppText variant="smallBold">{practiceLabel}</AppText>
            </View>
          )}
        </View>
        {isTextLarge && sourcePlates}
      </View>
      {!isTextLarge && sourcePlates}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 1,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm - 1,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  keystone: { borderColor: colors.textMuted, paddingRight: spacing.sm },
  tablet: { gap: spacing.md, paddingLeft: spacing.md, paddingRight: spacing.md },
  inProgress: { borderColor: colors.primary },
  pressed: { backgroundColor: colors.surfaceRaised, transform: [{ scale: 0.98 }] },
  texts: { flex: 1 },
  name: { lineHeight: 19 },
  smallName: { fontSize: fontSizes.sm, lineHeight: 17 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs + 1,
  },
  subtitle: { flexShrink: 1 },
  practice: {
    paddingHorizontal: spacing.xs + 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingVertical: spacing.xs },
  trailingSources: { maxWidth: '40%', justifyContent: 'flex-end' },
}));
