import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { listAssignments } from '../../engine/techniques/assignments';
import { findSightLineReason, type RefutedPlot } from './sightLineReasons';
import { countVisible } from './visibility';

const SIZE = 5;
const LINE_COUNT = 200;

interface Sample extends RefutedPlot {
  /** Every order of the line with the refuted height in its plot. */
  readonly orders: readonly number[][];
}

/** Returns each height of a random line that misses a clue in all of its orders. */
function listSamples(seed: number): Sample[] {
  const random = createRandom(seed);
  const solution = random.shuffleItems(createRange(SIZE, 1));
  const visibleCount = countVisible(solution);
  const candidates = solution.map((trueHeight) =>
    createRange(SIZE, 1).filter((height) => height === trueHeight || random.getBoolean(0.6)),
  );
  const isDistinct = (prefix: readonly number[]) => new Set(prefix).size === prefix.length;
  const allOrders = listAssignments(candidates, createRange(SIZE), isDistinct);
  return candidates.flatMap((heights, position) =>
    heights.flatMap((height): Sample[] => {
      const orders = allOrders.filter((order) => order[position] === height);
      const signs = new Set(orders.map((order) => Math.sign(countVisible(order) - visibleCount)));
      if (signs.size !== 1 || signs.has(0)) return [];
      const direction = signs.has(1) ? 'tooMany' : 'tooFew';
      return [{ candidates, position, heights: [height], direction, visibleCount, orders }];
    }),
  );
}

const samples = createRange(LINE_COUNT, 1).flatMap(listSamples);

function isSeen(order: readonly number[], position: number) {
  return order.slice(0, position).every((other) => other < order[position]);
}

/** What the text of each reason states about an order of the line. */
const CLAIMS: Record<string, (order: readonly number[], sample: Sample) => boolean> = {
  seen: (order, { position }) => position > 0 && isSeen(order, position),
  hidden: (order, { position }) => !isSeen(order, position),
  hiding: (order, { position }) =>
    isSeen(order, position) && order.slice(position).some((other) => other < order[position]),
  lowFirst: (order, { position, candidates }) =>
    position === 0 && candidates[0].some((other) => other > order[0]),
  lowFirstOfTwo: (order, { position, visibleCount }) =>
    position === 0 &&
    visibleCount === 2 &&
    order.slice(0, order.indexOf(SIZE)).some((other) => other > order[0]),
};

it.each(Object.keys(CLAIMS))('chooses %s only if it holds in every order', (reason) => {
  const matches = samples.filter((sample) => findSightLineReason(sample) === reason);

  expect(matches).not.toHaveLength(0);
  expect(
    matches.filter((sample) => !sample.orders.every((order) => CLAIMS[reason](order, sample))),
  ).toEqual([]);
});

it('chooses the general text if one height is hidden and another is seen', () => {
  const reason = findSightLineReason({
    candidates: [[2], [1, 3, 4], [3, 4], [5], [1, 3, 4]],
    position: 1,
    heights: [1, 4],
    direction: 'tooFew',
    visibleCount: 4,
  });

  expect(reason).toBe('onePlot');
});
