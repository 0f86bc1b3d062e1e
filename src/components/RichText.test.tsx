import { render, screen } from '@testing-library/react-native';

import { fontFamilies } from '../theme';
import { RichText } from './RichText';

test('shows the sentence without its markers', async () => {
  await render(<RichText>Opens in **12 days**.</RichText>);
  expect(screen.getByText('Opens in 12 days.')).toBeOnTheScreen();
});

test.each([
  ['body', fontFamilies.sansBold],
  ['prose', fontFamilies.serifBold],
] as const)('sets a bold span of %s text in %s', async (variant, fontFamily) => {
  await render(<RichText variant={variant}>Opens in **12 days**.</RichText>);
  expect(screen.getByText('12 days')).toHaveStyle({ fontFamily });
});
