import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBoardState } from '../../boards/useBoardState';
import { getPuzzleType } from '../../puzzles/registry';
import { spacing, WIDE_CONTENT_WIDTH } from '../../theme';
import { useContentWidth } from '../useContentWidth';
import type { ExampleBoard } from './exampleBoard';
import type { Frame } from './frames';

const MIN_BOARD_HEIGHT = 280;
const NO_CLUES: ReadonlySet<number> = new Set();

interface FrameBoardProps {
  board: ExampleBoard;
  frame: Frame;
  /** The fraction of the window's height that the board may take. */
  heightRatio: number;
  /** Shown directly under the board, so that a tall reference cannot push it off the screen. */
  explanation?: ReactNode;
}

/** A read-only board, with its reference strip if the type has one. */
export function FrameBoard({
  board,
  frame,
  heightRatio,
  explanation,
}: FrameBoardProps): ReactElement {
  const { height } = useWindowDimensions();
  const maxWidth = useContentWidth(WIDE_CONTENT_WIDTH);
  const maxHeight = Math.max(MIN_BOARD_HEIGHT, height * heightRatio);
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
