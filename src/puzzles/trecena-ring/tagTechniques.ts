import { listCombinations } from '../../engine/arrays';
import {
  EMPTY,
  type ImplicitTechnique,
  type SolverState,
  type Technique,
} from '../../engine/model';
import { joinWithoutBreaks } from '../../engine/noBreakText';
import {
  getCellsWithValue,
  getOpenCells,
  getOpenCellsWithCandidate,
  listEliminations,
} from '../../engine/solverState';
import { listAssignments, listUnsupportedCandidates } from '../../engine/techniques/assignments';
import { getCyclicDistance, listPartners, listSlotTags, NUMBERS, SLOTS, type Tag } from './givens';

const MAX_RUN_COUNT = 4;
/** The most candidates of a slot that an explanation asks a player to track. */
const MAX_LISTED_CANDIDATE_COUNT = 4;

/** Input of `HintDiagram`: numbers on the 13-cycle. */
export interface CycleDiagram {
  readonly origins: readonly { readonly number: number; readonly distance: number }[];
  readonly value: number;
}

function createDiagram({ values }: SolverState, tags: readonly Tag[], value: number): CycleDiagram {
  return { origins: tags.map(({ to, distance }) => ({ number: values[to], distance })), value };
}

/** A tag from a placed number leaves its other slot two numbers. */
export function createTagElimination({ from, to, distance }: Tag): ImplicitTechnique {
  return {
    scope: [from, to],
    findChanges: (state) => ({
      eliminations: listEliminations(state, [from, to], (value, slot) => {
        const otherValue = state.values[slot === from ? to : from];
        return otherValue !== EMPTY && getCyclicDistance(value, otherValue) !== distance;
      }),
    }),
  };
}

/** Of the two numbers at the tag's distance from the one in `tag.to`, one is already placed. */
export function createUsedNumber(tag: Tag): Technique {
  const { clue, from, to, distance } = tag;
  return {
    key: 'usedNumber',
    difficulty: 1,
    scope: SLOTS,
    findDeduction(state) {
      const number = state.values[to];
      if (number === EMPTY || state.values[from] !== EMPTY) return undefined;
      const partners = listPartners(number, distance);
      const usedNumber = partners.find((partner) => state.values.includes(partner));
      const value = partners.find((partner) => partner !== usedNumber);
      if (usedNumber === undefined || value === undefined) return undefined;
      return {
        placements: [{ cell: from, value }],
        regionCells: [from, to],
        evidenceCells: [to, ...getCellsWithValue(state, SLOTS, usedNumber)],
        evidenceClues: [clue],
        diagram: createDiagram(state, [tag], value),
        explanation: {
          key: 'hints.usedNumber',
          params: { number, distance, partners, usedNumber, value },
        },
      };
    },
  };
}

/** Two tags from placed numbers agree on one number for `slot`. */
export function createBothNeighbors(slot: number, slotTags: readonly Tag[]): Technique {
  return {
    key: 'bothNeighbors',
    difficulty: 1,
    scope: [slot, ...slotTags.map(({ to }) => to)],
    findDeduction(state) {
      const { values } = state;
      if (values[slot] !== EMPTY) return undefined;
      const [pair] = listCombinations(
        slotTags.filter(({ to }) => values[to] !== EMPTY),
        2,
      );
      if (!pair) return undefined;
      const [partners, otherPartners] = pair.map(({ to, distance }) =>
        listPartners(values[to], distance),
      );
      // Two different numbers never share both partners, because 13 is odd.
      const value = partners.find((partner) => otherPartners.includes(partner));
      if (value === undefined) return undefined;
      const [first, second] = pair;
      return {
        placements: [{ cell: slot, value }],
        regionCells: [slot, first.to, second.to],
        evidenceCells: [first.to, second.to],
        evidenceClues: [first.clue, second.clue],
        diagram: createDiagram(state, pair, value),
        explanation: {
          key: 'hints.bothNeighbors',
          params: {
            number: values[first.to],
            distance: first.distance,
            partners,
            otherNumber: values[second.to],
            otherDistance: second.distance,
            otherPartners,
            value,
          },
        },
      };
    },
  };
}

/** Makes `technique` also outline the tags that join the slots it reasons about to placed numbers. */
export function addLimitingTags(tags: readonly Tag[], technique: Technique): Technique {
  return {
    ...technique,
    scope: SLOTS,
    findDeduction(state) {
      const deduction = technique.findDeduction(state);
      if (!deduction) return undefined;
      const { regionCells, candidateCells = regionCells, evidenceClues = [] } = deduction;
      const limitingClues = getOpenCells(state, candidateCells)
        .flatMap((slot) => listSlotTags(tags, slot))
        .filter(({ to }) => state.values[to] !== EMPTY)
        .map(({ clue }) => clue);
      return { ...deduction, evidenceClues: [...evidenceClues, ...limitingClues] };
    },
  };
}

/** A missing number fits one slot, once the tags from placed numbers are considered. */
export function createOnlySlot(tags: readonly Tag[]): Technique {
  return {
    key: 'onlySlot',
    difficulty: 2,
    scope: SLOTS,
    findDeduction(state) {
      for (const value of NUMBERS) {
        const slots = getOpenCellsWithCandidate(state, SLOTS, value);
        if (slots.length !== 1) continue;
        const otherSlots = getOpenCells(state, SLOTS).filter((slot) => slot !== slots[0]);
        const blockingTags = otherSlots.flatMap(
          (slot) =>
            listSlotTags(tags, slot).find(
              ({ to, distance }) =>
                state.values[to] !== EMPTY &&
                getCyclicDistance(value, state.values[to]) !== distance,
            ) ?? [],
        );
        const isDirect = blockingTags.length === otherSlots.length;
        return {
          placements: [{ cell: slots[0], value }],
          regionCells: [...slots, ...otherSlots],
          evidenceClues: blockingTags.map(({ clue }) => clue),
          candidateCells: otherSlots,
          explanation: {
            key: isDirect ? 'hints.onlySlot' : 'hints.onlySlotAfterSteps',
            params: { value },
          },
        };
      }
      return undefined;
    },
  };
}

/** The few candidates of `tag.to` limit `tag.from` to the numbers at the tag's distance. */
export function createCountOnward({ clue, from, to, distance }: Tag): Technique {
  return {
    key: 'countOnward',
    difficulty: 2,
    scope: [from, to],
    findDeduction(state) {
      const sources = state.candidates[to];
      if (state.values[to] !== EMPTY || sources.length > MAX_LISTED_CANDIDATE_COUNT)
        return undefined;
      const partners = sources.flatMap((source) => listPartners(source, distance));
      const eliminations = listEliminations(state, [from], (value) => !partners.includes(value));
      if (eliminations.length === 0) return undefined;
      const remaining = state.candidates[from].filter((value) => partners.includes(value));
      if (remaining.length > MAX_LISTED_CANDIDATE_COUNT) return undefined;
      const isSolved = remaining.length === 1;
      return {
        eliminations,
        placements: isSolved ? [{ cell: from, value: remaining[0] }] : [],
        regionCells: [from, to],
        evidenceCells: [to],
        evidenceClues: [clue],
        candidateCells: [from, to],
        explanation: {
          key: isSolved ? 'hints.countOnwardSolved' : 'hints.countOnward',
          params: { sources, distance, remaining },
        },
      };
    },
  };
}

/** Lists the few ways to number a run of open slots that consecutive `tags` join. */
export function createRun(tags: readonly Tag[]): Technique {
  const slots = [tags[0].from, ...tags.map(({ to }) => to)];
  const isValidPrefix = (values: readonly number[]): boolean => {
    const last = values.length - 1;
    if (last === 0) return true;
    return (
      values.indexOf(values[last]) === last &&
      getCyclicDistance(values[last - 1], values[last]) === tags[last - 1].distance
    );
  };
  return {
    key: 'fewRuns',
    difficulty: slots.length > 3 ? 4 : 3,
    scope: slots,
    findDeduction(state) {
      if (slots.every((slot) => state.candidates[slot].length > 2)) return undefined;
      if (getOpenCells(state, slots).length < 2) return undefined;
      const runs = listAssignments(state.candidates, slots, isValidPrefix, MAX_RUN_COUNT + 1);
      if (runs.length === 0 || runs.length > MAX_RUN_COUNT) return undefined;
      const eliminations = listUnsupportedCandidates(state, slots, runs);
      if (eliminations.length === 0) return undefined;
      const placements = eliminations
        .map(({ cell }) => ({ cell, value: runs[0][slots.indexOf(cell)] }))
        .filter(({ cell, value }) => runs.every((run) => run[slots.indexOf(cell)] === value))
        .slice(0, 1);
      return {
        ...(placements.length > 0 ? { placements } : { eliminations }),
        regionCells: slots,
        evidenceCells: [slots[0]],
        evidenceClues: tags.map(({ clue }) => clue),
        // A longer note would mostly repeat the missing numbers.
        candidateCells: slots.filter(
          (slot) => state.candidates[slot].length <= MAX_LISTED_CANDIDATE_COUNT,
        ),
        explanation: {
          key: placements.length > 0 ? 'hints.fewRunsSolved' : 'hints.fewRuns',
          params: {
            context: placements[0]?.cell === slots[0] ? 'first' : 'later',
            distances: tags.map(({ distance }) => distance),
            runs: runs.map((run) => joinWithoutBreaks(run, '–')),
            value: placements[0]?.value ?? EMPTY,
          },
        },
      };
    },
  };
}

/** Returns each simple path of `tagCount` tags once. */
export function listTagPaths(tags: readonly Tag[], tagCount: number): Tag[][] {
  const tagsBySlot = SLOTS.map((slot) => listSlotTags(tags, slot));
  let paths = tagsBySlot.flat().map((tag) => [tag]);
  for (let length = 1; length < tagCount; length++) {
    paths = paths.flatMap((path) =>
      tagsBySlot[path[length - 1].to]
        .filter(({ to }) => path.every(({ from }) => from !== to))
        .map((tag) => [...path, tag]),
    );
  }
  return paths.filter((path) => path[0].from < path[tagCount - 1].to);
}
