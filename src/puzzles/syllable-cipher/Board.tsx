import { Fragment, memo, useMemo, type ReactElement } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import type { BoardTarget } from '../../boards/canvas/boardInteraction';
import { getBoundingFrame, getCenter, insetFrame, type Frame } from '../../boards/geometry';
import { BlockBadgeOverlay } from '../../boards/glyphs/BlockBadgeOverlay';
import { GlyphSign } from '../../boards/glyphs/GlyphSign';
import { WordBoard } from '../../boards/glyphs/WordBoard';
import { listSpelledWords } from '../../boards/glyphs/wordMoves';
import { listWordTargets, type WordTarget } from '../../boards/glyphs/wordTargets';
import { BoardText } from '../../boards/shapes/BoardText';
import { CandidateList } from '../../boards/shapes/CandidateList';
import { CellFace, getCellKind, type CellKind } from '../../boards/shapes/CellFace';
import { COMPLETED_CLUE_OPACITY } from '../../boards/shapes/markPaths';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import { EMPTY } from '../../engine/model';
import { SYLLABLE_SEPARATOR } from '../../engine/techniques/wordGrid';
import { boardColors } from '../../theme';
import { CodexPage } from './CodexPage';
import { createWordGrid, getOccurrenceClue, listSigns, type CipherGivens } from './givens';
import { CAPTION_HEIGHT, createLayout, selectExtraHeight } from './layout';

interface PaintedSignProps {
  readonly sign: number;
  readonly frame: Frame;
  readonly isDimmed?: boolean;
}

const PaintedSign = memo(function PaintedSign({
  sign,
  frame,
  isDimmed,
}: PaintedSignProps): ReactElement {
  return (
    <GlyphSign
      sign={sign}
      frame={insetFrame(frame, 0.5)}
      color={boardColors.given}
      opacity={isDimmed ? COMPLETED_CLUE_OPACITY : 1}
    />
  );
});

interface ReadingProps {
  readonly frame: Frame;
  readonly kind: CellKind;
  readonly syllable?: string;
}

const Reading = memo(function Reading({ frame, kind, syllable }: ReadingProps): ReactElement {
  const isEntry = kind === 'entry';
  return (
    <>
      <CellFace frame={frame} kind={kind} />
      {syllable !== undefined && (
        <BoardText
          {...getCenter(frame)}
          size={syllable.length > 3 ? 15 : 17}
          color={isEntry ? boardColors.entry : boardColors.given}
          font={isEntry ? 'sansBoldItalic' : 'sansBold'}
        >
          {syllable}
        </BoardText>
      )}
    </>
  );
});

interface BlockCaptionProps {
  readonly frame: Frame;
  readonly text: string;
  readonly isSpelled: boolean;
}

const BlockCaption = memo(function BlockCaption({
  frame,
  text,
  isSpelled,
}: BlockCaptionProps): ReactElement {
  return (
    <BoardText
      x={getCenter(frame).x}
      y={frame.y + frame.height + CAPTION_HEIGHT / 2}
      size={16}
      color={isSpelled ? boardColors.entry : boardColors.pencil}
      font="sansBoldItalic"
    >
      {text}
    </BoardText>
  );
});

export function Board(board: BoardProps<CipherGivens>): ReactElement {
  const { givens, values, pencilMarks } = board;
  const grid = useMemo(() => createWordGrid(givens), [givens]);
  const extraHeight = selectExtraHeight(board);
  const layout = useMemo(() => createLayout(grid, extraHeight), [grid, extraHeight]);
  const signs = listSigns(givens.blocks);
  const occurrences = listWordTargets(grid).slice(0, layout.clueFrames.length);
  const spelledWords = listSpelledWords(grid, values);
  const getTableFrame = (cell: number): Frame =>
    getBoundingFrame([layout.tableSignFrames[cell], layout.readingFrames[cell]]);

  function describeTarget({ cell, slot, position = 0 }: WordTarget): BoardTarget {
    const params = {
      context: getCellKind(board, cell),
      sign: cell + 1,
      syllable: grid.syllables[values[cell]] ?? '',
    };
    if (slot === undefined) {
      return { frame: layout.readingFrames[cell], label: { key: 'labels.tableSign', params } };
    }
    const { name, cells } = grid.slots[slot];
    return {
      frame: layout.clueFrames[getOccurrenceClue(grid, { slot, position })],
      label: {
        key: 'labels.blockSign',
        params: { ...params, block: name, number: position + 1, length: cells.length },
      },
    };
  }

  const getRelatedFrames = ({ cell }: WordTarget): Frame[] => [
    getTableFrame(cell),
    ...layout.clueFrames.filter((_, clue) => occurrences[clue].cell === cell),
  ];

  return (
    <WordBoard
      {...{ board, layout, grid, describeTarget, getRelatedFrames }}
      renderOverlay={(scale) => (
        <BlockBadgeOverlay blockFrames={layout.blockFrames} scale={scale} />
      )}
    >
      <CodexPage layout={layout} />
      <ShapeList>
        {occurrences.map(({ cell, slot = 0 }, clue) => (
          <PaintedSign
            key={clue}
            sign={signs[cell]}
            frame={layout.clueFrames[clue]}
            isDimmed={spelledWords[slot] !== EMPTY}
          />
        ))}
      </ShapeList>
      {layout.blockFrames.map((frame, block) => (
        <BlockCaption
          key={block}
          frame={frame}
          isSpelled={spelledWords[block] !== EMPTY}
          text={grid.slots[block].cells
            .map((cell) => grid.syllables[values[cell]] ?? '?')
            .join(SYLLABLE_SEPARATOR)}
        />
      ))}
      <ShapeList>
        {layout.readingFrames.map((frame, cell) => {
          const marks = values[cell] === EMPTY ? pencilMarks[cell] : undefined;
          return (
            <Fragment key={cell}>
              <PaintedSign sign={signs[cell]} frame={layout.tableSignFrames[cell]} />
              <Reading
                frame={frame}
                kind={getCellKind(board, cell)}
                syllable={grid.syllables[values[cell]]}
              />
              {marks && (
                <CandidateList frame={frame} labels={marks.map((mark) => grid.syllables[mark])} />
              )}
            </Fragment>
          );
        })}
      </ShapeList>
    </WordBoard>
  );
}
