import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Art } from '../art/art';
import { ArtIcon } from '../art/ArtIcon';
import { shopArt } from '../art/shopArt';
import { AppText, Card, EnterView, Icon, IconButton, type IconSource } from '../components';
import type { ProductId } from '../services/billing';
import { useHaptics } from '../services/useHaptics';
import { useAppDispatch } from '../state/hooks';
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  radii,
  spacing,
  useTheme,
  type ColorName,
} from '../theme';
import { INK_CHEST_INK, INK_POT_INK } from '../wallet/inkRules';
import { noticeDismissed, type ShopNotice } from './shopSlice';

const DISMISS_DELAY_MS = 5000;

const PRODUCT_ART: Record<ProductId, Art> = {
  inkPot: shopArt.inkPot,
  inkChest: shopArt.inkChest,
  lantern: shopArt.lantern,
  removeAds: shopArt.removeAds,
  passMonthly: shopArt.expeditionPass,
  passYearly: shopArt.expeditionPass,
};

interface NoticeAppearance {
  icon: IconSource;
  color: ColorName;
  /** A notice that asks nothing of the player dismisses itself. */
  isTransient: boolean;
}

const APPEARANCES: Record<ShopNotice['status'], NoticeAppearance> = {
  purchased: { icon: 'checkmark-circle', color: 'primary', isTransient: true },
  restored: { icon: 'checkmark-circle', color: 'primary', isTransient: true },
  cancelled: { icon: 'arrow-undo-outline', color: 'textMuted', isTransient: true },
  pending: { icon: 'hourglass-outline', color: 'ink', isTransient: false },
  nothingToRestore: { icon: 'information-circle-outline', color: 'ink', isTransient: false },
  refused: { icon: 'alert-circle-outline', color: 'error', isTransient: false },
  unavailable: { icon: 'cloud-offline-outline', color: 'error', isTransient: false },
};

/** The outcome of a purchase or restore, floating above the bottom of the Shop. */
export function ShopNoticeCard({ notice }: { notice: ShopNotice }): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const { status } = notice;
  const { icon, color, isTransient } = APPEARANCES[status];
  const [title, message] =
    notice.status === 'purchased'
      ? [
          t('purchased.title'),
          t(`purchased.${notice.productId}`, { potInk: INK_POT_INK, chestInk: INK_CHEST_INK }),
        ]
      : [t(`notice.${notice.status}.title`), t(`notice.${notice.status}.message`)];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
    if (status === 'purchased') haptics.play('success');
  }, [haptics, message, status, title]);

  useEffect(() => {
    if (!isTransient) return undefined;
    const timer = setTimeout(() => dispatch(noticeDismissed()), DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isTransient, notice]);

  return (
    <EnterView style={[styles.frame, { bottom: Math.max(insets.bottom, spacing.md) }]}>
      <Card borderColor={color} style={styles.card} testID="shop-notice">
        {notice.status === 'purchased' ? (
          <ArtIcon art={PRODUCT_ART[notice.productId]} size={52} />
        ) : (
          <Icon icon={icon} size={28} color={colors[color]} />
        )}
        <View style={styles.texts}>
          <AppText variant="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
            {message}
          </AppText>
        </View>
        <IconButton
          icon="close"
          variant="plain"
          color="textMuted"
          accessibilityLabel={t('common:close')}
          onPress={() => dispatch(noticeDismissed())}
        />
      </Card>
    </EnterView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.sm,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    boxShadow: `0 6px 28px ${colors.scrim}99`,
  },
  texts: { flex: 1 },
}));
