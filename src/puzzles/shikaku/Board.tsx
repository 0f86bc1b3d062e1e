import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import { BoardCanvas } from '../../boards/canvas/BoardCanvas';
import {
  BOARD_WIDTH,
  getBoundingFrame,
  getCenter,
  getFramePath,
  insetFrame,
  selectFrames,
  type BoardLayout,
} from '../../boards/geometry';
import type { GridGeometry } from '../../boards/shapes/cellGroupPaths';
import { MemoizedShapes } from '../../boards/shapes/MemoizedShapes';
import { Numeral } from '../../boards/shapes/Numeral';
import { getGridSize, getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { Facade } from './Facade';
import { listClues, type ShikakuGivens } from './givens';
import { createGrid, getBoardHeight, getStoneFrame } from './layout';
import {
  createRectangle,
  decodeRectangle,
  getArea,
  getDimensions,
  listSquares,
} from './rectangles';
import { Stone } from './Stone';
import { listLaidStones } from './stoneMoves';
import { StonePreview } from './StonePreview';
import { useStoneInput } from './useStoneInput';
import { getSquareCell } from './wall';

const MAX_NUMERAL_SIZE = 58;
const OUTLINE_COLORS = [boardColors.clay, boardColors.entry, '#6B4E9B'];

/** Draws the shapes that a hint compares, each at its own inset so that all stay visible. */
function ShapeOutlines({
  grid,
  shapes,
}: {
  readonly grid: GridGeometry;
  readonly shapes: readonly number[];
}): ReactElement {
  return (
    <>
      {shapes.map((shape, index) => {
        const frame = getStoneFrame(grid, decodeRectangle(grid.size, shape));
        const color = OUTLINE_COLORS[index % OUTLINE_COLORS.length];
        return (
          <Path
            key={shape}
            d={getFramePath(insetFrame(frame, 2 * (index % OUTLINE_COLORS.length)))}
            fill={color}
            fillOpacity={0.07}
            stroke={color}
            strokeWidth={1.6}
          />
        );
      })}
    </>
  );
}

export function Board(board: BoardProps<ShikakuGivens>): ReactElement {
  const { typeId, givens, values, highlights, input } = board;
  const { getText } = usePuzzleText(typeId);
  const grid = useMemo(() => createGrid(getGridSize(givens.grid)), [givens]);
  const clues = useMemo(() => listClues(givens), [givens]);
  const { size } = grid;
  const areas = givens.grid.flat();
  const squareFrames = useMemo(
    () =>
      givens.grid
        .flat()
        .map((_, square) => getStoneFrame(grid, createRectangle(grid.size, square, square))),
    [givens, grid],
  );
  const stones = listLaidStones(size, values);
  const stoneBySquare = new Map(
    stones.flatMap((stone) => listSquares(size, stone.rectangle).map((square) => [square, stone])),
  );
  const { interaction, preview } = useStoneInput(board, size, clues);

  const cellFrames = [
    ...values.map((shape) =>
      shape === EMPTY ? undefined : getStoneFrame(grid, decodeRectangle(size, shape)),
    ),
    ...squareFrames,
  ];
  const layout: BoardLayout = {
    width: BOARD_WIDTH,
    height: getBoardHeight(grid),
    cellFrames,
    clueFrames: clues.map(({ square }) => squareFrames[square]),
  };

  function getSquareLabel(square: number): Message {
    const params = {
      ...getPositionParams(size, square),
      context: areas[square] > 0 ? 'numeral' : 'plain',
      area: areas[square],
    };
    const stone = stoneBySquare.get(square);
    if (!stone) return { key: 'labels.open', params };
    const stoneParams = { ...getDimensions(stone.rectangle), area: clues[stone.clue].area };
    return { key: 'labels.stone', params: { ...params, ...stoneParams } };
  }

  // Screen readers visit squares, so the numeral's square reports a wrong stone.
  const errorCells = highlights.errorCells?.flatMap((clue) => [
    clue,
    getSquareCell({ clues }, clues[clue].square),
  ]);
  // A hint that rules out a shape targets only its clue, and has the shape's squares as its region.
  const { targetCells = [], regionCells } = highlights;
  const isShapeRuledOut = targetCells.length === 1 && values[targetCells[0]] === EMPTY;
  const ruledOutFrames = isShapeRuledOut ? selectFrames(cellFrames, regionCells) : [];
  const corner = input?.selection.target;
  return (
    <BoardCanvas
      {...{ layout, interaction }}
      board={{ ...board, highlights: { ...highlights, errorCells } }}
      targets={squareFrames.map((frame, square) => ({ frame, label: getSquareLabel(square) }))}
      selectedFrame={corner === undefined ? undefined : squareFrames[corner]}
      hidesQuestionMarks
    >
      <Facade grid={grid} />
      {stones.map(({ clue, rectangle }) => (
        <Stone
          key={clue}
          {...{ grid, clue }}
          shape={values[clue]}
          clueSquare={clues[clue].square}
          isCarved={getArea(rectangle) === clues[clue].area}
        />
      ))}
      <ShapeOutlines grid={grid} shapes={highlights.notes?.flatMap((note) => note.values) ?? []} />
      {ruledOutFrames.length > 0 && (
        <Path
          d={getFramePath(getBoundingFrame(ruledOutFrames))}
          fill={boardColors.hint}
          fillOpacity={0.6}
        />
      )}
      <MemoizedShapes>
        {clues.map(({ square, area }) => (
          <Numeral
            key={square}
            {...getCenter(squareFrames[square])}
            size={Math.min(MAX_NUMERAL_SIZE, grid.pitch - 1)}
            value={area}
          />
        ))}
      </MemoizedShapes>
      {preview && (
        <StonePreview
          grid={grid}
          rectangle={preview.rectangle}
          fingerFrame={squareFrames[preview.fingerSquare]}
          isValid={preview.isValid}
          text={preview.isRejected ? getText('oneNumeral') : undefined}
        />
      )}
    </BoardCanvas>
  );
}
