import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichText, TextButton } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getPuzzleType } from '../../puzzles/registry';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { TechniqueChips } from './TechniqueChips';

/** A chip per technique, with the selected one's summary and a link to its page. */
export function TechniquePreview({ typeId }: { typeId: string }): ReactElement {
  const { t } = useTranslation('fieldNotes');
  const navigation = useAppNavigation();
  const text = usePuzzleText(typeId);
  const [techniqueKey, setTechniqueKey] = useState(
    () => getPuzzleType(typeId).loadLogic().techniqueKeys[0],
  );
  const name = text.getText(`techniques.${techniqueKey}.name`);
  return (
    <View>
      <TechniqueChips
        typeId={typeId}
        selectedKey={techniqueKey}
        isSingleRow
        onSelect={setTechniqueKey}
      />
      <RichText color="textMuted" accessibilityLiveRegion="polite">
        {text.getText(`techniques.${techniqueKey}.summary`)}
      </RichText>
      <TextButton
        label={t('guide.openTechnique')}
        accessibilityLabel={t('guide.openTechniqueLabel', { name })}
        hasChevron
        onPress={() => navigation.navigate('Technique', { typeId, techniqueKey })}
        style={styles.link}
        testID="open-technique"
      />
    </View>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
