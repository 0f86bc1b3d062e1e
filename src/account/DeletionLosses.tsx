import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon } from '../components';
import { createThemedStyles, radii, spacing, useTheme } from '../theme';
import type { DeletionSummary } from './deletionSummary';

export function DeletionLosses({ summary }: { summary: DeletionSummary }): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const styles = useStyles();
  const { scope, solvedDayIndexes, streak, bottledInk } = summary;
  const losses = [
    solvedDayIndexes.length > 0 && t('deletion.days', { count: solvedDayIndexes.length }),
    streak > 0 && t('deletion.streak', { count: streak }),
    bottledInk > 0 && t('deletion.bottledInk', { ink: bottledInk }),
    t(scope === 'account' ? 'deletion.account' : 'deletion.local'),
  ].filter((loss) => loss !== false);

  return (
    <View style={styles.list}>
      {losses.map((loss) => (
        <View key={loss} style={styles.row}>
          <Icon icon="close" size={20} color={colors.error} />
          <AppText style={styles.text}>{loss}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    gap: 6,
    padding: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
}));
