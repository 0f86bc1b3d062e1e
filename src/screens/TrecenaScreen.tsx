import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../components';
import type { ScreenProps } from '../navigation/routes';
import { ThemeProvider, useTheme } from '../theme';
import { FloatingButton } from '../wheel/FloatingButton';
import { PieceGrid } from '../wheel/trecena/PieceGrid';
import { TrecenaHeader } from '../wheel/trecena/TrecenaHeader';

export function TrecenaScreen({ navigation, route }: ScreenProps<'Trecena'>): ReactElement {
  const { t } = useTranslation('common');
  const { scheme } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { trecena } = route.params;

  return (
    <ThemeProvider scheme="dark">
      <Screen
        testID="trecena-screen"
        margin={0}
        maxWidth={width}
        contentStyle={styles.content}
        overlay={
          <FloatingButton
            icon="chevron-back"
            accessibilityLabel={t('back')}
            onPress={navigation.goBack}
            testID="back-button"
          />
        }
      >
        <TrecenaHeader trecena={trecena} />
        <ThemeProvider scheme={scheme}>
          <PieceGrid trecena={trecena} bottomInset={insets.bottom} />
        </ThemeProvider>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 0 },
});
