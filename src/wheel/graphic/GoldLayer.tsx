import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { GradientDefs } from '../../art/GradientDefs';
import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import { goldRamp } from '../../theme';
import type { GildedParts } from '../gilding';
import {
  buildActNumeralPath,
  buildActsPath,
  buildDaysPath,
  buildSlabsPath,
  buildStudsPath,
} from './geometry';
import { GOLD_GRADIENTS, stoneColors } from './paints';
import { Relief } from './Relief';
import { SlabSigns } from './SlabSigns';
import { CARVED_LINE } from './StoneLayer';

interface GoldLayerProps {
  gilded: GildedParts;
  /** The testID of the path that holds the days. */
  daysTestID?: string;
}

/** The restored parts, drawn over a `StoneLayer`. */
export function GoldLayer({
  gilded: { dayIndexes, trecenas, acts },
  daysTestID,
}: GoldLayerProps): ReactElement {
  const idPrefix = useSvgIdPrefix();
  const gold = `url(#${idPrefix}gold)`;
  const daysPath = buildDaysPath(dayIndexes);
  const slabsPath = buildSlabsPath(trecenas);

  return (
    <>
      <GradientDefs gradients={GOLD_GRADIENTS} idPrefix={idPrefix} />
      {dayIndexes.length > 0 && (
        <>
          <Path d={daysPath} fill={goldRamp.base} stroke={goldRamp.onGold} strokeWidth={0.9} />
          <Path d={daysPath} fill={`url(#${idPrefix}day)`} testID={daysTestID} />
        </>
      )}
      {trecenas.length > 0 && (
        <>
          <Path
            d={slabsPath}
            fill={goldRamp.light}
            stroke={goldRamp.base}
            strokeWidth={0.5}
            transform="translate(0 -0.7)"
          />
          <Path d={slabsPath + buildStudsPath(trecenas)} fill={gold} />
          <SlabSigns trecenas={trecenas} color={goldRamp.onGold} />
        </>
      )}
      {acts.length > 0 && (
        <>
          <Path
            d={
              buildActsPath('rims', acts) +
              buildActsPath('beads', acts) +
              acts.map(buildActNumeralPath).join('')
            }
            fill={gold}
          />
          <Path d={buildActsPath('frets', acts)} {...CARVED_LINE} stroke={gold} strokeWidth={1.9} />
          <Relief path={buildActsPath('reliefs', acts)} fill={gold} edgeColor={goldRamp.light} />
          <Path
            d={buildActsPath('petalLines', acts)}
            {...CARVED_LINE}
            stroke={goldRamp.base}
            strokeWidth={1.8}
          />
          <Path d={buildActsPath('petalDots', acts)} fill={goldRamp.base} />
          <Path
            d={buildActsPath('keystoneDot', acts)}
            fill={stoneColors.jadeDark}
            stroke={goldRamp.base}
          />
        </>
      )}
    </>
  );
}
