import { getSortedUnique } from '../../engine/arrays';
import type { Technique } from '../../engine/model';
import { getOpenCells } from '../../engine/solverState';
import { narrowCell } from '../../engine/techniques/cellNarrowing';
import { formatPath } from '../formatPath';
import { listYearCells, STEPS, type Run, type YearPart } from './givens';
import { createProjection, formatSteps, listPartCells } from './projection';

/** Places the cells of one part on which all remaining steps agree. */
export function createCountAlong(run: Run, part: YearPart): Technique {
  const cells = listPartCells(run, part);
  return {
    key: 'countAlong',
    difficulty: 1,
    scope: [...cells, run.stepCell],
    findDeduction(state) {
      const projection = createProjection(state, run, part);
      if (!projection) return undefined;
      const steps = state.candidates[run.stepCell];
      const placements = getOpenCells(state, cells)
        .map((cell) => ({ cell, value: projection.getValue(cell, steps[0]) }))
        .filter(({ cell, value }) =>
          steps.every((step) => projection.getValue(cell, step) === value),
        );
      if (placements.length === 0) return undefined;
      const isUnchanged = steps.every((step) => STEPS[step] % part.values.length === 0);
      const hasUniformShift = steps.every(
        (step) => (STEPS[step] - STEPS[steps[0]]) % part.values.length === 0,
      );
      const key = hasUniformShift ? `hints.countAlong.${part.name}` : 'hints.sameEitherWay';
      return {
        placements,
        regionCells: run.years.flatMap(listYearCells),
        evidenceCells: [projection.anchor],
        explanation: {
          key: isUnchanged ? `hints.unchanged.${part.name}` : key,
          params: {
            direction: { key: `directions.${run.direction}` },
            steps: formatSteps(steps),
            anchor: part.formatValue(state.values[projection.anchor]),
            path: formatPath(
              cells.map((cell) => part.formatValue(projection.getValue(cell, steps[0]))),
            ),
            values: placements.map(({ value }) => part.formatValue(value)),
          },
        },
      };
    },
  };
}

/** A year in two runs must hold a value that each of them can reach. */
export function createCrossingReach(run: Run, part: YearPart, crossingYear: number): Technique {
  const cell = part.getCell(crossingYear);
  return {
    key: 'crossingRuns',
    difficulty: 3,
    scope: [...listPartCells(run, part), run.stepCell],
    findDeduction(state) {
      const projection = createProjection(state, run, part);
      if (!projection) return undefined;
      const steps = state.candidates[run.stepCell];
      const reached = getSortedUnique(steps.map((step) => projection.getValue(cell, step)));
      const narrowing = narrowCell(state, cell, (value) => reached.includes(value));
      if (!narrowing) return undefined;
      const earlierValues = state.candidates[cell];
      const isFirstRun = earlierValues.length === part.values.length;
      return {
        ...narrowing.changes,
        regionCells: run.years.flatMap(listYearCells),
        evidenceCells: [projection.anchor],
        explanation: {
          key: isFirstRun ? 'hints.firstReach' : 'hints.secondReach',
          params: {
            anchor: part.formatValue(state.values[projection.anchor]),
            steps: formatSteps(steps),
            reached: reached.map(part.formatValue),
            earlier: earlierValues.map(part.formatValue),
            values: reached.filter((value) => earlierValues.includes(value)).map(part.formatValue),
          },
        },
      };
    },
  };
}
