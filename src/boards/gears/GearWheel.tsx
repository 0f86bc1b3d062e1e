import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import { getModulo } from '../../calendar/modulo';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';
import { getFrameStyle } from '../canvas/frameStyle';
import { createCenteredFrame, getFramePath, getPointOnCircle } from '../geometry';
import { Numeral } from '../shapes/Numeral';
import { getGearPath, getOuterRadius, NUMBER_GEOMETRY, SIGN_GEOMETRY } from './wheelGeometry';

const SNAP_DURATION_MS = 130;
const FACE_INSET = 22;

const WHEEL_STYLES = {
  number: { geometry: NUMBER_GEOMETRY, fill: '#E3B48C', hub: '#CF9468', phase: 0 },
  sign: { geometry: SIGN_GEOMETRY, fill: boardColors.board, hub: boardColors.recess, phase: 0.5 },
};

interface GearWheelProps {
  readonly kind: 'number' | 'sign';
  /** The tooth at the mesh, from 0. */
  readonly toothIndex: number;
  /** Whether that tooth is the selected date's value. */
  readonly isSet: boolean;
  readonly scale: number;
}

/** One wheel. Its faces are redrawn upright at each tooth, and the native view snaps into place. */
export const GearWheel = memo(function GearWheel({
  kind,
  toothIndex,
  isSet,
  scale,
}: GearWheelProps): ReactElement {
  const { geometry, fill, hub, phase } = WHEEL_STYLES[kind];
  const { toothCount, pitchRadius, meshDegrees, direction } = geometry;
  const toothDegrees = 360 / toothCount;
  const previousToothIndex = useRef(toothIndex);
  const rotation = useSharedValue(0);
  useLayoutEffect(() => {
    const halfCount = Math.floor(toothCount / 2);
    const turn =
      getModulo(toothIndex - previousToothIndex.current + halfCount, toothCount) - halfCount;
    previousToothIndex.current = toothIndex;
    rotation.set(direction * turn * toothDegrees);
    rotation.set(withTiming(0, { duration: SNAP_DURATION_MS }));
  }, [toothIndex, toothCount, toothDegrees, direction, rotation]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));

  const side = 2 * getOuterRadius(geometry) + 2;
  const center = { x: side / 2, y: side / 2 };
  const faceRadius = pitchRadius - FACE_INSET;
  const hubRadius = faceRadius - 22;
  const meshFrame = createCenteredFrame(getPointOnCircle(center, faceRadius, meshDegrees), 30);
  return (
    <Animated.View
      style={[getFrameStyle(createCenteredFrame(geometry.center, side), scale), rotationStyle]}
    >
      <Svg width={side * scale} height={side * scale} viewBox={`0 0 ${side} ${side}`}>
        <Path
          d={getGearPath(center, pitchRadius, toothCount, meshDegrees + phase * toothDegrees)}
          fill={fill}
          stroke={boardColors.base}
          strokeLinejoin="round"
        />
        <Circle cx={center.x} cy={center.y} r={hubRadius} fill={hub} />
        <Path
          d={getGearPath(center, hubRadius - 7, toothCount * 2, 0, 4)}
          fill="none"
          stroke={fill}
          strokeWidth={1.5}
        />
        {kind === 'number' && <Circle cx={center.x} cy={center.y} r={10} fill="#4A3A26" />}
        <Path
          d={getFramePath(meshFrame)}
          fill={isSet ? boardColors.tile : 'none'}
          stroke={isSet ? boardColors.entry : boardColors.base}
          strokeWidth={isSet ? 2 : 1}
          strokeDasharray={isSet ? undefined : '3 3'}
        />
        {createRange(toothCount).map((offset) => {
          const face = (toothIndex + offset) % toothCount;
          const point = getPointOnCircle(
            center,
            faceRadius,
            meshDegrees + direction * offset * toothDegrees,
          );
          const color = isSet && offset === 0 ? boardColors.entry : boardColors.given;
          return (
            <G key={face} transform={`translate(${point.x} ${point.y})`}>
              {kind === 'number' ? (
                <Numeral x={0} y={0} size={29} value={face + 1} color={color} />
              ) : (
                <ArtShape art={daySigns[face]} x={0} y={0} size={25} color={color} />
              )}
            </G>
          );
        })}
      </Svg>
    </Animated.View>
  );
});
