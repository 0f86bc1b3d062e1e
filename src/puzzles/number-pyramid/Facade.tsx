import { memo, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import {
  BOARD_WIDTH,
  getFramePath,
  getFramesPath,
  getPolylinePath,
  type Frame,
} from '../../boards/geometry';
import { getTreePath } from '../../boards/shapes/foliagePaths';
import { getSteppedFretPath } from '../../boards/shapes/fretPaths';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { boardColors, radii } from '../../theme';
import { BOARD_HEIGHT, GROUND_Y, TERRACE_OVERHANG } from './layout';

const FACE_HEIGHT = BOARD_HEIGHT - TABLET_BASE_HEIGHT;
const STONE_COLOR = '#B9A67C';
const CORNICE_COLOR = '#F7F0DE';
const DOOR_COLOR = '#4A3524';
const TALUS_SLOPE = 5;
const SHRINE_HEIGHT = 60;
const FRIEZE_FRAME = { x: -27, y: -30, width: 54, height: 6 };
const CLOUDS_PATH = 'M30 84h52m-36-9h24m-12 18h40M272 128h60m-44-9h26';
const BIRDS_PATH = 'M70 142q5-5 9 1q4-6 9-1M94 128q4-4 7 1q3-5 7-1';

const FOREST_LAYERS = [
  { color: '#A9BF98', y: 236, size: 50 },
  { color: '#6F9A74', y: 272, size: 54 },
  { color: boardColors.forest, y: 312, size: 58 },
];

/** Returns a line of trees across the board, and the mass of forest below it. */
function getForestPath(y: number, size: number): string {
  const treeCount = 9;
  const pitch = (BOARD_WIDTH - size) / (treeCount - 1);
  const trees = createRange(treeCount).map((index) =>
    getTreePath({ x: size / 2 + index * pitch, y: y - (index % 3) * 6 }, size),
  );
  const mass = { x: 0, y, width: BOARD_WIDTH, height: GROUND_Y - y, radius: 0 };
  return trees.join('') + getFramePath(mass);
}

function Landscape(): ReactElement {
  const gradientId = `${useSvgIdPrefix()}sky`;
  const face = { x: 0, y: 0, width: BOARD_WIDTH, height: FACE_HEIGHT, radius: radii.xl };
  const plazaTop = GROUND_Y - 6;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#A9D3D2" />
          <Stop offset="0.6" stopColor="#F8E5B8" />
        </LinearGradient>
      </Defs>
      <Path d={getFramePath({ ...face, y: TABLET_BASE_HEIGHT })} fill={boardColors.base} />
      <Path d={getFramePath(face)} fill={`url(#${gradientId})`} />
      <Circle cx={304} cy={62} r={33} fill={CORNICE_COLOR} fillOpacity={0.35} />
      <Circle cx={304} cy={62} r={22} fill="#FFF6DC" />
      <Path
        d={CLOUDS_PATH}
        stroke="#FFFFFF"
        strokeOpacity={0.6}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path d={BIRDS_PATH} fill="none" stroke={boardColors.pencil} strokeWidth={1.3} />
      {FOREST_LAYERS.map(({ color, y, size }) => (
        <Path key={y} d={getForestPath(y, size)} fill={color} />
      ))}
      <Path
        d={`M0 ${plazaTop}H${BOARD_WIDTH}a22 22 0 0 1-22 22H22a22 22 0 0 1-22-22Z`}
        fill={boardColors.recess}
      />
    </>
  );
}

/** The temple on the summit, drawn upward from the middle of its floor. */
function Shrine({ terrace }: { readonly terrace: Frame }): ReactElement {
  const scale = Math.min(1.2, (terrace.y - 5) / SHRINE_HEIGHT);
  const transform = `translate(${BOARD_WIDTH / 2} ${terrace.y}) scale(${scale})`;
  return (
    <>
      <Path
        d="M-31 0v-19h62v19ZM-34-19l4-16h60l4 16ZM-21-35l2-13h4l1-7h5v-5h18v5h5l1 7h4l2 13Z"
        transform={transform}
        fill={boardColors.board}
        stroke={boardColors.edge}
      />
      <Path
        d="M-31-22l2.5-10h57l2.5 10ZM-14-38v-7h5v7ZM9-38v-7h5v7ZM-5-38v-15h10v15Z"
        transform={transform}
        fill={boardColors.clay}
      />
      <Path d="M-8 0v-15h16v15ZM-11-15v-2h22v2Z" transform={transform} fill={DOOR_COLOR} />
      <Path
        d={`${getSteppedFretPath(FRIEZE_FRAME)}M-3-48h2m2 0h2m-6 5h6`}
        transform={transform}
        fill="none"
        stroke={CORNICE_COLOR}
        strokeWidth={1}
      />
    </>
  );
}

function getTalusPath({ x, y, width, height }: Frame): string {
  const corners = [
    { x: x + TALUS_SLOPE - 2, y },
    { x: x + width - TALUS_SLOPE + 2, y },
    { x: x + width + 2, y: y + height },
    { x: x - 2, y: y + height },
  ];
  return `${getPolylinePath(corners)}Z`;
}

/** Returns the zigzags at both ends of a terrace, which mark it as painted without colour. */
function getPaintMarksPath({ x, y, width, height }: Frame): string {
  const centers = [x + TERRACE_OVERHANG / 2 + 0.5, x + width - TERRACE_OVERHANG / 2 - 0.5];
  return centers
    .map((centerX) =>
      getPolylinePath(
        createRange(7).map((index) => ({
          x: centerX + (index % 2 === 0 ? 2 : -2),
          y: y + 9 + (index * (height - 14)) / 6,
        })),
      ),
    )
    .join('');
}

interface FacadeProps {
  readonly terraces: readonly Frame[];
  readonly paintedRows: readonly number[];
}

/** The pyramid without its blocks, in its landscape. */
export const Facade = memo(function Facade({ terraces, paintedRows }: FacadeProps): ReactElement {
  const paintedTerraces = paintedRows.map((row) => terraces[row]);
  return (
    <>
      <Landscape />
      <Shrine terrace={terraces[0]} />
      <Path
        d={terraces.map(getTalusPath).join('')}
        fill={STONE_COLOR}
        stroke={boardColors.base}
        strokeWidth={0.8}
      />
      {paintedTerraces.length > 0 && (
        <>
          <Path d={paintedTerraces.map(getTalusPath).join('')} fill={boardColors.clay} />
          <Path
            d={paintedTerraces.map(getPaintMarksPath).join('')}
            fill="none"
            stroke={CORNICE_COLOR}
            strokeWidth={1.4}
          />
        </>
      )}
      <Path
        d={getFramesPath(terraces.map((terrace) => ({ ...terrace, height: 3, radius: 1 })))}
        fill={CORNICE_COLOR}
        stroke={boardColors.edge}
        strokeWidth={0.6}
      />
    </>
  );
});
