import { getLinkActions, type InputAction, type InputRequest } from '../../boards/testInput';
import { createPathGraph, type PathGivens } from './givens';
import { createPosition } from './segments';

export function listInputActions({
  givens,
  solution,
  canDrag,
}: InputRequest<PathGivens>): InputAction[] {
  return getLinkActions(createPosition(createPathGraph(givens), solution).squaresByStep, canDrag);
}
