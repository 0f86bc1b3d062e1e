import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import { BoardCanvas } from '../../boards/canvas/BoardCanvas';
import { listCellTargets } from '../../boards/canvas/cellTargets';
import { getFramesPath, insetFrame } from '../../boards/geometry';
import { hasGuidance } from '../../boards/hasGuidance';
import { getCellKind } from '../../boards/shapes/CellFace';
import { MemoizedShapes, ShapeList } from '../../boards/shapes/MemoizedShapes';
import { getPositionParams } from '../../engine/grid';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { getTextGridSize } from '../textGrid';
import { CodexPage } from './CodexPage';
import {
  getPartOfCell,
  getYearOfCell,
  listRuns,
  listYearPositions,
  type YearBearersGivens,
} from './givens';
import { createLayout } from './layout';
import { PartCell } from './YearCells';
import { applyKey } from './yearInput';

const COMPLETED_RUN_COLOR = '#C9AE8A';
/** Below this scale the legend is unreadable, so beside a card the years take its height. */
const MIN_SCALE_WITH_LEGEND = 0.7;

export function Board(board: BoardProps<YearBearersGivens>): ReactElement {
  const { givens, values, pencilMarks, completedClues, highlights, input, maxHeight } = board;
  const { mask } = givens;
  const fullLayout = useMemo(() => createLayout(mask, true), [mask]);
  const hasCard = input !== undefined && hasGuidance(highlights);
  const hasLegend = !hasCard || maxHeight / fullLayout.height >= MIN_SCALE_WITH_LEGEND;
  const layout = useMemo(
    () => (hasLegend ? fullLayout : createLayout(mask, false)),
    [hasLegend, fullLayout, mask],
  );
  const runs = useMemo(() => listRuns(mask), [mask]);
  const positions = useMemo(() => listYearPositions(mask), [mask]);
  const { target, tool } = input?.selection ?? {};
  const selectedYear = target === undefined ? undefined : getYearOfCell(target);

  function tapCell(cell: number): void {
    if (!input) return;
    const year = getYearOfCell(cell);
    if (tool === undefined) input.updateSelection({ target: cell === target ? undefined : cell });
    else applyKey(board, input, year, tool);
  }

  function getCellLabel(cell: number): Message {
    const part = getPartOfCell(cell);
    return {
      key: 'labels.cell',
      params: {
        ...getPositionParams(getTextGridSize(mask), positions[getYearOfCell(cell)]),
        context: getCellKind(board, cell),
        part: { key: `parts.${part.name}` },
        value: values[cell] === EMPTY ? '' : part.formatValue(values[cell]),
      },
    };
  }

  function getClueLabel(clue: number): Message {
    const { years, direction } = runs[clue];
    const start = getPositionParams(getTextGridSize(mask), positions[years[0]]);
    return { key: 'labels.run', params: { ...start, context: direction, length: years.length } };
  }

  const getBandsPath = (isCompleted: boolean): string =>
    getFramesPath(layout.clueFrames.filter((_, clue) => completedClues.has(clue) === isCompleted));
  return (
    <BoardCanvas
      {...{ board, layout, getClueLabel }}
      targets={listCellTargets(board, layout, getCellLabel)}
      interaction={{ onTap: tapCell }}
      selectedFrame={selectedYear === undefined ? undefined : layout.yearFrames[selectedYear]}
    >
      <CodexPage layout={layout} />
      <MemoizedShapes>
        <Path d={getBandsPath(true)} fill={COMPLETED_RUN_COLOR} />
        <Path d={getBandsPath(false)} fill={boardColors.clay} />
        <Path
          d={getFramesPath(layout.yearFrames.map((frame) => insetFrame(frame, -0.7)))}
          fill={boardColors.board}
        />
      </MemoizedShapes>
      <ShapeList>
        {layout.cellFrames.map((frame, cell) => (
          <PartCell
            key={cell}
            frame={frame}
            part={getPartOfCell(cell)}
            kind={getCellKind(board, cell)}
            value={values[cell]}
            pencilMarks={pencilMarks[cell]}
          />
        ))}
      </ShapeList>
    </BoardCanvas>
  );
}
