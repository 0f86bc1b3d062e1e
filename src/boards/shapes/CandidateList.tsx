import type { ReactElement } from 'react';

import { splitIntoRows } from '../../engine/arrays';
import { boardColors } from '../../theme';
import { getCenter, type Frame } from '../geometry';
import { BoardText } from './BoardText';

/** A plain space is too narrow to tell "1 2" from "12". */
const SEPARATOR = '·';
const MAX_TEXT_SIZE = 16;
const CHARACTER_WIDTH_RATIO = 0.46;

interface CandidateListProps {
  readonly frame: Frame;
  readonly labels: readonly (string | number)[];
  readonly color?: string;
}

/** Pencil marks or a hint's candidates, in as few rows as fit `frame`. */
export function CandidateList({
  frame,
  labels,
  color = boardColors.pencil,
}: CandidateListProps): ReactElement {
  const longestLength = Math.max(1, ...labels.map((label) => String(label).length));
  const idealColumnCount = Math.sqrt(
    (3 * labels.length * frame.width) / frame.height / (longestLength + 1),
  );
  const lines = splitIntoRows(labels, Math.max(1, Math.round(idealColumnCount))).map((row) =>
    row.join(SEPARATOR),
  );
  const size = Math.min(
    MAX_TEXT_SIZE,
    (frame.height - 4) / lines.length,
    (frame.width - 4) / (CHARACTER_WIDTH_RATIO * Math.max(...lines.map((line) => line.length))),
  );
  const center = getCenter(frame);
  return (
    <>
      {lines.map((line, index) => (
        <BoardText
          key={index}
          x={center.x}
          y={center.y + (index - (lines.length - 1) / 2) * size * 0.92}
          size={size}
          color={color}
          font="sansBoldItalic"
        >
          {line}
        </BoardText>
      ))}
    </>
  );
}
