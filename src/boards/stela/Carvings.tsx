import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import { lords } from '../../art/lords';
import { periodSigns } from '../../art/periodSigns';
import { LONG_COUNT_PERIODS } from '../../calendar/longCount';
import { getDaySignName } from '../../calendar/tzolkin';
import { formatLord, getLordClue, getSignClue, type DateClues } from '../../puzzles/stela/dates';
import { BAKTUN_DIGIT } from '../../puzzles/stela/digits';
import { boardColors } from '../../theme';
import { createCenteredFrame, getCenter, getFramesPath, type Frame, type Point } from '../geometry';
import { BoardText } from '../shapes/BoardText';
import { COMPLETED_CLUE_OPACITY } from '../shapes/markPaths';
import { Numeral } from '../shapes/Numeral';
import { Erosion } from './ErodedDigit';
import { isFlatFrame } from './RowNumeral';

/** A narrower frame cannot hold the longest name of a day sign. */
const MIN_NAMED_SIGN_WIDTH = 44;
const FLAT_GLYPH_SIZE = 24;
const LOST_GLYPH_OPACITY = 0.4;

/** The raised panels in which digits are carved. */
export const GlyphBlocks = memo(function GlyphBlocks({
  frames,
}: {
  readonly frames: readonly Frame[];
}): ReactElement {
  const path = getFramesPath(frames);
  return (
    <>
      <Path d={path} fill={boardColors.line} fillOpacity={0.6} transform="translate(0 1.5)" />
      <Path d={path} fill="#EFE5CC" stroke={boardColors.line} strokeWidth={0.9} />
    </>
  );
});

export function BaktunNumeral({ frame }: { readonly frame: Frame }): ReactElement {
  const size = Math.min(frame.width, 1.15 * frame.height, 42);
  return <Numeral {...getCenter(frame)} size={size} value={BAKTUN_DIGIT} />;
}

interface PeriodLabelProps extends Point {
  /** An index into `LONG_COUNT_PERIODS`. */
  readonly periodIndex: number;
  readonly hasSign: boolean;
}

/** The name of a period, optionally under its sign. */
export const PeriodLabel = memo(function PeriodLabel({
  x,
  y,
  periodIndex,
  hasSign,
}: PeriodLabelProps): ReactElement {
  const { key, name } = LONG_COUNT_PERIODS[periodIndex];
  return (
    <>
      {hasSign && (
        <ArtShape art={periodSigns[key]} x={x} y={y - 7} size={27} color={boardColors.base} />
      )}
      <BoardText x={x} y={hasSign ? y + 14 : y} size={13} color={boardColors.pencil}>
        {name}
      </BoardText>
    </>
  );
});

interface ClueGlyphProps {
  readonly frame: Frame;
  readonly kind: keyof DateClues;
  readonly value: number | null;
  readonly isCompleted: boolean;
}

const ClueGlyph = memo(function ClueGlyph({
  frame,
  kind,
  value,
  isCompleted,
}: ClueGlyphProps): ReactElement {
  const { x, y } = getCenter(frame);
  const isFlat = isFlatFrame(frame);
  const size = Math.min(frame.width - 2, isFlat ? FLAT_GLYPH_SIZE : frame.height - 15);
  if (value === null) {
    return (
      <G fillOpacity={LOST_GLYPH_OPACITY} strokeOpacity={LOST_GLYPH_OPACITY}>
        <Erosion frame={createCenteredFrame({ x, y: isFlat ? y : y - 4 }, size - 2)} />
      </G>
    );
  }
  const isSign = kind === 'sign';
  const hasCaption = !isSign || (!isFlat && frame.width >= MIN_NAMED_SIGN_WIDTH);
  const artCenter = isFlat ? { x: hasCaption ? x - 10 : x, y } : { x, y: y - 6.5 };
  const captionCenter = isFlat ? { x: x + size / 2 + 1, y } : { x, y: y + size / 2 + 1 };
  const opacity = isCompleted ? COMPLETED_CLUE_OPACITY : 1;
  return (
    <G fillOpacity={opacity} strokeOpacity={opacity}>
      <ArtShape
        art={isSign ? daySigns[value] : lords[value - 1]}
        {...artCenter}
        size={size}
        color={boardColors.given}
      />
      {hasCaption && (
        <BoardText {...captionCenter} size={13}>
          {isSign ? getDaySignName(value) : formatLord(value)}
        </BoardText>
      )}
    </G>
  );
});

interface DateClueGlyphsProps {
  readonly dates: readonly DateClues[];
  readonly clueFrames: readonly Frame[];
  readonly completedClues: ReadonlySet<number>;
}

/** The day sign and the Lord of the Night of every date. */
export function DateClueGlyphs({
  dates,
  clueFrames,
  completedClues,
}: DateClueGlyphsProps): ReactElement[] {
  return dates.flatMap((date, index) =>
    (['sign', 'lord'] as const).map((kind) => {
      const clue = kind === 'sign' ? getSignClue(index) : getLordClue(index);
      return (
        <ClueGlyph
          key={clue}
          frame={clueFrames[clue]}
          kind={kind}
          value={date[kind]}
          isCompleted={completedClues.has(clue)}
        />
      );
    }),
  );
}
