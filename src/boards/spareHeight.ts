import type { BoardProps } from './boardProps';
import { BOARD_WIDTH } from './geometry';

/**
 * Returns the board units by which a layout of `height` can grow and still fill the width of its
 * area. The result is negative if it is already too tall.
 */
export function getSpareHeight(
  { maxWidth, maxHeight }: Pick<BoardProps, 'maxWidth' | 'maxHeight'>,
  height: number,
): number {
  return Math.floor((maxHeight * BOARD_WIDTH) / maxWidth - height);
}
