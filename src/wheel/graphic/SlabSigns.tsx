import type { ReactElement } from 'react';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import { getTrecenaSignIndex } from '../wheelLayout';
import { getTrecenaCentreAngle } from './geometry';
import { getPolarPoint } from './polar';

interface SlabSignsProps {
  trecenas: readonly number[];
  color: string;
}

/** The sign of each trecena's first day, facing outward. */
export function SlabSigns({ trecenas, color }: SlabSignsProps): ReactElement[] {
  return trecenas.map((trecena) => {
    const angle = getTrecenaCentreAngle(trecena);
    return (
      <ArtShape
        key={trecena}
        art={daySigns[getTrecenaSignIndex(trecena)]}
        {...getPolarPoint(127, angle)}
        size={33}
        rotation={angle}
        color={color}
      />
    );
  });
}
