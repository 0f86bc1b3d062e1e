import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { FACE_CENTER, FaceCanvas, Key, KeyRow } from '../../boards/input/Key';
import { TileTray } from '../../boards/input/TileTray';
import { isEditable } from '../../boards/input/valueMoves';
import { BoardText } from '../../boards/shapes/BoardText';
import { Numeral } from '../../boards/shapes/Numeral';
import { Icon } from '../../components/Icon';
import { EMPTY } from '../../engine/model';
import { boardColors, spacing } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import {
  getDateOfCell,
  getTray,
  NUMBER_WHEEL,
  WHEELS,
  type OffsetsGivens,
  type Wheel,
} from './givens';
import { turnWheel } from './wheelTechniques';

interface StepperProps {
  readonly controls: ControlsProps<OffsetsGivens>;
  readonly wheel: Wheel;
}

/** Turns one wheel of the selected date by a tooth. The middle key clears its value. */
function Stepper({ controls, wheel }: StepperProps): ReactElement {
  const { typeId, givens, values, input } = controls;
  const { getText } = usePuzzleText(typeId);
  const { target } = input.selection;
  const date = target === undefined ? undefined : getDateOfCell(givens, target);
  const cell = date === undefined ? undefined : wheel.getCell(date);
  const value = cell === undefined ? EMPTY : values[cell];
  const isLocked = cell === undefined || !isEditable(controls, cell);

  function setValue(nextValue: number): void {
    if (!isLocked) input.makeMove({ placements: [{ cell, value: nextValue }] });
  }

  function renderStepKey(step: 1 | -1): ReactElement {
    const action = step === 1 ? 'next' : 'previous';
    // From an empty value, the first step forward gives the first tooth.
    const start = value === EMPTY ? wheel.firstValue - Math.max(0, step) : value;
    return (
      <Key
        testID={`key-${wheel.name}-${action}`}
        label={getText(`controls.${wheel.name}.${action}`)}
        isDimmed={isLocked}
        onPress={() => setValue(turnWheel(wheel, start, step))}
      >
        {(color) => <Icon icon={step === 1 ? 'add' : 'remove'} size={24} color={color} />}
      </Key>
    );
  }

  const shownValue = value === EMPTY ? wheel.firstValue : value;
  return (
    <>
      {renderStepKey(-1)}
      <Key
        testID={`key-${wheel.name}-clear`}
        label={getText(`controls.${wheel.name}.clear`)}
        isDimmed={isLocked || value === EMPTY}
        onPress={() => setValue(EMPTY)}
      >
        {(color) => (
          <FaceCanvas>
            {wheel === NUMBER_WHEEL ? (
              <Numeral {...FACE_CENTER} size={42} value={shownValue} color={color} />
            ) : (
              <ArtShape {...FACE_CENTER} size={30} art={daySigns[shownValue]} color={color} />
            )}
          </FaceCanvas>
        )}
      </Key>
      {renderStepKey(1)}
    </>
  );
}

function renderLengthFace(days: number): ReactNode {
  const { x, y } = FACE_CENTER;
  return (
    <>
      <BoardText x={x} y={y - 7} size={21} color={boardColors.entry} font="sansBoldItalic">
        {`+${days}`}
      </BoardText>
      <BoardText x={x} y={y + 12} size={12.5} color={boardColors.pencil}>
        {WHEELS.map((wheel) => days % wheel.length).join(' · ')}
      </BoardText>
    </>
  );
}

function Controls(controls: ControlsProps<OffsetsGivens>): ReactElement {
  const { getText } = usePuzzleText(controls.typeId);
  const tray = getTray(controls.givens);
  return (
    <View style={styles.controls}>
      <KeyRow>
        {WHEELS.map((wheel) => (
          <Stepper key={wheel.name} controls={controls} wheel={wheel} />
        ))}
      </KeyRow>
      <TileTray
        controls={controls}
        trays={[tray]}
        hasPencil={tray.cells.length < 7}
        getTileLabel={(days) => getText('board.days', { count: days })}
        renderFace={renderLengthFace}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.xs } });

export const view: PuzzleView<OffsetsGivens> = { Board, Controls };
