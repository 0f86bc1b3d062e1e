import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { EMPTY } from '../../engine/model';
import { boardColors, useTheme } from '../../theme';
import type { BoardProps } from '../boardProps';
import {
  getBoundingFrame,
  getCenter,
  getFramePath,
  getFramesPath,
  insetFrame,
  selectFrames,
  type BoardLayout,
  type Frame,
} from '../geometry';
import { BoardText } from '../shapes/BoardText';
import { CandidateList } from '../shapes/CandidateList';
import { getCrossPath } from '../shapes/markPaths';

const NOTE_BACKGROUND = '#DDF1F8';
const MIN_QUESTION_MARK_SIDE = 24;

export type NoteFormatter = (value: number, cell: number) => string | number;

interface HintOverlayProps {
  readonly board: BoardProps;
  readonly layout: BoardLayout;
  readonly formatNote?: NoteFormatter;
  readonly hidesQuestionMarks?: boolean;
  readonly hidesLessonFade?: boolean;
}

/** A straight run of frames becomes one band; any other region keeps its frames. */
function mergeRegionFrames(frames: readonly Frame[]): readonly Frame[] {
  if (frames.length < 2 || frames.some(({ outline }) => outline)) return frames;
  const bounds = getBoundingFrame(frames);
  const isRow = frames.every(({ height }) => bounds.height - height < 1);
  const isColumn = frames.every(({ width }) => bounds.width - width < 1);
  return isRow || isColumn ? [insetFrame(bounds, -2.5)] : frames;
}

/** Draws the region, evidence, targets and notes of a hint or a lesson step. */
export function HintOverlay({
  board,
  layout,
  formatNote = String,
  hidesQuestionMarks = false,
  hidesLessonFade = false,
}: HintOverlayProps): ReactElement {
  const { colors } = useTheme();
  const { highlights, model, values } = board;
  const { isLesson, notes = [], targetCells = [] } = highlights;
  const { cellFrames, clueFrames, width, height } = layout;
  const lineColor = isLesson ? boardColors.entry : boardColors.evidence;
  const tintColor = isLesson ? boardColors.selection : boardColors.hint;
  const regionFrames = selectFrames(cellFrames, [...new Set(highlights.regionCells)]);
  const evidenceClueFrames = selectFrames(clueFrames, highlights.evidenceClues);
  const evidenceFrames = [
    ...selectFrames(cellFrames, highlights.evidenceCells),
    ...evidenceClueFrames,
  ];
  const targetFrames = selectFrames(cellFrames, targetCells);
  const questionFrames = selectFrames(
    cellFrames,
    targetCells.filter(
      (cell) =>
        !hidesQuestionMarks && values[cell] === EMPTY && !notes.some((note) => note.cell === cell),
    ),
  ).filter((frame) => Math.min(frame.width, frame.height) >= MIN_QUESTION_MARK_SIDE);
  const focusFrames = [...regionFrames, ...evidenceFrames, ...targetFrames];

  return (
    <>
      {isLesson && !hidesLessonFade && focusFrames.length > 0 && (
        <Path
          d={getFramesPath([
            { x: 0, y: 0, width, height, radius: 0 },
            insetFrame(getBoundingFrame(focusFrames), -4),
          ])}
          fillRule="evenodd"
          fill={colors.background}
          fillOpacity={0.3}
        />
      )}
      {regionFrames.length + evidenceClueFrames.length > 0 && (
        <Path
          d={getFramesPath([...mergeRegionFrames(regionFrames), ...evidenceClueFrames])}
          fill={tintColor}
          fillOpacity={0.26}
          stroke={tintColor}
          strokeWidth={2}
        />
      )}
      {questionFrames.length > 0 && (
        <Path d={getFramesPath(questionFrames)} fill={NOTE_BACKGROUND} fillOpacity={0.92} />
      )}
      {questionFrames.map((frame, index) => (
        <BoardText
          key={index}
          {...getCenter(frame)}
          size={Math.min(30, 0.6 * Math.min(frame.width, frame.height))}
          color={lineColor}
        >
          ?
        </BoardText>
      ))}
      {notes.map(({ cell, values: noteValues }) => {
        const frame = cellFrames[cell];
        if (!frame) return null;
        const isAssumedMark = noteValues.length === 1 && noteValues[0] === model.defaultValue;
        return isAssumedMark ? (
          <Path
            key={cell}
            d={getCrossPath(getCenter(frame), Math.min(12, frame.width / 2, frame.height / 2))}
            stroke={lineColor}
            strokeWidth={2}
            strokeLinecap="round"
          />
        ) : (
          <CandidateNote
            key={cell}
            frame={frame}
            labels={noteValues.map((value) => formatNote(value, cell))}
          />
        );
      })}
      {evidenceFrames.length > 0 && (
        <Path d={getFramesPath(evidenceFrames)} fill="none" stroke={lineColor} strokeWidth={2.5} />
      )}
      {targetFrames.length > 0 && (
        <Path
          d={getFramesPath(targetFrames)}
          fill="none"
          stroke={lineColor}
          strokeWidth={2.5}
          strokeDasharray="6 4"
        />
      )}
    </>
  );
}

interface CandidateNoteProps {
  readonly frame: Frame;
  readonly labels: readonly (string | number)[];
}

/** Covers the player's pencil marks, which a hint ignores. */
function CandidateNote({ frame, labels }: CandidateNoteProps): ReactElement {
  return (
    <>
      <Path d={getFramePath(frame)} fill={NOTE_BACKGROUND} />
      <CandidateList frame={frame} labels={labels} color={boardColors.evidence} />
    </>
  );
}
