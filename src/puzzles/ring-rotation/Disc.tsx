import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { periodSigns } from '../../art/periodSigns';
import { getGearPath } from '../../boards/gears/wheelGeometry';
import {
  createCircleFrame,
  getFramePath,
  getFramesPath,
  getPolylinePath,
} from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { COMPLETED_CLUE_OPACITY } from '../../boards/shapes/markPaths';
import { MemoizedShapes } from '../../boards/shapes/MemoizedShapes';
import { Numeral } from '../../boards/shapes/Numeral';
import { Tablet } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { countMarks, SLOT_COUNT, STOPS, type Spoke } from './givens';
import {
  DISC_CENTER,
  DISC_RADIUS,
  getSlotPoint,
  HUB_RADIUS,
  OUTER_RADIUS,
  TAG_ORBIT_RADIUS,
  TAG_RADIUS,
  type RingLayout,
} from './layout';

/** The stone of each ring, from the outermost inward. Its plate has the same colour. */
export const RING_COLORS = ['#D9C9A2', '#BFD3B4', '#E8C5A2', '#BCD2D4', '#DDC3BC'];

const SLOTS = createRange(SLOT_COUNT);
const CENTER_PROPS = { cx: DISC_CENTER.x, cy: DISC_CENTER.y };
const TAG_COLOR = '#8F4226';

/** The round stone, with a carved rim and the sign for a day on its hub. */
export const DiscStone = memo(function DiscStone({
  layout,
}: {
  readonly layout: RingLayout;
}): ReactElement {
  const outline = getFramePath(createCircleFrame(DISC_CENTER, DISC_RADIUS));
  const beads = SLOTS.flatMap((slot) =>
    [-7, 0, 7].map((offset) =>
      createCircleFrame(getSlotPoint(TAG_ORBIT_RADIUS + offset, slot + 0.5), 2.2),
    ),
  );
  return (
    <>
      <Tablet width={layout.width} height={layout.height} outline={outline} />
      <G fill="none" stroke={boardColors.edge}>
        <Path d={getGearPath(DISC_CENTER, DISC_RADIUS - 6, SLOT_COUNT * 5, 0, 4)} />
        <Circle {...CENTER_PROPS} r={OUTER_RADIUS + 4} />
      </G>
      <Path d={getFramesPath(beads)} fill={boardColors.line} />
      <Circle {...CENTER_PROPS} r={OUTER_RADIUS + 1} fill={boardColors.base} />
      <Circle {...CENTER_PROPS} r={HUB_RADIUS - 1} fill={boardColors.board} />
      <Circle
        {...CENTER_PROPS}
        r={HUB_RADIUS - 5}
        fill="none"
        stroke={boardColors.edge}
        strokeDasharray="2 3"
      />
      <ArtShape {...DISC_CENTER} art={periodSigns.kin} size={44} color={boardColors.clay} />
    </>
  );
});

interface RingBandProps {
  readonly ring: number;
  readonly radius: number;
  readonly width: number;
  readonly outlineColor?: string;
}

export const RingBand = memo(function RingBand({
  ring,
  radius,
  width,
  outlineColor,
}: RingBandProps): ReactElement {
  const [inner, outer] = [radius - width / 2 + 1, radius + width / 2 - 1];
  const joints = SLOTS.map((slot) =>
    getPolylinePath([inner, outer].map((end) => getSlotPoint(end, slot + 0.5))),
  );
  return (
    <G fill="none">
      <MemoizedShapes>
        <Circle {...CENTER_PROPS} r={radius} stroke={RING_COLORS[ring]} strokeWidth={width - 1.6} />
        <Path d={joints.join('')} stroke={boardColors.base} strokeOpacity={0.35} />
      </MemoizedShapes>
      {outlineColor && (
        <Path
          d={getFramesPath([inner, outer].map((edge) => createCircleFrame(DISC_CENTER, edge)))}
          stroke={outlineColor}
          strokeWidth={2.5}
        />
      )}
    </G>
  );
});

interface RingMarksProps {
  readonly ring: number;
  readonly pattern: string;
  readonly stop: number;
  readonly radius: number;
  readonly width: number;
}

/** An unset ring rests at the first stop with hollow marks. Its number turns with it. */
export const RingMarks = memo(function RingMarks({
  ring,
  pattern,
  stop,
  radius,
  width,
}: RingMarksProps): ReactElement {
  const isSet = stop !== EMPTY;
  const shownStop = isSet ? stop : STOPS[0];
  const marks = SLOTS.filter((slot) => countMarks(pattern, shownStop, slot) > 0).map((slot) =>
    createCircleFrame(getSlotPoint(radius, slot), Math.min(9, width * 0.33)),
  );
  return (
    <>
      <Path
        d={getFramesPath(marks)}
        fill={isSet ? boardColors.entry : boardColors.tile}
        stroke={isSet ? boardColors.tile : boardColors.given}
        strokeWidth={isSet ? 1.2 : 1.8}
      />
      <BoardText
        {...getSlotPoint(radius, shownStop - 0.5)}
        size={14}
        color={boardColors.given}
        font="serifBold"
      >
        {ring + 1}
      </BoardText>
    </>
  );
});

interface SpokeRodProps extends Spoke {
  readonly isCompleted: boolean;
  /** Marks the spoke that is selected or that a hint refers to. */
  readonly accentColor?: string;
}

export const SpokeRod = memo(function SpokeRod({
  slot,
  total,
  isCompleted,
  accentColor,
}: SpokeRodProps): ReactElement {
  const tag = getSlotPoint(TAG_ORBIT_RADIUS, slot);
  const opacity = isCompleted ? COMPLETED_CLUE_OPACITY : 1;
  return (
    <G>
      <Path
        d={getPolylinePath([
          getSlotPoint(HUB_RADIUS, slot),
          getSlotPoint(TAG_ORBIT_RADIUS - TAG_RADIUS, slot),
        ])}
        stroke={accentColor ?? boardColors.clay}
        strokeWidth={accentColor ? 5 : 3}
        strokeOpacity={opacity}
      />
      <Circle
        cx={tag.x}
        cy={tag.y}
        r={TAG_RADIUS}
        fill={accentColor ?? TAG_COLOR}
        fillOpacity={opacity}
      />
      <Numeral {...tag} size={32} value={total} color={boardColors.tile} />
    </G>
  );
});
