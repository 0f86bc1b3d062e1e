import type { BoardHighlights } from './boardProps';

/** Whether `highlights` belong to a lesson, a hint or a wrong Seal, each of which has a card. */
export function hasGuidance({
  isLesson = false,
  regionCells,
  errorCells = [],
  errorClues = [],
}: BoardHighlights): boolean {
  return isLesson || regionCells !== undefined || errorCells.length > 0 || errorClues.length > 0;
}
