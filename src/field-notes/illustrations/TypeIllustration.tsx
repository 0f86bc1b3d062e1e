import { memo, type ReactElement } from 'react';

import { ArtShape } from '../../art/ArtShape';
import { typeIcons } from '../../art/typeIcons';
import { getPuzzleType } from '../../puzzles/registry';
import { boardColors } from '../../theme';
import { FAMILY_ART } from './familyArt';
import { Landscape, LANDSCAPE_WIDTH } from './Landscape';
import { Slab } from './Slab';

const HEIGHT = 170;
const CENTER_X = LANDSCAPE_WIDTH / 2;
const SIDE_SLAB_OFFSET = 104;

/** The type's icon on a stela, between two smaller ones that carry the signs of its family. */
export const TypeIllustration = memo(function TypeIllustration({
  typeId,
}: {
  typeId: string;
}): ReactElement {
  const { motifs } = FAMILY_ART[getPuzzleType(typeId).family];
  const sideCenters = [CENTER_X - SIDE_SLAB_OFFSET, CENTER_X + SIDE_SLAB_OFFSET];
  return (
    <Landscape height={HEIGHT}>
      {sideCenters.map((centerX) => (
        <Slab key={centerX} centerX={centerX} top={54} width={54} height={HEIGHT} />
      ))}
      {motifs.map((art, index) => (
        <ArtShape
          key={index}
          art={art}
          x={sideCenters[Math.floor(index / 2)]}
          y={93 + (index % 2) * 34}
          size={32}
          color={boardColors.given}
        />
      ))}
      <Slab centerX={CENTER_X} top={14} width={116} height={HEIGHT} />
      <ArtShape art={typeIcons[typeId]} x={CENTER_X} y={88} size={90} color={boardColors.entry} />
    </Landscape>
  );
});
