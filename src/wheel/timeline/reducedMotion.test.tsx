import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { createSampleSolves, SAMPLE_VARIANT } from '../../../test/sampleSaves';
import { pieceSolved } from '../../puzzle-session/actions';
import { CLIMAX_START_MS } from '../finale/finaleSequence';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

async function playFinale(): Promise<RenderedApp> {
  const app = await renderApp({ savedState: { solvedPieces: createSampleSolves(259) } });
  const source = { kind: 'wheel', dayIndex: 259 } as const;
  await act(async () =>
    app.store.dispatch(pieceSolved({ source, variant: SAMPLE_VARIANT, solvedAt: 0 })),
  );
  await waitFor(() => expect(screen.queryByTestId('skip-animation')).toBeNull(), {
    timeout: CLIMAX_START_MS,
  });
  return app;
}

test('with reduced motion the ending finishes before its full-length climax', async () => {
  await playFinale();
  expect(screen.getByTestId('wheel-finale')).toBeOnTheScreen();
  expect(screen.queryByTestId('skip-animation')).toBeNull();
});

test('with reduced motion the ending keeps its final haptic', async () => {
  const { services } = await playFinale();
  expect(services.haptics.playedEffects).toEqual(['success']);
});
