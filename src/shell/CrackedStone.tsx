import type { ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { ArtShape } from '../art/ArtShape';
import { daySigns } from '../art/daySigns';
import { useSvgIdPrefix } from '../art/useSvgIdPrefix';
import { boardColors } from '../theme';

const FLINT_SIGN_INDEX = 17;
const CRACK = 'M66 0L60 26L68 40L54 58L63 74L52 92L57 120';
const HALVES = [
  { name: 'left', outline: `${CRACK}H0V0Z`, transform: 'translate(-1.5 0) rotate(-3 55 108)' },
  { name: 'right', outline: `${CRACK}H120V0Z`, transform: 'translate(1.5 1) rotate(4 55 108)' },
];

/** A limestone day sign split in two. */
export function CrackedStone({ size }: { size: number }): ReactElement {
  const idPrefix = useSvgIdPrefix();
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <Defs>
        {HALVES.map(({ name, outline }) => (
          <ClipPath key={name} id={idPrefix + name}>
            <Path d={outline} />
          </ClipPath>
        ))}
      </Defs>
      {HALVES.map(({ name, transform }) => (
        <G key={name} transform={transform}>
          <G clipPath={`url(#${idPrefix}${name})`}>
            <Rect
              x={12}
              y={16}
              width={96}
              height={94}
              rx={24}
              fill={boardColors.base}
              stroke={boardColors.base}
            />
            <Rect
              x={12}
              y={10}
              width={96}
              height={94}
              rx={24}
              fill={boardColors.board}
              stroke={boardColors.edge}
            />
            <ArtShape
              art={daySigns[FLINT_SIGN_INDEX]}
              x={60}
              y={57}
              size={78}
              color={boardColors.given}
            />
          </G>
        </G>
      ))}
    </Svg>
  );
}
