import { getTileActions, type InputAction, type InputRequest } from '../../boards/testInput';
import { getFragment } from './fragmentInput';
import { listGapStarts, type FragmentsGivens } from './givens';

export function listInputActions(request: InputRequest<FragmentsGivens>): InputAction[] {
  return listGapStarts(request.givens.dates).flatMap((cell) =>
    getTileActions({ cell, value: getFragment(request.solution, cell) }, request.canDrag),
  );
}
