import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../components';
import { useAppSelector } from '../state/hooks';
import { radii, spacing, useIsWide } from '../theme';
import { selectIsPassActive } from './entitlementSlice';
import { PassOffer } from './PassOffer';
import { PassStatus } from './PassStatus';
import { PassSummary } from './PassSummary';
import { SkyFill } from './SkyFill';

export function PassCard(): ReactElement {
  const isWide = useIsWide();
  const activePass = useAppSelector((state) =>
    selectIsPassActive(state) ? state.entitlement.pass : null,
  );
  return (
    <Card borderColor="primary" style={[styles.card, isWide && styles.wideCard]} testID="pass-card">
      <SkyFill radius={radii.xl - 1} />
      <PassSummary />
      {activePass ? <PassStatus pass={activePass} /> : <PassOffer />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: 0 },
  wideCard: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
