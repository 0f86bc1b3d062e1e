import { act, screen } from '@testing-library/react-native';

import { createFakeClock } from '../../test/fakes/fakeDeviceServices';
import {
  pressHint,
  pressTestId,
  renderPuzzle,
  waitForRoute,
  type RenderedPuzzle,
} from '../../test/puzzleHelpers';
import { MINUTE_MS } from '../services/timeUnits';
import { initialWallet } from './walletSlice';

/** Longer than the countdown's one-second update. */
const COUNTDOWN_TIMEOUT = { timeout: 10_000 };

async function requestUnaffordableReveal(): Promise<RenderedPuzzle> {
  const puzzle = await renderPuzzle({ inkwell: 1 });
  await pressHint('reveal');
  await screen.findByText('Your inkwell is low');
  return puzzle;
}

describe('LowInkSheet', () => {
  it('counts down to the next Ink and to enough Ink', async () => {
    await requestUnaffordableReveal();
    expect(screen.getByText('Next Ink in 6:00')).toBeOnTheScreen();
    expect(screen.getByText('Enough for this hint in 12:00')).toBeOnTheScreen();
  });

  it('adds the Ink when the countdown ends', async () => {
    const { services } = await requestUnaffordableReveal();
    await act(async () => services.clock.advance(6 * MINUTE_MS));
    expect(
      await screen.findByText('“Reveal” needs 3 Ink. You have 2.', {}, COUNTDOWN_TIMEOUT),
    ).toBeOnTheScreen();
  });

  it('confirms that there is enough Ink after a rewarded ad', async () => {
    await requestUnaffordableReveal();
    await pressTestId('low-ink-watch-ad');
    expect(await screen.findByText('You have enough Ink')).toBeOnTheScreen();
  });

  it('keeps the disabled ad button opaque after the last ad of the day', async () => {
    const rewardedAds = { date: '2027-01-14', usedCount: 5 };
    await renderPuzzle({
      savedState: {
        wallet: {
          ...initialWallet,
          inkwell: 0,
          lastRefillAt: createFakeClock().getNow(),
          rewardedAds,
        },
      },
    });
    await pressHint('reveal');
    const adButton = await screen.findByTestId('low-ink-watch-ad');
    expect(adButton).toBeDisabled();
    expect(adButton).toHaveStyle({ opacity: 1 });
  });

  it('closes and opens the Shop', async () => {
    const puzzle = await requestUnaffordableReveal();
    await pressTestId('low-ink-shop');
    await waitForRoute(puzzle, 'Shop');
    expect(screen.queryByTestId('low-ink-sheet')).toBeNull();
  });
});
