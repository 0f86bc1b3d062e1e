import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { GradientDefs } from '../../art/GradientDefs';
import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import type { GildedParts } from '../gilding';
import { ACTS, getAct, getTrecenaDayIndexes, TRECENAS } from '../wheelLayout';
import {
  buildActNumeralPath,
  buildActsPath,
  buildDaysPath,
  buildSlabsPath,
  buildStudsPath,
} from './geometry';
import { STONE_GRADIENTS, stoneColors } from './paints';
import { Relief } from './Relief';
import { SlabSigns } from './SlabSigns';

const STUDS = buildStudsPath(TRECENAS);
const SLABS_AND_BANDS = buildSlabsPath(TRECENAS) + buildActsPath('band', ACTS);
const RELIEFS = buildActsPath('reliefs', ACTS);
const FRETS = buildActsPath('frets', ACTS);
const PETAL_LINES = buildActsPath('petalLines', ACTS);
const DRILLED_DOTS = buildActsPath('petalDots', ACTS) + buildActsPath('keystoneDot', ACTS);
const BEADS_AND_NUMERALS = buildActsPath('beads', ACTS) + ACTS.map(buildActNumeralPath).join('');

export const CARVED_LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface StoneLayerProps {
  /** The parts that a `GoldLayer` covers. Their days and signs are left out here. */
  gilded: GildedParts;
  openTrecena: number | null;
}

/** The unrestored wheel, with its open trecena in jade. Each part and state is one path. */
export function StoneLayer({ gilded, openTrecena }: StoneLayerProps): ReactElement {
  const idPrefix = useSvgIdPrefix();
  const getPaint = (id: string): string => `url(#${idPrefix}${id})`;
  const gildedDayIndexes = new Set(gilded.dayIndexes);
  const getStoneDays = (trecena: number): number[] =>
    getTrecenaDayIndexes(trecena).filter((dayIndex) => !gildedDayIndexes.has(dayIndex));
  const lockedTrecenas = TRECENAS.filter(
    (trecena) => trecena !== openTrecena && !gilded.trecenas.includes(trecena),
  );

  return (
    <>
      <GradientDefs gradients={STONE_GRADIENTS} idPrefix={idPrefix} />
      <Circle cy={2} r={198} fill={stoneColors.shadow} />
      <Circle r={196} fill={getPaint('rim')} />
      <Circle r={190} fill={getPaint('field')} />
      <Path
        d={buildDaysPath(lockedTrecenas.flatMap(getStoneDays))}
        fill={getPaint('relief')}
        testID="wheel-locked-days"
      />
      <Path d={STUDS} fill={getPaint('relief')} />
      <Relief path={SLABS_AND_BANDS} fill={getPaint('slab')} edgeColor={stoneColors.edge} />
      <SlabSigns trecenas={lockedTrecenas} color={stoneColors.sign} />
      <Path
        d={FRETS}
        {...CARVED_LINE}
        stroke={stoneColors.edge}
        strokeOpacity={0.6}
        strokeWidth={2.1}
        transform="translate(0 0.8)"
      />
      <Path d={FRETS} {...CARVED_LINE} stroke={stoneColors.carving} strokeWidth={2.1} />
      <Circle r={70} fill={stoneColors.medallion} stroke={getPaint('rim')} strokeWidth={4} />
      <Relief path={RELIEFS} fill={getPaint('relief')} edgeColor={stoneColors.reliefEdge} />
      <Path d={PETAL_LINES} {...CARVED_LINE} stroke={stoneColors.medallion} strokeWidth={1.8} />
      <Path d={DRILLED_DOTS} fill={stoneColors.medallion} />
      <Path d={BEADS_AND_NUMERALS} fill={stoneColors.numeral} />
      <Circle r={16.5} fill={stoneColors.recess} stroke={stoneColors.edge} strokeWidth={3} />
      <Circle r={12.5} fill={getPaint('jade')} />
      <Circle r={6.2} fill="none" stroke={stoneColors.openSlab} strokeWidth={1.7} />
      {openTrecena !== null && (
        <>
          <Path
            d={buildDaysPath(getStoneDays(openTrecena))}
            fill={stoneColors.openDay}
            stroke={stoneColors.jade}
            strokeWidth={0.75}
            testID="wheel-open-days"
          />
          <Path
            d={buildSlabsPath([openTrecena])}
            fill={stoneColors.openSlab}
            stroke={stoneColors.jade}
            strokeWidth={1.3}
          />
          <SlabSigns trecenas={[openTrecena]} color={stoneColors.openSign} />
          <Path d={buildActNumeralPath(getAct(openTrecena))} fill={stoneColors.jade} />
        </>
      )}
    </>
  );
}
