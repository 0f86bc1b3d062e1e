import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup, ListRow, Prose, Screen, SectionHeader, TopBar, TypePlate } from '../components';
import { TechniqueChips } from '../field-notes/guide/TechniqueChips';
import { WorkedPosition } from '../field-notes/guide/WorkedPosition';
import type { ScreenProps } from '../navigation/routes';
import { usePuzzleText } from '../puzzles/usePuzzleText';
import { spacing, useIsCompact, WIDE_CONTENT_WIDTH } from '../theme';

export function TechniqueScreen({ navigation, route }: ScreenProps<'Technique'>): ReactElement {
  const { typeId, techniqueKey } = route.params;
  const { t } = useTranslation('fieldNotes');
  const text = usePuzzleText(typeId);
  const typeName = text.getText('name');
  // On a small screen the summary would push the explanation out of view, so it follows it.
  const isCompact = useIsCompact();
  const summary = (
    <Prose align="center" style={isCompact ? styles.summaryLast : styles.summaryFirst}>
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
      {!isCompact && summary}
      <WorkedPosition typeId={typeId} techniqueKey={techniqueKey} />
      {isCompact && summary}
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
