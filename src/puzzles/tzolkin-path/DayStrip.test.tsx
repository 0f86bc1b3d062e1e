import { screen } from '@testing-library/react-native';

import { renderFirstTier } from '../../../test/puzzleHelpers';
import texts from './locales/en.json';

it('limits the font scale of its title, which shares one line with the position', async () => {
  await renderFirstTier('tzolkin-path');

  expect(screen.getByText(texts.strip.title)).toHaveProp('maxFontSizeMultiplier', 1.2);
});

it('labels the first day with its date', async () => {
  await renderFirstTier('tzolkin-path');

  expect(screen.getByLabelText(/^Day 1\b.* \d+ \p{Lu}/u)).toBeSelected();
});
