import { getDaySignName } from '../calendar/tzolkin';

/** The four Year Bearers in calendar order. A bearer's index is also its direction's. */
export const BEARERS = [0, 1, 2, 3];

export const BEARER_DIRECTIONS = ['north', 'west', 'south', 'east'] as const;

/** Returns the day sign of a bearer: Ik', Manik', Eb' or Kab'an. */
export function getBearerSignIndex(bearer: number): number {
  return 1 + 5 * bearer;
}

export function getBearerName(bearer: number): string {
  return getDaySignName(getBearerSignIndex(bearer));
}
