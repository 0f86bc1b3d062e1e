import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBoardState } from '../../boards/useBoardState';
import { getLayers, getPlayableLayer, type PieceBoards } from '../../puzzle-session/playableLayer';
import { getPuzzleType } from '../../puzzles/registry';
import { goldRamp, radii } from '../../theme';

interface SealedBoardProps {
  boards: PieceBoards;
  /** The side of the square that the board fits inside. */
  size: number;
}

/** The solved board, gilded and read-only. Of a keystone it shows the last layer. */
export function SealedBoard({ boards, size }: SealedBoardProps): ReactElement {
  const layer = getPlayableLayer(boards, getLayers(boards).length - 1);
  const { Board } = getPuzzleType(layer.typeId).loadView();
  const state = useBoardState(layer, layer.solution);
  return (
    <View style={styles.plaque} testID="sealed-board">
      <Board {...state} highlights={{}} maxWidth={size} maxHeight={size} />
      <View style={[StyleSheet.absoluteFill, styles.gilding]} testID="sealed-board-gilding" />
    </View>
  );
}

const styles = StyleSheet.create({
  // The background fills the corners of a board that is not a rectangle.
  plaque: {
    borderRadius: radii.xl,
    borderWidth: 3,
    borderColor: goldRamp.light,
    backgroundColor: goldRamp.light,
    overflow: 'hidden',
  },
  // Multiplying keeps the carving dark. Below Android 10, which cannot blend, the opacity shows it.
  gilding: { backgroundColor: goldRamp.main, mixBlendMode: 'multiply', opacity: 0.8 },
});
