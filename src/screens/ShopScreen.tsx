import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EnterView, Screen, SectionHeader, TextButton, TopBar } from '../components';
import type { ScreenProps } from '../navigation/routes';
import { ExtrasList } from '../shop/ExtrasList';
import { InkProductCard } from '../shop/InkProductCard';
import { PassCard } from '../shop/PassCard';
import { loadCatalog, restorePurchases } from '../shop/purchases';
import { ShopNoticeCard } from '../shop/ShopNoticeCard';
import { noticeDismissed } from '../shop/shopSlice';
import { StoreUnavailableCard } from '../shop/StoreUnavailableCard';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { spacing, useIsWide, useTheme, WIDE_CONTENT_WIDTH } from '../theme';
import { InkMeter } from '../wallet/InkMeter';
import { INK_CHEST_INK, INK_POT_INK } from '../wallet/inkRules';

export function ShopScreen({ navigation }: ScreenProps<'Shop'>): ReactElement {
  const { t } = useTranslation('shop');
  const { colors } = useTheme();
  const isWide = useIsWide();
  const dispatch = useAppDispatch();
  const { catalogStatus, activeRequest, notice } = useAppSelector((state) => state.shop);

  useEffect(() => {
    void dispatch(loadCatalog());
    return () => {
      dispatch(noticeDismissed());
    };
  }, [dispatch]);

  return (
    <Screen
      testID="shop-screen"
      header={
        <TopBar
          title={t('title')}
          titleAlign="left"
          onBack={navigation.goBack}
          trailing={<InkMeter />}
        />
      }
      maxWidth={WIDE_CONTENT_WIDTH}
      overlay={notice && <ShopNoticeCard notice={notice} />}
    >
      {catalogStatus === 'unavailable' && (
        <StoreUnavailableCard onRetry={() => void dispatch(loadCatalog())} />
      )}
      <EnterView>
        <PassCard />
      </EnterView>
      <EnterView index={1}>
        <SectionHeader title={t('bottled')} />
        <View style={[styles.inkCards, isWide && styles.wideInkCards]}>
          <InkProductCard productId="inkPot" ink={INK_POT_INK} />
          <InkProductCard productId="inkChest" ink={INK_CHEST_INK} />
        </View>
      </EnterView>
      <EnterView index={2}>
        <ExtrasList />
      </EnterView>
      <View style={styles.restore}>
        {activeRequest === 'restore' && <ActivityIndicator color={colors.primary} />}
        <TextButton
          icon={activeRequest === 'restore' ? undefined : 'refresh'}
          label={t('restore')}
          accessibilityLabel={t('restore')}
          isDisabled={activeRequest !== null}
          onPress={() => void dispatch(restorePurchases())}
          testID="restore-purchases"
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inkCards: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.md + 4 },
  wideInkCards: { gap: spacing.md },
  restore: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
