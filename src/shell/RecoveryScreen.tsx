import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { daySigns } from '../art/daySigns';
import { AppText, Backdrop, Button, Plate, Screen } from '../components';
import { spacing } from '../theme';
import { CrackedStone } from './CrackedStone';

interface RecoveryScreenProps {
  reason: 'renderError' | 'storageUnavailable' | 'newerVersion';
  onRetry: () => void;
}

// Shares of the window's height.
const HORIZON_SHARE = 0.52;
const STONE_SHARE = 0.27;
const PLATE_SHARE = 0.2;

/** Shown in place of the game. It uses neither the store nor the navigator. */
export function RecoveryScreen({ reason, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const actionLabel = t(`recovery.${reason}.action`);
  return (
    <Screen
      backdrop={<Backdrop horizonY={height * HORIZON_SHARE} />}
      footer={<Button label={actionLabel} accessibilityLabel={actionLabel} onPress={onRetry} />}
    >
      <View style={[styles.illustration, { height: height * HORIZON_SHARE }]}>
        {reason === 'newerVersion' ? (
          <Plate art={daySigns[0]} size={height * PLATE_SHARE} variant="jade" />
        ) : (
          <CrackedStone size={height * STONE_SHARE} />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="title" align="center" accessibilityRole="header">
          {t(`recovery.${reason}.title`)}
        </AppText>
        <AppText color="textMuted" align="center">
          {t(`recovery.${reason}.message`)}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', justifyContent: 'center' },
  text: { gap: spacing.sm, paddingHorizontal: spacing.sm },
});
