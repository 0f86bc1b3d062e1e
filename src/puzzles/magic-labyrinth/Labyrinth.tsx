import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import {
  createCenteredFrame,
  getBoundingFrame,
  getFramePath,
  getFramesPath,
  insetFrame,
  type Point,
} from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { getArrowheadPath } from '../../boards/shapes/markPaths';
import { Tablet } from '../../boards/shapes/Tablet';
import { boardColors } from '../../theme';
import { STATION_COUNT, STATIONS } from './givens';
import { SKY_BAND, type LabyrinthLayout } from './layout';
import { STATION_COLORS, STATION_DAY_COUNTS, stationSigns } from './stationSigns';

const WALL_WIDTH = 7;
const WALL_HEIGHT = 2;
const CHANNEL_RADIUS = 10;
const CHANNEL_COLORS = {
  wall: '#A9573A',
  wallShade: '#662F1C',
  beading: '#EBC9A4',
  floor: '#A9D3CE',
  socket: '#C3E1DB',
  arrow: '#1F5A61',
};
const STARLIGHT = '#FBF1D0';
const PANEL_WIDTH = SKY_BAND.width / STATION_COUNT;

/** The four stations in order, each with its number and its length in days. */
function SkyBand({ dayLabels }: { readonly dayLabels: readonly string[] }): ReactElement {
  const { x, y, height } = SKY_BAND;
  const centerY = y + height / 2;
  const arrowheads = STATIONS.slice(1).map((station) =>
    getArrowheadPath({ x: x + (station - 1) * PANEL_WIDTH + 1, y: centerY }, { x: 1, y: 0 }, 9),
  );
  return (
    <>
      {STATIONS.map((station, index) => {
        const left = x + index * PANEL_WIDTH;
        return (
          <G key={station}>
            <Path
              d={getFramePath({ x: left + 1, y, width: PANEL_WIDTH - 2, height, radius: 11 })}
              fill={STATION_COLORS[index]}
            />
            <ArtShape
              art={stationSigns[index]}
              x={left + 19}
              y={centerY}
              size={24}
              color={STARLIGHT}
            />
            <BoardText x={left + 57} y={centerY - 7} size={17} color={STARLIGHT}>
              {station}
            </BoardText>
            <BoardText x={left + 57} y={centerY + 8} size={13} font="sans" color={STARLIGHT}>
              {dayLabels[index]}
            </BoardText>
          </G>
        );
      })}
      <Path d={arrowheads.join('')} fill={STARLIGHT} stroke={boardColors.given} strokeWidth={0.8} />
    </>
  );
}

function getFlowArrowPath(from: Point, to: Point): string {
  const center = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  return getArrowheadPath(center, { x: to.x - from.x, y: to.y - from.y }, 7);
}

interface LabyrinthProps {
  readonly layout: LabyrinthLayout;
  readonly formatDayCount: (dayCount: number) => string;
}

/** The slab with its sky band and its painted channel, whose arrows lead in from the mouth. */
export const Labyrinth = memo(function Labyrinth({
  layout,
  formatDayCount,
}: LabyrinthProps): ReactElement {
  const { width, height, pitch, cellFrames, channelPoints } = layout;
  const [mouth, ...centers] = channelPoints;
  const inward = { x: Math.sign(centers[0].x - mouth.x), y: Math.sign(centers[0].y - mouth.y) };
  const channelWidth = pitch - WALL_WIDTH;
  const squareFrames = centers.map((center) => ({
    ...createCenteredFrame(center, channelWidth),
    radius: CHANNEL_RADIUS,
  }));
  const mouthFrame = {
    ...createCenteredFrame(
      mouth,
      inward.x === 0 ? channelWidth : 1,
      inward.y === 0 ? channelWidth : 1,
    ),
    radius: 0,
  };
  const channelFrames = squareFrames.map((frame, index) =>
    getBoundingFrame([frame, squareFrames[index - 1] ?? mouthFrame]),
  );
  const floorFrames = channelFrames.map((frame) => ({
    ...frame,
    y: frame.y + WALL_HEIGHT,
    height: frame.height - WALL_HEIGHT,
  }));
  const wallFrame = insetFrame(getBoundingFrame(squareFrames), -WALL_WIDTH - 2);
  return (
    <>
      <Tablet width={width} height={height} />
      <SkyBand dayLabels={STATION_DAY_COUNTS.map(formatDayCount)} />
      <Path d={getFramePath(wallFrame)} fill={CHANNEL_COLORS.wall} />
      <Path
        d={getFramePath(insetFrame(wallFrame, 4))}
        fill="none"
        stroke={CHANNEL_COLORS.beading}
        strokeWidth={2.2}
        strokeDasharray="0.1 6"
        strokeLinecap="round"
      />
      <Path
        d={getFramesPath(channelFrames)}
        fill={CHANNEL_COLORS.wallShade}
        stroke={CHANNEL_COLORS.wallShade}
        strokeWidth={1.4}
      />
      <Path d={getFramesPath(floorFrames)} fill={CHANNEL_COLORS.floor} />
      <Path
        d={getFramesPath(cellFrames.map((frame) => insetFrame(frame, 1.5)))}
        fill={CHANNEL_COLORS.socket}
      />
      <Path
        d={centers
          .slice(1)
          .map((to, index) => getFlowArrowPath(centers[index], to))
          .join('')}
        fill={CHANNEL_COLORS.arrow}
      />
      <Path
        d={getArrowheadPath({ x: mouth.x + inward.x * 7, y: mouth.y + inward.y * 7 }, inward, 18)}
        fill={boardColors.error}
        stroke={boardColors.tile}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </>
  );
});
