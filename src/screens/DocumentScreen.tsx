import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, Prose, Screen, TopBar } from '../components';
import type { ScreenProps } from '../navigation/routes';
import { DOCUMENTS } from '../settings/documents';
import { Ornament } from '../settings/Ornament';
import { spacing, useIsTextLarge, useIsWide, useTheme, WIDE_CONTENT_WIDTH } from '../theme';

export function DocumentScreen({ navigation, route }: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const isWide = useIsWide();
  const { documentId } = route.params;
  const { icon, sections } = DOCUMENTS[documentId];
  return (
    <Screen
      testID="document-screen"
      maxWidth={WIDE_CONTENT_WIDTH}
      header={<TopBar title={t(`documents.${documentId}.title`)} onBack={navigation.goBack} />}
    >
      <Card style={styles.summary}>
        {!isTextLarge && <Icon icon={icon} size={30} color={colors.primary} />}
        <AppText variant={isWide ? 'bodyLarge' : 'body'} style={styles.summaryText}>
          {t(`documents.${documentId}.summary`)}
        </AppText>
      </Card>
      {sections.map((section) => (
        <View key={section} style={styles.section}>
          <AppText variant={isWide ? 'title' : 'heading'} accessibilityRole="header">
            {t(`sections.${section}.title`)}
          </AppText>
          {t(`sections.${section}.text`)
            .split('\n')
            .map((paragraph) => (
              <Prose key={paragraph} selectable>
                {paragraph}
              </Prose>
            ))}
        </View>
      ))}
      <Ornament />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryText: { flex: 1 },
  section: { gap: spacing.sm, marginTop: spacing.xl },
});
