import { screen } from '@testing-library/react-native';

import { createSolvedPieces } from '../dev/solvedPieces';
import type { Route } from '../src/navigation/routes';
import { PUZZLE_TYPES } from '../src/puzzles/registry';
import { getSceneSource, listBoardScenes } from './boardScenes';
import { findNativeSvgProblems } from './findNativeSvgProblems';
import { pressTestId, renderPuzzle } from './puzzleHelpers';
import { renderApp } from './renderApp';

const ROUTES: Route[] = [
  { name: 'Trecena', params: { trecena: 5 } },
  { name: 'Solve', params: { source: { kind: 'wheel', dayIndex: 51 } } },
  { name: 'Daily' },
  { name: 'FieldNotes' },
  { name: 'PuzzleGuide', params: { typeId: 'skyscrapers' } },
  { name: 'Article', params: { articleId: 'inkAndHints' } },
  { name: 'Article', params: { articleId: 'dayCount' } },
  { name: 'Article', params: { articleId: 'livingMaya' } },
  { name: 'Article', params: { articleId: 'keystones' } },
  { name: 'Shop' },
  { name: 'Settings' },
  { name: 'Account' },
];

/** Between them, these scenes draw entries, completed clues, a hint and the error overlay. */
const SCENE_NAMES = ['hint', 'wrong-seal'];

describe('the SVG is valid for the native renderers', () => {
  it.each(PUZZLE_TYPES.map(({ id }) => id))('on the board of %s', async (typeId) => {
    const scenes = listBoardScenes(typeId).filter(({ name }) => SCENE_NAMES.includes(name));
    expect(scenes).toHaveLength(SCENE_NAMES.length);
    for (const { session, pressedTestId } of scenes) {
      await renderPuzzle({ source: getSceneSource(typeId), session });
      if (pressedTestId) await pressTestId(pressedTestId);
      expect(findNativeSvgProblems(screen.getByTestId('puzzle-screen'))).toEqual([]);
      await screen.unmount();
    }
  });

  it.each(ROUTES)('on the Wheel and %j', async (route) => {
    const savedState = { solvedPieces: createSolvedPieces(55, 0) };
    const { services } = await renderApp({ route, savedState });
    expect(services.monitoring.events).toEqual([]);
    expect(findNativeSvgProblems(screen.container)).toEqual([]);
  });
});
