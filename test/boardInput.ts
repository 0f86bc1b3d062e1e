import type { InputAction, InputRequest } from '../src/boards/testInput';
import { getActiveLayer } from '../src/puzzle-session/playableLayer';
import type { Session } from '../src/puzzle-session/session';

/** Returns the taps and drags that solve the active layer of `session` from its givens. */
export function listSolvingActions(session: Session, canDrag: boolean): InputAction[] {
  const { typeId, givens, model, solution } = getActiveLayer(session);
  const request: InputRequest = { givens, model, solution, canDrag };
  return require(`../src/puzzles/${typeId}/testInput`).listInputActions(request);
}
