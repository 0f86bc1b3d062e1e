import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { icons } from '../../art/icons';
import { boardColors, goldRamp } from '../../theme';
import { Landscape } from './Landscape';
import { Slab } from './Slab';

const HEIGHT = 180;
const HINT_ICONS = [icons.hintLook, icons.hintExplain, icons.hintReveal];

/** The inkwell on a stela, between the three hints and the Seal. */
export function InkIllustration(): ReactElement {
  return (
    <Landscape height={HEIGHT}>
      <Slab centerX={66} top={34} width={56} height={HEIGHT} />
      {HINT_ICONS.map((art, index) => (
        <ArtShape
          key={index}
          art={art}
          x={66}
          y={72 + index * 32}
          size={30}
          color={boardColors.evidence}
        />
      ))}
      <Slab centerX={175} top={14} width={116} height={HEIGHT} />
      <ArtShape art={icons.inkwell} x={175} y={92} size={92} color={boardColors.evidence} />
      <Rect x={262} y={116} width={48} height={HEIGHT} fill={boardColors.recess} />
      <Rect
        x={252}
        y={112}
        width={68}
        height={12}
        rx={3}
        fill={boardColors.board}
        stroke={boardColors.line}
      />
      <Circle cx={288} cy={82} r={31} fill={goldRamp.base} />
      <Circle
        cx={285}
        cy={81}
        r={31}
        fill={goldRamp.main}
        stroke={goldRamp.light}
        strokeWidth={1.5}
      />
      <ArtShape art={icons.seal} x={285} y={81} size={42} color={goldRamp.onGold} />
    </Landscape>
  );
}
