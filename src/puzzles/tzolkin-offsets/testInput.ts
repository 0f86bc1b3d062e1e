import {
  getTileActions,
  listRequiredPlacements,
  type InputAction,
  type InputRequest,
} from '../../boards/testInput';
import { createFilledArray } from '../../engine/arrays';
import { getDateOfCell, WHEELS, type OffsetsGivens } from './givens';

export function listInputActions(request: InputRequest<OffsetsGivens>): InputAction[] {
  return listRequiredPlacements(request).flatMap(({ cell, value }) => {
    if (getDateOfCell(request.givens, cell) === undefined) {
      return getTileActions({ cell, value }, request.canDrag);
    }
    const wheel = WHEELS[cell % 2];
    const forwardCount = value - wheel.firstValue + 1;
    const backwardCount = wheel.length + 1 - forwardCount;
    const tap = `key-${wheel.name}-${forwardCount <= backwardCount ? 'next' : 'previous'}`;
    return [
      { tap: `target-${cell}` },
      ...createFilledArray(Math.min(forwardCount, backwardCount), { tap }),
    ];
  });
}
