import { memo, type ReactElement } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import {
  getBoundingFrame,
  getCenter,
  getFramesPath,
  getPolylinePath,
  insetFrame,
  selectFrames,
  type Frame,
} from '../../boards/geometry';
import { getCrossPath } from '../../boards/shapes/markPaths';
import { MemoizedShapes } from '../../boards/shapes/MemoizedShapes';
import { ABSENT, PRESENT } from '../../engine/techniques/presence';
import { boardColors } from '../../theme';
import type { FloorPlan } from './givens';
import type { AkariLayout } from './layout';
import { findLitCells } from './logic';

const LIT_FLOOR_COLOR = '#D9973F';
const BEAM_COLOR = '#FFDF8E';
const HANDLE_COLOR = '#4A2A14';

interface TorchProps {
  readonly frame: Frame;
  readonly glowId: string;
}

const Torch = memo(function Torch({ frame, glowId }: TorchProps): ReactElement {
  const { x, y } = getCenter(frame);
  return (
    <>
      <Circle cx={x} cy={y} r={0.72 * frame.width} fill={`url(#${glowId})`} />
      <ArtShape
        art={boardPieces.torch}
        {...{ x, y }}
        size={0.92 * frame.width}
        color={HANDLE_COLOR}
      />
    </>
  );
});

interface TorchlightProps {
  readonly plan: FloorPlan;
  readonly layout: AkariLayout;
  readonly values: readonly number[];
}

/** The torches, the floor that they light, and the player's crosses. */
export const Torchlight = memo(function Torchlight({
  plan,
  layout,
  values,
}: TorchlightProps): ReactElement {
  const glowId = `${useSvgIdPrefix()}glow`;
  const { gridFrames, gridPaths, pitch } = layout;
  const listTorches = (cells: readonly number[]): number[] =>
    cells.filter((cell) => values[cell] === PRESENT);
  const litCells = findLitCells(plan, values);
  const beamFrames = plan.galleries
    .filter((cells) => cells.length > 1 && listTorches(cells).length > 0)
    .map((cells) => ({
      ...insetFrame(getBoundingFrame(selectFrames(gridFrames, cells)), 0.24 * pitch),
      radius: pitch,
    }));
  const conflictsPath = plan.galleries
    .map(listTorches)
    .filter(({ length }) => length > 1)
    .map((torches) => getPolylinePath(selectFrames(gridFrames, torches).map(getCenter)))
    .join('');
  const getCrossesPath = (isLit: boolean): string =>
    plan.floorCells
      .filter((cell) => values[cell] === ABSENT && litCells.has(cell) === isLit)
      .map((cell) => getCrossPath(getCenter(gridFrames[cell]), 0.24 * pitch))
      .join('');

  return (
    <>
      <MemoizedShapes>
        <Defs>
          <RadialGradient id={glowId} cx="50%" cy="50%" r="50%">
            <Stop offset="0.35" stopColor="#FFF8DF" />
            <Stop offset="1" stopColor={BEAM_COLOR} stopOpacity={0} />
          </RadialGradient>
        </Defs>
      </MemoizedShapes>
      <Path d={[...litCells].map((cell) => gridPaths[cell]).join('')} fill={LIT_FLOOR_COLOR} />
      <Path d={getFramesPath(beamFrames)} fill={BEAM_COLOR} fillOpacity={0.42} />
      <MemoizedShapes>
        <Path
          d={getCrossesPath(true)}
          stroke={HANDLE_COLOR}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path
          d={getCrossesPath(false)}
          stroke={boardColors.board}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path
          d={conflictsPath}
          fill="none"
          stroke={boardColors.error}
          strokeWidth={4}
          strokeDasharray="5 3"
        />
      </MemoizedShapes>
      {listTorches(plan.floorCells).map((cell) => (
        <Torch key={cell} frame={gridFrames[cell]} glowId={glowId} />
      ))}
    </>
  );
});
