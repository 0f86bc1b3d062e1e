import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { renderApp, type RenderedApp } from '../../test/renderApp';
import { setWindowSize } from '../../test/setWindowSize';
import { stripMarkup } from '../components';
import { skyscrapers } from '../puzzles/skyscrapers';
import texts from '../puzzles/skyscrapers/locales/en.json';

const [firstKey, secondKey] = skyscrapers.loadLogic()
  .techniqueKeys as (keyof typeof texts.techniques)[];

function renderTechnique(): Promise<RenderedApp> {
  return renderApp({
    route: { name: 'Technique', params: { typeId: skyscrapers.id, techniqueKey: firstKey } },
  });
}

describe('TechniqueScreen', () => {
  it('explains the worked position with its own values', async () => {
    await renderTechnique();
    expect(screen.getByTestId('step-explanation')).toHaveTextContent(/\d/);
  });

  it('ends on the outcome of the deduction', async () => {
    await renderTechnique();
    await fireEvent.press(screen.getByRole('button', { name: 'Next step' }));
    expect(screen.getByText('The result')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next step' })).toBeDisabled();
  });

  it('announces each step to a screen reader', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderTechnique();
    await fireEvent.press(screen.getByRole('button', { name: 'Next step' }));
    expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^The result\. \S/));
  });

  it('switches to another technique', async () => {
    await renderTechnique();
    await fireEvent.press(screen.getByTestId(`technique-${secondKey}`));
    expect(screen.getByText(stripMarkup(texts.techniques[secondKey].summary))).toBeOnTheScreen();
  });

  it('opens the guide of its type', async () => {
    const { navigation } = await renderTechnique();
    await fireEvent.press(screen.getByTestId('open-guide'));
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PuzzleGuide',
      params: { typeId: skyscrapers.id },
    });
  });
});

describe.each([
  ['a small phone', 320, 568, 280],
  ['a tablet', 820, 1180, 580],
])('TechniqueScreen on %s', (_, windowWidth, windowHeight, minBoardWidth) => {
  setWindowSize(windowWidth, windowHeight);

  it(`draws the board at least ${minBoardWidth} pt wide`, async () => {
    await renderTechnique();
    const { width } = StyleSheet.flatten(screen.getByTestId('board').props.style);
    expect(width).toBeGreaterThanOrEqual(minBoardWidth);
  });
});

describe.each([
  [320, 568, 'column'],
  [390, 844, 'row'],
] as const)('TechniqueScreen at %i x %i', (windowWidth, windowHeight, flexDirection) => {
  setWindowSize(windowWidth, windowHeight);

  it(`lays out the explanation and its diagram in a ${flexDirection}`, async () => {
    await renderTechnique();
    expect(screen.getByTestId('step-explanation').parent).toHaveStyle({ flexDirection });
  });
});
