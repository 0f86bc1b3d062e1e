import { memo, useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { BoardProps } from '../../boards/boardProps';
import { getCenter, getFramePath, getFramesPath, type Frame } from '../../boards/geometry';
import { ValueBoard } from '../../boards/input/ValueBoard';
import { getCellKind } from '../../boards/shapes/CellFace';
import { MemoizedShapes } from '../../boards/shapes/MemoizedShapes';
import { Numeral } from '../../boards/shapes/Numeral';
import { NumeralCell } from '../../boards/shapes/NumeralCell';
import type { Message } from '../../engine/message';
import { boardColors } from '../../theme';
import { Altar } from './Altar';
import { listSlotTags, listTags, type RingGivens, type Tag } from './givens';
import { createLayout } from './layout';

const TAG_COLORS = {
  open: { cord: boardColors.clay, face: '#8C4229', numeral: boardColors.tile },
  selected: { cord: boardColors.entry, face: boardColors.entry, numeral: boardColors.tile },
  completed: { cord: boardColors.line, face: '#CDBC94', numeral: boardColors.pencil },
};

type TagState = keyof typeof TAG_COLORS;

interface DistanceTagProps {
  readonly frame: Frame;
  readonly distance: number;
  readonly state: TagState;
}

const DistanceTag = memo(function DistanceTag({
  frame,
  distance,
  state,
}: DistanceTagProps): ReactElement {
  const { face, numeral } = TAG_COLORS[state];
  return (
    <>
      <Path d={getFramePath(frame)} fill={face} />
      <Numeral {...getCenter(frame)} size={frame.height + 2} value={distance} color={numeral} />
    </>
  );
});

export function Board(board: BoardProps<RingGivens>): ReactElement {
  const { givens, values, pencilMarks, completedClues, input } = board;
  const layout = useMemo(() => createLayout(givens), [givens]);
  const tags = useMemo(() => listTags(givens), [givens]);
  const selectedSlot = input?.selection.target;

  function getTagState({ clue, from, to }: Tag): TagState {
    if (completedClues.has(clue)) return 'completed';
    return from === selectedSlot || to === selectedSlot ? 'selected' : 'open';
  }

  const getCellLabel = (slot: number): Message => ({
    key: 'labels.slot',
    params: { context: getCellKind(board, slot), slot: slot + 1, value: values[slot] },
  });
  const getClueLabel = (clue: number): Message => {
    const [{ from, to, distance }] = tags.filter((tag) => tag.clue === clue);
    return { key: 'labels.tag', params: { from: from + 1, to: to + 1, distance } };
  };
  const getRelatedCells = (slot: number): number[] => listSlotTags(tags, slot).map(({ to }) => to);

  return (
    <ValueBoard {...{ board, layout, getCellLabel, getClueLabel, getRelatedCells }}>
      <Altar />
      <MemoizedShapes>
        {layout.tags.map(({ tag, cord }) => (
          <Path
            key={tag.clue}
            d={cord}
            fill="none"
            stroke={TAG_COLORS[getTagState(tag)].cord}
            strokeWidth={3.2}
          />
        ))}
      </MemoizedShapes>
      {layout.cellFrames.map((frame, slot) => (
        <NumeralCell
          key={slot}
          frame={frame}
          kind={getCellKind(board, slot)}
          value={values[slot]}
          pencilMarks={pencilMarks[slot]}
        />
      ))}
      <MemoizedShapes>
        <Path
          d={getFramesPath(layout.cellFrames)}
          fill="none"
          stroke={boardColors.edge}
          strokeWidth={1.2}
        />
      </MemoizedShapes>
      {layout.tags.map(({ tag, frame }) => (
        <DistanceTag
          key={tag.clue}
          frame={frame}
          distance={tag.distance}
          state={getTagState(tag)}
        />
      ))}
    </ValueBoard>
  );
}
