import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { icons } from '../../art/icons';
import { AppText, Button, Plate, Screen, TopBar } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

/** Shown for a daily whose variant this version of the content does not have. */
export function UnavailablePuzzle(): ReactElement {
  const { t } = useTranslation(['puzzleSession', 'common']);
  const navigation = useAppNavigation();
  const backLabel = t('back', { ns: 'common' });
  const goBack = (): void => navigation.goBack();
  return (
    <Screen
      header={<TopBar onBack={goBack} />}
      footer={<Button label={backLabel} accessibilityLabel={backLabel} onPress={goBack} />}
      contentStyle={styles.content}
      testID="puzzle-unavailable"
    >
      <Plate art={icons.dailySun} size={88} variant="dim" />
      <AppText variant="title" align="center" accessibilityRole="header">
        {t('unavailable.title')}
      </AppText>
      <AppText color="textMuted" align="center">
        {t('unavailable.body')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
