import { loadTestStore } from '../../test/createTestStore';
import {
  createKeystoneSession,
  createTestSession,
  getWrongPlacement,
  listCorrectPlacements,
} from '../../test/puzzleFixtures';
import { createPuzzleStore, getOpenSession } from '../../test/puzzleStore';
import { EMPTY } from '../engine/model';
import { flushSavedState } from '../state/persistence/thunks';
import { makeMove, redoMove, resetBoard, undoMoves } from './moves';
import { getSessionId } from './puzzleSource';
import { requestHint } from './requestHint';
import { MAX_UNDO_STEPS } from './sessionsSlice';

const emptySession = createTestSession();
const [first, second, third] = listCorrectPlacements(emptySession);
const pencilMove = { pencilChanges: [{ cell: third.cell, values: [2, 1] }] };

test('a drag over several cells is one undo step', () => {
  const { dispatch, source, getSession } = createPuzzleStore();
  dispatch(makeMove(source, { placements: [first, second] }));
  dispatch(undoMoves(source));
  expect(getSession().values).toEqual(emptySession.values);
});

test('the history stores only the changed cells', () => {
  const { place, getSession } = createPuzzleStore();
  place(first);
  expect(getSession().undoStack).toEqual([
    { values: [[first.cell, EMPTY, first.value]], pencilMarks: [] },
  ]);
});

test('redo repeats an undone move', () => {
  const { dispatch, source, place, getSession } = createPuzzleStore();
  place(first);
  dispatch(undoMoves(source));
  dispatch(redoMove(source));
  expect(getSession().values[first.cell]).toBe(first.value);
});

test('a new move empties the redo stack', () => {
  const { dispatch, source, place, getSession } = createPuzzleStore();
  place(first);
  dispatch(undoMoves(source));
  place(second);
  expect(getSession().redoStack).toEqual([]);
});

test('a move that changes nothing adds no undo step', () => {
  const { place, getSession } = createPuzzleStore();
  place(first, first);
  expect(getSession().undoStack).toHaveLength(1);
});

test('a move cannot change a given', () => {
  const session = createKeystoneSession();
  const cell = session.values.findIndex((value) => value !== EMPTY);
  const { place, getSession } = createPuzzleStore({ session });
  place({ cell, value: EMPTY });
  expect(getSession().values).toEqual(session.values);
});

test('pencil marks are stored in ascending order', () => {
  const { dispatch, source, getSession } = createPuzzleStore();
  dispatch(makeMove(source, pencilMove));
  expect(getSession().pencilMarks).toEqual({ [third.cell]: [1, 2] });
});

test('reset clears entries and pencil marks', () => {
  const { dispatch, source, place, getSession } = createPuzzleStore();
  place(first);
  dispatch(makeMove(source, pencilMove));
  dispatch(resetBoard(source));
  expect(getSession().values).toEqual(emptySession.values);
  expect(getSession().pencilMarks).toEqual({});
});

test('one undo reverts a reset', () => {
  const { dispatch, source, place, getSession } = createPuzzleStore();
  place(first, second);
  dispatch(makeMove(source, pencilMove));
  const { values, pencilMarks } = getSession();
  dispatch(resetBoard(source));
  dispatch(undoMoves(source));
  expect(getSession()).toMatchObject({ values, pencilMarks });
});

test('the history keeps the newest MAX_UNDO_STEPS moves', () => {
  const { place, getSession } = createPuzzleStore();
  const wrongPlacement = getWrongPlacement(emptySession, second.cell);
  place(first);
  for (let step = 0; step < MAX_UNDO_STEPS / 2; step += 1) place(second, wrongPlacement);
  const changedCells = getSession().undoStack.map(({ values }) => values[0][0]);
  expect(changedCells).toEqual(Array(MAX_UNDO_STEPS).fill(second.cell));
});

test('placing, undoing and resetting cost no Ink', () => {
  const { dispatch, source, place, getInk } = createPuzzleStore({ inkwell: 5 });
  place(first, getWrongPlacement(emptySession, second.cell));
  dispatch(undoMoves(source));
  dispatch(resetBoard(source));
  expect(getInk()).toBe(5);
});

test('a move writes one record', async () => {
  const { dispatch, source, place, services } = createPuzzleStore();
  place(first);
  await dispatch(flushSavedState());
  services.storage.writtenKeys.length = 0;
  place(second);
  await dispatch(flushSavedState());
  expect(services.storage.writtenKeys).toEqual([expect.stringContaining(getSessionId(source))]);
});

test('the board, marks, history and paid hint survive a restart', async () => {
  const { dispatch, source, place, services, getSession } = createPuzzleStore();
  place(first, second);
  dispatch(makeMove(source, pencilMove));
  place(third);
  dispatch(undoMoves(source));
  dispatch(requestHint(source, 'explain'));
  await dispatch(flushSavedState());
  expect(getOpenSession(await loadTestStore(services), source)).toEqual(getSession());
});
