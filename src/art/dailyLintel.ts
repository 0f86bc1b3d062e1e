import type { Art } from './art';

const OUTLINE =
  'M3 218L0 30H56V20H96V11H122V2H181V11H207V20H247V30H303L302 96L299 102L302 110L300 218Z';
const FRET = 'M0 0V-13H15V-4H5V-9H10M0 0H21V-4H26V-9H31V-13H36';
const FRET_STYLE = { fill: 'none', stroke: '#A8492F', strokeWidth: 2 };

function buildRecessPath(x: number, y: number): string {
  return `M${x + 14} ${y}h63a14 14 0 0 1 14 14v48a14 14 0 0 1 -14 14h-63a14 14 0 0 1 -14 -14v-48a14 14 0 0 1 14 -14Z`;
}

/** A blank lintel with six 91x76 recesses, at x 10, 106 and 202 and y 44 and 125. */
export const dailyLintel: Art = {
  viewBox: [-4, 0, 312, 222],
  paths: [
    { d: OUTLINE, fill: '#8E7D58', transform: 'translate(4 3)' },
    { d: OUTLINE, fill: '#EBE0C6', stroke: '#B8A67F', strokeWidth: 1.5 },
    { d: FRET, ...FRET_STYLE, transform: 'translate(124 38) scale(-1 1)' },
    { d: FRET, ...FRET_STYLE, transform: 'translate(179 38)' },
    {
      d: [44, 125].flatMap((y) => [10, 106, 202].map((x) => buildRecessPath(x, y))).join(''),
      fill: '#DACBA8',
    },
  ],
};
