import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup, ListRow, Prose, Screen, SectionHeader, TopBar, TypePlate } from '../components';
import { TechniqueChips } from '../field-notes/guide/TechniqueChips';
import { WorkedPosition } from '../field-notes/guide/WorkedPosition';
import type { ScreenProps } from '../navigation/routes';
import { usePuzzleText } from '../puzzles/usePuzzleText';
import { spacing, useIsCompact, useIsTextLarge, WIDE_CONTENT_WIDTH } from '../theme';

export function TechniqueScreen({ navigation, route }: ScreenProps<'Technique'>): ReactElement {
  const { typeId, techniqueKey } = route.params;
  const { t } = useTranslation('fieldNotes');
  const text = usePuzzleText(typeId);
  const typeName = text.getText('name');
  const isTextLarge = useIsTextLarge();
  // Where the summary would push the explanation out of view, it follows it.
  const isSummaryLast = useIsCompact() || isTextLarge;
  const summary = (
    <Prose
      testID="technique-summary"
      align="center"
      style={isSummaryLast ? styles.summaryLast : styles.summaryFirst}
    >
      {text.getText(`techniques.${techniqueKey}.summary`)}
    </Prose>
  );
  return (
    <Screen
      // Another technique starts at the top of the page, on its own frame.
      key={`${typeId}.${techniqueKey}`}
      header={
        <TopBar
          overline={typeName}
          title={text.getText(`techniques.${techniqueKey}.name`)}
          onBack={() => navigation.goBack()}
        />
      }
      maxWidth={WIDE_CONTENT_WIDTH}
      testID="technique-screen"
    >
      {!isSummaryLast && summary}
      <WorkedPosition typeId={typeId} techniqueKey={techniqueKey} />
      {isSummaryLast && summary}
      <SectionHeader title={t('technique.all')} />
      <TechniqueChips
        typeId={typeId}
        selectedKey={techniqueKey}
        onSelect={(key) => navigation.setParams({ techniqueKey: key })}
      />
      <ListGroup style={styles.guide}>
        <ListRow
          leading={<TypePlate typeId={typeId} size={40} />}
          title={`**${typeName}**`}
          subtitle={t('technique.openGuide')}
          onPress={() => navigation.popTo('PuzzleGuide', { typeId })}
          testID="open-guide"
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summaryFirst: { marginBottom: spacing.md },
  summaryLast: { marginTop: spacing.lg },
  guide: { marginTop: spacing.md },
});
