import { createRange } from '../../engine/arrays';
import type { MessageValue } from '../../engine/message';
import { EMPTY, type Deduction, type SolverState, type Technique } from '../../engine/model';
import { getOpenCellsWithCandidate, listEliminations } from '../../engine/solverState';
import { getIndexLetter } from '../indexLetter';
import { getPartCell, getPartName, PART_IN, PART_OUT, PARTS, type Copy } from './givens';
import { listCopyPairs, listPartCells, selectParts } from './partTechniques';

// Techniques that decide the slots of parts.

type DeductionFinder = (state: SolverState) => Deduction | undefined;

/** Returns the open slots among `slots` in which the part of `copy` can still be right. */
function listOpenMatches(state: SolverState, copy: Copy, slots: readonly number[]): number[] {
  return slots.filter(
    (slot) => state.values[slot] === EMPTY && state.candidates[slot].includes(copy.parts[slot]),
  );
}

function listPlacedMatches(state: SolverState, copy: Copy, slots: readonly number[]): number[] {
  return slots.filter((slot) => state.values[slot] === copy.parts[slot]);
}

function findOnlyPart(state: SolverState, slot: number): Deduction | undefined {
  if (state.values[slot] !== EMPTY || state.candidates[slot].length !== 1) return undefined;
  const [value] = state.candidates[slot];
  return {
    placements: [{ cell: slot, value }],
    regionCells: [slot],
    explanation: { key: 'hints.onlyPart', params: { slot: slot + 1, part: getPartName(value) } },
  };
}

/** A part of the glyph with one slot left goes there; a part with none is out. */
function findOnlySlot(state: SolverState, slotCount: number, part: number): Deduction | undefined {
  const slots = createRange(slotCount);
  const partCell = getPartCell(slotCount, part);
  const openSlots = getOpenCellsWithCandidate(state, slots, part);
  if (state.values[partCell] === EMPTY && openSlots.length === 0) {
    return {
      placements: [{ cell: partCell, value: PART_OUT }],
      regionCells: slots,
      explanation: { key: 'hints.noSlot', params: { part: getPartName(part) } },
    };
  }
  if (state.values[partCell] !== PART_IN || openSlots.length !== 1) return undefined;
  const [slot] = openSlots;
  return {
    placements: [{ cell: slot, value: part }],
    regionCells: slots,
    candidateCells: [partCell],
    explanation: { key: 'hints.onlySlot', params: { slot: slot + 1, part: getPartName(part) } },
  };
}

/** Compares the solid dots of a copy with the parts that are, or can be, in the right slot. */
function findSolidDots(state: SolverState, copy: Copy, clue: number): Deduction | undefined {
  const slots = createRange(copy.parts.length);
  const openSlots = listOpenMatches(state, copy, slots);
  const placedSlots = listPlacedMatches(state, copy, slots);
  if (openSlots.length === 0) return undefined;
  const getNames = (cells: readonly number[]): MessageValue[] =>
    cells.map((slot) => getPartName(copy.parts[slot]));
  const params = { copy: getIndexLetter(clue), exact: copy.exact };
  const evidence = { evidenceClues: [clue], evidenceCells: placedSlots };
  if (placedSlots.length === copy.exact) {
    const key = copy.exact === 0 ? 'hints.noSolidDot' : 'hints.solidDotsUsed';
    return {
      ...evidence,
      eliminations: openSlots.map((cell) => ({ cell, values: [copy.parts[cell]] })),
      regionCells: slots,
      explanation: {
        key,
        params: { ...params, known: getNames(placedSlots), parts: getNames(openSlots) },
      },
    };
  }
  if (placedSlots.length + openSlots.length !== copy.exact) return undefined;
  const [slot] = openSlots;
  const part = copy.parts[slot];
  return {
    ...evidence,
    placements: [{ cell: slot, value: part }],
    regionCells: [slot],
    explanation: {
      key: 'hints.solidDotsNeeded',
      params: {
        ...params,
        parts: getNames([...placedSlots, ...openSlots]),
        part: getPartName(part),
        slot: slot + 1,
      },
    },
  };
}

/** Once its hollow dots are accounted for, every other part of a copy is in its slot or out. */
function findHollowDots(state: SolverState, copy: Copy, clue: number): Deduction | undefined {
  const slotCount = copy.parts.length;
  const misplacedParts = selectParts(state, slotCount, copy.parts, PART_IN).filter(
    (part) => !state.candidates[copy.parts.indexOf(part)].includes(part),
  );
  if (misplacedParts.length !== copy.misplaced) return undefined;
  const otherParts = copy.parts.filter((part) => !misplacedParts.includes(part));
  const eliminations = listEliminations(
    state,
    createRange(slotCount),
    (part, slot) => otherParts.includes(part) && copy.parts[slot] !== part,
  );
  if (eliminations.length === 0) return undefined;
  const parts = otherParts.filter((part) =>
    eliminations.some(({ values }) => values.includes(part)),
  );
  return {
    eliminations,
    regionCells: createRange(slotCount),
    evidenceClues: [clue],
    candidateCells: listPartCells(slotCount, misplacedParts),
    explanation: {
      key: copy.misplaced === 0 ? 'hints.noHollowDot' : 'hints.hollowDotsUsed',
      params: {
        copy: getIndexLetter(clue),
        misplaced: copy.misplaced,
        known: misplacedParts.map(getPartName),
        parts: parts.map(getPartName),
      },
    },
  };
}

function listDifferingSlots(first: Copy, second: Copy): number[] {
  return first.parts.flatMap((part, slot) => (part === second.parts[slot] ? [] : slot));
}

/**
 * The slots in which two copies agree add equally to both, so the rest make the difference in
 * solid dots. Concludes when that needs each open match of `higher`, and none of `lower`.
 */
function findSlotComparison(
  state: SolverState,
  copies: readonly Copy[],
  [higher, lower]: readonly number[],
): Deduction | undefined {
  const [higherCopy, lowerCopy] = [copies[higher], copies[lower]];
  const slots = listDifferingSlots(higherCopy, lowerCopy);
  const neededSlots = listOpenMatches(state, higherCopy, slots);
  const maxDifference =
    neededSlots.length +
    listPlacedMatches(state, higherCopy, slots).length -
    listPlacedMatches(state, lowerCopy, slots).length;
  const [slot] = [...neededSlots, ...listOpenMatches(state, lowerCopy, slots)];
  if (slot === undefined || maxDifference !== higherCopy.exact - lowerCopy.exact) return undefined;
  const isPlacement = neededSlots.length > 0;
  const part = (isPlacement ? higherCopy : lowerCopy).parts[slot];
  return {
    ...(isPlacement
      ? { placements: [{ cell: slot, value: part }] }
      : { eliminations: [{ cell: slot, values: [part] }] }),
    regionCells: slots,
    evidenceClues: [higher, lower],
    explanation: {
      key: 'hints.compareSlots',
      params: {
        context: isPlacement ? 'needed' : 'excluded',
        first: getIndexLetter(higher),
        second: getIndexLetter(lower),
        firstExact: higherCopy.exact,
        secondExact: lowerCopy.exact,
        slots: slots.map((other) => other + 1),
        slot: slot + 1,
        part: getPartName(part),
      },
    },
  };
}

export function createSlotTechniques(copies: readonly Copy[]): Technique[] {
  const slotCount = copies[0].parts.length;
  const scope = createRange(slotCount + PARTS.length);
  const createTechnique = (
    key: string,
    difficulty: Technique['difficulty'],
    findDeduction: DeductionFinder,
  ): Technique => ({ key, difficulty, scope, findDeduction });
  const isComparable = (first: Copy, second: Copy): boolean =>
    listDifferingSlots(first, second).length < slotCount;
  return [
    ...copies.flatMap((copy, clue) => [
      createTechnique('solidDots', 1, (state) => findSolidDots(state, copy, clue)),
      createTechnique('hollowDots', 2, (state) => findHollowDots(state, copy, clue)),
    ]),
    ...PARTS.map((_, part) =>
      createTechnique('onlySlot', 1, (state) => findOnlySlot(state, slotCount, part)),
    ),
    ...createRange(slotCount).map((slot) =>
      createTechnique('onlyPart', 1, (state) => findOnlyPart(state, slot)),
    ),
    ...listCopyPairs(copies, isComparable).map((pair) =>
      createTechnique('compareSlots', 4, (state) => findSlotComparison(state, copies, pair)),
    ),
  ];
}
