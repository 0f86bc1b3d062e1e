import type { Move } from '../../boards/boardProps';
import { applyPlacements } from '../../engine/boardChecks';
import { EMPTY } from '../../engine/model';
import { findEdge, getRequiredDegree, LINK, type PathGraph } from './givens';
import { createPosition, listLinks } from './segments';

/** The finger's square, and the edge values once it arrived there. */
interface DragState {
  readonly square: number;
  readonly values: readonly number[];
}

function setEdge(values: readonly number[], edge: number, value: number): number[] {
  return applyPlacements(values, [{ cell: edge, value }]);
}

/**
 * Frees one side of a full `square`. The link toward `keptSquare` stays; without one, the link
 * toward the earlier day does.
 */
function removeForwardLink(
  graph: PathGraph,
  { square, values }: DragState,
  keptSquare?: number,
): readonly number[] {
  const links = listLinks(graph, values, square);
  if (links.length < getRequiredDegree(graph, square)) return values;
  const { steps } = createPosition(graph, values);
  const [forwardLink] = links
    .filter((link) => links.length === 1 || link.square !== keptSquare)
    .sort((left, right) => steps[right.square] - steps[left.square]);
  return setEdge(values, forwardLink.edge, EMPTY);
}

/** Returns the values with a new link along `edge`, unless it makes a branch or a loop at `to`. */
function addLink(
  graph: PathGraph,
  state: DragState,
  to: number,
  edge: number,
  previousSquare?: number,
): number[] | undefined {
  const values = removeForwardLink(graph, state, previousSquare);
  const { links, segments } = createPosition(graph, values);
  const isBlocked =
    links[to].length >= getRequiredDegree(graph, to) || segments[to] === segments[state.square];
  return isBlocked ? undefined : setEdge(values, edge, LINK);
}

/**
 * Follows a drag through `squares`. It draws over open edges, erases when it runs back from a
 * segment's loose end, and reverts a step when it returns to the previous square.
 */
export function applyDrag(
  graph: PathGraph,
  values: readonly number[],
  squares: readonly number[],
): DragState {
  const states: DragState[] = [{ square: squares[0], values }];
  for (const square of squares.slice(1)) {
    const state = states[states.length - 1];
    const previousSquare = states.at(-2)?.square;
    const edge = findEdge(graph, state.square, square);
    if (square === previousSquare) {
      states.pop();
    } else if (edge !== undefined && state.values[edge] === LINK) {
      const isLooseEnd =
        state.square !== graph.start && listLinks(graph, state.values, state.square).length === 1;
      states.push({
        square,
        values: isLooseEnd ? setEdge(state.values, edge, EMPTY) : state.values,
      });
    } else if (edge !== undefined) {
      const nextValues = addLink(graph, state, square, edge, previousSquare);
      if (nextValues) states.push({ square, values: nextValues });
    }
  }
  return states[states.length - 1];
}

/** Returns the values after taps on `from` and `to`, which toggle the link between neighbours. */
export function applyTaps(
  graph: PathGraph,
  values: readonly number[],
  from: number,
  to: number,
): readonly number[] {
  const edge = findEdge(graph, from, to);
  if (edge !== undefined && values[edge] === LINK) return setEdge(values, edge, EMPTY);
  return applyDrag(graph, values, [from, to]).values;
}

/** Returns the move from `values` to `nextValues`, or undefined if they are equal. */
export function createMove(
  values: readonly number[],
  nextValues: readonly number[],
): Move | undefined {
  const placements = nextValues.flatMap((value, cell) =>
    value === values[cell] ? [] : { cell, value },
  );
  return placements.length > 0 ? { placements } : undefined;
}
