import type { BoardMarker } from '../boards/boardProps';
import type { Layer } from '../puzzles/keystone';
import { getLayers, type PieceBoards } from './playableLayer';

const OUTPUT_LETTERS = 'ABCDEFGHJKLM';

/** Letters run on through the layers, so a layer's inputs and outputs never share one. */
export function getOutputLetters(layers: readonly Layer[], layerIndex: number): string[] {
  const startIndex = layers.slice(0, layerIndex).flatMap(({ outputCells }) => outputCells).length;
  return layers[layerIndex].outputCells.map((_cell, index) => OUTPUT_LETTERS[startIndex + index]);
}

/** Returns the markers of a layer's inputs and outputs, or of a source piece's token cell. */
export function getBoardMarkers(boards: PieceBoards, layerIndex: number): BoardMarker[] {
  const { answerToken } = boards.variant;
  if (answerToken) return [{ kind: 'token', cell: answerToken.cell, clue: answerToken.clue }];

  const layers = getLayers(boards);
  const { inputs, outputCells } = layers[layerIndex];
  const inputMarkers = inputs.map(({ source, cell, clue }): BoardMarker => {
    if (source.kind === 'token') return { kind: 'token', cell, clue };
    const label = getOutputLetters(layers, layerIndex - 1)[source.outputIndex];
    return { kind: 'token', cell, clue, label };
  });
  const outputMarkers = getOutputLetters(layers, layerIndex).map((label, index): BoardMarker => ({
    kind: 'output',
    cell: outputCells[index],
    label,
  }));
  return [...inputMarkers, ...outputMarkers];
}
