import { fireEvent, screen } from '@testing-library/react-native';

import { listSolvingActions } from './boardInput';
import { getOpenSession } from './puzzleStore';
import { renderApp } from './renderApp';

const TRANSITION_TIMEOUT = { timeout: 30_000 };

type Element = ReturnType<typeof screen.getByRole>;

/** A screen reader's double tap. */
async function activateElement(element: Element): Promise<void> {
  if (element.props.onAccessibilityAction) {
    await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  } else {
    await fireEvent.press(element);
  }
}

/** Queries by role omit every element that is hidden from screen readers. */
function findButton(name: RegExp): Promise<Element> {
  return screen.findByRole('button', { name }, TRANSITION_TIMEOUT);
}

async function activateButton(name: RegExp): Promise<void> {
  await activateElement(await findButton(name));
}

async function activateBoardControl(testId: string): Promise<void> {
  const element = screen.getByTestId(testId);
  expect(element).toHaveAccessibleName();
  await activateElement(element);
}

test('screen-reader actions alone lead from the Wheel to a solved board and back', async () => {
  const { store } = await renderApp();

  await activateButton(/^Trecena 1, Imix: open, 0 of 13/);
  await activateButton(/, 1 Imix, Practice, open$/);
  await activateButton(/^Skip/);
  const session = getOpenSession(store, { kind: 'wheel', dayIndex: 0 });
  for (const action of listSolvingActions(session, false)) {
    if ('tap' in action) await activateBoardControl(action.tap);
  }
  await activateButton(/^Seal/);
  await activateButton(/^Close$/);
  expect(await findButton(/, 1 Imix, Practice, restored$/)).toBeOnTheScreen();
  await activateButton(/^Back$/);

  expect(await findButton(/^Trecena 1, Imix: open, 1 of 13/)).toBeOnTheScreen();
});
