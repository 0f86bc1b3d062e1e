import type { ReactElement } from 'react';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';

import { useSvgIdPrefix } from '../art/useSvgIdPrefix';
import { boardColors, useTheme } from '../theme';

const POT_PATH = 'M30 22h40l-7 10c12 5 21 16 21 30 0 18-15 31-34 31S16 80 16 62c0-14 9-25 21-30Z';
const FRET_PATH = 'M27 64v-5h5v-6h13v11h-7v-5M52 64v-5h5v-6h13v11h-7v-5';
const EMPTY_LEVEL_Y = 86;
const FULL_LEVEL_Y = 68;

interface InkwellIllustrationProps {
  size: number;
  /** 0 leaves a trace of Ink at the bottom; 1 fills the pot up to its frets. */
  level: number;
}

export function InkwellIllustration({ size, level }: InkwellIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const clipId = `${useSvgIdPrefix()}pot`;
  const levelY = EMPTY_LEVEL_Y - Math.min(1, level) * (EMPTY_LEVEL_Y - FULL_LEVEL_Y);
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={POT_PATH} />
        </ClipPath>
      </Defs>
      <Path d="M60 24 76 5" stroke={boardColors.line} strokeWidth={4} strokeLinecap="round" />
      <Path d={POT_PATH} fill={colors.background} />
      <Path
        d={`M10 ${levelY}q10-5 20 0t20 0 20 0 20 0V100H10Z`}
        fill={colors.ink}
        clipPath={`url(#${clipId})`}
      />
      <Path d={FRET_PATH} fill="none" stroke={colors.border} strokeWidth={2} />
      <Path
        d={POT_PATH}
        fill="none"
        stroke={colors.text}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
