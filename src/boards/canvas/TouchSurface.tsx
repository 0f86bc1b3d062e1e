import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useHaptics } from '../../services/useHaptics';
import type { BoardInput } from '../boardProps';
import { findNearestFrame, type Point } from '../geometry';
import type { BoardInteraction, BoardTarget } from './boardInteraction';
import { PressIndicator } from './PressIndicator';
import { useBackSuppression } from './useBackSuppression';
import { usePointerGesture } from './usePointerGesture';

/** How far outside a target a touch still hits it, in board units. */
const HIT_TOLERANCE = 10;
/** The distance between interpolated samples of a drag, so that a fast one skips no target. */
const SAMPLE_DISTANCE = 6;

interface TouchSurfaceProps {
  readonly targets: readonly (BoardTarget | undefined)[];
  readonly interaction: BoardInteraction;
  readonly input: BoardInput;
  readonly scale: number;
}

interface Touch {
  readonly point: Point;
  readonly path: readonly number[];
}

/** Turns touches on a board into taps and drags over its targets. */
export function TouchSurface({
  targets,
  interaction,
  input,
  scale,
}: TouchSurfaceProps): ReactElement {
  const haptics = useHaptics();
  const suppressBackEvent = useBackSuppression();
  const view = useRef<View>(null);
  const touch = useRef<Touch>({ point: { x: 0, y: 0 }, path: [] });
  const [pressedTarget, setPressedTarget] = useState<number>();
  const frames = targets.map((target) => target?.frame);

  function findTarget(viewPoint: Point): number | undefined {
    const point = { x: viewPoint.x / scale, y: viewPoint.y / scale };
    return interaction.findTarget
      ? interaction.findTarget(point)
      : findNearestFrame(frames, point, HIT_TOLERANCE);
  }

  function extendPath(end: Point): readonly number[] {
    const { point: start, path } = touch.current;
    const distance = Math.hypot(end.x - start.x, end.y - start.y) / scale;
    const sampleCount = Math.max(1, Math.ceil(distance / SAMPLE_DISTANCE));
    let extendedPath = path;
    for (let sample = 1; sample <= sampleCount; sample++) {
      const fraction = sample / sampleCount;
      const target = findTarget({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      });
      if (target !== undefined && target !== extendedPath.at(-1)) {
        extendedPath = [...extendedPath, target];
      }
    }
    return extendedPath;
  }

  function trackPoint(point: Point): void {
    const targetAtPoint = findTarget(point);
    const tapPath = targetAtPoint === undefined ? [] : [targetAtPoint];
    const path = interaction.onDragEnd ? extendPath(point) : tapPath;
    if (path !== touch.current.path && path.length > 1) interaction.onDragChange?.(path);
    touch.current = { point, path };
    setPressedTarget(path.at(-1));
  }

  function clearTouch(): void {
    setPressedTarget(undefined);
    interaction.onDragChange?.(undefined);
  }

  const gesture = usePointerGesture('board-gesture', {
    onPress(point) {
      touch.current = { point, path: [] };
      trackPoint(point);
    },
    onMove: trackPoint,
    onRelease() {
      const { path } = touch.current;
      clearTouch();
      if (path.length === 0) return;
      haptics.play('selection');
      if (path.length === 1) interaction.onTap(path[0]);
      else interaction.onDragEnd?.(path);
    },
    onCancel(cause) {
      clearTouch();
      // A player can widen Android's back gesture until it covers the board's outer targets.
      const isDragLost = interaction.onDragEnd !== undefined && touch.current.path.length > 0;
      if (cause === 'system' && isDragLost) suppressBackEvent();
    },
  });

  useEffect(() => {
    input.setDropHandler((windowPoint, value) =>
      view.current?.measureInWindow((left, top) => {
        const target = findTarget({ x: windowPoint.x - left, y: windowPoint.y - top });
        if (target !== undefined) interaction.onDrop?.(target, value);
      }),
    );
    return () => input.setDropHandler(undefined);
  });

  const pressedFrame = pressedTarget === undefined ? undefined : frames[pressedTarget];
  return (
    <>
      {pressedFrame && <PressIndicator frame={pressedFrame} scale={scale} />}
      <GestureDetector gesture={gesture}>
        <View ref={view} collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}
