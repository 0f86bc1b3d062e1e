import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import { GradientDefs } from '../../art/GradientDefs';
import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import type { TzolkinDate } from '../../calendar/tzolkin';
import { goldRamp } from '../../theme';
import { createDiagonalGradient, stoneColors } from '../graphic/paints';

/** The glyph's canvas, in the units of the 272-unit medallion. */
const GLYPH_WIDTH = 232;
export const GLYPH_HEIGHT = 148;

const MATERIALS = {
  stone: {
    gradient: createDiagonalGradient('face', [stoneColors.edge, stoneColors.slabDark], 30, 70),
    base: stoneColors.shadow,
    edge: stoneColors.reliefEdge,
    sign: stoneColors.sign,
  },
  gold: {
    gradient: createDiagonalGradient(
      'face',
      [goldRamp.light, goldRamp.main, goldRamp.dark],
      30,
      70,
    ),
    base: goldRamp.base,
    edge: goldRamp.light,
    sign: goldRamp.onGold,
  },
};

const SIGN_SIZE = 128;
const COLUMN_WIDTH = 18;
const COLUMN_PITCH = 24;
const BAR_HEIGHT = 116;
const DOT_PITCH = 29;

function buildRoundedRectPath(
  centreX: number,
  centreY: number,
  width: number,
  height: number,
  radius: number,
): string {
  const corner = `a${radius} ${radius} 0 0 1`;
  const straightX = width - 2 * radius;
  const straightY = height - 2 * radius;
  return (
    `M${centreX - straightX / 2} ${centreY - height / 2}` +
    `h${straightX}${corner} ${radius} ${radius}v${straightY}${corner} ${-radius} ${radius}` +
    `h${-straightX}${corner} ${-radius} ${-radius}v${-straightY}${corner} ${radius} ${-radius}Z`
  );
}

/** Lays out a column of dots, upright bars and the sign's block from left to right, centred. */
function getGlyphLayout(coefficient: number): { path: string; signX: number } {
  const dotCount = coefficient % 5;
  const barCount = Math.floor(coefficient / 5);
  const columnCount = barCount + Math.min(dotCount, 1);
  const getColumnX = (index: number): number =>
    -(columnCount * COLUMN_PITCH + SIGN_SIZE) / 2 + index * COLUMN_PITCH + COLUMN_WIDTH / 2;
  const signX = (columnCount * COLUMN_PITCH) / 2;

  const dots = Array.from({ length: dotCount }, (_, index) =>
    buildRoundedRectPath(
      getColumnX(0),
      (index - (dotCount - 1) / 2) * DOT_PITCH,
      COLUMN_WIDTH,
      COLUMN_WIDTH + 2,
      COLUMN_WIDTH / 2,
    ),
  );
  const bars = Array.from({ length: barCount }, (_, index) =>
    buildRoundedRectPath(getColumnX(columnCount - 1 - index), 0, COLUMN_WIDTH, BAR_HEIGHT, 7),
  );
  const block = buildRoundedRectPath(signX, 0, SIGN_SIZE, SIGN_SIZE, 36);
  return { path: [...dots, ...bars, block].join(''), signX };
}

interface DayGlyphProps {
  date: TzolkinDate;
  material: keyof typeof MATERIALS;
  /** Points per unit. */
  scale: number;
}

/** A Tzolk'in day as it is carved: its number in bars and dots, then its sign. */
export const DayGlyph = memo(function DayGlyph({
  date,
  material,
  scale,
}: DayGlyphProps): ReactElement {
  const idPrefix = useSvgIdPrefix();
  const { gradient, base, edge, sign } = MATERIALS[material];
  const { path, signX } = getGlyphLayout(date.number);
  return (
    <Svg
      width={GLYPH_WIDTH * scale}
      height={GLYPH_HEIGHT * scale}
      viewBox={`${-GLYPH_WIDTH / 2} ${-GLYPH_HEIGHT / 2} ${GLYPH_WIDTH} ${GLYPH_HEIGHT}`}
    >
      <GradientDefs idPrefix={idPrefix} gradients={[gradient]} />
      <Path d={path} fill={base} transform="translate(0 6)" />
      <Path d={path} fill={edge} transform="translate(0 -1.2)" />
      <Path d={path} fill={`url(#${idPrefix}face)`} />
      <ArtShape art={daySigns[date.signIndex]} x={signX} y={0} size={SIGN_SIZE - 6} color={sign} />
    </Svg>
  );
});
