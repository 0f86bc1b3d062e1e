import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, RichText } from '../../components';
import { getPuzzleType } from '../../puzzles/registry';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { spacing, useTheme } from '../../theme';
import { NumeralIcon } from '../NumeralIcon';

export function RuleList({ typeId }: { typeId: string }): ReactElement {
  const { t } = useTranslation('fieldNotes');
  const { colors } = useTheme();
  const rules = usePuzzleText(typeId).getList('rules');
  return (
    <View style={styles.list}>
      {rules.map((rule, index) => (
        <View key={rule} style={styles.rule}>
          <NumeralIcon value={index + 1} color={colors.primary} />
          <RichText style={styles.text}>{rule}</RichText>
        </View>
      ))}
      {getPuzzleType(typeId).isWordPuzzle && (
        <AppText variant="caption" color="textMuted">
          {t('guide.wordPuzzle')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  rule: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
