import { EMPTY } from '../../engine/model';
import { createPathGraph, LINK } from './givens';
import { applyDrag, applyTaps, createMove } from './pathMoves';

const graph = createPathGraph({ size: 3, firstDay: 0, start: 0, end: 8, clues: [] });
const emptyValues = graph.edges.map(() => EMPTY);

function applyDrags(...drags: number[][]): readonly number[] {
  return drags.reduce<readonly number[]>(
    (values, squares) => applyDrag(graph, values, squares).values,
    emptyValues,
  );
}

function formatLinks(values: readonly number[]): string {
  return graph.edges
    .filter((_, edge) => values[edge] === LINK)
    .map((squares) => squares.join('-'))
    .join(' ');
}

it('draws a segment away from the start', () => {
  expect(formatLinks(applyDrags([3, 6, 7]))).toBe('3-6 6-7');
});

it('reverts a step when the drag returns to the previous square', () => {
  expect(formatLinks(applyDrags([0, 1, 2, 1]))).toBe('0-1');
});

it('shortens a segment by a drag back from its loose end', () => {
  expect(formatLinks(applyDrags([0, 1, 2, 5], [5, 2, 1]))).toBe('0-1');
});

it('keeps the path when a drag retraces it from the start', () => {
  expect(formatLinks(applyDrags([0, 1, 2], [0, 1, 2, 5]))).toBe('0-1 1-2 2-5');
});

it('cuts the link to the later day when a drag leaves the path sideways', () => {
  expect(formatLinks(applyDrags([0, 1, 2], [1, 4]))).toBe('0-1 1-4');
});

it('does not close a loop', () => {
  expect(formatLinks(applyDrags([1, 2, 5, 4, 1]))).toBe('1-2 2-5 4-5');
});

it('does not branch into a full square', () => {
  expect(formatLinks(applyDrags([0, 1, 2], [4, 1]))).toBe('0-1 1-2');
});

it('removes a link by taps on both of its squares', () => {
  expect(formatLinks(applyTaps(graph, applyDrags([0, 1, 2, 5]), 1, 2))).toBe('0-1 2-5');
});

it('makes no move for taps on squares that are not neighbours', () => {
  expect(createMove(emptyValues, applyTaps(graph, emptyValues, 0, 4))).toBeUndefined();
});
