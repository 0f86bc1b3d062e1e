import { render, screen } from '@testing-library/react-native';

import { setWindowSize } from '../../test/setWindowSize';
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
  setWindowSize(820, 1180);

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
  ['a phone', 390, 844, 1],
  ['a tablet below 720 pt of width', 640, 960, 1],
  ['a tablet with the largest system font', 820, 1180, 2],
])('on %s', (_, width, height, fontScale) => {
  setWindowSize(width, height, fontScale);

  test('Columns stacks its children', async () => {
    await renderColumns();
    expect(screen.getByTestId('columns')).not.toHaveStyle({ flexDirection: 'row' });
  });

  test('Prose uses the regular font size', async () => {
    await renderColumns();
    expect(screen.getByText('First')).toHaveStyle({ fontSize: fontSizes.md });
  });
});
