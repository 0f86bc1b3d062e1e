import { useTranslation } from 'react-i18next';

import type { ProductId } from '../services/billing';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { purchaseProduct } from './purchases';
import type { ShopState } from './shopSlice';

export type OfferStatus = 'loading' | 'unavailable' | 'purchasing' | 'pending' | 'available';

export interface Offer {
  status: OfferStatus;
  displayPrice: string | undefined;
  accessibilityLabel: string;
  isDisabled: boolean;
  purchase(): void;
}

function getOfferStatus(shop: ShopState, productId: ProductId): OfferStatus {
  if (shop.activeRequest === productId) return 'purchasing';
  if (shop.catalogStatus === 'loading') return 'loading';
  if (!shop.products.some(({ id }) => id === productId)) return 'unavailable';
  return shop.pendingProductIds.includes(productId) ? 'pending' : 'available';
}

/** The state and the action of a product's price button. */
export function useOffer(productId: ProductId): Offer {
  const { t } = useTranslation('shop');
  const dispatch = useAppDispatch();
  const shop = useAppSelector((state) => state.shop);
  const status = getOfferStatus(shop, productId);
  const displayPrice = shop.products.find(({ id }) => id === productId)?.displayPrice;
  const product = t(`products.${productId}`);
  const labels: Record<OfferStatus, string> = {
    loading: t('price.loadingLabel', { product }),
    purchasing: t('price.loadingLabel', { product }),
    unavailable: t('price.unavailableLabel', { product }),
    pending: t('price.pendingLabel', { product }),
    available: t('price.buyLabel', { product, price: displayPrice }),
  };
  const isOtherRequestActive = shop.activeRequest !== null && status !== 'purchasing';

  return {
    status,
    displayPrice,
    accessibilityLabel: labels[status],
    // A pending offer stays enabled: the store never reports that an approval was declined.
    isDisabled: status === 'loading' || status === 'unavailable' || isOtherRequestActive,
    purchase: () => void dispatch(purchaseProduct(productId)),
  };
}
