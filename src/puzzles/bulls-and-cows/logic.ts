import { createFilledArray, createRange } from '../../engine/arrays';
import { EMPTY, type ImplicitTechnique, type PuzzleModel, type Rule } from '../../engine/model';
import { listEliminations } from '../../engine/solverState';
import { createGroupRule, createUsedValueElimination } from '../../engine/techniques/valueGroups';
import type { PuzzleLogic } from '../puzzleType';
import {
  getPartCell,
  getPartName,
  getSlotCount,
  givensSchema,
  PART_IN,
  PART_OUT,
  PARTS,
  type Copy,
  type EmblemGivens,
} from './givens';
import { createPartTechniques } from './partTechniques';
import { createSlotTechniques } from './slotTechniques';

function createScoreRule({ parts, exact, misplaced }: Copy, clue: number): Rule {
  const slots = createRange(parts.length);
  return {
    key: 'score',
    cells: slots,
    clues: [clue],
    isSatisfiable(candidates) {
      const isCountPossible = (
        count: number,
        isMatch: (part: number, slot: number) => boolean,
      ): boolean => {
        const matches = slots.map((slot) => candidates[slot].map((part) => isMatch(part, slot)));
        const minCount = matches.filter((results) => !results.includes(false)).length;
        const maxCount = matches.filter((results) => results.includes(true)).length;
        return minCount <= count && count <= maxCount;
      };
      return (
        isCountPossible(exact, (part, slot) => parts[slot] === part) &&
        isCountPossible(exact + misplaced, (part) => parts.includes(part))
      );
    },
  };
}

/** Defines the derived cell of `part`. */
function createPresenceRule(slots: readonly number[], part: number): Rule {
  const partCell = getPartCell(slots.length, part);
  return {
    key: 'score',
    cells: [...slots, partCell],
    isSatisfiable: (candidates) =>
      candidates[partCell].some((value) =>
        value === PART_IN
          ? slots.some((slot) => candidates[slot].includes(part))
          : slots.every((slot) => candidates[slot].some((other) => other !== part)),
      ),
  };
}

/** A placed part is in the glyph, and a part that is out fits no slot. */
function createPresenceBookkeeping(slots: readonly number[], part: number): ImplicitTechnique {
  const partCell = getPartCell(slots.length, part);
  return {
    scope: [...slots, partCell],
    findChanges(state) {
      if (slots.some((slot) => state.values[slot] === part)) {
        return { placements: [{ cell: partCell, value: PART_IN }] };
      }
      if (state.values[partCell] !== PART_OUT) return undefined;
      return { eliminations: listEliminations(state, slots, (value) => value === part) };
    },
  };
}

function createModel(givens: EmblemGivens): PuzzleModel {
  const slots = createRange(getSlotCount(givens));
  const parts = createRange(PARTS.length);
  const group = { cells: slots, values: parts };
  return {
    domains: [...slots.map(() => parts), ...parts.map(() => [PART_OUT, PART_IN])],
    givenValues: createFilledArray(slots.length, EMPTY),
    rules: [
      createGroupRule('repeatedPart', group),
      ...givens.copies.map(createScoreRule),
      ...parts.map((part) => createPresenceRule(slots, part)),
    ],
    createImplicitTechniques: () => [
      createUsedValueElimination(group),
      ...parts.map((part) => createPresenceBookkeeping(slots, part)),
    ],
    createTechniques: () => [
      ...createSlotTechniques(givens.copies),
      ...createPartTechniques(givens.copies),
    ],
  };
}

export const logic: PuzzleLogic<EmblemGivens> = {
  givensSchema,
  techniqueKeys: [
    'partCount',
    'solidDots',
    'onlySlot',
    'onlyPart',
    'hollowDots',
    'missingParts',
    'compareParts',
    'compareSlots',
  ],
  createModel,
  getSolutionShape: (_, solution) => ({ kind: 'sequence', items: solution }),
  getLessonAction: (_, [{ cell, value }]) => ({
    key: 'lesson.action',
    params: { slot: cell + 1, part: getPartName(value) },
  }),
};
