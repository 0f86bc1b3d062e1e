import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { daySigns } from '../../art/daySigns';
import { getPolylinePath, type Point } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { getTzolkinDate } from '../../calendar/tzolkin';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import type { PathGraph } from './givens';
import type { PathLayout } from './layout';
import type { PathPosition } from './segments';

const TRAIL_COLOR = '#0F7560';
const TRAIL_SHADOW = '#08493B';
const FOOTPRINT_COLOR = '#A9DCCB';
const TRAIL_WIDTH_RATIO = 0.52;

interface FootprintProps {
  readonly from: Point;
  readonly to: Point;
  readonly size: number;
  readonly isLeftFoot: boolean;
}

const Footprint = memo(function Footprint({
  from,
  to,
  size,
  isLeftFoot,
}: FootprintProps): ReactElement {
  return (
    <ArtShape
      art={boardPieces.footprint}
      x={(from.x + to.x) / 2}
      y={(from.y + to.y) / 2}
      size={isLeftFoot ? -size : size}
      height={size}
      rotation={(Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI}
      color={FOOTPRINT_COLOR}
    />
  );
});

interface DayLabelProps {
  readonly center: Point;
  readonly pitch: number;
  readonly dayIndex: number;
  readonly isLooseEnd: boolean;
}

/** The day's number on the trail. A loose end shows its sign too. */
const DayLabel = memo(function DayLabel({
  center,
  pitch,
  dayIndex,
  isLooseEnd,
}: DayLabelProps): ReactElement {
  const { number, signIndex } = getTzolkinDate(dayIndex);
  const { x, y } = center;
  if (!isLooseEnd) {
    return (
      <BoardText
        x={x}
        y={y}
        size={Math.max(16, pitch * 0.28)}
        color={boardColors.tile}
        font="sansBoldItalic"
      >
        {number}
      </BoardText>
    );
  }
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={pitch * 0.39}
        fill={boardColors.tile}
        stroke={boardColors.entry}
        strokeWidth={2.5}
      />
      <BoardText
        x={x - pitch * 0.19}
        y={y}
        size={Math.max(15, pitch * 0.27)}
        color={boardColors.entry}
        font="sansBoldItalic"
      >
        {number}
      </BoardText>
      <ArtShape
        art={daySigns[signIndex]}
        x={x + pitch * 0.14}
        y={y}
        size={pitch * 0.37}
        color={boardColors.entry}
      />
    </>
  );
});

interface TrailProps {
  readonly graph: PathGraph;
  readonly layout: PathLayout;
  readonly position: PathPosition;
}

/** The drawn segments. One whose clues fix its days shows them, and footprints in its direction. */
export const Trail = memo(function Trail({ graph, layout, position }: TrailProps): ReactElement {
  const { centers, pitch } = layout;
  const { links, steps } = position;
  const trailPath = links
    .flatMap((exits, from) =>
      exits
        .filter(({ square }) => square > from)
        .map(({ square }) => getPolylinePath([centers[from], centers[square]])),
    )
    .join('');
  const stroke = {
    d: trailPath,
    strokeWidth: pitch * TRAIL_WIDTH_RATIO,
    strokeLinecap: 'round',
  } as const;
  const datedSquares = graph.squares.filter(
    (square) => steps[square] !== EMPTY && !graph.clueSteps[square],
  );
  return (
    <>
      {trailPath !== '' && (
        <>
          <Path {...stroke} stroke={TRAIL_SHADOW} transform="translate(0 2.5)" />
          <Path {...stroke} stroke={TRAIL_COLOR} />
        </>
      )}
      {datedSquares.map((square) => {
        const next = links[square].find((link) => steps[link.square] === steps[square] + 1);
        return (
          next &&
          !graph.clueSteps[next.square] && (
            <Footprint
              key={square}
              from={centers[square]}
              to={centers[next.square]}
              size={pitch * 0.38}
              isLeftFoot={steps[square] % 2 === 0}
            />
          )
        );
      })}
      {datedSquares.map((square) => (
        <DayLabel
          key={square}
          center={centers[square]}
          pitch={pitch}
          dayIndex={graph.firstDay + steps[square]}
          isLooseEnd={links[square].length === 1}
        />
      ))}
    </>
  );
});

interface HintedLinksProps extends Omit<TrailProps, 'position'> {
  readonly targetCells?: readonly number[];
}

/** A faint trail along the edges that a hint marks. */
export function HintedLinks({
  graph,
  layout,
  targetCells = [],
}: HintedLinksProps): ReactElement | null {
  const edges = graph.edges.filter((_, edge) => targetCells.includes(edge));
  if (edges.length === 0) return null;
  return (
    <Path
      d={edges
        .map((squares) => getPolylinePath(squares.map((square) => layout.centers[square])))
        .join('')}
      stroke={boardColors.selection}
      strokeOpacity={0.6}
      strokeWidth={layout.pitch * TRAIL_WIDTH_RATIO}
      strokeLinecap="round"
    />
  );
}
