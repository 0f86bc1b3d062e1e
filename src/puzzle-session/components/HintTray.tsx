import { memo, type ReactElement } from 'react';
import { Pressable, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '../../components';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '../../theme';
import type { HintLevel } from '../session';
import type { HintOffer } from '../useHintOffers';
import { HintPrice } from './HintPrice';

interface HintTrayProps {
  offers: readonly HintOffer[];
  onRequest(level: HintLevel): void;
  /** Called when the three labels do not fit on one row. */
  onOverflow(): void;
}

export const HintTray = memo(function HintTray({
  offers,
  onRequest,
  onOverflow,
}: HintTrayProps): ReactElement {
  const styles = useStyles();

  function detectWrapping({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height >= 2 * MIN_TOUCH_TARGET) onOverflow();
  }

  return (
    <View style={styles.tray} onLayout={detectWrapping} testID="hint-tray">
      {offers.map(({ level, label, accessibilityLabel, price }, index) => (
        <Pressable
          key={level}
          accessibilityRole="button"
          accessibilityLabel={accessibilityLabel}
          onPress={() => onRequest(level)}
          style={({ pressed }) => [styles.offer, pressed && styles.pressed]}
          testID={`hint-${level}`}
        >
          {index > 0 && <View style={styles.divider} />}
          <AppText maxFontSizeMultiplier={1.3} style={styles.label}>
            {label}
          </AppText>
          <HintPrice price={price} />
        </Pressable>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tray: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  offer: {
    flexGrow: 1,
    height: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.xs + 1,
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  label: { fontSize: 15 },
  divider: {
    position: 'absolute',
    left: 0,
    top: 10,
    bottom: 10,
    width: 1,
    backgroundColor: colors.border,
  },
}));
