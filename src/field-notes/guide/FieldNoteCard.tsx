import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { icons } from '../../art/icons';
import { AppText, Card, Icon, Prose } from '../../components';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { spacing, useTheme } from '../../theme';
import { TypeIllustration } from '../illustrations/TypeIllustration';
import { Provenance } from '../Provenance';

/** The real system behind a puzzle type. */
export function FieldNoteCard({ typeId }: { typeId: string }): ReactElement {
  const { colors } = useTheme();
  const text = usePuzzleText(typeId);
  return (
    <Card style={styles.card} testID="field-note">
      <TypeIllustration typeId={typeId} />
      <View style={styles.header}>
        <Icon icon={icons.fieldNotes} size={26} color={colors.primary} />
        <AppText variant="heading" accessibilityRole="header" style={styles.title}>
          {text.getText('fieldNotes.title')}
        </AppText>
      </View>
      <Prose style={styles.body}>{text.getText('fieldNotes.body')}</Prose>
      <Provenance
        invented={text.getText('fieldNotes.invented')}
        sources={text.getList('fieldNotes.sources')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  body: { marginTop: -spacing.sm },
});
