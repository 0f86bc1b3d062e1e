import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/fakeServices';
import { pressButton } from '../../test/pressButton';
import { renderApp, type RenderedApp } from '../../test/renderApp';
import { setWindowSize } from '../../test/setWindowSize';
import { createUnavailableAds } from '../services/adapters/unavailableAds';
import { createUnavailableBilling } from '../services/adapters/unavailableBilling';

async function openShop(services = createFakeServices()): Promise<RenderedApp> {
  return renderApp({ services, route: { name: 'Shop' } });
}

function createProductionLikeServices(): ReturnType<typeof createFakeServices> {
  const services = createFakeServices();
  Object.assign(services.billing, createUnavailableBilling());
  Object.assign(services.ads, createUnavailableAds());
  return services;
}

describe('the Shop', () => {
  it('adds bought Ink to the meter', async () => {
    await openShop();
    await pressButton('Buy Ink pot for $0.99');
    expect(
      await screen.findByLabelText('Ink: 20 of 20 in the inkwell, 40 bottled'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'Waiting for the store'],
    ['cancelled', 'Purchase cancelled'],
    ['refused', 'Payment refused'],
    ['unavailable', 'The store didn’t answer'],
  ] as const)('explains a purchase that is %s', async (status, expectedTitle) => {
    const { services } = await openShop();
    services.billing.purchaseStatus = status;
    await pressButton('Buy Chest for $4.99');
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('replaces the Pass prices with its status once it is bought', async () => {
    await openShop();
    await pressButton('Buy Yearly Expedition Pass for $24.99');
    expect(
      await screen.findByText('Renews on January 14, 2028 unless you cancel.'),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('buy-passMonthly')).toBeNull();
  });

  it('shows Remove Ads as owned after Restore Purchases', async () => {
    const { services } = await openShop();
    services.billing.account = { removeAds: true, pass: null, unfinishedTransactions: [] };
    await pressButton('Restore Purchases');
    expect(await screen.findByText('Owned')).toBeOnTheScreen();
  });

  it('loads the prices on a retry after the store was unreachable', async () => {
    const services = createFakeServices();
    services.billing.connection = 'offline';
    await openShop(services);
    await screen.findByText('The store can’t be reached');
    services.billing.connection = 'online';
    await pressButton('Try again');
    expect(await screen.findByText('$0.99')).toBeOnTheScreen();
  });

  it('disables the prices with the production billing adapter', async () => {
    await openShop(createProductionLikeServices());
    expect(
      await screen.findByRole('button', { name: 'Lantern: not available right now' }),
    ).toBeDisabled();
  });

  it('gives no Ink and no message with the production ad adapter', async () => {
    await openShop(createProductionLikeServices());
    await pressButton('Watch an ad for 5 Ink');
    expect(await screen.findByText(/5 of 5/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ink: 20 of 20 in the inkwell, 0 bottled')).toBeOnTheScreen();
  });

  it('disables the rewarded ad after the fifth of a day', async () => {
    await openShop();
    for (let adIndex = 0; adIndex < 5; adIndex += 1) {
      await pressButton('Watch an ad for 5 Ink');
    }
    expect(screen.getByTestId('watch-ad')).toBeDisabled();
  });
});

describe('ShopScreen on a tablet', () => {
  setWindowSize(820, 1180);

  it('shows the Lantern, Remove Ads and the rewarded ad as cards', async () => {
    await openShop();
    expect(screen.getAllByTestId('product-card')).toHaveLength(3);
  });

  it('offers all six products', async () => {
    await openShop();
    expect(await screen.findAllByText(/^\$\d/)).toHaveLength(6);
  });
});
