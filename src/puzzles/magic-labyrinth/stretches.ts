import { EMPTY, type Candidates, type SolverState } from '../../engine/model';
import { addToStation, GAP, STATION_COUNT, STATIONS } from './givens';

/** The part of the channel between two consecutive placed stations, or an end of the channel. */
export interface Stretch {
  /** The squares of the stations before and after it; undefined at an end of the channel. */
  readonly previousSquare?: number;
  readonly nextSquare?: number;
  /** The first and the last station that it can hold. */
  readonly firstStation: number;
  readonly lastStation: number;
  readonly squares: readonly number[];
  readonly openSquares: readonly number[];
}

/**
 * Returns the stretch at the start of `section`, if it has an open square. With `hasStation` the
 * section's first square must hold the station before it; otherwise it is the entrance.
 */
export function findStretch(
  { values }: SolverState,
  section: readonly number[],
  hasStation: boolean,
): Stretch | undefined {
  const previousSquare = hasStation ? section[0] : undefined;
  if (previousSquare !== undefined && values[previousSquare] <= GAP) return undefined;
  const followingSquares = section.slice(hasStation ? 1 : 0);
  const nextSquare = followingSquares.find((square) => values[square] > GAP);
  const squares =
    nextSquare === undefined
      ? followingSquares
      : followingSquares.slice(0, followingSquares.indexOf(nextSquare));
  const openSquares = squares.filter((square) => values[square] === EMPTY);
  if (openSquares.length === 0) return undefined;
  return {
    previousSquare,
    nextSquare,
    firstStation: previousSquare === undefined ? 1 : addToStation(values[previousSquare], 1),
    lastStation: nextSquare === undefined ? STATION_COUNT : addToStation(values[nextSquare], -1),
    squares,
    openSquares,
  };
}

/**
 * Returns, for each index of `squares` and for their end, the stations that can be due there with
 * `finalStation` due after the last square. Bit `station` of a mask stands for that station.
 */
export function getDueStationMasks(
  candidates: Candidates,
  squares: readonly number[],
  finalStation: number,
): number[] {
  const masks: number[] = [];
  masks[squares.length] = 1 << finalStation;
  for (let index = squares.length - 1; index >= 0; index--) {
    let mask = 0;
    for (const value of candidates[squares[index]]) {
      if (value === GAP) mask |= masks[index + 1];
      else if (masks[index + 1] & (1 << ((value % STATION_COUNT) + 1))) mask |= 1 << value;
    }
    masks[index] = mask;
  }
  return masks;
}

/** Returns up to `limit` ways to fill the open squares of `stretch` in the stations' order. */
export function listFillings(
  candidates: Candidates,
  { openSquares, firstStation, lastStation }: Stretch,
  limit: number,
): number[][] {
  const masks = getDueStationMasks(candidates, openSquares, addToStation(lastStation, 1));
  const fillings: number[][] = [];

  function extendFilling(filling: number[], dueStation: number): void {
    const index = filling.length;
    if (fillings.length >= limit || !(masks[index] & (1 << dueStation))) return;
    if (index === openSquares.length) {
      fillings.push(filling);
      return;
    }
    const values = candidates[openSquares[index]];
    if (values.includes(dueStation))
      extendFilling([...filling, dueStation], addToStation(dueStation, 1));
    if (values.includes(GAP)) extendFilling([...filling, GAP], dueStation);
  }

  extendFilling([], firstStation);
  return fillings;
}

/** Returns the stations that a stretch must hold before any further full round. */
export function listMissingStations({ firstStation, lastStation }: Stretch): number[] {
  const stations = STATIONS.map((_, offset) => addToStation(firstStation, offset));
  return stations.slice(0, (stations.indexOf(lastStation) + 1) % STATION_COUNT);
}
