import { screen } from '@testing-library/react-native';

import { LOCALES } from '../src/i18n/locales';
import { NAMESPACE_LOADERS } from '../src/i18n/namespaceLoaders';
import { PUZZLE_TYPES } from '../src/puzzles/registry';
import { renderApp } from './renderApp';
import { createSampleSolves } from './sampleSaves';

async function startApp() {
  await renderApp({ savedState: { solvedPieces: createSampleSolves(20) } });
  await screen.findByTestId('continue-card');
}

afterEach(() => jest.restoreAllMocks());

it.each(['loadVariants', 'loadLogic', 'loadView'] as const)('calls %s of no type', async (name) => {
  const loaderSpies = PUZZLE_TYPES.map((puzzleType) => jest.spyOn(puzzleType, name));

  await startApp();

  expect(loaderSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

it('evaluates one locale', async () => {
  const allLoaders = [
    ...Object.values(NAMESPACE_LOADERS),
    ...PUZZLE_TYPES.map(({ locales }) => locales),
  ];
  const spiesByLocale = LOCALES.map((locale) =>
    allLoaders.map((loaders) => jest.spyOn(loaders, locale)),
  );

  await startApp();

  const loadedLocales = LOCALES.filter((_, index) =>
    spiesByLocale[index].some((spy) => spy.mock.calls.length > 0),
  );
  expect(loadedLocales).toEqual(['en']);
});
