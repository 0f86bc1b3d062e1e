import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Key } from '../../boards/input/Key';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { createRange, splitIntoRows } from '../../engine/arrays';
import { EMPTY } from '../../engine/model';
import { spacing } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import type { Wheel } from './givens';
import { ToothFace } from './ToothFace';

const COLUMN_COUNT = 5;

interface ToothListProps {
  readonly typeId: string;
  readonly wheel: Wheel;
  readonly value: number;
  /** Receives EMPTY to clear the value. */
  readonly onChoose: (value: number) => void;
}

interface ToothPickerProps extends ToothListProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
  readonly onHidden: () => void;
}

function ToothList({ typeId, wheel, value, onChoose }: ToothListProps): ReactElement {
  const { getText } = usePuzzleText(typeId);
  const clearLabel = getText(`controls.${wheel.name}.clear`);
  const rows = splitIntoRows(createRange(wheel.length, wheel.firstValue), COLUMN_COUNT);
  return (
    <View style={styles.list}>
      {rows.map((teeth) => (
        <View key={teeth[0]} style={styles.row}>
          {teeth.map((tooth) => (
            <Key
              key={tooth}
              testID={`tooth-${wheel.name}-${tooth}`}
              label={String(wheel.formatValue(tooth))}
              isActive={tooth === value}
              onPress={() => onChoose(tooth)}
            >
              {(color) => <ToothFace {...{ wheel, color }} value={tooth} />}
            </Key>
          ))}
          {createRange(COLUMN_COUNT - teeth.length).map((index) => (
            <View key={`spacer-${index}`} style={styles.spacer} />
          ))}
        </View>
      ))}
      <TextButton
        testID={`key-${wheel.name}-clear`}
        label={clearLabel}
        accessibilityLabel={clearLabel}
        isDisabled={value === EMPTY}
        style={styles.clearButton}
        onPress={() => onChoose(EMPTY)}
      />
    </View>
  );
}

/** A sheet with every tooth of one wheel, which sets a value in one tap. */
export function ToothPicker({
  isVisible,
  onClose,
  onHidden,
  ...listProps
}: ToothPickerProps): ReactElement {
  const { getText } = usePuzzleText(listProps.typeId);
  const title = getText(`controls.${listProps.wheel.name}.choose`);
  return (
    <Sheet {...{ isVisible, onClose, onHidden, title }} testID="tooth-picker">
      <ToothList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs + 2 },
  row: { flexDirection: 'row', gap: spacing.xs + 2 },
  clearButton: { alignSelf: 'center' },
  spacer: { flex: 1 },
});
