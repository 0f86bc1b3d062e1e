import {
  listRequiredPlacements,
  type InputAction,
  type InputRequest,
} from '../../boards/testInput';
import { createFilledArray } from '../../engine/arrays';
import { DIRECTIONS } from './givens';

export function listInputActions(request: InputRequest): InputAction[] {
  return listRequiredPlacements(request).flatMap(({ cell, value }) => {
    const tapCell = { tap: `target-${cell}` };
    return DIRECTIONS.includes(value)
      ? createFilledArray(DIRECTIONS.indexOf(value) + 1, tapCell)
      : [tapCell, { tap: `key-${value}` }];
  });
}
