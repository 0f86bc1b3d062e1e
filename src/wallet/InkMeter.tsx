import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { icons } from '../art/icons';
import { AppText, Icon } from '../components';
import { formatNumber } from '../i18n/format';
import { useLocale } from '../i18n/useLocale';
import { useAppSelector } from '../state/hooks';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, useIsNarrow, useTheme } from '../theme';
import { ChargeLabel } from './ChargeLabel';
import { ProgressBar } from './ProgressBar';
import { selectBottledInk, selectInkwell, selectRefillPlan } from './selectors';

const MAX_FONT_SCALE = 1.2;

interface InkMeterProps {
  /** Opens the Shop. Without it the meter is not a button. */
  onPress?: () => void;
  isHighlighted?: boolean;
  testID?: string;
}

/** The inkwell, its cap and bottled Ink. Below 360 pt the bottled count is hidden while it is 0. */
export function InkMeter({
  onPress,
  isHighlighted = false,
  testID = 'ink-meter',
}: InkMeterProps): ReactElement {
  const { t } = useTranslation('wallet');
  const locale = useLocale();
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const inkwell = useAppSelector(selectInkwell);
  const bottled = useAppSelector(selectBottledInk);
  const { cap } = useAppSelector(selectRefillPlan);
  const lastCharge = useAppSelector((state) => state.shop.lastCharge);
  const [chargeBeforeMount] = useState(lastCharge);

  const label = t('meter.label', { inkwell, cap, bottled });
  const pillStyle = [styles.pill, isNarrow && styles.narrow, isHighlighted && styles.highlighted];
  const bottledText = formatNumber(bottled, locale);
  const content = (
    <>
      <Icon icon={icons.inkDrop} size={isNarrow ? 16 : 20} color={colors.ink} />
      <View style={styles.inkwell}>
        <AppText color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          <AppText variant="bodyBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {inkwell}
          </AppText>
          /{cap}
        </AppText>
        <ProgressBar fraction={inkwell / cap} />
      </View>
      {!isNarrow && (
        <>
          <View style={styles.divider} />
          <Icon icon={icons.inkBottle} size={20} color={colors.ink} />
          <AppText variant="bodyBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {bottledText}
          </AppText>
        </>
      )}
      {isNarrow && bottled > 0 && (
        <AppText variant="captionBold" color="ink" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          +{bottledText}
        </AppText>
      )}
    </>
  );

  return (
    <View>
      {onPress ? (
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={label}
          accessibilityHint={t('meter.hint')}
          onPress={onPress}
          style={({ pressed }) => [pillStyle, pressed && styles.pressed]}
          testID={testID}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible accessibilityLabel={label} style={pillStyle} testID={testID}>
          {content}
        </View>
      )}
      {lastCharge !== null && lastCharge !== chargeBeforeMount && (
        <ChargeLabel key={lastCharge.index} ink={lastCharge.ink} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    height: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrow: { gap: 4, paddingLeft: 8, paddingRight: 12 },
  highlighted: { borderColor: colors.ink },
  pressed: { backgroundColor: colors.surfaceRaised },
  inkwell: { minWidth: 42, paddingBottom: 3 },
  divider: { width: 1, height: 20, marginLeft: 5, backgroundColor: colors.border },
}));
