import { screen } from '@testing-library/react-native';

import { getSceneSource, listBoardScenes } from '../../../test/boardScenes';
import { renderPuzzle } from '../../../test/puzzleHelpers';

/** The fade is the only path that starts with the board's whole rectangle. */
const FADE_PATH_PATTERN = /^M0 0h366a0 0 /;

async function countLessonFades(typeId: string) {
  const { session } = listBoardScenes(typeId).find(({ name }) => name === 'lesson')!;
  await renderPuzzle({ source: getSceneSource(typeId), session });
  return screen.getByTestId('board').queryAll(({ props }) => FADE_PATH_PATTERN.test(props.d))
    .length;
}

it('fades the board outside the subject of a lesson step', async () => {
  expect(await countLessonFades('skyscrapers')).toBe(1);
});

it.each(['bulls-and-cows', 'map-coloring', 'ring-rotation'])('does not fade %s', async (typeId) => {
  expect(await countLessonFades(typeId)).toBe(0);
});
