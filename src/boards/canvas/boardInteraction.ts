import type { Message } from '../../engine/message';
import type { Frame, Point } from '../geometry';

/** Something to touch. Its index is a cell on most boards, and a node on a board of edges. */
export interface BoardTarget {
  readonly frame: Frame;
  /** What a screen reader says: where it is and what it holds. */
  readonly label: Message;
}

/** A `path` lists the targets that the finger has entered, in order. */
export interface BoardInteraction {
  onTap(target: number): void;
  /** Without it, a moving finger only changes the target of the tap. */
  onDragEnd?(path: readonly number[]): void;
  /** Receives undefined when the drag ends or is cancelled. */
  onDragChange?(path: readonly number[] | undefined): void;
  /** Receives a tile that was dragged from the tray. */
  onDrop?(target: number, value: number): void;
  /** Replaces hit-testing by frame, for irregular shapes. */
  findTarget?(point: Point): number | undefined;
}
