import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { periodSigns } from '../../art/periodSigns';
import type { BoardProps } from '../../boards/boardProps';
import { BOARD_WIDTH, getFramePath } from '../../boards/geometry';
import { TileBoard } from '../../boards/input/TileBoard';
import { BoardText } from '../../boards/shapes/BoardText';
import { getCellKind } from '../../boards/shapes/CellFace';
import { HighlightHalo } from '../../boards/shapes/HighlightHalo';
import { MemoizedShapes } from '../../boards/shapes/MemoizedShapes';
import { NumeralCell } from '../../boards/shapes/NumeralCell';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { formatDigits } from '../stela/digits';
import { usePuzzleText } from '../usePuzzleText';
import { ForestMap } from './ForestMap';
import { getTray, type DateGraphGivens } from './givens';
import { createLayout, LEGEND_HEIGHT } from './layout';
import { LinkTag } from './LinkTag';

const LEGEND_FRAME = {
  x: 12,
  y: 8,
  width: BOARD_WIDTH - 24,
  height: LEGEND_HEIGHT - 6,
  radius: 12,
};
const LEGEND_Y = LEGEND_FRAME.y + LEGEND_FRAME.height / 2;

/** The names of the map's positions, row by row. */
// prettier-ignore
const POSITION_KEYS = [
  'northWest', 'north', 'northEast',
  'west', 'center', 'east',
  'southWest', 'south', 'southEast',
];

export function Board(board: BoardProps<DateGraphGivens>): ReactElement {
  const { typeId, givens, values, pencilMarks, completedClues } = board;
  const { getText } = usePuzzleText(typeId);
  const layout = useMemo(() => createLayout(givens), [givens]);
  const getPositionName = (cell: number): { key: string } => ({
    key: `positions.${POSITION_KEYS[givens.positions[cell]]}`,
  });

  function getCellLabel(cell: number): Message {
    const context = getCellKind(board, cell);
    const params = { context, position: getPositionName(cell), value: values[cell] };
    return { key: 'labels.monument', params };
  }

  function getClueLabel(clue: number): Message {
    const { from, to, tuns, isDirected } = givens.links[clue];
    const params = { from: getPositionName(from), to: getPositionName(to) };
    if (tuns === null) return { key: isDirected ? 'labels.order' : 'labels.blankLink', params };
    return { key: isDirected ? 'labels.step' : 'labels.distance', params: { ...params, tuns } };
  }

  return (
    <TileBoard {...{ board, layout, getCellLabel, getClueLabel }} trays={[getTray(givens)]}>
      <ForestMap layout={layout} />
      <MemoizedShapes>
        <Path d={getFramePath(LEGEND_FRAME)} fill={boardColors.board} stroke={boardColors.edge} />
        <ArtShape art={periodSigns.tun} x={31} y={LEGEND_Y} size={21} color={boardColors.clay} />
        <BoardText x={47} y={LEGEND_Y} size={17} anchor="start" font="serifBold">
          {formatDigits([givens.katun, EMPTY, 0, 0])}
        </BoardText>
        <BoardText
          x={BOARD_WIDTH - 22}
          y={LEGEND_Y}
          size={14}
          anchor="end"
          color={boardColors.pencil}
        >
          {getText('board.legend')}
        </BoardText>
      </MemoizedShapes>
      <HighlightHalo highlights={board.highlights} layout={layout} />
      {givens.links.map((link, clue) => (
        <LinkTag
          key={clue}
          frame={layout.clueFrames[clue]}
          link={link}
          road={layout.roads[clue]}
          isCompleted={completedClues.has(clue)}
        />
      ))}
      {values.map((value, cell) => (
        <NumeralCell
          key={cell}
          frame={layout.cellFrames[cell]}
          kind={getCellKind(board, cell)}
          value={value}
          pencilMarks={pencilMarks[cell]}
        />
      ))}
    </TileBoard>
  );
}
