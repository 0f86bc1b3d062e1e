import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';

export const PUZZLE_MARGIN = 12;
/** Wider than other screens, so that a tablet gets a large board. */
export const PUZZLE_MAX_WIDTH = 680;

const MIN_BOARD_HEIGHT = 80;
/** Two rows of 44 pt targets never scroll. */
const MIN_REFERENCE_HEIGHT = 96;

export interface BoardArea {
  maxWidth: number;
  maxHeight: number;
}

interface BoardStageProps {
  renderBoard(area: BoardArea): ReactNode;
  above?: ReactNode;
  renderBelow(stageHeight: number): ReactNode;
  /** Scrolls when it is taller than `referenceShare` of the stage. */
  reference?: ReactNode;
  referenceShare?: number;
}

/** Fills the free height, and gives the board whatever the parts attached to it leave. */
export function BoardStage({
  renderBoard,
  above,
  renderBelow,
  reference,
  referenceShare = 0.45,
}: BoardStageProps): ReactElement {
  const windowSize = useWindowDimensions();
  // An estimate for the render before the first layout event.
  const [size, setSize] = useState({
    width: Math.min(windowSize.width, PUZZLE_MAX_WIDTH) - 2 * PUZZLE_MARGIN,
    height: windowSize.height / 2,
  });
  const [aboveHeight, setAboveHeight] = useState(0);
  const [belowHeight, setBelowHeight] = useState(0);
  const freeHeight = Math.floor(size.height - aboveHeight - belowHeight);
  const referenceHeight = Math.max(MIN_REFERENCE_HEIGHT, Math.floor(size.height * referenceShare));

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      testID="board-stage"
    >
      <View onLayout={({ nativeEvent }) => setAboveHeight(nativeEvent.layout.height)}>{above}</View>
      <View style={styles.board}>
        {renderBoard({
          maxWidth: Math.floor(size.width),
          maxHeight: Math.max(MIN_BOARD_HEIGHT, freeHeight),
        })}
      </View>
      <View onLayout={({ nativeEvent }) => setBelowHeight(nativeEvent.layout.height)}>
        {renderBelow(size.height)}
        {reference ? (
          <ScrollView
            alwaysBounceVertical={false}
            persistentScrollbar
            style={[styles.reference, { maxHeight: referenceHeight }]}
          >
            {reference}
          </ScrollView>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
  // The board overlaps the keystone step below it.
  board: { alignItems: 'center', zIndex: 1 },
  reference: { flexGrow: 0, marginTop: spacing.sm - 2 },
});
