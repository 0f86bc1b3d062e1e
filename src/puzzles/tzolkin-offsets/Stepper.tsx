import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ControlsProps } from '../../boards/boardProps';
import { Key } from '../../boards/input/Key';
import { isEditable } from '../../boards/input/valueMoves';
import { Icon } from '../../components/Icon';
import { EMPTY } from '../../engine/model';
import { usePuzzleText } from '../usePuzzleText';
import { getDateOfCell, type OffsetsGivens, type Wheel } from './givens';
import { ToothFace } from './ToothFace';
import { ToothPicker } from './ToothPicker';
import { turnWheel } from './wheelTechniques';

interface StepperProps {
  readonly controls: ControlsProps<OffsetsGivens>;
  readonly wheel: Wheel;
}

/** Turns one wheel of the selected date by a tooth. The middle key opens a list of all teeth. */
export function Stepper({ controls, wheel }: StepperProps): ReactElement {
  const { typeId, givens, values, input } = controls;
  const { getText } = usePuzzleText(typeId);
  const [pickerPhase, setPickerPhase] = useState<'unmounted' | 'open' | 'closing'>('unmounted');
  const { target } = input.selection;
  const date = target === undefined ? undefined : getDateOfCell(givens, target);
  const cell = date === undefined ? undefined : wheel.getCell(date);
  const value = cell === undefined ? EMPTY : values[cell];
  const isLocked = cell === undefined || !isEditable(controls, cell);

  function setValue(nextValue: number): void {
    if (!isLocked && nextValue !== value) {
      input.makeMove({ placements: [{ cell, value: nextValue }] });
    }
  }

  function renderStepKey(step: 1 | -1): ReactElement {
    const action = step === 1 ? 'next' : 'previous';
    // From an empty value, the first step forward gives the first tooth.
    const start = value === EMPTY ? wheel.firstValue - Math.max(0, step) : value;
    return (
      <View style={styles.stepKey}>
        <Key
          testID={`key-${wheel.name}-${action}`}
          label={getText(`controls.${wheel.name}.${action}`)}
          isDimmed={isLocked}
          onPress={() => setValue(turnWheel(wheel, start, step))}
        >
          {(color) => <Icon icon={step === 1 ? 'add' : 'remove'} size={24} color={color} />}
        </Key>
      </View>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStepKey(-1)}
      <View style={styles.valueKey}>
        <Key
          testID={`key-${wheel.name}-choose`}
          label={getText(`controls.${wheel.name}.choose`)}
          isDimmed={isLocked}
          onPress={() => !isLocked && setPickerPhase('open')}
        >
          {(color) => (
            <ToothFace
              {...{ wheel, value, color }}
              emptyCaption={getText(`controls.${wheel.name}.caption`)}
            />
          )}
        </Key>
      </View>
      {renderStepKey(1)}
      {pickerPhase !== 'unmounted' && (
        <ToothPicker
          {...{ typeId, wheel, value }}
          isVisible={pickerPhase === 'open'}
          onChoose={(tooth) => {
            setValue(tooth);
            setPickerPhase('closing');
          }}
          onClose={() => setPickerPhase('closing')}
          onHidden={() => setPickerPhase('unmounted')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, flexDirection: 'row', gap: 2 },
  stepKey: { flex: 3, flexDirection: 'row' },
  valueKey: { flex: 4, flexDirection: 'row' },
});
