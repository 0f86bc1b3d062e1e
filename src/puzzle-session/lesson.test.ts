import {
  createTestSession,
  fillCorrectly,
  getWrongPlacement,
  listCorrectPlacements,
} from '../../test/puzzleFixtures';
import { createPuzzleStore, type PuzzleStore } from '../../test/puzzleStore';
import { findHintStep } from '../engine/hints';
import { advanceLesson } from './lesson';
import { GUIDED_STEP_COUNT } from './lessonRules';
import { getActiveLayer } from './playableLayer';
import type { Session } from './session';

const INTRO_PAGE_COUNT = 2;

const emptySession = createTestSession();
const { placements: guidedPlacements = [] } =
  findHintStep(getActiveLayer(emptySession).model, emptySession.values) ?? {};
const [otherPlacement] = listCorrectPlacements(emptySession).filter(({ cell }) =>
  guidedPlacements.every((placement) => placement.cell !== cell),
);

function pressNext({ dispatch, source }: PuzzleStore, pressCount = 1): void {
  for (let press = 0; press < pressCount; press += 1) {
    dispatch(advanceLesson(source, INTRO_PAGE_COUNT));
  }
}

function startLesson(session: Session = emptySession): PuzzleStore {
  return createPuzzleStore({ session: { ...session, lesson: { phase: 'intro', index: 0 } } });
}

function startGuidedSteps(): PuzzleStore {
  const puzzle = startLesson();
  pressNext(puzzle, INTRO_PAGE_COUNT);
  return puzzle;
}

test('Next alone finishes the lesson and costs no Ink', () => {
  const puzzle = startLesson();
  pressNext(puzzle, INTRO_PAGE_COUNT + GUIDED_STEP_COUNT + 1);
  expect(puzzle.getSession().lesson).toBeNull();
  expect(puzzle.getInk()).toBe(20);
});

test('the expected move starts the next guided step', () => {
  const puzzle = startGuidedSteps();
  puzzle.place(...guidedPlacements);
  expect(puzzle.getSession().lesson).toMatchObject({ phase: 'guided', index: 1 });
});

test('another correct move keeps the guided step', () => {
  const puzzle = startGuidedSteps();
  const { lesson } = puzzle.getSession();
  puzzle.place(otherPlacement);
  expect(puzzle.getSession().lesson).toEqual(lesson);
});

test('Next removes a wrong entry', () => {
  const puzzle = startGuidedSteps();
  puzzle.place(getWrongPlacement(emptySession, otherPlacement.cell));
  pressNext(puzzle);
  expect(puzzle.getSession().values).toEqual(emptySession.values);
});

test('Next replaces a wrong value in the cell of the step', () => {
  const puzzle = startGuidedSteps();
  puzzle.place(getWrongPlacement(emptySession, guidedPlacements[0].cell));
  pressNext(puzzle);
  expect(puzzle.getSession().lesson).toMatchObject({ phase: 'guided', index: 1 });
});

test('a step completed beside a wrong entry advances once the entry is corrected', () => {
  const puzzle = startGuidedSteps();
  puzzle.place(getWrongPlacement(emptySession, otherPlacement.cell), ...guidedPlacements);
  puzzle.place(otherPlacement);
  expect(puzzle.getSession().lesson).toMatchObject({ phase: 'guided', index: 1 });
});

test('a wrong entry made during the introduction does not affect the first step', () => {
  const puzzle = startLesson();
  puzzle.place(getWrongPlacement(emptySession));
  pressNext(puzzle, INTRO_PAGE_COUNT);
  const expectedLesson = { phase: 'guided', index: 0, values: emptySession.values };
  expect(puzzle.getSession().lesson).toEqual(expectedLesson);
});

test('a board finished during the introduction skips the guided steps', () => {
  const puzzle = startLesson(fillCorrectly(emptySession));
  pressNext(puzzle, INTRO_PAGE_COUNT);
  expect(puzzle.getSession().lesson).toEqual({ phase: 'closing' });
});
