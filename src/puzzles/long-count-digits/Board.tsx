import { memo, useMemo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { periodSigns } from '../../art/periodSigns';
import type { BoardProps } from '../../boards/boardProps';
import { getCenter } from '../../boards/geometry';
import { TileBoard } from '../../boards/input/TileBoard';
import { BoardText } from '../../boards/shapes/BoardText';
import { getArrowheadPath } from '../../boards/shapes/markPaths';
import { ShapeList } from '../../boards/shapes/MemoizedShapes';
import {
  BaktunNumeral,
  DateClueGlyphs,
  GlyphBlocks,
  PeriodLabel,
} from '../../boards/stela/Carvings';
import { ErodedDigit } from '../../boards/stela/ErodedDigit';
import { hasRoomForCrown, StelaSlab } from '../../boards/stela/StelaSlab';
import { LONG_COUNT_PERIODS } from '../../calendar/longCount';
import type { Message } from '../../engine/message';
import { boardColors } from '../../theme';
import { PERIOD_COUNT } from '../stela/digits';
import { getDateClueLabel, getDigitLabelParams } from '../stela/labels';
import { usePuzzleText } from '../usePuzzleText';
import { getTray, listDigits, type DigitsGivens } from './givens';
import { createLayout, getNumeralFrame, type DigitsLayout } from './layout';

const MARGIN_X = 34;

interface InscriptionProps {
  readonly typeId: string;
  readonly layout: DigitsLayout;
  readonly hasCrown: boolean;
}

/** Everything that is carved the same way whatever the player enters. */
const Inscription = memo(function Inscription({
  typeId,
  layout,
  hasCrown,
}: InscriptionProps): ReactElement {
  const { getText } = usePuzzleText(typeId);
  const { rows, hasBlockSigns, timelineY: y } = layout;
  const caption = { y, size: 14, font: 'serifItalic', color: boardColors.pencil } as const;
  return (
    <>
      <StelaSlab height={layout.height} hasCrown={hasCrown} />
      <BoardText {...caption} x={118} anchor="end">
        {getText('board.earliest')}
      </BoardText>
      <BoardText {...caption} x={272} anchor="start">
        {getText('board.latest')}
      </BoardText>
      <Path
        d={hasCrown ? `M124 ${y}H158M208 ${y}H260` : `M124 ${y}H260`}
        stroke={boardColors.base}
        strokeWidth={1.3}
        strokeDasharray="1.5 3"
      />
      <Path d={getArrowheadPath({ x: 263, y }, { x: 1, y: 0 }, 7)} fill={boardColors.base} />
      <GlyphBlocks frames={layout.blocks} />
      {rows.map(({ periodIndex, blocks }) => (
        <G key={periodIndex}>
          <PeriodLabel
            x={MARGIN_X}
            y={getCenter(blocks[0]).y}
            periodIndex={periodIndex}
            hasSign={!hasBlockSigns && periodIndex > 0}
          />
          {blocks.map((block) => (
            <G key={block.x}>
              {periodIndex === 0 && <BaktunNumeral frame={getNumeralFrame(block, hasBlockSigns)} />}
              {hasBlockSigns && (
                <ArtShape
                  art={periodSigns[LONG_COUNT_PERIODS[periodIndex].key]}
                  x={block.x + 0.775 * block.width}
                  y={getCenter(block).y}
                  size={Math.min(0.36 * block.width, block.height - 6)}
                  color={boardColors.edge}
                />
              )}
            </G>
          ))}
        </G>
      ))}
      {['board.sign', 'board.lord'].map((key, line) => (
        <BoardText
          key={key}
          x={MARGIN_X}
          y={layout.clueFrames[0].y + 10 + 13 * line}
          size={13}
          color={boardColors.pencil}
        >
          {getText(key)}
        </BoardText>
      ))}
    </>
  );
});

export function Board(board: BoardProps<DigitsGivens>): ReactElement {
  const { typeId, givens, values, pencilMarks, completedClues, maxWidth, maxHeight } = board;
  const { dates } = givens;
  const crownedHeight = useMemo(() => createLayout(dates.length, true).height, [dates.length]);
  const hasCrown = hasRoomForCrown(maxWidth, maxHeight, crownedHeight);
  const layout = useMemo(() => createLayout(dates.length, hasCrown), [dates.length, hasCrown]);
  const digits = useMemo(() => listDigits(dates), [dates]);

  function getCellLabel(cell: number): Message {
    const date = Math.floor(cell / PERIOD_COUNT) + 1;
    const params = { ...getDigitLabelParams(cell, digits[cell], values[cell]), date };
    return { key: 'labels.digit', params };
  }

  return (
    <TileBoard
      {...{ board, layout, getCellLabel }}
      trays={[getTray(givens)]}
      hidesQuestionMarks
      getClueLabel={(clue) => getDateClueLabel(dates, clue)}
    >
      <Inscription typeId={typeId} layout={layout} hasCrown={hasCrown} />
      <ShapeList>
        {layout.cellFrames.map((frame, cell) => (
          <ErodedDigit
            key={cell}
            frame={frame}
            digit={digits[cell]}
            value={values[cell]}
            pencilMarks={pencilMarks[cell]}
          />
        ))}
      </ShapeList>
      <DateClueGlyphs
        dates={dates}
        clueFrames={layout.clueFrames}
        completedClues={completedClues}
      />
    </TileBoard>
  );
}
