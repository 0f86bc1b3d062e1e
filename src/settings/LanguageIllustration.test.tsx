import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';
import { setWindowSize } from '../../test/setWindowSize';
import { LOCALES } from '../i18n/locales';

describe.each([
  { width: 820, height: 1180, expectedCodes: LOCALES.map((locale) => locale.toUpperCase()) },
  { width: 390, height: 844, expectedCodes: [] },
])('the Language screen at $width x $height', ({ width, height, expectedCodes }) => {
  setWindowSize(width, height);

  test(`carves ${expectedCodes.length} language codes`, async () => {
    await renderApp({ route: { name: 'Language' } });
    const spans = screen
      .getByTestId('language-screen')
      .queryAll(({ type }) => type === 'RNSVGTSpan');
    expect(spans.map(({ props }) => props.content)).toEqual(expectedCodes);
  });
});
