import { memo, type ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { getCenter, getFramePath, getPolylinePath, type Frame } from '../../boards/geometry';
import { CellFace } from '../../boards/shapes/CellFace';
import { boardColors } from '../../theme';
import type { Plaza } from './givens';
import { findEvidentPairs } from './pairing';

interface MonumentProps {
  readonly frame: Frame;
}

export const Stela = memo(function Stela({ frame }: MonumentProps): ReactElement {
  const { x, y } = getCenter(frame);
  const side = frame.width;
  return (
    <>
      <Path d={getFramePath({ ...frame, radius: 4 })} fill="#C5CDA0" />
      <Ellipse cx={x} cy={y + 0.38 * side} rx={0.42 * side} ry={0.09 * side} fill="#93A877" />
      <ArtShape art={boardPieces.stela} x={x} y={y} size={0.88 * side} color="#3D3324" />
    </>
  );
});

export const Altar = memo(function Altar({ frame }: MonumentProps): ReactElement {
  return (
    <>
      <CellFace frame={frame} kind="entry" />
      <ArtShape
        art={boardPieces.altar}
        {...getCenter(frame)}
        size={0.84 * frame.width}
        color={boardColors.entry}
      />
    </>
  );
});

interface PairLinksProps {
  readonly plaza: Plaza;
  readonly cellFrames: readonly Frame[];
  readonly values: readonly number[];
}

/** A short tie across the edge between each stela and the altar that evidently belongs to it. */
export const PairLinks = memo(function PairLinks({
  plaza,
  cellFrames,
  values,
}: PairLinksProps): ReactElement {
  const path = [...findEvidentPairs(plaza, values)]
    .filter(([first, second]) => first < second)
    .map((cells) => {
      const [from, to] = cells.map((cell) => getCenter(cellFrames[cell]));
      return getPolylinePath(
        [0.43, 0.57].map((share) => ({
          x: from.x + share * (to.x - from.x),
          y: from.y + share * (to.y - from.y),
        })),
      );
    })
    .join('');
  return (
    <>
      <Path d={path} stroke={boardColors.tile} strokeWidth={6.5} strokeLinecap="round" />
      <Path d={path} stroke={boardColors.clay} strokeWidth={4} strokeLinecap="round" />
    </>
  );
});
