import { memo, useMemo, type ReactElement } from 'react';
import { G } from 'react-native-svg';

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
import { EMPTY } from '../../engine/model';
import { SYLLABLE_SEPARATOR } from '../../engine/techniques/wordGrid';
import { boardColors } from '../../theme';
import { CodexPage } from './CodexPage';
import { createWordGrid, getOccurrenceClue, listSigns, type CipherGivens } from './givens';
import { CAPTION_HEIGHT, createLayout } from './layout';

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

export function Board(board: BoardProps<CipherGivens>): ReactElement {
  const { givens, values, pencilMarks } = board;
  const grid = useMemo(() => createWordGrid(givens), [givens]);
  const layout = useMemo(() => createLayout(grid), [grid]);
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
      <CodexPage blockFrames={layout.blockFrames} figureFrame={layout.figureFrame} />
      {occurrences.map(({ cell, slot = 0 }, clue) => (
        <PaintedSign
          key={clue}
          sign={signs[cell]}
          frame={layout.clueFrames[clue]}
          isDimmed={spelledWords[slot] !== EMPTY}
        />
      ))}
      {layout.blockFrames.map(({ x, y, width, height }, block) => (
        <BoardText
          key={block}
          x={x + width / 2}
          y={y + height + CAPTION_HEIGHT / 2}
          size={16}
          color={spelledWords[block] === EMPTY ? boardColors.pencil : boardColors.entry}
          font="sansBoldItalic"
        >
          {grid.slots[block].cells
            .map((cell) => grid.syllables[values[cell]] ?? '?')
            .join(SYLLABLE_SEPARATOR)}
        </BoardText>
      ))}
      {layout.readingFrames.map((frame, cell) => {
        const marks = values[cell] === EMPTY ? pencilMarks[cell] : undefined;
        return (
          <G key={cell}>
            <PaintedSign sign={signs[cell]} frame={layout.tableSignFrames[cell]} />
            <Reading
              frame={frame}
              kind={getCellKind(board, cell)}
              syllable={grid.syllables[values[cell]]}
            />
            {marks && (
              <CandidateList frame={frame} labels={marks.map((mark) => grid.syllables[mark])} />
            )}
          </G>
        );
      })}
    </WordBoard>
  );
}
