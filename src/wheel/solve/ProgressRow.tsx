import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { spacing } from '../../theme';

interface ProgressRowProps {
  picture: ReactNode;
  title: string;
  detail: string;
}

export function ProgressRow({ picture, title, detail }: ProgressRowProps): ReactElement {
  return (
    <View style={styles.row} accessible testID="solve-progress">
      {picture}
      <View style={styles.texts}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  texts: { flexShrink: 1 },
});
