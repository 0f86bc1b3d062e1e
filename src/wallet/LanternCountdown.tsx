import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { icons } from '../art/icons';
import { AppText, Icon } from '../components';
import { formatCountdown } from '../i18n/format';
import { useAppSelector } from '../state/hooks';
import { useNow } from '../state/useNow';
import { spacing, useTheme } from '../theme';
import { selectIsLanternActive, selectLanternUntil } from './selectors';

/** The Lantern's remaining time. Renders nothing unless the Lantern is lit. */
export function LanternCountdown(): ReactElement | null {
  const isActive = useAppSelector(selectIsLanternActive);
  const lanternUntil = useAppSelector(selectLanternUntil);
  return isActive && lanternUntil !== null ? <Countdown endsAt={lanternUntil} /> : null;
}

function Countdown({ endsAt }: { endsAt: number }): ReactElement {
  const { t } = useTranslation('wallet');
  const { colors } = useTheme();
  const time = formatCountdown(endsAt - useNow());
  return (
    <View
      accessible
      accessibilityLabel={t('lantern.label', { time })}
      style={styles.countdown}
      testID="lantern-countdown"
    >
      <Icon icon={icons.lantern} size={18} color={colors.ink} />
      <AppText variant="captionBold" color="ink" maxFontSizeMultiplier={1.2} style={styles.time}>
        {time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { minWidth: 44, fontVariant: ['tabular-nums'] },
});
