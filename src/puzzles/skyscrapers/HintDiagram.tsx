import type { ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { icons } from '../../art/icons';
import { BoardText } from '../../boards/shapes/BoardText';
import { createRange } from '../../engine/arrays';
import { listAssignments } from '../../engine/techniques/assignments';
import { useTheme } from '../../theme';
import type { SightLineDiagram } from './sightLineTechniques';
import { TEMPLE_ART } from './Temple';
import { countVisible } from './visibility';

const WIDTH = 120;
const HEIGHT = 64;
const EYE_WIDTH = 16;
const HIDDEN_OPACITY = 0.35;

/** Shows one order of the line that comes closest to its clue, with the hidden temples faded. */
export function HintDiagram({ diagram }: { readonly diagram: unknown }): ReactElement {
  const { colors } = useTheme();
  const { candidates, position, visibleCount } = diagram as SightLineDiagram;
  const [heights] = listAssignments(
    candidates,
    createRange(candidates.length),
    (prefix) =>
      new Set(prefix).size === prefix.length &&
      (prefix.length < candidates.length || countVisible(prefix) === visibleCount),
    1,
  );
  const pitch = (WIDTH - EYE_WIDTH) / heights.length;
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <ArtShape art={icons.hintLook} x={7} y={34} size={14} color={colors.ink} />
      {heights.map((height, index) => {
        const x = EYE_WIDTH + (index + 0.5) * pitch;
        const color = index === position ? colors.ink : colors.text;
        const isVisible = heights.slice(0, index).every((other) => other < height);
        return (
          <G
            key={index}
            fillOpacity={isVisible ? 1 : HIDDEN_OPACITY}
            strokeOpacity={isVisible ? 1 : HIDDEN_OPACITY}
          >
            <ArtShape
              art={TEMPLE_ART[height - 1]}
              x={x}
              y={24}
              size={pitch}
              height={44}
              color={color}
            />
            <BoardText x={x} y={56} size={14} color={color}>
              {height}
            </BoardText>
          </G>
        );
      })}
    </Svg>
  );
}
