import { listBundledHintPages } from '../../../test/listBundledHintPages';
import { getSum } from '../../engine/arrays';
import type { HintPage } from '../../engine/hints';
import { createExplanation, type SpokeDiagram, type TechniqueKey } from './explanations';
import { countMarks, getStopName } from './givens';

const pages = listBundledHintPages('ring-rotation');

/** Whether a stop meets each demand, given its marks on the blue and the black spoke. */
const DEMANDS: Record<string, (marks: number[]) => boolean> = {
  'demands.neither': (marks) => getSum(marks) === 0,
  'demands.notBoth': (marks) => getSum(marks) < 2,
  'demands.atLeastOne': (marks) => getSum(marks) > 0,
  'demands.both': (marks) => getSum(marks) === 2,
  'demands.blueOnly': ([blue, black]) => blue > black,
  'demands.notBlueOnly': ([blue, black]) => blue <= black,
  'demands.blackOnly': ([blue, black]) => black > blue,
  'demands.notBlackOnly': ([blue, black]) => black <= blue,
};

function selectPages(keyPattern: RegExp) {
  const matches = pages.filter(({ explanation }) => keyPattern.test(explanation.key));
  expect(matches).not.toHaveLength(0);
  return matches;
}

function listMarks({ rings, spokes }: SpokeDiagram, ring: number, stop: number) {
  return spokes.map(({ slot }) => countMarks(rings[ring], stop, slot));
}

/** Returns the numbers of the other rings that put `markCount` marks on the spoke at every stop. */
function listRingNumbers(page: HintPage, markCount: number) {
  const diagram = page.diagram as SpokeDiagram;
  return diagram.candidates.flatMap((stops, ring) =>
    ring !== diagram.targetRing &&
    stops.every((stop) => listMarks(diagram, ring, stop)[0] === markCount)
      ? ring + 1
      : [],
  );
}

it('names the rings that always mark a full spoke', () => {
  for (const page of selectPages(/certainMarks/)) {
    const rings = listRingNumbers(page, 1);
    expect(page.explanation.params).toMatchObject({ rings, total: rings.length });
  }
});

it('names the rings that cannot reach a spoke which needs all others', () => {
  for (const page of selectPages(/unreachableSpoke/)) {
    const rings = listRingNumbers(page, 0);
    const total = (page.diagram as SpokeDiagram).rings.length - rings.length;
    expect(page.explanation.params).toMatchObject({ rings, total });
  }
});

it('states a demand on two spokes that exactly the kept stops meet', () => {
  for (const page of selectPages(/spokeSum|spokeDifference/)) {
    const diagram = page.diagram as SpokeDiagram;
    const { demand, stops } = page.explanation.params as {
      demand: { key: string };
      stops: string[];
    };
    const expectedStops = diagram.candidates[diagram.targetRing].filter((stop) =>
      DEMANDS[demand.key](listMarks(diagram, diagram.targetRing, stop)),
    );
    expect(stops).toEqual(expectedStops.map(getStopName));
  }
});

function explainBound(key: TechniqueKey, bound: SpokeDiagram['bound'], otherAmount: number) {
  const spokes = [
    { slot: 0, total: 1 },
    { slot: 1, total: 0 },
  ];
  const diagram = { rings: [], candidates: [], spokes, bound, targetRing: 0 };
  const conclusion = { total: 1, limit: 1 - otherAmount, keptStops: [0] };
  return createExplanation(key, { ...diagram, amounts: [0, otherAmount] }, conclusion);
}

it.each([
  [1, 'demands.notBlueOnly'],
  [2, 'demands.blackOnly'],
])('answers a lead of 1 that is already %i with %s', (otherAmount, key) => {
  expect(explainBound('spokeDifference', 'upper', otherAmount).params?.demand).toEqual({ key });
});

it('names no rings if no other ring adds to a sum', () => {
  expect(explainBound('spokeSum', 'lower', 0).key).toBe('hints.spokeSum.lowerAlone');
});
