import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../../test/renderApp';
import { createSampleSession, createSampleSolves } from '../../test/sampleSaves';
import { getPiece } from '../puzzles/content';
import type { SavedState } from '../state/savedState';

const KEYSTONE_DAY_INDEX = 64;

function renderTrecena(trecena: number, savedState?: Partial<SavedState>): Promise<RenderedApp> {
  return renderApp({ savedState, route: { name: 'Trecena', params: { trecena } } });
}

function renderLockedKeystone(): Promise<RenderedApp> {
  const solvedPieces = createSampleSolves(60);
  delete solvedPieces[getPiece(KEYSTONE_DAY_INDEX).dependsOn[0]];
  return renderTrecena(5, { solvedPieces });
}

test('lists the 13 pieces', async () => {
  await renderTrecena(1);
  expect(screen.getAllByTestId(/^piece-\d+$/)).toHaveLength(13);
});

test('a tile opens the board of its day', async () => {
  const { navigation } = await renderTrecena(1);
  await fireEvent.press(screen.getByTestId('piece-6'));
  expect(await screen.findByTestId('board')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute()?.params).toEqual({ source: { kind: 'wheel', dayIndex: 6 } });
});

test('shows a solid title bar once the picture has scrolled away', async () => {
  await renderTrecena(1);
  await fireEvent.scroll(screen.getByTestId('trecena-screen-scroll'), {
    nativeEvent: { contentOffset: { y: 400 } },
  });
  expect(screen.getByTestId('collapsed-header')).toHaveTextContent('Trecena of Imix');
});

test('marks the three practice pieces', async () => {
  await renderTrecena(1);
  expect(screen.getAllByText('Practice')).toHaveLength(3);
});

test('names the state of each piece for screen readers', async () => {
  await renderTrecena(1, {
    solvedPieces: createSampleSolves(4),
    sessions: { 'wheel-4': createSampleSession() },
  });
  expect(screen.getByTestId('piece-3')).toHaveAccessibleName(/4 K’an, restored$/);
  expect(screen.getByTestId('piece-4')).toHaveAccessibleName(/5 Chikchan, in progress$/);
  expect(screen.getByTestId('piece-5')).toHaveAccessibleName(/6 Kimi, open$/);
});

test('counts only its own restored days', async () => {
  await renderTrecena(2, { solvedPieces: createSampleSolves(18) });
  expect(screen.getByText('Days 14–26 · 5 of 13 restored')).toBeOnTheScreen();
});

test('a locked keystone says how many source pieces it needs', async () => {
  await renderLockedKeystone();
  expect(screen.getByText('13 Chikchan · needs 1 more piece')).toBeOnTheScreen();
});

test('a locked keystone opens the article on keystones', async () => {
  const { navigation } = await renderLockedKeystone();
  await fireEvent.press(screen.getByTestId(`piece-${KEYSTONE_DAY_INDEX}`));
  expect(navigation.getCurrentRoute()?.params).toEqual({ articleId: 'keystones' });
});
