import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, spacing } from '../theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  style?: StyleProp<ViewStyle>;
}

/** Small capitals followed by a rule, with 20 pt of margin above and 8 pt below. */
export function SectionHeader({ title, style }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, style]}>
      <AppText variant="overline" color="textMuted" accessibilityRole="header" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.lg,
    marginBottom: spacing.sm,
  },
  title: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, backgroundColor: colors.border },
}));
