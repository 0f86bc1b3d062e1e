import { act, screen } from '@testing-library/react-native';

import { renderPuzzle, type RenderedPuzzle } from '../../test/puzzleHelpers';
import { createPayload } from '../backup/backupPayload';
import { conflictFound } from '../backup/syncSlice';

async function renderPuzzleWithConflict(): Promise<RenderedPuzzle> {
  const puzzle = await renderPuzzle();
  const payload = createPayload(puzzle.store.getState(), 'upload');
  await act(async () =>
    puzzle.store.dispatch(conflictFound({ revision: 'revision', updatedAt: 0, payload })),
  );
  return puzzle;
}

test('the chooser stays closed on the Puzzle screen', async () => {
  await renderPuzzleWithConflict();
  expect(screen.queryByTestId('backup-chooser')).toBeNull();
});

test('the chooser opens when the player leaves the Puzzle screen', async () => {
  const { navigation } = await renderPuzzleWithConflict();
  await act(async () => navigation.goBack());
  expect(await screen.findByTestId('backup-chooser')).toBeOnTheScreen();
});
