import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { AppText, Icon, RichText, TextButton } from '../components';
import { formatDate } from '../i18n/format';
import { useLocale } from '../i18n/useLocale';
import type { PassSubscription } from '../services/billing';
import { selectNow } from '../state/clockSlice';
import { useAppSelector } from '../state/hooks';
import { createThemedStyles, radii, spacing, useTheme } from '../theme';
import { selectFreeExplainCount } from '../wallet/selectors';
import { OFFLINE_GRACE_MS } from './entitlementSlice';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** Replaces the Pass prices while the Pass is active. */
export function PassStatus({ pass }: { pass: PassSubscription }): ReactElement {
  const { t } = useTranslation('shop');
  const locale = useLocale();
  const { colors } = useTheme();
  const styles = useStyles();
  const isInGracePeriod = useAppSelector((state) => selectNow(state) >= pass.expiresAt);
  const remaining = useAppSelector(selectFreeExplainCount);
  return (
    <View>
      <View style={styles.panel}>
        <Icon
          icon={isInGracePeriod ? 'time' : 'checkmark-circle'}
          size={26}
          color={colors.primary}
        />
        <View style={styles.texts}>
          <AppText variant="bodyBold">{t(`pass.active.${pass.period}`)}</AppText>
          <AppText variant="caption" color="textMuted">
            {isInGracePeriod
              ? t('pass.grace', { date: formatDate(pass.expiresAt + OFFLINE_GRACE_MS, locale) })
              : t('pass.paidUntil', { date: formatDate(pass.expiresAt, locale) })}
          </AppText>
          <RichText variant="caption" color="textMuted" boldColor="ink">
            {t('pass.explainsLeft', { remaining })}
          </RichText>
        </View>
      </View>
      <TextButton
        size="small"
        hasChevron
        label={t('pass.manage')}
        accessibilityLabel={t('pass.manage')}
        onPress={() => void Linking.openURL(SUBSCRIPTIONS_URL)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    padding: 12,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
}));
