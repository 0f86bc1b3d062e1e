import type { ArtGradient } from '../../art/art';
import { goldRamp } from '../../theme/tokens';

/** The wheel is the same stone in both themes. */
export const stoneColors = {
  shadow: '#050A09',
  recess: '#0B1211',
  medallion: '#111B19',
  carving: '#0E1715',
  edge: '#566B62',
  reliefEdge: '#72887D',
  numeral: '#62786E',
  sign: '#8FA399',
  slabLight: '#41564E',
  slabDark: '#283835',
  openDay: '#0D1413',
  openSlab: '#0F3A31',
  openSign: '#7FE3C4',
  jade: '#47C2A0',
  jadeDark: '#0F7560',
} as const;

/** Spaces `colors` evenly along a line from `(-x, -y)` to `(x, y)`. */
export function createDiagonalGradient(
  id: string,
  colors: readonly string[],
  x = 130,
  y = 190,
): ArtGradient {
  const stops = colors.map((color, index) => ({ offset: index / (colors.length - 1), color }));
  return { id, kind: 'linear', x1: -x, y1: -y, x2: x, y2: y, stops };
}

export const STONE_GRADIENTS: readonly ArtGradient[] = [
  createDiagonalGradient('rim', ['#7C9087', '#475C54', '#344742']),
  createDiagonalGradient('slab', [stoneColors.slabLight, stoneColors.slabDark]),
  createDiagonalGradient('relief', ['#5B7268', '#3A4E47']),
  createDiagonalGradient('jade', ['#5FD4B2', '#1F9277'], 6, 12),
  {
    id: 'field',
    kind: 'radial',
    cx: 0,
    cy: 0,
    r: 190,
    stops: [
      { offset: 0.74, color: stoneColors.recess },
      { offset: 0.96, color: '#182421' },
      { offset: 1, color: stoneColors.recess },
    ],
  },
];

export const GOLD_GRADIENTS: readonly ArtGradient[] = [
  createDiagonalGradient('gold', [
    goldRamp.light,
    goldRamp.main,
    goldRamp.dark,
    goldRamp.main,
    goldRamp.dark,
  ]),
  {
    id: 'day',
    kind: 'radial',
    cx: 0,
    cy: 0,
    r: 187,
    stops: [
      { offset: 0.79, color: goldRamp.dark },
      { offset: 0.88, color: goldRamp.main },
      { offset: 1, color: goldRamp.light },
    ],
  },
];
