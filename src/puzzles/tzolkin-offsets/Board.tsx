import { useMemo, type ReactElement, type ReactNode } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import { MeshedWheels } from '../../boards/gears/MeshedWheels';
import { TileBoard } from '../../boards/input/TileBoard';
import { isEditable } from '../../boards/input/valueMoves';
import { getCellKind } from '../../boards/shapes/CellFace';
import { Tablet } from '../../boards/shapes/Tablet';
import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import { Connectors, DateSlot, LinkTag } from './DateGraph';
import { getDateOfCell, getTray, listLinks, WHEELS, type OffsetsGivens } from './givens';
import { createLayout, selectWheelsHeight } from './layout';

/** Below this scale the wheels would make the dates unreadable, so only the steppers turn them. */
const MIN_SCALE_WITH_WHEELS = 0.68;
/** An explanation refers to the dates and the links, so they take priority over the wheels. */
const MIN_EXPLAINED_SCALE_WITH_WHEELS = 0.85;

export function Board(board: BoardProps<OffsetsGivens>): ReactElement {
  const { givens, values, pencilMarks, highlights, input } = board;
  const dateCount = givens.dates.length;
  const isExplained = highlights.targetCells !== undefined && !highlights.isLesson;
  const minScale = isExplained ? MIN_EXPLAINED_SCALE_WITH_WHEELS : MIN_SCALE_WITH_WHEELS;
  const wheelsHeight = input ? selectWheelsHeight(dateCount, board, minScale) : 0;
  const layout = useMemo(() => createLayout(dateCount, wheelsHeight), [dateCount, wheelsHeight]);
  const links = useMemo(() => listLinks(givens), [givens]);
  const selectedCell = input?.selection.target;
  const selectedDate = selectedCell === undefined ? undefined : getDateOfCell(givens, selectedCell);

  function getCellLabel(cell: number): Message {
    const context = getCellKind(board, cell);
    const link = links.find((other) => other.cell === cell);
    if (link) {
      const params = { context, from: link.from + 1, to: link.to + 1, value: values[cell] };
      return { key: 'labels.link', params };
    }
    const wheel = WHEELS[cell % 2];
    const value = values[cell] === EMPTY ? '' : wheel.formatValue(values[cell]);
    return {
      key: `labels.${wheel.name}`,
      params: { context, date: Math.floor(cell / 2) + 1, value },
    };
  }

  function renderWheels(scale: number): ReactNode {
    if (!layout.wheelsFrame) return null;
    const [numberCell, signCell] = WHEELS.map((wheel) => wheel.getCell(selectedDate ?? 0));
    const dateValues = { number: values[numberCell], sign: values[signCell] };
    return (
      <MeshedWheels
        frame={layout.wheelsFrame}
        scale={scale}
        values={selectedDate === undefined ? undefined : dateValues}
        isNumberLocked={!isEditable(board, numberCell)}
        isSignLocked={!isEditable(board, signCell)}
        onChange={({ number, sign }) =>
          input?.makeMove({
            placements: [
              { cell: numberCell, value: number },
              { cell: signCell, value: sign },
            ].filter(({ cell, value }) => values[cell] !== value),
          })
        }
      />
    );
  }

  return (
    <TileBoard
      {...{ board, layout, getCellLabel }}
      trays={[getTray(givens)]}
      renderOverlay={renderWheels}
    >
      <Tablet width={layout.width} height={layout.height} />
      <Connectors links={links} layout={layout} selectedDate={selectedDate} />
      {layout.cellFrames.map((frame, cell) => {
        const slot = { frame, kind: getCellKind(board, cell), value: values[cell] };
        return getDateOfCell(givens, cell) === undefined ? (
          <LinkTag key={cell} {...slot} pencilMarks={pencilMarks[cell]} />
        ) : (
          <DateSlot key={cell} {...slot} wheel={WHEELS[cell % 2]} />
        );
      })}
    </TileBoard>
  );
}
