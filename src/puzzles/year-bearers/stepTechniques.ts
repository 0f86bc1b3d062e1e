import { createRange, listCombinations } from '../../engine/arrays';
import { EMPTY, type Deduction, type Technique } from '../../engine/model';
import { getPlacedCells, listEliminations } from '../../engine/solverState';
import { formatPath } from '../formatPath';
import {
  addYears,
  BEARER,
  formatYear,
  listYearCells,
  NUMBER,
  PARTS,
  STEPS,
  type Run,
  type YearPart,
} from './givens';
import { createProjection, formatSteps, getYearDistance, listPartCells } from './projection';

function excludeSteps(
  run: Run,
  stepIndexes: readonly number[],
): Pick<Deduction, 'eliminations' | 'regionCells'> {
  return {
    eliminations: [{ cell: run.stepCell, values: stepIndexes }],
    regionCells: run.years.flatMap(listYearCells),
  };
}

/** Two placed values of one part limit the step. The closest pair is compared first. */
export function createStepFromPair(run: Run, part: YearPart): Technique {
  const cells = listPartCells(run, part);
  return {
    key: part === NUMBER ? 'stepFromNumbers' : 'stepFromBearers',
    difficulty: 1,
    scope: [...cells, run.stepCell],
    findDeduction(state) {
      const pairs = listCombinations(getPlacedCells(state, cells), 2)
        .map((pair) => ({ pair, distance: getYearDistance(run, pair[0], pair[1]) }))
        .sort((left, right) => left.distance - right.distance);
      for (const { pair, distance } of pairs) {
        const [first, second] = pair.map((cell) => state.values[cell]);
        const fittingSteps = [...STEPS.keys()].filter(
          (index) => addYears(part, first, STEPS[index] * distance) === second,
        );
        const excluded = state.candidates[run.stepCell].filter(
          (index) => !fittingSteps.includes(index),
        );
        if (excluded.length === 0) continue;
        // All steps that fit two numbers pass through the same numbers.
        const [step = 0] = fittingSteps.map((index) => STEPS[index]);
        const path = createRange(distance + 1).map((offset) =>
          addYears(part, first, step * offset),
        );
        return {
          ...excludeSteps(run, excluded),
          evidenceCells: pair,
          explanation: {
            key: `hints.stepFrom.${part === NUMBER && first === second ? 'equalNumbers' : part.name}`,
            params: {
              count: distance,
              direction: { key: `directions.${run.direction}` },
              path: formatPath(path.map(part.formatValue)),
              first: part.formatValue(first),
              second: part.formatValue(second),
              steps: formatSteps(fittingSteps),
            },
          },
        };
      }
      return undefined;
    },
  };
}

/** A step is impossible if it gives a crossing year a value that the other run cannot reach. */
export function createBlockedStep(run: Run, part: YearPart, crossingYear: number): Technique {
  const cell = part.getCell(crossingYear);
  return {
    key: 'blockedStep',
    difficulty: 4,
    scope: [...listPartCells(run, part), run.stepCell],
    findDeduction(state) {
      const projection = createProjection(state, run, part);
      if (!projection) return undefined;
      const excluded = state.candidates[run.stepCell].filter(
        (step) => !state.candidates[cell].includes(projection.getValue(cell, step)),
      );
      if (excluded.length === 0) return undefined;
      return {
        ...excludeSteps(run, excluded),
        evidenceCells: [projection.anchor, cell],
        explanation: {
          key: 'hints.blockedStep',
          params: {
            anchor: part.formatValue(state.values[projection.anchor]),
            values: state.candidates[cell].map(part.formatValue),
            steps: formatSteps(excluded),
          },
        },
      };
    },
  };
}

/** Steps of 13 years return to the same year after as many steps as there are bearers. */
export function createLongRun(run: Run): Technique {
  return {
    key: 'repeatedYear',
    difficulty: 2,
    scope: [run.stepCell],
    findDeduction(state) {
      if (run.years.length <= BEARER.values.length) return undefined;
      const [elimination] = listEliminations(
        state,
        [run.stepCell],
        (step) => Math.abs(STEPS[step]) === NUMBER.values.length,
      );
      if (!elimination) return undefined;
      return {
        ...excludeSteps(run, elimination.values),
        explanation: { key: 'hints.longRun', params: { length: run.years.length } },
      };
    },
  };
}

/** A step is impossible if it reaches a year that is already complete outside the run. */
export function createRepeatedYear(run: Run, allYears: readonly number[]): Technique {
  const otherYears = allYears.filter((year) => !run.years.includes(year));
  return {
    key: 'repeatedYear',
    difficulty: 2,
    scope: [...allYears.flatMap(listYearCells), run.stepCell],
    findDeduction(state) {
      const [numbers, bearers] = PARTS.map((part) => createProjection(state, run, part));
      const steps = state.candidates[run.stepCell];
      if (!numbers || !bearers || steps.length === 1) return undefined;
      const completeYears = otherYears.filter((year) =>
        listYearCells(year).every((cell) => state.values[cell] !== EMPTY),
      );
      for (const step of steps) {
        for (const year of run.years) {
          const number = numbers.getValue(NUMBER.getCell(year), step);
          const bearer = bearers.getValue(BEARER.getCell(year), step);
          const duplicate = completeYears.find(
            (other) =>
              state.values[NUMBER.getCell(other)] === number &&
              state.values[BEARER.getCell(other)] === bearer,
          );
          if (duplicate === undefined) continue;
          return {
            ...excludeSteps(run, [step]),
            evidenceCells: listYearCells(duplicate),
            explanation: {
              key: 'hints.repeatedYear',
              params: {
                direction: { key: `directions.${run.direction}` },
                steps: formatSteps([step]),
                position: run.years.indexOf(year) + 1,
                year: formatYear(number, bearer),
                remaining: formatSteps(steps.filter((other) => other !== step)),
              },
            },
          };
        }
      }
      return undefined;
    },
  };
}
