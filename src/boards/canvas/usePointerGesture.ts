import { useEffect, useMemo } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';

import type { Point } from '../geometry';

/** Points are relative to the view that has the gesture. */
export interface PointerHandlers {
  onPress(point: Point): void;
  onMove(point: Point): void;
  onRelease(): void;
  /** A second finger landed, or the system took the touch. */
  onCancel(): void;
}

function createPointerGesture(testID: string): {
  gesture: PanGesture;
  setHandlers(handlers: PointerHandlers): void;
} {
  let handlers: PointerHandlers | undefined;
  let isTracking = false;

  function stopTracking(isCancelled: boolean): void {
    if (!isTracking) return;
    isTracking = false;
    if (isCancelled) handlers?.onCancel();
    else handlers?.onRelease();
  }

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ x, y }) => {
      isTracking = true;
      handlers?.onPress({ x, y });
    })
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) stopTracking(true);
    })
    .onUpdate(({ x, y }) => {
      if (isTracking) handlers?.onMove({ x, y });
    })
    // A stationary tap never activates the pan, so it finalizes as FAILED.
    .onFinalize(({ state }) => stopTracking(state === State.CANCELLED));

  return {
    gesture,
    setHandlers(nextHandlers) {
      handlers = nextHandlers;
    },
  };
}

/** Returns one stable gesture for taps and drags. Attach it to a view without children. */
export function usePointerGesture(testID: string, handlers: PointerHandlers): PanGesture {
  const { gesture, setHandlers } = useMemo(() => createPointerGesture(testID), [testID]);
  useEffect(() => setHandlers(handlers));
  return gesture;
}
