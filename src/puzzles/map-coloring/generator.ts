import { createFilledArray, createRange, splitIntoRows } from '../../engine/arrays';
import type { GridSize } from '../../engine/grid';
import { EMPTY, type Difficulty } from '../../engine/model';
import type { Random } from '../../engine/random';
import { findSolutions } from '../../engine/solutionCounter';
import { solveByDeduction, type SolverResult } from '../../engine/solver';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { createDistrictNeighbors, encodeDistrict, WATER, type MapGivens } from './givens';
import { getHexCenter, listHexNeighbors } from './hexGrid';
import { logic } from './logic';

/** A smaller district has no room for a sign. */
const MIN_DISTRICT_HEX_COUNT = 4;
const MIN_NEIGHBOR_COUNT = 2;
const EXCHANGE_ROUND_LIMIT = 10;
const EXCHANGED_GIVEN_COUNT = 3;

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [12, 13], difficulty: [1, 1] },
  2: { size: [17, 19], difficulty: [2, 2] },
  3: { size: [22, 24], difficulty: [3, 3] },
  4: { size: [28, 30], difficulty: [3, 4] },
};

interface TierSettings extends GridSize {
  readonly maxGivenShare: number;
  /** How many deductions must reach the tier's lowest difficulty. */
  readonly minimumHardStepCount: number;
}

const TIER_SETTINGS: Record<Tier, TierSettings> = {
  1: { rowCount: 12, columnCount: 11, maxGivenShare: 0.5, minimumHardStepCount: 1 },
  2: { rowCount: 14, columnCount: 12, maxGivenShare: 0.42, minimumHardStepCount: 2 },
  3: { rowCount: 15, columnCount: 13, maxGivenShare: 0.4, minimumHardStepCount: 1 },
  4: { rowCount: 16, columnCount: 14, maxGivenShare: 0.38, minimumHardStepCount: 3 },
};

/** Returns the hexagons inside a squircle with a wavy coast. */
function listLandHexes(random: Random, size: GridSize): number[] {
  const phase = random.getInteger(0, 628) / 100;
  return createRange(size.rowCount * size.columnCount).filter((hex) => {
    const center = getHexCenter(size, hex);
    const x = center.x / (size.columnCount + 0.5) - 1;
    const y = center.y / (1.5 * size.rowCount + 0.5) - 1;
    return x ** 4 + y ** 4 < 0.85 + 0.25 * Math.sin(5 * Math.atan2(y, x) + phase);
  });
}

/** Grows the districts from random seeds, one hexagon each per round. */
function createMap(random: Random, size: GridSize, districtCount: number): string[] | undefined {
  const landHexes = listLandHexes(random, size);
  const freeHexes = new Set(landHexes);
  const listFreeNeighbors = (hex: number): number[] =>
    listHexNeighbors(size, hex).filter(
      (other): other is number => other !== undefined && freeHexes.has(other),
    );

  const seeds: number[] = [];
  for (const hex of random.shuffleItems(landHexes)) {
    const isIsolated = !listHexNeighbors(size, hex).some(
      (other) => other !== undefined && seeds.includes(other),
    );
    if (isIsolated && seeds.length < districtCount) seeds.push(hex);
  }
  if (seeds.length < districtCount) return undefined;
  const regions = seeds.sort((left, right) => left - right).map((seed) => [seed]);
  for (const seed of seeds) freeHexes.delete(seed);

  let growingRegions = regions;
  while (growingRegions.length > 0) {
    growingRegions = growingRegions.filter((region) => {
      // A hexagon is listed once per shared side, which favours compact shapes.
      const frontier = region.flatMap(listFreeNeighbors);
      const compactFrontier = frontier.filter((hex, index) => frontier.indexOf(hex) < index);
      if (frontier.length === 0) return false;
      const hex = random.pickItem(compactFrontier.length > 0 ? compactFrontier : frontier);
      region.push(hex);
      return freeHexes.delete(hex);
    });
  }
  if (regions.some((region) => region.length < MIN_DISTRICT_HEX_COUNT)) return undefined;

  const districts = createFilledArray(size.rowCount * size.columnCount, WATER);
  regions.forEach((region, district) => region.forEach((hex) => (districts[hex] = district)));
  return splitIntoRows(districts.map(encodeDistrict), size.columnCount).map((row) => row.join(''));
}

function createGivens(random: Random, tier: Tier): MapGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const districtCount = random.getInteger(...size);
  const map = createMap(random, TIER_SETTINGS[tier], districtCount);
  if (!map) return undefined;
  const blankGivens = { map, directions: createFilledArray(districtCount, null) };
  if (createDistrictNeighbors(blankGivens).some(({ length }) => length < MIN_NEIGHBOR_COUNT))
    return undefined;

  const model = logic.createModel(blankGivens);
  const [solution] = findSolutions(model, 1, random.shuffleItems);
  const maskSolution = <Blank>(districts: readonly number[], blank: Blank): (number | Blank)[] =>
    solution.map((direction, district) => (districts.includes(district) ? direction : blank));
  const techniques = model.createTechniques();
  const solveFrom = (districts: readonly number[], maxDifficulty: Difficulty): SolverResult =>
    solveByDeduction(
      { ...model, givenValues: maskSolution(districts, EMPTY), createTechniques: () => techniques },
      maxDifficulty,
    );
  const minimizeGivens = (districts: readonly number[]): readonly number[] =>
    removeRedundantClues(districts, (remaining) => solveFrom(remaining, difficulty[1]).isSolved);
  const countHardSteps = (districts: readonly number[]): number =>
    solveFrom(districts, difficulty[1]).steps.filter(
      ({ technique }) => technique.difficulty >= difficulty[0],
    ).length;

  // Each round adds a few givens and then removes the older ones first.
  const { maxGivenShare, minimumHardStepCount } = TIER_SETTINGS[tier];
  let givenDistricts = minimizeGivens(random.shuffleItems(createRange(districtCount)));
  for (let round = 0; round < EXCHANGE_ROUND_LIMIT; round++) {
    const isSparse = givenDistricts.length <= districtCount * maxGivenShare;
    if (isSparse && countHardSteps(givenDistricts) >= minimumHardStepCount) {
      return { map, directions: maskSolution(givenDistricts, null) };
    }
    const openDistricts = createRange(districtCount).filter(
      (other) => !givenDistricts.includes(other),
    );
    const nextDistricts = minimizeGivens([
      ...random.shuffleItems(givenDistricts),
      ...random.shuffleItems(openDistricts).slice(0, EXCHANGED_GIVEN_COUNT),
    ]);
    if (nextDistricts.length <= givenDistricts.length) givenDistricts = nextDistricts;
  }
  return undefined;
}

export const generator: PuzzleGenerator<MapGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: ({ directions }) => directions.length,
  createGivens,
};
