import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { periodSigns } from '../../art/periodSigns';
import { getCenter, getFramePath, type Frame, type Point } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { COMPLETED_CLUE_OPACITY, getCheckPath, getCrossPath } from '../../boards/shapes/markPaths';
import { boardColors } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { Emblem } from './Emblem';
import { formatDistance, getItemName, type Clue } from './givens';

const EMBLEM_SIZE = 30;
const EMBLEM_INSET = 19;

/** Returns the line under a clue's words: an arrow for time, a tie for one reign, a cross for not. */
function getRelationPath({ kind }: Clue, { x, y }: Point): string {
  const halfLength = kind === 'next' ? 12 : 30;
  const [left, right] = [x - halfLength, x + halfLength];
  if (kind === 'same' || kind === 'ending') return `M${left} ${y - 3}v3H${right}v-3`;
  if (kind === 'different' || kind === 'notEnding') {
    return `M${left} ${y}H${x - 8}M${x + 8} ${y}H${right}${getCrossPath({ x, y }, 7)}`;
  }
  const head = `M${right - 4} ${y - 3.5}l4 3.5l-4 3.5`;
  if (kind !== 'before') return `M${left} ${y - 3.5}v7m0 -3.5H${right}${head}`;
  return `M${left} ${y}h16m6 0h0.1m7 0h0.1m7 0h0.1m6 0H${right}${head}`;
}

interface ClueCardProps {
  readonly typeId: string;
  readonly frame: Frame;
  readonly clue: Clue;
  readonly hasNames: boolean;
  readonly isCompleted: boolean;
}

/** A clue that reads from left to right: an emblem, the relation, and a second emblem. */
export const ClueCard = memo(function ClueCard({
  typeId,
  frame,
  clue,
  hasNames,
  isCompleted,
}: ClueCardProps): ReactElement {
  const { getText } = usePuzzleText(typeId);
  const { x, y } = getCenter(frame);
  const getEmblemX = (side: number): number =>
    x + (2 * side - 1) * (frame.width / 2 - EMBLEM_INSET);
  const opacity = isCompleted ? COMPLETED_CLUE_OPACITY : 1;
  const distance = clue.kind === 'apart' ? formatDistance(clue.tuns) : undefined;
  return (
    <>
      <Path
        d={getFramePath(frame)}
        fill={isCompleted ? boardColors.recess : boardColors.board}
        stroke={boardColors.line}
      />
      <G fillOpacity={opacity} strokeOpacity={opacity}>
        {clue.items.map((item, side) => (
          <G key={item}>
            <Emblem item={item} x={getEmblemX(side)} y={y} size={EMBLEM_SIZE} />
            {hasNames && (
              <BoardText
                x={getEmblemX(side) - (2 * side - 1) * (EMBLEM_SIZE / 2 + 4)}
                y={y}
                size={14}
                anchor={side === 0 ? 'start' : 'end'}
              >
                {getText(getItemName(item).key)}
              </BoardText>
            )}
          </G>
        ))}
        {clue.items.length === 1 && (
          <ArtShape
            art={periodSigns.katun}
            x={getEmblemX(1)}
            y={y}
            size={EMBLEM_SIZE - 4}
            color={boardColors.clay}
          />
        )}
        <BoardText x={x} y={y - 6} size={hasNames ? 15 : 13.5}>
          {getText(`board.relations.${clue.kind}`, { distance })}
        </BoardText>
        <Path
          d={
            getRelationPath(clue, { x, y: y + 10 }) +
            (isCompleted ? getCheckPath({ x: x + 39, y: y + 10 }, 8) : '')
          }
          fill="none"
          stroke={boardColors.clay}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </>
  );
});
