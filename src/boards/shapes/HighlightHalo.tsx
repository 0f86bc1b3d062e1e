import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { boardColors } from '../../theme';
import type { BoardHighlights } from '../boardProps';
import { getFramesPath, selectFrames, type BoardLayout, type Frame } from '../geometry';

interface HighlightHaloProps {
  readonly highlights: BoardHighlights;
  readonly layout: BoardLayout;
  readonly selectedFrame?: Frame;
}

/** A pale edge under the canvas's dark outlines, which keeps them visible on a dark board. */
export function HighlightHalo({
  highlights,
  layout,
  selectedFrame,
}: HighlightHaloProps): ReactElement | null {
  const { evidenceCells = [], targetCells = [], errorCells = [] } = highlights;
  const { evidenceClues = [], errorClues = [] } = highlights;
  const frames = [
    ...selectFrames(layout.cellFrames, [...evidenceCells, ...targetCells, ...errorCells]),
    ...selectFrames(layout.clueFrames, [...evidenceClues, ...errorClues]),
    ...(selectedFrame ? [selectedFrame] : []),
  ];
  if (frames.length === 0) return null;
  return <Path d={getFramesPath(frames)} fill="none" stroke={boardColors.tile} strokeWidth={5} />;
}
