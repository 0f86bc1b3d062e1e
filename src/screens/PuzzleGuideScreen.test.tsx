import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../test/pressButton';
import { renderApp, type RenderedApp } from '../../test/renderApp';
import { stripMarkup } from '../components';
import { createExampleBoard } from '../field-notes/guide/exampleBoard';
import { getDeductionFrames } from '../field-notes/guide/frames';
import { getExampleVariant } from '../puzzles/content';
import { skyscrapers } from '../puzzles/skyscrapers';
import texts from '../puzzles/skyscrapers/locales/en.json';

const { model, solution } = createExampleBoard(getExampleVariant(skyscrapers.id));
const STEP_COUNT = getDeductionFrames(model, solution).length;

function renderGuide(typeId = skyscrapers.id): Promise<RenderedApp> {
  return renderApp({ route: { name: 'PuzzleGuide', params: { typeId } } });
}

async function startWalkthrough(): Promise<void> {
  await renderGuide();
  await pressButton('Step through the solved example');
}

describe('PuzzleGuideScreen', () => {
  it('shows every rule', async () => {
    await renderGuide();
    for (const rule of texts.rules) expect(screen.getByText(stripMarkup(rule))).toBeOnTheScreen();
  });

  it('shows the field note with what was invented and its sources', async () => {
    await renderGuide();
    const { title, invented, sources } = texts.fieldNotes;
    for (const text of [title, invented, ...sources])
      expect(screen.getByText(stripMarkup(text))).toBeOnTheScreen();
  });

  it('cannot step back from the first deduction', async () => {
    await startWalkthrough();
    expect(screen.getByRole('button', { name: 'Previous step' })).toBeDisabled();
  });

  it('steps forward and back', async () => {
    await startWalkthrough();
    await pressButton('Next step');
    await pressButton('Next step');
    await pressButton('Previous step');
    expect(screen.getByText(`Step 2 of ${STEP_COUNT}`)).toBeOnTheScreen();
  });

  it('returns to the solved board after the last deduction', async () => {
    await startWalkthrough();
    for (let step = 0; step < STEP_COUNT; step++)
      await fireEvent.press(screen.getByTestId('next-step'));
    expect(screen.getByText('Solved example')).toBeOnTheScreen();
  });

  it('opens the page of the selected technique', async () => {
    const { navigation } = await renderGuide();
    const techniqueKey = skyscrapers.loadLogic().techniqueKeys[1];
    await fireEvent.press(screen.getByTestId(`technique-${techniqueKey}`));
    await fireEvent.press(screen.getByTestId('open-technique'));
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Technique',
      params: { techniqueKey },
    });
  });

  it('shows the keystones article for a keystone', async () => {
    await renderGuide('keystone');
    expect(screen.getByRole('header', { name: 'Keystones' })).toBeOnTheScreen();
  });
});
