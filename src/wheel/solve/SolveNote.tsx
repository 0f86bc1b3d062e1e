import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichText, TextButton } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { KEYSTONE_TYPE_ID } from '../../puzzles/keystone';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { fontSizes, useIsCompact } from '../../theme';

/** A fact about what the puzzle depicts, with a link to its Field Notes. */
export function SolveNote({ typeId }: { typeId: string }): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const puzzleText = usePuzzleText(typeId);
  const isKeystone = typeId === KEYSTONE_TYPE_ID;
  const linkLabel = t('solve.fieldNotes', {
    name: isKeystone ? t('keystone.article') : puzzleText.getText('name'),
  });
  const openFieldNotes = (): void => {
    if (isKeystone) navigation.navigate('Article', { articleId: 'keystones' });
    else navigation.navigate('PuzzleGuide', { typeId });
  };

  return (
    <View style={styles.note}>
      <RichText variant="note" align="center" style={isCompact && styles.compactText}>
        {isKeystone ? t('keystone.solveNote') : puzzleText.getText('solveNote')}
      </RichText>
      <TextButton
        label={linkLabel}
        accessibilityLabel={linkLabel}
        onPress={openFieldNotes}
        size="small"
        hasChevron
        testID="solve-field-notes"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center' },
  compactText: { fontSize: fontSizes.md, lineHeight: 21 },
});
