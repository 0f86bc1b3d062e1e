import { render, screen } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import type { BoardProps } from '../src/boards/boardProps';
import { findCompletedClues } from '../src/engine/boardChecks';
import { getHintPath } from '../src/engine/hints';
import { getActiveLayer } from '../src/puzzle-session/playableLayer';
import { getPuzzleType, PUZZLE_TYPES } from '../src/puzzles/registry';
import { PresentationProvider } from '../src/shell/PresentationProvider';
import { createDailySession } from './boardScenes';
import { createTestStore } from './createTestStore';

const SHAPE_TYPE_PATTERN = /^RNSVG(Path|Circle|Ellipse|Rect|Line|Text)$/;

/** These boards choose their layout by the area, so a resize moves their shapes. */
const ADAPTIVE_TYPE_IDS = [
  'distance-numbers',
  'glyph-spelling',
  'long-count-digits',
  'long-count-fragments',
  'syllable-cipher',
];
const TYPE_IDS = PUZZLE_TYPES.map(({ id }) => id);
const FIXED_TYPE_IDS = TYPE_IDS.filter((id) => !ADAPTIVE_TYPE_IDS.includes(id));

/** Renders a read-only board halfway along its hint path. */
async function renderBoard(typeId: string) {
  const { givens, model, solution } = getActiveLayer(createDailySession(typeId, 2));
  const path = getHintPath(model, solution);
  const { valuesBefore: values, pages } = path[Math.floor(path.length / 2)];
  const { Board } = getPuzzleType(typeId).loadView();
  const { store } = createTestStore();
  const props: BoardProps = {
    ...{ typeId, givens, model, values, pencilMarks: {}, highlights: {} },
    ...{ completedClues: findCompletedClues(model, values), maxWidth: 366, maxHeight: 600 },
  };
  const createElement = (changes: Partial<BoardProps>) => (
    <StoreProvider store={store}>
      <PresentationProvider locale="en" theme="dark">
        <Board {...props} {...changes} />
      </PresentationProvider>
    </StoreProvider>
  );
  await render(createElement({}));

  /** Returns the types of the shapes that `changes` render again with equal props. */
  async function listRedundantRenders(changes: Partial<BoardProps>) {
    const shapes = screen.container.queryAll(({ type }) => SHAPE_TYPE_PATTERN.test(type));
    expect(shapes).not.toHaveLength(0);
    const propsBefore = shapes.map((shape) => shape.props);
    await screen.rerender(createElement(changes));
    return shapes
      .filter((shape, index) => isEqualCopy(shape.props, propsBefore[index]))
      .map(({ type }) => type);
  }
  return { hintPage: pages[0], listRedundantRenders };
}

function isEqualCopy(left: object, right: object) {
  const serializeProps = (props: object) => JSON.stringify({ ...props, children: null, ref: null });
  return left !== right && serializeProps(left) === serializeProps(right);
}

test.each(FIXED_TYPE_IDS)('%s renders no shape again when it is resized', async (typeId) => {
  const { listRedundantRenders } = await renderBoard(typeId);

  expect(await listRedundantRenders({ maxWidth: 300, maxHeight: 200 })).toEqual([]);
});

test.each(TYPE_IDS)('%s renders no unchanged shape again when a hint opens', async (typeId) => {
  const { hintPage, listRedundantRenders } = await renderBoard(typeId);

  expect(await listRedundantRenders({ highlights: hintPage })).toEqual([]);
});
