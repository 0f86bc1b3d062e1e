import { createLineArt, type Art } from '../../art/art';

function getStarPath(x: number, y: number, radius: number): string {
  const waist = radius * 0.16;
  return (
    `M${x} ${y - radius}Q${x + waist} ${y - waist} ${x + radius} ${y}Q${x + waist} ${y + waist} ${x} ${y + radius}` +
    `Q${x - waist} ${y + waist} ${x - radius} ${y}Q${x - waist} ${y - waist} ${x} ${y - radius}Z`
  );
}

/** Invented signs. Index 0 is station 1. */
export const stationSigns: readonly Art[] = [
  // Morning star: a radiant star over the horizon.
  createLineArt(
    2.8,
    'M5 43h38M11 9l4.5 4.5M37 9l-4.5 4.5M11 33l4.5-4.5M37 33l-4.5-4.5',
    getStarPath(24, 21, 19),
  ),
  // Long absence: the star inside a stepped hill.
  {
    paths: [
      { d: `M3 43V30h5V18h7V7h18v11h7v12h5v13Z${getStarPath(24, 27, 13)}`, fillRule: 'evenodd' },
    ],
  },
  // Evening star: a star over a crescent.
  {
    paths: [
      { d: `M4 17a20.5 20.5 0 1 0 40 0c-1 12-9 18-20 18S5 29 4 17Z${getStarPath(24, 16, 14)}` },
    ],
  },
  // Short absence: the star lost in the disc of the sun.
  createLineArt(
    2.8,
    'M9 24a15 15 0 1 0 30 0a15 15 0 1 0-30 0M24 2v6M24 40v6M2 24h6M40 24h6M8.5 8.5l4 4M39.5 8.5l-4 4M8.5 39.5l4-4M39.5 39.5l-4-4',
    getStarPath(24, 24, 10),
  ),
];

/** How many days the Dresden Codex gives each station. */
export const STATION_DAY_COUNTS = [236, 90, 250, 8];

/** Dawn, night, dusk and the glare of the sun. */
export const STATION_COLORS = ['#A34E2F', '#1E2447', '#6B3F8C', '#7F5A12'];
