import type { ReactElement, ReactNode } from 'react';

import { EMPTY } from '../../engine/model';
import { findSpelledWord, hasSlotLength, type WordGrid } from '../../engine/techniques/wordGrid';
import { BoardCanvas, type CanvasProps } from '../canvas/BoardCanvas';
import type { BoardTarget } from '../canvas/boardInteraction';
import type { Frame } from '../geometry';
import { createValueMove, isEditable } from '../input/valueMoves';
import { findToolWord, placeWord } from './wordMoves';
import { listWordTargets, type WordTarget } from './wordTargets';

interface WordBoardProps extends CanvasProps {
  readonly grid: WordGrid;
  /** Returns undefined for a target that is not shown. Crossing targets share one frame object. */
  readonly describeTarget: (target: WordTarget) => BoardTarget | undefined;
  /** Returns the frames that are tinted with the selection. */
  readonly getRelatedFrames?: (target: WordTarget) => readonly Frame[];
  /** Returns the outlined frame of the selection. Default: the target's own. */
  readonly getSelectedFrame?: (target: WordTarget) => Frame | undefined;
  readonly children: ReactNode;
}

/** A board of word slots: tap a cell and a syllable, or a slot and a word, in either order. */
export function WordBoard({
  grid,
  describeTarget,
  getRelatedFrames,
  getSelectedFrame = (target) => describeTarget(target)?.frame,
  ...canvasProps
}: WordBoardProps): ReactElement {
  const { board } = canvasProps;
  const { input, values, highlights } = board;
  const { target: selectedIndex, tool, isPencilMode } = input?.selection ?? {};
  const wordTargets = listWordTargets(grid);
  const targets = wordTargets.map(describeTarget);
  const selectedTarget = selectedIndex === undefined ? undefined : wordTargets[selectedIndex];
  // A hint that writes a word marks its cells, and one that narrows it marks its slot.
  const entryTargetCells = highlights.targetCells?.filter((cell) => cell < grid.cellCount);
  const targetCells = entryTargetCells?.length ? entryTargetCells : highlights.targetCells;

  /** Returns `index`, then the targets that share its frame. */
  function listCoincidentTargets(index: number): number[] {
    const others = targets.flatMap((target, other) =>
      other !== index && target?.frame === targets[index]?.frame ? other : [],
    );
    return [index, ...others];
  }

  /** At a crossing, `word` takes a slot of its length, an unfinished one first. */
  function dropWord(index: number, word: number): boolean {
    const slots = listCoincidentTargets(index)
      .flatMap((other) => wordTargets[other].slot ?? [])
      .filter((slot) => hasSlotLength(grid, slot, word));
    const slot =
      slots.find((other) => findSpelledWord(grid, other, values) === EMPTY) ?? slots.at(0);
    return input !== undefined && slot !== undefined && placeWord(board, input, grid, slot, word);
  }

  function tapTarget(index: number): void {
    const { cell } = wordTargets[index];
    const word = findToolWord(grid, tool);
    if (word !== undefined && dropWord(index, word)) return;
    if (word === undefined && tool !== undefined) {
      if (isEditable(board, cell))
        input?.makeMove(createValueMove(board, cell, tool, isPencilMode));
      return;
    }
    // Repeated taps on a crossing select each of its slots, then none.
    const indexes = listCoincidentTargets(index);
    const target = indexes.at(indexes.findIndex((other) => other === selectedIndex) + 1);
    input?.updateSelection({ target, tool: undefined });
  }

  return (
    <BoardCanvas
      {...canvasProps}
      board={{ ...board, highlights: { ...highlights, targetCells } }}
      targets={targets}
      interaction={{ onTap: tapTarget, onDrop: dropWord }}
      selectedFrame={selectedTarget && getSelectedFrame(selectedTarget)}
      relatedFrames={selectedTarget && getRelatedFrames?.(selectedTarget)}
    />
  );
}
