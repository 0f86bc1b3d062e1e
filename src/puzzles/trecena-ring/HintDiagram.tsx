import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import {
  createCircleFrame,
  getFramesPath,
  getPointOnCircle,
  getPolylinePath,
  type Point,
} from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { getSortedUnique } from '../../engine/arrays';
import { useTheme } from '../../theme';
import { listPartners, NUMBERS } from './givens';
import { SLOT_DEGREES } from './layout';
import type { CycleDiagram } from './tagTechniques';

const SIZE = 72;
const CYCLE_RADIUS = 28;
const BEAD_RADIUS = 7.5;

function getNumberPoint(number: number): Point {
  return getPointOnCircle({ x: SIZE / 2, y: SIZE / 2 }, CYCLE_RADIUS, number * SLOT_DEGREES);
}

/** Shows 1 to 13 as a dial, with lines from each known number to its two partners. */
export function HintDiagram({ diagram }: { readonly diagram: unknown }): ReactElement {
  const { colors } = useTheme();
  const { origins, value } = diagram as CycleDiagram;
  const pairs = origins.flatMap(({ number, distance }) =>
    listPartners(number, distance).map((partner) => [number, partner]),
  );
  const getBeadColor = (number: number): string => {
    if (number === value) return colors.primary;
    return origins.some((origin) => origin.number === number) ? colors.ink : colors.textMuted;
  };
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Path
        d={getFramesPath(NUMBERS.map((number) => createCircleFrame(getNumberPoint(number), 1.8)))}
        fill={colors.textMuted}
      />
      <Path
        d={pairs.map((pair) => getPolylinePath(pair.map(getNumberPoint))).join('')}
        stroke={colors.ink}
        strokeWidth={1.3}
      />
      {getSortedUnique(pairs.flat()).map((number) => {
        const point = getNumberPoint(number);
        return (
          <G key={number}>
            <Circle cx={point.x} cy={point.y} r={BEAD_RADIUS} fill={getBeadColor(number)} />
            <BoardText {...point} size={12} color={colors.onPrimary}>
              {number}
            </BoardText>
          </G>
        );
      })}
    </Svg>
  );
}
