import { z } from 'zod';

import { createRange, getSortedUnique } from '../../engine/arrays';
import type { MessageValue } from '../../engine/message';
import { BEARER_DIRECTIONS } from '../bearers';
import { createIntegerSchema } from '../givensSchemas';
import { getTextGridSize } from '../textGrid';
import { listHexNeighbors } from './hexGrid';

/** The district of a hexagon of water. */
export const WATER = -1;

const DISTRICT_RADIX = 36;
const MAX_SIDE = 16;

export function encodeDistrict(district: number): string {
  return district === WATER ? '.' : district.toString(DISTRICT_RADIX);
}

/** Returns the district of each hexagon, row by row. */
export function listHexDistricts(map: readonly string[]): number[] {
  return [...map.join('')].map((character) =>
    character === '.' ? WATER : parseInt(character, DISTRICT_RADIX),
  );
}

/**
 * `map` has a base-36 district index per hexagon, and "." for water. `directions` has one bearer
 * index per district, or null.
 */
export const givensSchema = z
  .object({
    map: z
      .array(
        z
          .string()
          .regex(/^[0-9a-z.]+$/)
          .max(MAX_SIDE),
      )
      .min(1)
      .max(MAX_SIDE),
    directions: z
      .array(createIntegerSchema(0, BEARER_DIRECTIONS.length - 1).nullable())
      .min(1)
      .max(DISTRICT_RADIX),
  })
  .superRefine(({ map, directions }, context) => {
    if (map.some((row) => row.length !== map[0].length)) {
      context.addIssue({ code: 'custom', path: ['map'], message: 'expected rows of equal length' });
    }
    const districts = getSortedUnique(
      listHexDistricts(map).filter((district) => district !== WATER),
    );
    if (districts.join() !== createRange(directions.length).join()) {
      const message = `expected exactly the districts 0 to ${directions.length - 1}`;
      context.addIssue({ code: 'custom', path: ['map'], message });
    }
  });

export type MapGivens = z.infer<typeof givensSchema>;

export type NeighborTable = readonly (readonly number[])[];

/** Returns the districts that share a border with each district, in ascending order. */
export function createDistrictNeighbors({ map, directions }: MapGivens): number[][] {
  const size = getTextGridSize(map);
  const districts = listHexDistricts(map);
  const neighbors = directions.map((): number[] => []);
  districts.forEach((district, hex) => {
    if (district === WATER) return;
    for (const neighborHex of listHexNeighbors(size, hex)) {
      const other = neighborHex === undefined ? WATER : districts[neighborHex];
      if (other !== WATER && other !== district) neighbors[district].push(other);
    }
  });
  return neighbors.map(getSortedUnique);
}

export function getDirectionName(direction: number): MessageValue {
  return { key: `directions.${BEARER_DIRECTIONS[direction]}` };
}
