import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBoardState } from '../../boards/useBoardState';
import { getPuzzleType } from '../../puzzles/registry';
import { spacing } from '../../theme';
import { useContentWidth } from '../useContentWidth';
import type { ExampleBoard } from './exampleBoard';
import type { Frame } from './frames';

const MIN_BOARD_HEIGHT = 240;
const MAX_BOARD_HEIGHT = 420;
/** Leaves room for the stepper and an explanation under the board. */
const BOARD_HEIGHT_RATIO = 0.4;
const NO_CLUES: ReadonlySet<number> = new Set();

/** A read-only board, with its reference strip if the type has one. */
export function FrameBoard({ board, frame }: { board: ExampleBoard; frame: Frame }): ReactElement {
  const { height } = useWindowDimensions();
  const maxWidth = useContentWidth();
  const maxHeight = Math.min(
    MAX_BOARD_HEIGHT,
    Math.max(MIN_BOARD_HEIGHT, height * BOARD_HEIGHT_RATIO),
  );
  const { Board, Reference } = getPuzzleType(board.typeId).loadView();
  const state = useBoardState(board, frame.values);
  // Completed clues dim, which on a solved board would dim every clue.
  const completedClues = frame.page ? state.completedClues : NO_CLUES;
  const boardProps = { ...state, completedClues, highlights: frame.highlights };
  return (
    <View style={styles.container} testID="example-board">
      <View style={styles.board}>
        <Board {...boardProps} maxWidth={maxWidth} maxHeight={maxHeight} />
      </View>
      {Reference && <Reference {...boardProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginBottom: spacing.md },
  board: { alignItems: 'center' },
});
