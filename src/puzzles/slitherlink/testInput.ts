import { getLinkActions, type InputAction, type InputRequest } from '../../boards/testInput';
import { listLinkedNodes } from '../../engine/linkGraph';
import { PRESENT } from '../../engine/techniques/presence';
import { createWallGrid, type SlitherlinkGivens } from './givens';

/** Traces the whole loop, back to its first post. */
export function listInputActions({
  givens,
  solution,
  canDrag,
}: InputRequest<SlitherlinkGivens>): InputAction[] {
  const neighbors = listLinkedNodes(createWallGrid(givens), (edge) => solution[edge] === PRESENT);
  const start = neighbors.findIndex(({ length }) => length > 0);
  const posts = [start, neighbors[start][0]];
  while (posts.at(-1) !== start) {
    const [previous, current] = posts.slice(-2);
    posts.push(...neighbors[current].filter((post) => post !== previous));
  }
  return getLinkActions(posts, canDrag);
}
