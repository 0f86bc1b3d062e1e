import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { Art } from '../art/art';
import { icons } from '../art/icons';
import { useAppSelector } from '../state/hooks';
import { selectInkPrice } from '../wallet/prices';
import { getPaidLevels } from './hintRules';
import type { PuzzleSource } from './puzzleSource';
import { getPriceContext } from './selectors';
import { HINT_LEVELS, type HintLevel, type Session } from './session';

export interface HintOffer {
  readonly level: HintLevel;
  readonly icon: Art;
  readonly label: string;
  readonly accessibilityLabel: string;
  readonly price: number | 'paid';
}

const LEVEL_ICONS = { look: icons.hintLook, explain: icons.hintExplain, reveal: icons.hintReveal };

/** Returns the levels in the order of `HINT_LEVELS`. The array changes only when a price does. */
export function useHintOffers(source: PuzzleSource, session: Session): readonly HintOffer[] {
  const { t } = useTranslation('puzzleSession');
  const paidLevels = useMemo(() => getPaidLevels(session), [session]);
  const prices = useAppSelector(
    (state) =>
      HINT_LEVELS.map((level) =>
        paidLevels.includes(level) ? 'paid' : selectInkPrice(state, level, getPriceContext(source)),
      ),
    shallowEqual,
  );

  return useMemo(() => {
    function describePrice(label: string, price: HintOffer['price']): string {
      if (price === 'paid') return t('hints.paidLabel', { level: label });
      if (price === 0) return t('hints.freeLabel', { level: label });
      return t('hints.priceLabel', { level: label, ink: price });
    }
    return HINT_LEVELS.map((level, index) => {
      const label = t(`hints.levels.${level}`);
      const price = prices[index];
      const accessibilityLabel = describePrice(label, price);
      return { level, icon: LEVEL_ICONS[level], label, accessibilityLabel, price };
    });
  }, [prices, t]);
}
