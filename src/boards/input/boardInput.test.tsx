import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { getTargetCenter, sendGestureEvent, startDrag } from '../../../test/boardGestures';
import { createDailySession, getSceneSource } from '../../../test/boardScenes';
import { pressTestId, renderPuzzle } from '../../../test/puzzleHelpers';
import { EMPTY } from '../../engine/model';
import * as cellFace from '../shapes/CellFace';

function renderBoard(typeId: string, tier: 1 | 4 = 1) {
  return renderPuzzle({
    source: getSceneSource(typeId),
    session: createDailySession(typeId, tier),
  });
}

const tapTarget = (target: number) =>
  fireEvent(screen.getByTestId(`target-${target}`), 'accessibilityTap');

describe('a paint board', () => {
  it('paints every cell that a fast drag crosses, as one undo step', async () => {
    const puzzle = await renderBoard('nonogram');

    await startDrag(0, 3);
    await sendGestureEvent('onFinalize', { state: State.END });

    expect(puzzle.getSession()).toMatchObject({ undoStack: [{ values: { length: 4 } }] });
  });

  it('commits a stationary touch as a tap', async () => {
    const puzzle = await renderBoard('nonogram');

    await sendGestureEvent('onBegin', getTargetCenter(2));
    await sendGestureEvent('onFinalize', { state: State.FAILED });

    expect(puzzle.getSession().values[2]).toBe(1);
  });

  it('clears a cell that is tapped again', async () => {
    const puzzle = await renderBoard('nonogram');

    await tapTarget(2);
    await tapTarget(2);

    expect(puzzle.getSession().values[2]).toBe(EMPTY);
  });

  it('cancels a drag when a second finger lands', async () => {
    const puzzle = await renderBoard('nonogram');

    await startDrag(0, 3);
    await sendGestureEvent('onTouchesDown', { numberOfTouches: 2 });
    await sendGestureEvent('onFinalize', { state: State.END });

    expect(puzzle.getSession().undoStack).toEqual([]);
  });

  it('cancels a drag that the system takes over', async () => {
    const puzzle = await renderBoard('nonogram');

    await startDrag(0, 3);
    await sendGestureEvent('onFinalize', { state: State.CANCELLED });

    expect(puzzle.getSession().undoStack).toEqual([]);
  });
});

describe('a value board', () => {
  async function renderWithEmptyPair() {
    const puzzle = await renderBoard('skyscrapers', 4);
    const { values } = puzzle.getSession();
    const cell = values.findIndex(
      (value, index) => index % 6 < 5 && value === EMPTY && values[index + 1] === EMPTY,
    );
    return { puzzle, cell, neighbor: cell + 1 };
  }

  it('fills several cells with a key that was chosen first', async () => {
    const { puzzle, cell, neighbor } = await renderWithEmptyPair();

    await pressTestId('key-3');
    await tapTarget(cell);
    await tapTarget(neighbor);

    expect(puzzle.getSession().values.slice(cell, neighbor + 1)).toEqual([3, 3]);
  });

  it('removes the pencil marks that an entry excludes', async () => {
    const { puzzle, cell, neighbor } = await renderWithEmptyPair();
    await tapTarget(neighbor);
    for (const key of ['pencil', 2, 3, 'pencil']) await pressTestId(`key-${key}`);

    await tapTarget(cell);
    await pressTestId('key-3');

    expect(puzzle.getSession().pencilMarks[neighbor]).toEqual([2]);
  });

  it('renders only the cell that a move changes', async () => {
    const { cell } = await renderWithEmptyPair();
    await tapTarget(cell);
    const cellFaceSpy = jest.spyOn(cellFace, 'CellFace');

    await pressTestId('key-3');

    expect(cellFaceSpy).toHaveBeenCalledTimes(1);
    cellFaceSpy.mockRestore();
  });
});

describe('a tile board', () => {
  it('returns a placed tile to the tray when it is tapped', async () => {
    const puzzle = await renderBoard('vigesimal-addition');
    const { values, variant } = puzzle.getSession();
    const cell = values.indexOf(EMPTY);
    await tapTarget(cell);
    await pressTestId(`key-${variant.solution[cell]}`);

    await tapTarget(cell);

    expect(puzzle.getSession()).toMatchObject({ values, undoStack: { length: 2 } });
  });
});
