import { EMPTY } from '../../engine/model';
import { SLOT_COUNT } from './givens';
import { createLayout, getRingRadius, getSlotPoint } from './layout';
import { findTarget, getDragPlacement } from './touchTargets';

const LAYOUT = createLayout({ rings: ['#'.padEnd(SLOT_COUNT, '.')], spokes: [] });

function createPath(slots: readonly number[]): number[] {
  const radius = getRingRadius(LAYOUT, 0);
  return slots.flatMap((slot) => findTarget(LAYOUT, getSlotPoint(radius, slot)) ?? []);
}

it('stops a counterclockwise drag at the first stop', () => {
  expect(getDragPlacement([1], createPath([1, 0, 12, 11]))).toEqual({ cell: 0, value: 0 });
});

it('turns a ring back as soon as a drag beyond the last stop reverses', () => {
  const path = createPath([0, 1, 2, 3, 4, 5, 4]);

  expect(getDragPlacement([EMPTY], path)).toEqual({ cell: 0, value: 2 });
});
