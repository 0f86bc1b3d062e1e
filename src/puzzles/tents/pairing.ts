import type { NeighborLookup } from '../../engine/graph';
import { ALTAR, BLANK, type Plaza } from './givens';

/** Maps the cell of each paired stela to its altar's, and the reverse. */
export type Pairing = ReadonlyMap<number, number>;

/** Returns the cells beside `cell` that are neither crossed out nor paired. */
export function listFreePartners(
  plaza: Plaza,
  values: readonly number[],
  pairing: Pairing,
  cell: number,
): number[] {
  return plaza.partnersByCell[cell].filter(
    (partner) => values[partner] !== BLANK && !pairing.has(partner),
  );
}

/** Pairs stelae and placed altars for as long as one of them has only one possible partner. */
export function findEvidentPairs(plaza: Plaza, values: readonly number[]): Pairing {
  const pairing = new Map<number, number>();
  const altarCells = plaza.groundCells.filter((cell) => values[cell] === ALTAR);
  let previousSize;
  do {
    previousSize = pairing.size;
    for (const cell of [...altarCells, ...plaza.stelaCells]) {
      if (pairing.has(cell)) continue;
      const partners = listFreePartners(plaza, values, pairing, cell);
      if (partners.length !== 1) continue;
      const [partner] = partners;
      if (values[cell] === ALTAR || values[partner] === ALTAR) {
        pairing.set(cell, partner).set(partner, cell);
      }
    }
  } while (pairing.size > previousSize);
  return pairing;
}

/** Whether each of `nodes` can have a partner of its own, by Kuhn's matching algorithm. */
export function canMatchAll(nodes: readonly number[], getPartners: NeighborLookup): boolean {
  const nodeByPartner = new Map<number, number>();
  function assignPartner(node: number, visitedPartners: Set<number>): boolean {
    return getPartners(node).some((partner) => {
      if (visitedPartners.has(partner)) return false;
      visitedPartners.add(partner);
      const owner = nodeByPartner.get(partner);
      if (owner !== undefined && !assignPartner(owner, visitedPartners)) return false;
      nodeByPartner.set(partner, node);
      return true;
    });
  }
  return nodes.every((node) => assignPartner(node, new Set()));
}
