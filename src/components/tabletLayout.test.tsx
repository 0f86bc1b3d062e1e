import { render, screen } from '@testing-library/react-native';

import { PHONE, setWindowSizeForSuite, TABLET } from '../../test/windowSizes';
import { fontSizes } from '../theme';
import { Columns } from './Columns';
import { Prose } from './Prose';

function renderColumns(): Promise<unknown> {
  return render(
    <Columns>
      <Prose>First</Prose>
      <Prose>Second</Prose>
    </Columns>,
  );
}

describe('on a tablet', () => {
  setWindowSizeForSuite(TABLET);

  test('Columns lays its children out in a row', async () => {
    await renderColumns();
    expect(screen.getByTestId('columns')).toHaveStyle({ flexDirection: 'row' });
  });

  test('Prose uses the large font size', async () => {
    await renderColumns();
    expect(screen.getByText('First')).toHaveStyle({ fontSize: fontSizes.lg });
  });
});

describe.each([
  ['a phone', PHONE],
  ['a tablet with the largest system font', { ...TABLET, fontScale: 2 }],
])('on %s', (_, windowSize) => {
  setWindowSizeForSuite(windowSize);

  test('Columns stacks its children', async () => {
    await renderColumns();
    expect(screen.getByTestId('columns')).not.toHaveStyle({ flexDirection: 'row' });
  });

  test('Prose uses the regular font size', async () => {
    await renderColumns();
    expect(screen.getByText('First')).toHaveStyle({ fontSize: fontSizes.md });
  });
});
