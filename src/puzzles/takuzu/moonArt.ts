import type { Art } from '../../art/art';
import { LONG_MONTH, SHORT_MONTH } from './givens';

export const NIGHT_COLOR = '#22325A';
export const MOONLIGHT_COLOR = '#F6E7B2';
export const FULL_MOON_COLOR = '#F0CF74';

const DISC_PATH = 'M5 24a19 19 0 1 0 38 0 19 19 0 1 0-38 0';

/** The board's two moons without their digits. Only the rim takes the colour of its context. */
export const MOON_ICONS: Readonly<Record<number, Art>> = {
  [SHORT_MONTH]: {
    paths: [
      { d: DISC_PATH, fill: NIGHT_COLOR, strokeWidth: 2.5 },
      { d: 'M24 6.5a17.5 17.5 0 0 0 0 35 9 17.5 0 0 1 0-35Z', fill: MOONLIGHT_COLOR },
    ],
  },
  [LONG_MONTH]: { paths: [{ d: DISC_PATH, fill: FULL_MOON_COLOR, strokeWidth: 2.5 }] },
};
