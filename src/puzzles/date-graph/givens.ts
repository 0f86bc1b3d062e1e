import { z } from 'zod';

import { getSortedUnique } from '../../engine/arrays';
import type { ValueGroup } from '../../engine/techniques/valueGroups';
import { createIntegerSchema } from '../givensSchemas';
import { digitSchema } from '../stela/digits';

/** Monuments stand on a square grid with this many positions a side. */
export const MAP_SIDE = 3;
export const POSITION_COUNT = MAP_SIDE * MAP_SIDE;
export const MAX_DISTANCE_TUNS = 12;

const MAX_LINK_COUNT = 16;

const indexSchema = createIntegerSchema(0, POSITION_COUNT - 1);

/** `from` and `to` index the monuments. On a directed link, `to` is the later one. */
const linkSchema = z.object({
  from: indexSchema,
  to: indexSchema,
  tuns: createIntegerSchema(1, MAX_DISTANCE_TUNS).nullable(),
  isDirected: z.boolean(),
});

export type Link = z.infer<typeof linkSchema>;

export function getRow(position: number): number {
  return Math.floor(position / MAP_SIDE);
}

export function getColumn(position: number): number {
  return position % MAP_SIDE;
}

/** Whether two positions touch at a side or a corner. */
export function arePositionsAdjacent(first: number, second: number): boolean {
  const rowDistance = Math.abs(getRow(first) - getRow(second));
  return Math.max(rowDistance, Math.abs(getColumn(first) - getColumn(second))) === 1;
}

/** Identifies the middle of a link. Two links share it only if they coincide or cross. */
export function getMidpointKey(first: number, second: number): string {
  return [getRow(first) + getRow(second), getColumn(first) + getColumn(second)].join();
}

function hasDistinctItems(items: readonly unknown[]): boolean {
  return new Set(items).size === items.length;
}

/** `positions` and `tuns` have one element per monument. A null tun digit is in `tray`. */
export const givensSchema = z
  .object({
    katun: digitSchema,
    positions: z.array(indexSchema).min(2).refine(hasDistinctItems, 'expected distinct positions'),
    tuns: z.array(digitSchema.nullable()),
    links: z.array(linkSchema).max(MAX_LINK_COUNT),
    tray: z.array(digitSchema).min(1),
  })
  .refine(({ positions, tuns }) => tuns.length === positions.length, {
    path: ['tuns'],
    message: 'expected one element per position',
  })
  .refine(
    ({ tuns, tray }) =>
      tray.length === tuns.filter((tun) => tun === null).length &&
      hasDistinctItems([...tray, ...tuns.filter((tun) => tun !== null)]),
    { path: ['tray'], message: 'expected one distinct tile per null in tuns' },
  )
  .refine(
    ({ positions, links }) =>
      links.every(({ from, to }) => arePositionsAdjacent(positions[from], positions[to])) &&
      hasDistinctItems(links.map(({ from, to }) => getMidpointKey(positions[from], positions[to]))),
    { path: ['links'], message: 'expected links between adjacent monuments that do not cross' },
  );

export type DateGraphGivens = z.infer<typeof givensSchema>;

export function getTray({ tuns, tray }: DateGraphGivens): ValueGroup {
  const cells = tuns.flatMap((tun, cell) => (tun === null ? cell : []));
  return { cells, values: getSortedUnique(tray) };
}

export function isLinkMet({ tuns, isDirected }: Link, fromTun: number, toTun: number): boolean {
  if (isDirected ? toTun <= fromTun : toTun === fromTun) return false;
  return tuns === null || Math.abs(toTun - fromTun) === tuns;
}
