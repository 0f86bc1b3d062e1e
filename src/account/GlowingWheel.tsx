import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../components';
import { selectSolvedDayIndexes } from '../progress/selectors';
import { useAppSelector } from '../state/hooks';
import { createThemedStyles, useTheme } from '../theme';
import { WheelGraphic } from '../wheel/WheelGraphic';

const BADGE_SIZE = 46;
/** Puts the badge's centre on the rim, as a fraction of the wheel's size from its corner. */
const BADGE_INSET_RATIO = 0.13;

interface GlowingWheelProps {
  size: number;
  hasCloudBadge?: boolean;
}

/** The player's wheel as an illustration. */
export function GlowingWheel({ size, hasCloudBadge = false }: GlowingWheelProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const solvedDayIndexes = useAppSelector(selectSolvedDayIndexes);
  const glowColor = scheme === 'dark' ? `${colors.primary}33` : colors.surface;
  // A wide glow would be cut off where the badged wheel meets the top bar.
  const glowShadow = `0 0 ${hasCloudBadge ? '14px 2px' : '44px 14px'} ${glowColor}`;
  const badgeInset = size * BADGE_INSET_RATIO - BADGE_SIZE / 2;
  return (
    <View style={[styles.wheel, { width: size, height: size }]} aria-hidden>
      <View style={[styles.glow, { borderRadius: size / 2, boxShadow: glowShadow }]} />
      <View>
        <WheelGraphic size={size} solvedDayIndexes={solvedDayIndexes} />
      </View>
      {hasCloudBadge && (
        <View style={[styles.badge, { right: badgeInset, bottom: Math.max(0, badgeInset) }]}>
          <Icon icon="cloud-outline" size={24} color={colors.onPrimary} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wheel: { alignSelf: 'center' },
  glow: { position: 'absolute', inset: '4%' },
  badge: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
