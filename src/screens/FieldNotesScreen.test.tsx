import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSingleSolve } from '../../test/dailyFixtures';
import { renderApp } from '../../test/renderApp';
import { PUZZLE_TYPES } from '../puzzles/registry';
import { settingsChanged } from '../settings/settingsSlice';

const route = { name: 'FieldNotes' } as const;
const savedState = { solvedPieces: createSingleSolve('skyscrapers') };

describe('FieldNotesScreen', () => {
  it('counts the met types', async () => {
    await renderApp({ route, savedState });
    expect(
      screen.getByText(new RegExp(`You have met 1 of ${PUZZLE_TYPES.length}`)),
    ).toBeOnTheScreen();
  });

  it('expands a family from its codex leaf, and labels a type that was not played', async () => {
    await renderApp({ route });
    await fireEvent.press(screen.getByTestId('codex-leaf-cities'));
    expect(
      screen.getByRole('button', { name: 'Temple Heights, not played yet' }),
    ).toBeOnTheScreen();
  });

  it('fades the plate of an unplayed type in the light theme', async () => {
    const { store } = await renderApp({ route });
    await act(async () => store.dispatch(settingsChanged({ theme: 'light' })));
    const [plate] = screen.getByTestId('type-bar-and-dot').children;
    expect(plate).toHaveStyle({ opacity: 0.55 });
  });

  it('collapses the expanded family from its row', async () => {
    await renderApp({ route, savedState });
    await fireEvent.press(screen.getByRole('button', { name: /^Cities:/, expanded: true }));
    expect(screen.queryByTestId('type-skyscrapers')).toBeNull();
  });

  it('opens the guide of a type', async () => {
    const { navigation } = await renderApp({ route, savedState });
    await fireEvent.press(screen.getByRole('button', { name: 'Temple Heights' }));
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PuzzleGuide',
      params: { typeId: 'skyscrapers' },
    });
  });

  it.each([
    ['inkAndHints', /1 Ink every 6 minutes/],
    ['keystones', /One layer at a time/],
    ['dayCount', /Today is 6 Kab’an/],
    ['livingMaya', /6 Kab’an, is 6 No’j/],
  ])('opens the article %s', async (articleId, expectedText) => {
    await renderApp({ route });
    await fireEvent.press(screen.getByTestId(`article-${articleId}`));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('an article', () => {
  const articleRoute = { name: 'Article', params: { articleId: 'keystones' } } as const;

  it('links to another article', async () => {
    await renderApp({ route: articleRoute });
    await fireEvent.press(screen.getByTestId('article-dayCount'));
    expect(screen.getByText(/Today is 6 Kab’an/)).toBeOnTheScreen();
  });

  it('does not link to itself', async () => {
    await renderApp({ route: articleRoute });
    expect(screen.queryByTestId('article-keystones')).toBeNull();
  });
});
