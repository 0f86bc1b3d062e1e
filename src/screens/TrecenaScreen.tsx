import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../components';
import type { ScreenProps } from '../navigation/routes';
import { ThemeProvider, useTheme } from '../theme';
import { FloatingButton } from '../wheel/FloatingButton';
import { CollapsedHeader } from '../wheel/trecena/CollapsedHeader';
import { getCollapseOffset } from '../wheel/trecena/headerViewport';
import { PieceGrid } from '../wheel/trecena/PieceGrid';
import { TrecenaHeader } from '../wheel/trecena/TrecenaHeader';

export function TrecenaScreen({ navigation, route }: ScreenProps<'Trecena'>): ReactElement {
  const { t } = useTranslation('common');
  const { scheme } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { trecena } = route.params;
  const [isHeaderCollapsed, setIsHeaderCollapsed] = useState(false);

  return (
    <ThemeProvider scheme="dark">
      <Screen
        testID="trecena-screen"
        margin={0}
        maxWidth={width}
        contentStyle={styles.content}
        onScroll={(offsetY) => setIsHeaderCollapsed(offsetY > getCollapseOffset(height))}
        overlay={
          <>
            {isHeaderCollapsed && <CollapsedHeader trecena={trecena} />}
            <FloatingButton
              icon="chevron-back"
              accessibilityLabel={t('back')}
              onPress={navigation.goBack}
              testID="back-button"
            />
          </>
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
