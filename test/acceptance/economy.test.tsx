import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSessionId } from '../../src/puzzle-session/puzzleSource';
import type { ProductId } from '../../src/services/billing';
import { MINUTE_MS } from '../../src/services/timeUnits';
import { initialWallet } from '../../src/wallet/walletSlice';
import { DEFAULT_TEST_TIME } from '../fakes/fakeDeviceServices';
import { createTestSession, fillCorrectly, fillWithOneError } from '../puzzleFixtures';
import {
  enterValues,
  pressHint,
  pressSeal,
  pressTestId,
  renderPuzzle,
  waitForRoute,
} from '../puzzleHelpers';
import { renderApp, type RenderedApp } from '../renderApp';
import { createSampleSolves } from '../sampleSaves';

const SOLVED_DAY_INDEXES = [3, 4, 5, 6, 7, 8];

async function buyInShop(productId: ProductId): Promise<void> {
  await pressTestId('ink-meter');
  await screen.findByText('$0.99');
  await pressTestId(`buy-${productId}`);
  await screen.findByText('Thank you');
  await pressTestId('back-button');
}

/** Renders the Wheel with the practice days solved and a finished board open on the next six. */
function renderWithFinishedBoards(): Promise<RenderedApp> {
  const session = fillCorrectly(createTestSession());
  const sessions = Object.fromEntries(
    SOLVED_DAY_INDEXES.map((dayIndex) => [getSessionId({ kind: 'wheel', dayIndex }), session]),
  );
  return renderApp({ savedState: { solvedPieces: createSampleSolves(3), sessions } });
}

/** Seals the six boards five minutes apart, and leaves each Solve screen by its close button. */
async function solveSixPieces(app: RenderedApp): Promise<void> {
  for (const dayIndex of SOLVED_DAY_INDEXES) {
    app.services.clock.advance(5 * MINUTE_MS);
    await act(async () =>
      app.navigation.navigate('Puzzle', { source: { kind: 'wheel', dayIndex } }),
    );
    await pressSeal(app);
    await pressTestId('gilding-overlay');
    await waitForRoute(app, 'Solve');
    await fireEvent.press(await screen.findByTestId('solve-close', {}, { timeout: 10_000 }));
    await waitFor(() => expect(app.navigation.getCurrentRoute()?.name).not.toBe('Solve'));
  }
}

describe('acceptance check 5: refill', () => {
  it('refills an inkwell of 10 to 15 in 30 minutes', async () => {
    const wallet = { ...initialWallet, inkwell: 10, lastRefillAt: DEFAULT_TEST_TIME };
    const { services } = await renderApp({ savedState: { wallet } });
    expect(screen.getByText('10/20')).toBeOnTheScreen();

    await act(async () => {
      services.appState.pause();
      services.clock.advance(30 * MINUTE_MS);
      services.appState.resume();
    });

    expect(screen.getByText('15/20')).toBeOnTheScreen();
  });
});

describe('acceptance check 6: Pass Explain', () => {
  it('charges 0 for the first three Explains and 2 for the fourth', async () => {
    const puzzle = await renderPuzzle();
    await buyInShop('passMonthly');

    const charges: number[] = [];
    for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) {
      const previousInk = puzzle.getInk();
      await pressHint('explain');
      charges.push(previousInk - puzzle.getInk());
      await pressTestId('hint-close');
      await enterValues(...puzzle.getSession().paidHints[stepIndex].placements);
    }

    expect(charges).toEqual([0, 0, 0, 2]);
  });
});

describe('acceptance check 7: Lantern', () => {
  it('spends no Ink on a wrong Seal and "Look here", and shows the countdown', async () => {
    const puzzle = await renderPuzzle({ session: fillWithOneError(createTestSession()) });
    await buyInShop('lantern');

    await pressSeal(puzzle);
    await pressTestId('wrong-seal-close');
    await pressHint('look');

    expect(screen.getByTestId('hint-card')).toBeOnTheScreen();
    expect(screen.getByText('20/20')).toBeOnTheScreen();
    expect(screen.getByTestId('lantern-countdown')).toHaveTextContent(/3:00:00|2:59:5\d/);
  });
});

describe('acceptance check 10: Remove Ads', () => {
  it('shows two interstitials in six solves without it', async () => {
    const app = await renderWithFinishedBoards();
    await solveSixPieces(app);
    expect(app.services.ads.interstitialRequests).toHaveLength(2);
  });

  it('shows no interstitial in six solves, and the rewarded ad still works', async () => {
    const app = await renderWithFinishedBoards();
    await buyInShop('removeAds');

    await solveSixPieces(app);
    expect(app.services.ads.interstitialRequests).toEqual([]);

    await act(async () => app.navigation.navigate('Shop'));
    await pressTestId('watch-ad');
    expect(await screen.findByText('25/20')).toBeOnTheScreen();
  });
});
