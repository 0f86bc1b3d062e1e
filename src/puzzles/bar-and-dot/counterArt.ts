import type { Art } from '../../art/art';
import { boardPieces } from '../../art/boardPieces';
import { BAR, DOT, SHELL } from './givens';

export const COUNTER_ART: Readonly<Record<number, Art>> = {
  [SHELL]: boardPieces.shell,
  [DOT]: boardPieces.counterDot,
  [BAR]: boardPieces.counterBar,
};
