import { listTogglePlacements } from '../../boards/input/linkInput';
import { EMPTY, type Placement } from '../../engine/model';
import { PRESENT } from '../../engine/techniques/presence';
import { listOverlappingLinks, type DominoGrid } from './givens';

/** Applies `tool` to `link`. A new counter breaks up the counters that it overlaps. */
export function listCounterPlacements(
  grid: DominoGrid,
  values: readonly number[],
  link: number,
  tool: number,
): Placement[] {
  const [placement] = listTogglePlacements(values, [link], tool);
  if (placement.value !== PRESENT) return [placement];
  const brokenLinks = listOverlappingLinks(grid, link).filter((other) => values[other] === PRESENT);
  return [placement, ...brokenLinks.map((cell) => ({ cell, value: EMPTY }))];
}
