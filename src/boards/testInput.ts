import { EMPTY, type Placement, type PuzzleModel } from '../engine/model';

// Scripts that solve a board through its real controls. Only tests import this module.

/** A tap on the element with a testID, or a drag through the centres of several. */
export type InputAction = { readonly tap: string } | { readonly drag: readonly string[] };

export interface InputRequest<Givens = unknown> {
  readonly givens: Givens;
  readonly model: PuzzleModel;
  readonly solution: readonly number[];
  /** False for a screen reader, which can only tap. */
  readonly canDrag: boolean;
}

/** Returns what the player must enter: no givens, and no optional marks. */
export function listRequiredPlacements({ model, solution }: InputRequest): Placement[] {
  return solution
    .map((value, cell) => ({ cell, value }))
    .filter(({ cell, value }) => model.givenValues[cell] === EMPTY && value !== model.defaultValue);
}

export function listValueActions(request: InputRequest): InputAction[] {
  return listRequiredPlacements(request).flatMap(({ cell, value }) => [
    { tap: `target-${cell}` },
    { tap: `key-${value}` },
  ]);
}

export function getTileActions({ cell, value }: Placement, canDrag: boolean): InputAction[] {
  const [tile, slot] = [`key-${value}`, `target-${cell}`];
  return canDrag ? [{ drag: [tile, slot] }] : [{ tap: tile }, { tap: slot }];
}

export function listTileActions(request: InputRequest): InputAction[] {
  return listRequiredPlacements(request).flatMap((placement) =>
    getTileActions(placement, request.canDrag),
  );
}

/** Paints each value in turn, dragging along its runs within rows of `columnCount` cells. */
export function listPaintActions(request: InputRequest, columnCount: number): InputAction[] {
  const placements = listRequiredPlacements(request);
  return [...new Set(placements.map(({ value }) => value))].flatMap((tool) => {
    const runs: number[][] = [];
    for (const { cell } of placements.filter(({ value }) => value === tool)) {
      const run = runs.at(-1);
      if (request.canDrag && cell % columnCount > 0 && run?.at(-1) === cell - 1) run.push(cell);
      else runs.push([cell]);
    }
    const testIdRuns = runs.map((run) => run.map((cell) => `target-${cell}`));
    return [
      { tap: `key-${tool}` },
      ...testIdRuns.map((run) => (run.length > 1 ? { drag: run } : { tap: run[0] })),
    ];
  });
}

/** Links `nodes` in order: with one drag, or with a tap on each. */
export function getLinkActions(nodes: readonly number[], canDrag: boolean): InputAction[] {
  const testIds = nodes.map((node) => `target-${node}`);
  return canDrag ? [{ drag: testIds }] : testIds.map((tap) => ({ tap }));
}
