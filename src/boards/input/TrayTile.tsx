import isEqual from 'fast-deep-equal/react';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PressableBase } from '../../components/PressableBase';
import { useStableCallback } from '../../components/useStableCallback';
import { boardColors, durations, MIN_TOUCH_TARGET, radii, useIsCompact } from '../../theme';
import type { WindowPoint } from '../boardProps';
import { FACE_SIZE } from './Key';
import { getSlotStyle } from './TrayGrid';

const DRAG_THRESHOLD = 8;
const TILE_DEPTH = 3;
const CHOSEN_TILE_COLOR = '#C9EEDF';

interface TrayTileProps {
  readonly testID: string;
  readonly label: string;
  /** That of the `TrayGrid` around the tile. */
  readonly slotsPerRow: number;
  readonly isChosen: boolean;
  readonly onPress: () => void;
  readonly onDrop: (point: WindowPoint) => void;
  readonly children: ReactNode;
}

/** Compares its face by value, so that a move renders only the tiles that it changes. */
const DraggableTile = memo(function DraggableTile({
  testID,
  label,
  slotsPerRow,
  isChosen,
  onPress,
  onDrop,
  children,
}: TrayTileProps): ReactElement {
  const height = useIsCompact() ? MIN_TOUCH_TARGET - TILE_DEPTH : FACE_SIZE + 2;
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    zIndex: offsetY.get() === 0 ? 0 : 1,
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .onUpdate(({ translationX, translationY }) => {
      offsetX.set(translationX);
      offsetY.set(translationY);
    })
    .onEnd(({ absoluteX, absoluteY }, isSuccess) => {
      if (isSuccess) scheduleOnRN(onDrop, { x: absoluteX, y: absoluteY });
    })
    .onFinalize(() => {
      offsetX.set(withTiming(0, { duration: durations.pressOut }));
      offsetY.set(withTiming(0, { duration: durations.pressOut }));
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[getSlotStyle(slotsPerRow), dragStyle]}>
        <PressableBase
          testID={testID}
          accessibilityLabel={label}
          aria-selected={isChosen}
          depth={TILE_DEPTH}
          hitSlop={2}
          radius={radii.sm}
          faceColor={isChosen ? CHOSEN_TILE_COLOR : boardColors.tile}
          baseColor={isChosen ? boardColors.entry : boardColors.line}
          borderColor={isChosen ? boardColors.selection : boardColors.recess}
          faceStyle={{ height }}
          onPress={onPress}
        >
          {children}
        </PressableBase>
      </Animated.View>
    </GestureDetector>
  );
}, isEqual);

/** A tile that can be tapped, or dragged onto the board. It follows the finger on the UI thread. */
export function TrayTile({ onPress, onDrop, ...tileProps }: TrayTileProps): ReactElement {
  const handlers = { onPress: useStableCallback(onPress), onDrop: useStableCallback(onDrop) };
  return <DraggableTile {...tileProps} {...handlers} />;
}
