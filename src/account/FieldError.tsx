import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../components';
import { spacing, useTheme } from '../theme';

/** The error beside a field, which a screen reader announces when it appears. */
export function FieldError({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View style={styles.row}>
      <Icon icon="alert-circle" size={18} color={colors.error} />
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, marginTop: spacing.sm },
  message: { flex: 1 },
});
