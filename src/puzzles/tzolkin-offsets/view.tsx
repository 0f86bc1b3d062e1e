import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ControlsProps, PuzzleView } from '../../boards/boardProps';
import { FACE_CENTER, FACE_SIZE, KeyRow } from '../../boards/input/Key';
import { TileTray } from '../../boards/input/TileTray';
import { useAreKeysHidden } from '../../boards/input/useAreKeysHidden';
import { BoardText } from '../../boards/shapes/BoardText';
import { boardColors, spacing } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { Board } from './Board';
import { getTray, WHEELS, type OffsetsGivens } from './givens';
import { Stepper } from './Stepper';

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
  const areKeysHidden = useAreKeysHidden(controls);
  const tray = getTray(controls.givens);
  const getTileLabel = useCallback(
    (days: number) => getText('board.days', { count: days }),
    [getText],
  );
  return (
    <View style={styles.controls}>
      {!areKeysHidden && (
        <KeyRow>
          <View style={styles.steppers}>
            {WHEELS.map((wheel) => (
              <Stepper key={wheel.name} controls={controls} wheel={wheel} />
            ))}
          </View>
        </KeyRow>
      )}
      <TileTray
        controls={controls}
        trays={[tray]}
        faceWidth={FACE_SIZE - 4}
        getTileLabel={getTileLabel}
        renderFace={renderLengthFace}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
  steppers: { flex: 1, flexDirection: 'row', gap: spacing.md - 2 },
});

export const view: PuzzleView<OffsetsGivens> = { Board, Controls };
