import { memo, type ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import type { Art, ArtGradient } from '../art/art';
import { ArtShape } from '../art/ArtShape';
import { GradientDefs } from '../art/GradientDefs';
import { useSvgIdPrefix } from '../art/useSvgIdPrefix';
import { boardColors, goldRamp, type Palette, useTheme } from '../theme';

export type PlateVariant = 'limestone' | 'gold' | 'jade' | 'outlined' | 'dim';

export interface PlateProps {
  art: Art;
  size: number;
  variant?: PlateVariant;
}

interface PlateColors {
  face: string;
  icon: string;
  base?: string;
  border?: string;
}

const GOLD_GRADIENT: ArtGradient = {
  id: 'gold',
  kind: 'linear',
  x1: 10,
  y1: 0,
  x2: 38,
  y2: 48,
  stops: [
    { offset: 0, color: goldRamp.light },
    { offset: 0.45, color: goldRamp.main },
    { offset: 1, color: goldRamp.dark },
  ],
};

function getPlateColors(variant: PlateVariant, colors: Palette, goldFill: string): PlateColors {
  switch (variant) {
    case 'limestone':
      return { face: boardColors.board, base: boardColors.line, icon: boardColors.given };
    case 'gold':
      return { face: goldFill, base: goldRamp.base, icon: goldRamp.onGold };
    case 'jade':
      return { face: colors.primary, base: colors.primaryBase, icon: colors.onPrimary };
    case 'outlined':
      return { face: colors.background, border: colors.primary, icon: colors.primary };
    case 'dim':
      return { face: colors.surfaceRaised, icon: colors.textMuted };
  }
}

/** A rounded square that carries a sign or an icon. */
export const Plate = memo(function Plate({
  art,
  size,
  variant = 'limestone',
}: PlateProps): ReactElement {
  const idPrefix = useSvgIdPrefix();
  const { face, icon, base, border } = getPlateColors(
    variant,
    useTheme().colors,
    `url(#${idPrefix}gold)`,
  );
  const faceHeight = base ? 45 : 46.6;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      {variant === 'gold' && <GradientDefs idPrefix={idPrefix} gradients={[GOLD_GRADIENT]} />}
      {base && <Rect x={0.7} y={3} width={46.6} height={45} rx={12} fill={base} />}
      <Rect
        x={0.7}
        y={0.7}
        width={46.6}
        height={faceHeight}
        rx={12}
        fill={face}
        stroke={border}
        strokeWidth={1.3}
      />
      <ArtShape art={art} x={24} y={0.7 + faceHeight / 2} size={35} color={icon} />
    </Svg>
  );
});
