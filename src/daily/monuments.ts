import type { Art } from '../art/art';
import { dailyLintel } from '../art/dailyLintel';
import { dailyStela } from '../art/dailyStela';

/** A blank stone, and where the date is carved on it, in the units of its art. */
export interface Monument {
  art: Art;
  viewBox: { x: number; width: number; height: number };
  introductoryGlyph: { x: number; y: number; size: number };
  /** How far the treeline's foot is below the stone's, in points. */
  treelineOffset: number;
  recesses: { left: number; top: number; columnCount: number; columnStep: number; rowStep: number };
}

/** Its blocks are read in pairs from the top, as on a real stela. */
export const STELA: Monument = {
  art: dailyStela,
  viewBox: { x: -6, width: 266, height: 386 },
  introductoryGlyph: { x: 125, y: 46, size: 72 },
  treelineOffset: 10,
  recesses: { left: 31, top: 88, columnCount: 2, columnStep: 97, rowStep: 81 },
};

/** Wide and low, for screens on which the stela's captions would be too small to read. */
export const LINTEL: Monument = {
  art: dailyLintel,
  viewBox: { x: -4, width: 312, height: 222 },
  introductoryGlyph: { x: 151.5, y: 24, size: 36 },
  treelineOffset: 22,
  recesses: { left: 10, top: 44, columnCount: 3, columnStep: 96, rowStep: 81 },
};
