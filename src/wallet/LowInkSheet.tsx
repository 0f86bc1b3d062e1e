import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, RichText, Sheet, TextButton } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppSelector } from '../state/hooks';
import { spacing, useIsCompact, useIsTextLarge } from '../theme';
import { InkMeter } from './InkMeter';
import { InkwellIllustration } from './InkwellIllustration';
import { LowInkOffers } from './LowInkOffers';
import { selectInkBalance, type InkAction } from './prices';
import { RefillCountdown } from './RefillCountdown';

interface LowInkSheetProps {
  isVisible: boolean;
  /** What the player could not afford. */
  action: InkAction;
  requiredInk: number;
  onClose: () => void;
}

/** Offers waiting, a rewarded ad or the Shop. It changes to a confirmation once there is enough Ink. */
export function LowInkSheet({
  isVisible,
  action,
  requiredInk,
  onClose,
}: LowInkSheetProps): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  // With large text the sheet fills the window, so it drops its pictures to keep the offers in view.
  const isTextLarge = useIsTextLarge();
  const balance = useAppSelector(selectInkBalance);
  const isShopRequested = useRef(false);
  const hasEnoughInk = balance >= requiredInk;
  const closeButtonProps = {
    label: t('lowInk.keepSolving'),
    accessibilityLabel: t('lowInk.keepSolving'),
    onPress: onClose,
    testID: 'low-ink-close',
  };

  function requestShop(): void {
    isShopRequested.current = true;
    onClose();
  }

  function openRequestedShop(): void {
    if (isShopRequested.current) navigation.navigate('Shop');
    isShopRequested.current = false;
  }

  // Covers the top bar's meter, so that the meter appears to stay lit above the scrim.
  const highlightedMeter = (
    <View
      style={[styles.meter, { top: insets.top + spacing.xs, right: insets.right + 12 }]}
      aria-hidden
    >
      <InkMeter isHighlighted testID="low-ink-meter" />
    </View>
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={openRequestedShop}
      overlay={!isTextLarge && highlightedMeter}
      testID="low-ink-sheet"
    >
      <View style={[styles.summary, isCompact && styles.compactSummary]}>
        {!isTextLarge && (
          <InkwellIllustration
            size={isCompact ? 60 : 104}
            level={balance / Math.max(1, requiredInk)}
          />
        )}
        <AppText
          variant={isCompact ? 'heading' : 'title'}
          align="center"
          accessibilityRole="header"
        >
          {t(hasEnoughInk ? 'lowInk.readyTitle' : 'lowInk.title')}
        </AppText>
        <RichText color="textMuted" boldColor="text" align="center">
          {t(`lowInk.need.${action}`, { required: requiredInk, balance })}
        </RichText>
      </View>
      {hasEnoughInk ? (
        <Button {...closeButtonProps} />
      ) : (
        <View style={styles.options}>
          <RefillCountdown action={action} requiredInk={requiredInk} />
          <LowInkOffers onOpenShop={requestShop} />
          <View>
            <TextButton {...closeButtonProps} />
            <AppText variant="small" color="textMuted" align="center" style={styles.footnote}>
              {t('lowInk.freeMoves')}
            </AppText>
          </View>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  meter: { position: 'absolute', pointerEvents: 'none' },
  summary: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.lg },
  compactSummary: { gap: 2, marginBottom: spacing.sm },
  options: { gap: spacing.sm },
  footnote: { marginTop: -spacing.sm, pointerEvents: 'none' },
});
