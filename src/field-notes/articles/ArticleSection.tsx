import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RichText } from '../../components';
import { spacing } from '../../theme';

export function ArticleSection({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="heading" accessibilityRole="header">
        {title}
      </AppText>
      <RichText variant="prose">{body}</RichText>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
