import type { SolverState } from '../../engine/model';
import { getPlacedCells } from '../../engine/solverState';
import { addYears, getYearOfCell, STEPS, type Run, type YearPart } from './givens';

function formatSigned(value: number): string {
  return `${value > 0 ? '+' : '−'}${Math.abs(value)}`;
}

export function formatSteps(stepIndexes: readonly number[]): string[] {
  return stepIndexes.map((index) => formatSigned(STEPS[index]));
}

export function listPartCells({ years }: Run, part: YearPart): number[] {
  return years.map(part.getCell);
}

export function getYearDistance({ years }: Run, fromCell: number, toCell: number): number {
  return years.indexOf(getYearOfCell(toCell)) - years.indexOf(getYearOfCell(fromCell));
}

/** Counts along a run from its first placed cell of one part. */
interface Projection {
  readonly anchor: number;
  getValue(cell: number, stepIndex: number): number;
}

export function createProjection(
  state: SolverState,
  run: Run,
  part: YearPart,
): Projection | undefined {
  const [anchor] = getPlacedCells(state, listPartCells(run, part));
  if (anchor === undefined) return undefined;
  return {
    anchor,
    getValue: (cell, stepIndex) =>
      addYears(part, state.values[anchor], STEPS[stepIndex] * getYearDistance(run, anchor, cell)),
  };
}
