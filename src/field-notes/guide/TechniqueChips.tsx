import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components';
import { getPuzzleType } from '../../puzzles/registry';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { spacing } from '../../theme';

interface TechniqueChipsProps {
  typeId: string;
  selectedKey?: string;
  onSelect: (techniqueKey: string) => void;
}

export function TechniqueChips({
  typeId,
  selectedKey,
  onSelect,
}: TechniqueChipsProps): ReactElement {
  const text = usePuzzleText(typeId);
  const { techniqueKeys } = getPuzzleType(typeId).loadLogic();
  return (
    <View style={styles.chips}>
      {techniqueKeys.map((key) => (
        <Chip
          key={key}
          label={text.getText(`techniques.${key}.name`)}
          isSelected={key === selectedKey}
          onPress={() => onSelect(key)}
          testID={`technique-${key}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.xs },
});
