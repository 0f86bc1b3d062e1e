import type { ReactNode } from 'react';

import type { CellNote } from '../engine/hints';
import type { Placement, PuzzleModel } from '../engine/model';

/** One undo step. A placement of EMPTY clears its cell; a pencil change replaces its marks. */
export interface Move {
  readonly placements?: readonly Placement[];
  readonly pencilChanges?: readonly CellNote[];
}

/** Ephemeral state that a board and its controls share. */
export interface InputSelection {
  /** The selected cell, or the first node of a two-tap input. */
  readonly target?: number;
  /** The palette state, or the key or tile that was chosen before any cell. */
  readonly tool?: number;
  readonly isPencilMode?: boolean;
}

export interface WindowPoint {
  readonly x: number;
  readonly y: number;
}

export type DropHandler = (point: WindowPoint, value: number) => void;

/** Created by `useBoardInput`. */
export interface BoardInput {
  readonly selection: InputSelection;
  updateSelection(changes: InputSelection): void;
  makeMove(move: Move): void;
  /** Passes a tile that was dragged out of the controls to the board. */
  dropValue: DropHandler;
  setDropHandler(handler: DropHandler | undefined): void;
}

/** A keystone input or answer token (gold), or a lettered output, on a cell or a clue. */
export interface BoardMarker {
  readonly kind: 'token' | 'output';
  readonly cell?: number;
  readonly clue?: number;
  readonly label?: string;
}

/** What the screen asks the board to mark. A `HintPage` is assignable to it. */
export interface BoardHighlights {
  readonly regionCells?: readonly number[];
  readonly evidenceCells?: readonly number[];
  readonly evidenceClues?: readonly number[];
  readonly targetCells?: readonly number[];
  readonly notes?: readonly CellNote[];
  readonly errorCells?: readonly number[];
  readonly errorClues?: readonly number[];
  readonly markers?: readonly BoardMarker[];
  /** Outlines the region in jade and fades the rest of the board. */
  readonly isLesson?: boolean;
}

/** The position on a board. `useBoardState` derives it from a layer and the player's values. */
export interface BoardState<Givens = unknown> {
  readonly typeId: string;
  readonly givens: Givens;
  readonly model: PuzzleModel;
  /** One value per entry cell: the givens plus the player's entries. */
  readonly values: readonly number[];
  /** The pencil marks of each cell that has any, in ascending order. */
  readonly pencilMarks: Readonly<Record<number, readonly number[] | undefined>>;
  readonly completedClues: ReadonlySet<number>;
}

export interface BoardProps<Givens = unknown> extends BoardState<Givens> {
  readonly highlights: BoardHighlights;
  /** Undefined on a read-only board. */
  readonly input?: BoardInput;
  /** The space available in points. The board scales to fit inside it. */
  readonly maxWidth: number;
  readonly maxHeight: number;
  /** Starts the wave of gold that crosses a sealed board; it lasts `GILDING_DURATION_MS`. */
  readonly isGilding?: boolean;
}

export interface ControlsProps<Givens = unknown> extends BoardState<Givens> {
  readonly highlights: BoardHighlights;
  readonly input: BoardInput;
}

export type ReferenceProps<Givens = unknown> = Omit<ControlsProps<Givens>, 'input'> &
  Pick<BoardProps, 'input'>;

/** The components of a puzzle type. */
export interface PuzzleView<Givens = unknown> {
  Board(props: BoardProps<Givens>): ReactNode;
  /** The keypad, palette or tray. */
  Controls(props: ControlsProps<Givens>): ReactNode;
  /** A word list, clue list or reference strip. It sits under the board, read-only ones too. */
  Reference?(props: ReferenceProps<Givens>): ReactNode;
  /** Draws the `diagram` of a hint page, at most 120 by 72 points, beside the explanation. */
  HintDiagram?(props: { readonly diagram: unknown; readonly typeId: string }): ReactNode;
}

export const GILDING_DURATION_MS = 700;
