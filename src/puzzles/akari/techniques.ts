import { getPositionParams } from '../../engine/grid';
import type { Deduction, SolverState, Technique } from '../../engine/model';
import { getCellsWithValue, listPlacements } from '../../engine/solverState';
import { createOnlyCellsLeft } from '../../engine/techniques/cellCounts';
import {
  getAvailableCells,
  getRuledOutCells,
  listPresenceEliminations,
  PRESENT,
} from '../../engine/techniques/presence';
import { listLightSources, type FloorPlan, type NumberedPillar } from './givens';

/** A pillar or a dark cell: `missingCount` torches must stand on `availableCells`. */
interface TorchDemand {
  readonly availableCells: readonly number[];
  readonly missingCount: number;
}

/** A cell whose torch would leave a demand unmet, perhaps by completing `fullPillar`. */
interface Blocker {
  readonly cell: number;
  readonly fullPillar?: NumberedPillar;
  /** How many of the demand's cells would remain. */
  readonly remainingCount: number;
}

function getDemand(state: SolverState, cells: readonly number[], total: number): TorchDemand {
  return {
    availableCells: getAvailableCells(state, cells),
    missingCount: total - getCellsWithValue(state, cells, PRESENT).length,
  };
}

/**
 * Returns the cells whose torch would rule out too many cells of `demand`. A torch rules out the
 * cells that it lights and, if it is the last torch of `fullPillar`, that pillar's other cells.
 */
function listBlockers(
  plan: FloorPlan,
  state: SolverState,
  { availableCells, missingCount }: TorchDemand,
  fullPillar?: NumberedPillar,
): Blocker[] {
  if (missingCount <= 0 || availableCells.length <= missingCount) return [];
  const countRemaining = (cell: number): number =>
    availableCells.filter(
      (other) =>
        other === cell ||
        !(plan.visibleCells[cell].includes(other) || fullPillar?.cells.includes(other)),
    ).length;
  // A blocker leaves fewer than missingCount cells, so it lights one of the first missingCount.
  const torchCells =
    fullPillar?.cells ??
    availableCells.slice(0, missingCount).flatMap((cell) => plan.visibleCells[cell]);
  return getAvailableCells(state, torchCells)
    .filter(
      (cell, index, cells) => cells.indexOf(cell) === index && countRemaining(cell) < missingCount,
    )
    .map((cell) => ({ cell, fullPillar, remainingCount: countRemaining(cell) }));
}

/** Like `listBlockers`, through the first pillar that lacks one torch and yields any. */
function listBlockersThroughPillar(
  plan: FloorPlan,
  state: SolverState,
  demand: TorchDemand,
): Blocker[] {
  if (demand.missingCount <= 0) return [];
  for (const pillar of plan.pillars) {
    if (!pillar.cells.some((cell) => demand.availableCells.includes(cell))) continue;
    if (getCellsWithValue(state, pillar.cells, PRESENT).length !== pillar.total - 1) continue;
    const blockers = listBlockers(plan, state, demand, pillar);
    if (blockers.length > 0) return blockers;
  }
  return [];
}

function ruleOutBlockers(
  state: SolverState,
  blockers: readonly Blocker[],
  demandCells: readonly number[],
): Pick<Deduction, 'eliminations' | 'regionCells' | 'candidateCells'> {
  return {
    eliminations: listPresenceEliminations(blockers.map(({ cell }) => cell)),
    regionCells: getAvailableCells(state, demandCells),
    candidateCells: getRuledOutCells(state, demandCells),
  };
}

function createForcedTorches({ clue, total, cells }: NumberedPillar): Technique {
  const technique = createOnlyCellsLeft(
    { key: 'forcedTorches', difficulty: 1 },
    { cells, value: PRESENT, total, clue },
  );
  return {
    ...technique,
    findDeduction(state) {
      const deduction = technique.findDeduction(state);
      return deduction && { ...deduction, candidateCells: getRuledOutCells(state, cells) };
    },
  };
}

function findFullPillar(
  plan: FloorPlan,
  state: SolverState,
  cell: number,
): NumberedPillar | undefined {
  return plan.pillars.find(
    ({ cells, total }) => cells.includes(cell) && getDemand(state, cells, total).missingCount === 0,
  );
}

/** One cell is left from which `cell` can be lit: itself for `isolatedCell`, or another. */
function createLastSource(
  key: 'isolatedCell' | 'onlySource',
  plan: FloorPlan,
  cell: number,
): Technique {
  const sources = listLightSources(plan, cell);
  const isOwnSource = key === 'isolatedCell';
  return {
    key,
    difficulty: isOwnSource ? 1 : 2,
    scope: [
      ...sources,
      ...plan.pillars.flatMap(({ cells }) => (cells.includes(cell) ? cells : [])),
    ],
    findDeduction(state) {
      const { availableCells, missingCount } = getDemand(state, sources, 1);
      if (missingCount !== 1 || availableCells.length !== 1) return undefined;
      if ((availableCells[0] === cell) !== isOwnSource) return undefined;
      const fullPillar = findFullPillar(plan, state, cell);
      return {
        placements: listPlacements(state, availableCells, PRESENT),
        regionCells: sources,
        evidenceCells: isOwnSource ? [] : [cell],
        evidenceClues: fullPillar ? [fullPillar.clue] : [],
        candidateCells: getRuledOutCells(state, sources),
        explanation: {
          key: `hints.${sources.length === 1 ? 'enclosedCell' : key}`,
          params: {
            ...getPositionParams(plan.size, cell),
            ...(fullPillar && { context: 'besidePillar', total: fullPillar.total }),
          },
        },
      };
    },
  };
}

/** A torch may not leave a pillar too few cells, by its light or by completing a second pillar. */
function createPillarProtection(
  key: 'diagonal' | 'pillarPair',
  plan: FloorPlan,
  { clue, total, cells }: NumberedPillar,
): Technique {
  const findBlockers = key === 'diagonal' ? listBlockers : listBlockersThroughPillar;
  return {
    key,
    difficulty: key === 'diagonal' ? 2 : 3,
    scope:
      key === 'diagonal' ? cells.flatMap((cell) => listLightSources(plan, cell)) : plan.floorCells,
    findDeduction(state) {
      const demand = getDemand(state, cells, total);
      const blockers = findBlockers(plan, state, demand);
      if (blockers.length === 0) return undefined;
      const [{ fullPillar }] = blockers;
      return {
        ...ruleOutBlockers(state, blockers, cells),
        evidenceClues: fullPillar ? [clue, fullPillar.clue] : [clue],
        explanation: {
          key: `hints.${key}`,
          params: {
            total,
            count: demand.missingCount,
            availableCount: demand.availableCells.length,
            remainingCount: Math.max(...blockers.map(({ remainingCount }) => remainingCount)),
            ...(fullPillar && { otherTotal: fullPillar.total }),
            ...getPositionParams(plan.size, clue),
          },
        },
      };
    },
  };
}

/** A torch may not rule out every source of a dark cell, by its light or by completing a pillar. */
function createSourceProtection(
  key: 'lastLight' | 'pillarShadow',
  plan: FloorPlan,
  cell: number,
): Technique {
  const sources = listLightSources(plan, cell);
  const findBlockers = key === 'lastLight' ? listBlockers : listBlockersThroughPillar;
  return {
    key,
    difficulty: key === 'lastLight' ? 3 : 4,
    scope: plan.floorCells,
    findDeduction(state) {
      const demand = getDemand(state, sources, 1);
      const blockers = findBlockers(plan, state, demand);
      if (blockers.length === 0) return undefined;
      const [{ fullPillar }] = blockers;
      return {
        ...ruleOutBlockers(state, blockers, sources),
        evidenceCells: [cell],
        evidenceClues: fullPillar ? [fullPillar.clue] : [],
        explanation: {
          key: `hints.${key}`,
          params: {
            sourceCount: demand.availableCells.length,
            ...(fullPillar && { total: fullPillar.total }),
          },
        },
      };
    },
  };
}

export function createTechniques(plan: FloorPlan): Technique[] {
  return [
    ...plan.pillars.flatMap((pillar) => [
      createForcedTorches(pillar),
      createPillarProtection('diagonal', plan, pillar),
      createPillarProtection('pillarPair', plan, pillar),
    ]),
    ...plan.floorCells.flatMap((cell) => [
      createLastSource('isolatedCell', plan, cell),
      createLastSource('onlySource', plan, cell),
      createSourceProtection('lastLight', plan, cell),
      createSourceProtection('pillarShadow', plan, cell),
    ]),
  ];
}
