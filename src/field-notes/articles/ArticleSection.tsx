import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Prose } from '../../components';
import { spacing, useIsWide } from '../../theme';

export function ArticleSection({ title, body }: { title: string; body: string }): ReactElement {
  const isWide = useIsWide();
  return (
    <View style={styles.section}>
      <AppText variant={isWide ? 'title' : 'heading'} accessibilityRole="header">
        {title}
      </AppText>
      <Prose>{body}</Prose>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
