import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useBoardState } from '../../boards/useBoardState';
import { getLayers, getPlayableLayer, type PieceBoards } from '../../puzzle-session/playableLayer';
import { getPuzzleType } from '../../puzzles/registry';

interface SealedBoardProps {
  boards: PieceBoards;
  /** The side of the square that the board fits inside. */
  size: number;
}

/** The solved board, read-only. Of a keystone it shows the last layer. */
export function SealedBoard({ boards, size }: SealedBoardProps): ReactElement {
  const layer = getPlayableLayer(boards, getLayers(boards).length - 1);
  const { Board } = getPuzzleType(layer.typeId).loadView();
  const state = useBoardState(layer, layer.solution);
  return (
    <View testID="sealed-board">
      <Board {...state} highlights={{}} maxWidth={size} maxHeight={size} />
    </View>
  );
}
