import { getSortedUnique } from '../../engine/arrays';
import { getPositionParams } from '../../engine/grid';
import { EMPTY, type SolverState, type Technique } from '../../engine/model';
import {
  getCellsWithValue,
  getOpenCells,
  listPlacements,
  memoizeByScope,
} from '../../engine/solverState';
import type { CountedLine } from '../lineCounts';
import { ALTAR, BLANK, type Plaza } from './givens';
import { findEvidentPairs, listFreePartners } from './pairing';

/** Returns the techniques that reason from the cells where a stela's altar can lie. */
export function createStelaTechniques(plaza: Plaza, lines: readonly CountedLine[]): Technique[] {
  const { size, stelaCells, groundCells, partnersByCell, touchingByCell } = plaza;
  const allCells = [...groundCells, ...stelaCells];
  const getPairing = memoizeByScope(allCells, (state) => findEvidentPairs(plaza, state.values));

  /** Returns the cells that can hold the altar of `stela`; none once it is paired. */
  function listSites(state: SolverState, stela: number): number[] {
    const pairing = getPairing(state);
    return pairing.has(stela) ? [] : listFreePartners(plaza, state.values, pairing, stela);
  }

  function listPairs(state: SolverState, cells: readonly number[]): number[] {
    return cells.flatMap((cell) => [cell, getPairing(state).get(cell) ?? cell]);
  }

  function createOnlySide(stela: number, hasTakenAltar: boolean): Technique {
    const sides = partnersByCell[stela];
    return {
      key: hasTakenAltar ? 'pairing' : 'onlySide',
      difficulty: hasTakenAltar ? 2 : 1,
      scope: allCells,
      findDeduction(state) {
        const sites = listSites(state, stela);
        if (sites.length !== 1 || state.values[sites[0]] !== EMPTY) return undefined;
        const takenAltars = getCellsWithValue(state, sides, ALTAR);
        if (takenAltars.length > 0 !== hasTakenAltar) return undefined;
        return {
          placements: [{ cell: sites[0], value: ALTAR }],
          regionCells: [stela, ...sides],
          evidenceCells: hasTakenAltar ? listPairs(state, takenAltars) : [stela],
          explanation: {
            key: hasTakenAltar ? 'hints.takenAltar' : 'hints.onlySide',
            params: { ...getPositionParams(size, stela), count: takenAltars.length },
          },
        };
      },
    };
  }

  function createServedStelae(cell: number): Technique {
    const stelae = partnersByCell[cell];
    return {
      key: 'pairing',
      difficulty: 2,
      scope: allCells,
      findDeduction(state) {
        if (state.values[cell] !== EMPTY) return undefined;
        if (!stelae.every((stela) => getPairing(state).has(stela))) return undefined;
        return {
          placements: [{ cell, value: BLANK }],
          regionCells: [cell, ...stelae],
          evidenceCells: listPairs(state, stelae),
          explanation: {
            key: 'hints.servedStelae',
            params: { ...getPositionParams(size, cell), count: stelae.length },
          },
        };
      },
    };
  }

  function createSharedNeighbor(stela: number): Technique {
    return {
      key: 'sharedNeighbor',
      difficulty: 3,
      scope: allCells,
      findDeduction(state) {
        const sites = listSites(state, stela);
        if (sites.length < 2) return undefined;
        const blockedCells = getOpenCells(state, touchingByCell[sites[0]]).filter((cell) =>
          sites.every((site) => touchingByCell[site].includes(cell)),
        );
        if (blockedCells.length === 0) return undefined;
        return {
          placements: listPlacements(state, blockedCells, BLANK),
          regionCells: [stela, ...partnersByCell[stela]],
          evidenceCells: sites,
          explanation: {
            key: 'hints.sharedNeighbor',
            params: { ...getPositionParams(size, stela), siteCount: sites.length },
          },
        };
      },
    };
  }

  function createReservedAltars({ cells, total, clue, params }: CountedLine): Technique {
    const nearStelae = getSortedUnique(cells.flatMap((cell) => partnersByCell[cell])).filter(
      (cell) => stelaCells.includes(cell),
    );
    return {
      key: 'reservedAltars',
      difficulty: 3,
      scope: allCells,
      findDeduction(state) {
        const confinedStelae = nearStelae.filter((stela) => {
          const sites = listSites(state, stela);
          return sites.length > 0 && sites.every((site) => cells.includes(site));
        });
        const reservedCells = confinedStelae.flatMap((stela) => listSites(state, stela));
        const otherCells = cells.filter((cell) => !reservedCells.includes(cell));
        const availableCount = total - getCellsWithValue(state, otherCells, ALTAR).length;
        const placements = listPlacements(state, otherCells, BLANK);
        if (confinedStelae.length !== availableCount || placements.length === 0) return undefined;
        return {
          placements,
          regionCells: [...new Set([...cells, ...confinedStelae])],
          evidenceCells: confinedStelae,
          evidenceClues: [clue],
          explanation: {
            key: 'hints.reservedAltars',
            params: { ...params, count: availableCount },
          },
        };
      },
    };
  }

  return [
    ...stelaCells.map((stela) => createOnlySide(stela, false)),
    ...stelaCells.map((stela) => createOnlySide(stela, true)),
    ...groundCells.filter((cell) => partnersByCell[cell].length > 0).map(createServedStelae),
    ...stelaCells.map(createSharedNeighbor),
    ...lines.map(createReservedAltars),
  ];
}
