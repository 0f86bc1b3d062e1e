import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { EMPTY } from '../../engine/model';
import { getStrokes, type CarvedDigit, type Strokes } from '../../puzzles/stela/digits';
import { boardColors } from '../../theme';
import { createCenteredFrame, getCenter, getFramePath, type Frame } from '../geometry';
import { BoardText } from '../shapes/BoardText';
import { CandidateList } from '../shapes/CandidateList';
import { CellFace } from '../shapes/CellFace';
import { Numeral } from '../shapes/Numeral';
import { getStrokesHeight, getStrokesPath } from '../shapes/numeralStrokes';
import { getPitsPath, getRoughFramePath } from './stonePaths';

const SHADOW_COLOR = '#B3A077';
const RECESS_COLOR = '#D3C29B';
const SHADOW_HEIGHT = 2.5;
const MAX_REMINDER_WIDTH = 12;

/** A rough hollow where the carving is lost. */
export const Erosion = memo(function Erosion({ frame }: { readonly frame: Frame }): ReactElement {
  const floor = { ...frame, y: frame.y + SHADOW_HEIGHT, height: frame.height - SHADOW_HEIGHT };
  return (
    <>
      <Path d={getRoughFramePath(frame)} fill={SHADOW_COLOR} />
      <Path d={getRoughFramePath(floor)} fill={RECESS_COLOR} />
      <Path
        d={getPitsPath(floor, Math.round(frame.width / 6))}
        stroke={SHADOW_COLOR}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
    </>
  );
});

function getStrokesValue(strokes: Strokes): number {
  return 'bars' in strokes ? 5 * strokes.bars : strokes.dots;
}

interface SurvivingStrokesProps {
  readonly frame: Frame;
  readonly strokes: Strokes;
  readonly pencilMarks?: readonly number[];
}

/** The bars at the bottom or the dots at the top, and a dashed box for the half that is lost. */
function SurvivingStrokes({ frame, strokes, pencilMarks }: SurvivingStrokesProps): ReactElement {
  const { x } = getCenter(frame);
  const value = getStrokesValue(strokes);
  const width = 0.6 * Math.min(frame.width, frame.height);
  const strokesHeight = getStrokesHeight(value, width);
  const lostHeight = Math.min(19, frame.height - strokesHeight - 14);
  const top = frame.y + 1 + (frame.height - strokesHeight - lostHeight - 3) / 2;
  const hasBars = 'bars' in strokes;
  const lostCenter = { x, y: top + lostHeight / 2 + (hasBars ? 0 : strokesHeight + 3) };
  return (
    <>
      <Path
        d={getStrokesPath(value, x, hasBars ? top + lostHeight + 3 : top, width)}
        fill={boardColors.given}
      />
      {pencilMarks?.length ? (
        <CandidateList
          frame={createCenteredFrame(lostCenter, frame.width, lostHeight + 7)}
          labels={pencilMarks}
        />
      ) : (
        <>
          <Path
            d={getFramePath(createCenteredFrame(lostCenter, width, lostHeight))}
            fill="none"
            stroke={boardColors.pencil}
            strokeDasharray="2.5 2"
          />
          <BoardText {...lostCenter} size={13} color={boardColors.pencil}>
            ?
          </BoardText>
        </>
      )}
    </>
  );
}

/** Repeats the surviving strokes in a corner of the tile that covers them. */
function StrokesReminder({ frame, strokes }: SurvivingStrokesProps): ReactElement {
  const value = getStrokesValue(strokes);
  const width = Math.min(MAX_REMINDER_WIDTH, 0.22 * frame.width);
  const top = frame.y + frame.height - 5.5 - getStrokesHeight(value, width);
  const x = frame.x + 3 + width / 2;
  return <Path d={getStrokesPath(value, x, top, width)} fill={boardColors.given} />;
}

interface ErodedDigitProps {
  readonly frame: Frame;
  readonly digit: CarvedDigit;
  readonly value: number;
  readonly pencilMarks?: readonly number[];
}

/** A digit of a stela: legible, eroded, or restored by the player. */
export const ErodedDigit = memo(function ErodedDigit({
  frame,
  digit,
  value,
  pencilMarks,
}: ErodedDigitProps): ReactElement {
  const numeral = { ...getCenter(frame), size: Math.min(frame.width, frame.height), value };
  const strokes = getStrokes(digit);
  if (typeof digit === 'number') return <Numeral {...numeral} />;
  if (value !== EMPTY) {
    return (
      <>
        <CellFace frame={frame} kind="entry" />
        <Numeral {...numeral} isEntry />
        {strokes && <StrokesReminder frame={frame} strokes={strokes} />}
      </>
    );
  }
  return (
    <>
      <Erosion frame={frame} />
      {strokes ? (
        <SurvivingStrokes frame={frame} strokes={strokes} pencilMarks={pencilMarks} />
      ) : (
        pencilMarks && <CandidateList frame={frame} labels={pencilMarks} />
      )}
    </>
  );
});
