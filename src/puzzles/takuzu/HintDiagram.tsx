import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { getFramePath } from '../../boards/geometry';
import { useTheme } from '../../theme';
import type { CompletionsDiagram } from './lineTechniques';
import { MOON_ICONS } from './moonArt';

const WIDTH = 120;
const ROW_HEIGHT = 17;

/** Lists the completions of a line, one a row, with the cell that they share highlighted. */
export function HintDiagram({ diagram }: { readonly diagram: unknown }): ReactElement {
  const { colors } = useTheme();
  const { completions, targetPosition } = diagram as CompletionsDiagram;
  const pitch = WIDTH / completions[0].length;
  const height = completions.length * ROW_HEIGHT;
  return (
    <Svg width={WIDTH} height={height} aria-hidden>
      <Path
        d={getFramePath({ x: targetPosition * pitch, y: 0, width: pitch, height, radius: 5 })}
        fill={colors.ink}
        fillOpacity={0.25}
      />
      {completions.flatMap((values, row) =>
        values.map((value, position) => (
          <ArtShape
            key={`${row},${position}`}
            art={MOON_ICONS[value]}
            x={(position + 0.5) * pitch}
            y={(row + 0.5) * ROW_HEIGHT}
            size={Math.min(pitch, ROW_HEIGHT)}
            color={position === targetPosition ? colors.ink : colors.text}
          />
        )),
      )}
    </Svg>
  );
}
