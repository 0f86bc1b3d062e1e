import {
  createTestSession,
  fillWithOneError,
  listCorrectPlacements,
} from '../../test/puzzleFixtures';
import { createPuzzleStore } from '../../test/puzzleStore';
import { findGuidance, getBoardHighlights, type GuidanceState } from './guidance';
import { getHintStep } from './hintRules';
import { getActiveLayer } from './playableLayer';
import { requestHint, type HintOutcome } from './requestHint';
import { sealBoard } from './sealBoard';

const emptySession = createTestSession();
const step = getHintStep(getActiveLayer(emptySession).model, emptySession.values);

function createHintState(hint: ReturnType<ReturnType<typeof requestHint>>): GuidanceState {
  return { hint: hint as HintOutcome, pageIndex: 0, isWrongSealOpen: false };
}

test('Look here marks only the region and clues of the last page', () => {
  const { dispatch, source, getSession } = createPuzzleStore();
  const state = createHintState(dispatch(requestHint(source, 'look')));
  const { regionCells, evidenceClues } = step.pages[step.pages.length - 1];
  expect(getBoardHighlights(getSession(), findGuidance(getSession(), state))).toEqual({
    regionCells,
    evidenceClues,
    errorCells: [],
    errorClues: [],
    markers: [],
  });
});

test('an explanation closes when its placement is made', () => {
  const { dispatch, source, place, getSession } = createPuzzleStore();
  const state = createHintState(dispatch(requestHint(source, 'explain')));
  expect(findGuidance(getSession(), state)?.kind).toBe('explain');
  place(...step.placements);
  expect(findGuidance(getSession(), state)).toBeUndefined();
});

test('the wrong-Seal card closes when its last shaded cell changes', () => {
  const puzzle = createPuzzleStore({ session: fillWithOneError(emptySession) });
  const state = { pageIndex: 0, isWrongSealOpen: true };
  puzzle.dispatch(sealBoard(puzzle.source));
  expect(findGuidance(puzzle.getSession(), state)?.kind).toBe('wrongSeal');
  puzzle.place(listCorrectPlacements(emptySession)[0]);
  expect(findGuidance(puzzle.getSession(), state)).toBeUndefined();
});

test('the token cell of a source piece is marked', () => {
  const variant = { ...emptySession.variant, answerToken: { value: 4, cell: 2 } };
  const { markers } = getBoardHighlights(createTestSession(variant));
  expect(markers).toEqual([{ kind: 'token', cell: 2 }]);
});
