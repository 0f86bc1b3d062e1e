import { useEffect, useMemo, useState } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';

import type { Point } from '../geometry';

export type CancelCause = 'secondPointer' | 'system';

/** Points are relative to the view that has the gesture. */
export interface PointerHandlers {
  onPress(point: Point): void;
  onMove(point: Point): void;
  onRelease(): void;
  onCancel(cause: CancelCause): void;
}

/**
 * The state lives in an object because the worklets plugin rewrites gesture callbacks, also with
 * `runOnJS`, and gives each its own copy of any variable that it captures.
 */
class PointerTracker {
  private handlers: PointerHandlers | undefined;
  private isTracking = false;

  setHandlers(handlers: PointerHandlers): void {
    this.handlers = handlers;
  }

  start(point: Point): void {
    this.isTracking = true;
    this.handlers?.onPress(point);
  }

  move(point: Point): void {
    if (this.isTracking) this.handlers?.onMove(point);
  }

  stop(cancelCause?: CancelCause): void {
    if (!this.isTracking) return;
    this.isTracking = false;
    if (cancelCause) this.handlers?.onCancel(cancelCause);
    else this.handlers?.onRelease();
  }
}

function createPointerGesture(testID: string, tracker: PointerTracker): PanGesture {
  return (
    Gesture.Pan()
      .withTestId(testID)
      .runOnJS(true)
      .minDistance(1)
      .onBegin(({ x, y }) => tracker.start({ x, y }))
      .onTouchesDown(({ numberOfTouches }) => {
        if (numberOfTouches > 1) tracker.stop('secondPointer');
      })
      .onUpdate(({ x, y }) => tracker.move({ x, y }))
      // A stationary tap never activates the pan, so it finalizes as FAILED.
      .onFinalize(({ state }) => tracker.stop(state === State.CANCELLED ? 'system' : undefined))
  );
}

/** Returns one stable gesture for taps and drags. Attach it to a view without children. */
export function usePointerGesture(testID: string, handlers: PointerHandlers): PanGesture {
  const [tracker] = useState(() => new PointerTracker());
  useEffect(() => tracker.setHandlers(handlers));
  return useMemo(() => createPointerGesture(testID, tracker), [testID, tracker]);
}
