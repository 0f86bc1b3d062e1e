import { useMemo, type ReactElement } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import { TileBoard } from '../../boards/input/TileBoard';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { usePuzzleText } from '../usePuzzleText';
import { ClueCard } from './ClueCard';
import { Doorway } from './Doorway';
import { EmblemSlot } from './Emblem';
import { formatDate, getClueParams, getItemName, listTrays, type LogicGridGivens } from './givens';
import { createLayout } from './layout';

export function Board(board: BoardProps<LogicGridGivens>): ReactElement {
  const { typeId, givens, values, pencilMarks, completedClues } = board;
  const { dates, clues } = givens;
  const { getText } = usePuzzleText(typeId);
  const layout = useMemo(() => createLayout(givens), [givens]);
  const getAttribute = (cell: number): string => (cell < dates.length ? 'ruler' : 'city');

  function getCellLabel(cell: number): Message {
    const index = cell % dates.length;
    const value = values[cell] === EMPTY ? { key: 'labels.empty' } : getItemName(values[cell]);
    return {
      key: `labels.${getAttribute(cell)}`,
      params: { index: index + 1, date: formatDate(dates[index]), value },
    };
  }

  function getClueLabel(index: number): Message {
    return { key: `clues.${clues[index].kind}`, params: getClueParams(clues[index]) };
  }

  return (
    <TileBoard
      {...{ board, layout, getCellLabel, getClueLabel }}
      trays={listTrays(givens)}
      formatNote={(item) => getText(getItemName(item).key)}
    >
      <Doorway layout={layout} dates={dates} />
      {values.map((item, cell) => (
        <EmblemSlot
          key={cell}
          frame={layout.cellFrames[cell]}
          item={item}
          caption={getText(item === EMPTY ? `board.${getAttribute(cell)}` : getItemName(item).key)}
          pencilMarks={pencilMarks[cell]}
        />
      ))}
      {clues.map((clue, index) => (
        <ClueCard
          key={index}
          {...{ typeId, clue }}
          frame={layout.clueFrames[index]}
          hasNames={layout.hasWideClues}
          isCompleted={completedClues.has(index)}
        />
      ))}
    </TileBoard>
  );
}
