import {
  listRequiredPlacements,
  type InputAction,
  type InputRequest,
} from '../../boards/testInput';
import { getPartOfCell, getYearOfCell } from './givens';

export function listInputActions(request: InputRequest): InputAction[] {
  return listRequiredPlacements(request).flatMap(({ cell, value }, index, placements) => {
    const isSelected =
      index > 0 && getYearOfCell(placements[index - 1].cell) === getYearOfCell(cell);
    const keyAction = { tap: `key-${getPartOfCell(cell).keyOffset + value}` };
    return isSelected ? [keyAction] : [{ tap: `target-${cell}` }, keyAction];
  });
}
