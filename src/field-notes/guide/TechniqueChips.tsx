import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components';
import { getPuzzleType } from '../../puzzles/registry';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { MAX_CONTENT_WIDTH, spacing, useScreenMargin } from '../../theme';

interface TechniqueChipsProps {
  typeId: string;
  selectedKey?: string;
  /** On a phone, puts the chips in one row that scrolls sideways. */
  isSingleRow?: boolean;
  onSelect: (techniqueKey: string) => void;
}

export function TechniqueChips({
  typeId,
  selectedKey,
  isSingleRow = false,
  onSelect,
}: TechniqueChipsProps): ReactElement {
  const text = usePuzzleText(typeId);
  const { techniqueKeys } = getPuzzleType(typeId).loadLogic();
  const margin = useScreenMargin();
  const isTablet = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const chips = techniqueKeys.map((key) => (
    <Chip
      key={key}
      label={text.getText(`techniques.${key}.name`)}
      isSelected={key === selectedKey}
      onPress={() => onSelect(key)}
      testID={`technique-${key}`}
    />
  ));
  if (!isSingleRow || isTablet) return <View style={[styles.chips, styles.wrapped]}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.chips, { marginHorizontal: -margin }]}
      contentContainerStyle={[styles.row, { paddingHorizontal: margin }]}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0, marginTop: -spacing.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  row: { columnGap: spacing.sm },
});
