import { fireEvent, screen } from '@testing-library/react-native';

import { createDailySession, getSceneSource } from '../../../test/boardScenes';
import { pressHint, pressTestId, renderPuzzle } from '../../../test/puzzleHelpers';
import { setWindowSize } from '../../../test/setWindowSize';

async function renderExplanation(typeId: string): Promise<void> {
  await renderPuzzle({ source: getSceneSource(typeId), session: createDailySession(typeId, 4) });
  await fireEvent(screen.getByTestId('target-0'), 'accessibilityTap');
  if (screen.queryByTestId('hint-menu')) await pressTestId('hint-menu');
  await pressHint('explain');
}

function hasKeypad(): boolean {
  return screen.queryByTestId('key-pencil', { includeHiddenElements: true }) !== null;
}

describe.each([
  [320, 568, 1],
  [390, 844, 2],
])('at %i by %i with fontScale %i', (width, height, fontScale) => {
  setWindowSize(width, height, fontScale);

  test('an explanation hides a keypad of several rows', async () => {
    await renderExplanation('number-pyramid');
    expect(hasKeypad()).toBe(false);
  });

  test('selecting a cell shows the keypad beside the explanation', async () => {
    await renderExplanation('number-pyramid');
    await fireEvent(
      screen.getByTestId('target-0', { includeHiddenElements: true }),
      'accessibilityTap',
    );
    expect(hasKeypad()).toBe(true);
  });

  test('a keypad of one row stays', async () => {
    await renderExplanation('skyscrapers');
    expect(hasKeypad()).toBe(true);
  });
});
