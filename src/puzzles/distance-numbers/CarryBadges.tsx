import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getCenter, getFramePath } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { MemoizedShapes } from '../../boards/shapes/MemoizedShapes';
import { boardColors } from '../../theme';
import type { DistanceLayout } from './layout';

interface CarryBadgesProps {
  readonly layout: DistanceLayout;
  readonly scale: number;
  /** The carry cells that hold 1. */
  readonly carriedCells: readonly number[];
  /** The carry cells that the open hint decides. */
  readonly targetCells: readonly number[];
}

/** The 1 that a row receives from the row below. It is an overlay, so no outline crosses it. */
export function CarryBadges({
  layout: { width, height, cellFrames },
  scale,
  carriedCells,
  targetCells,
}: CarryBadgesProps): ReactElement {
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        {[...new Set([...carriedCells, ...targetCells])].map((cell) => {
          const isTarget = targetCells.includes(cell);
          return (
            <MemoizedShapes key={cell}>
              <Path
                d={getFramePath(cellFrames[cell])}
                fill={isTarget ? boardColors.evidence : boardColors.clay}
                stroke={boardColors.tile}
              />
              <BoardText {...getCenter(cellFrames[cell])} size={13} color={boardColors.tile}>
                {isTarget ? '+?' : '+1'}
              </BoardText>
            </MemoizedShapes>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
