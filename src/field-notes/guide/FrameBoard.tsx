import type { ReactElement, ReactNode } from 'react';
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

interface FrameBoardProps {
  board: ExampleBoard;
  frame: Frame;
  /** Shown directly under the board, so that a tall reference cannot push it off the screen. */
  explanation?: ReactNode;
}

/** A read-only board, with its reference strip if the type has one. */
export function FrameBoard({ board, frame, explanation }: FrameBoardProps): ReactElement {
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
    <View style={styles.container}>
      <View style={styles.board} testID="example-board">
        <Board {...boardProps} maxWidth={maxWidth} maxHeight={maxHeight} />
      </View>
      {explanation}
      {Reference && <Reference {...boardProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  board: { alignItems: 'center' },
});
