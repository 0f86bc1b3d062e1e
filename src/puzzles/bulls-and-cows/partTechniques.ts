import { createRange, listCombinations } from '../../engine/arrays';
import type { Message } from '../../engine/message';
import { EMPTY, type Deduction, type SolverState, type Technique } from '../../engine/model';
import type { TechniqueOptions } from '../../engine/techniques/valueGroups';
import { getIndexLetter } from '../indexLetter';
import { getPartCell, getPartName, PART_IN, PART_OUT, PARTS, type Copy } from './givens';

// Techniques that decide which parts are in the glyph, whatever their slots.

const ALL_PARTS = createRange(PARTS.length);

/** Exactly `total` of `parts` are in the glyph, as `clues` show. */
interface PartCount {
  readonly parts: readonly number[];
  readonly total: number;
  readonly clues: readonly number[];
  readonly explanation: Message;
}

export function listPartCells(slotCount: number, parts: readonly number[] = ALL_PARTS): number[] {
  return parts.map((part) => getPartCell(slotCount, part));
}

/** Returns those of `parts` whose derived cell holds `value`. */
export function selectParts(
  state: SolverState,
  slotCount: number,
  parts: readonly number[],
  value: number,
): number[] {
  return parts.filter((part) => state.values[getPartCell(slotCount, part)] === value);
}

function getSharedCount({ exact, misplaced }: Copy): number {
  return exact + misplaced;
}

/** The context names the conclusion, and ends in `Known` if it rests on parts decided earlier. */
function createPartCount(
  { key, difficulty }: TechniqueOptions,
  slotCount: number,
  { parts, total, clues, explanation }: PartCount,
): Technique {
  function findDeduction(state: SolverState): Deduction | undefined {
    const [openParts, inParts, outParts] = [EMPTY, PART_IN, PART_OUT].map((value) =>
      selectParts(state, slotCount, parts, value),
    );
    const isRestOut = inParts.length === total;
    const isRestIn = inParts.length + openParts.length === total;
    if (openParts.length === 0 || (!isRestOut && !isRestIn)) return undefined;
    const knownParts = isRestOut ? inParts : outParts;
    const value = isRestOut ? PART_OUT : PART_IN;
    return {
      placements: listPartCells(slotCount, openParts).map((cell) => ({ cell, value })),
      regionCells: listPartCells(slotCount, parts),
      evidenceClues: clues,
      candidateCells: listPartCells(slotCount, knownParts),
      explanation: {
        key: explanation.key,
        params: {
          ...explanation.params,
          context: `${isRestOut ? 'out' : 'in'}${knownParts.length > 0 ? 'Known' : ''}`,
          total,
          slotCount,
          known: knownParts.map(getPartName),
          parts: openParts.map(getPartName),
        },
      },
    };
  }
  return { key, difficulty, scope: listPartCells(slotCount, parts), findDeduction };
}

function getConclusionName(inParts: readonly number[], outParts: readonly number[]): string {
  if (inParts.length === 0) return 'out';
  return outParts.length === 0 ? 'in' : 'both';
}

/**
 * The parts that two copies share add equally to both, so the rest make the whole difference.
 * Concludes when that needs each open part of `higher` in, and each of `lower` out.
 */
function createCopyComparison(copies: readonly Copy[], higher: number, lower: number): Technique {
  const slotCount = copies[higher].parts.length;
  const [higherParts, lowerParts] = [
    [higher, lower],
    [lower, higher],
  ].map(([clue, other]) =>
    copies[clue].parts.filter((part) => !copies[other].parts.includes(part)),
  );
  const differingParts = [...higherParts, ...lowerParts];
  const scope = listPartCells(slotCount, differingParts);

  function findDeduction(state: SolverState): Deduction | undefined {
    const inParts = selectParts(state, slotCount, higherParts, EMPTY);
    const outParts = selectParts(state, slotCount, lowerParts, EMPTY);
    const maxDifference =
      inParts.length +
      selectParts(state, slotCount, higherParts, PART_IN).length -
      selectParts(state, slotCount, lowerParts, PART_IN).length;
    const difference = getSharedCount(copies[higher]) - getSharedCount(copies[lower]);
    if (inParts.length + outParts.length === 0 || maxDifference !== difference) return undefined;
    const knownParts = differingParts.filter((part) => ![...inParts, ...outParts].includes(part));
    const conclusion = getConclusionName(inParts, outParts);
    return {
      placements: [
        ...listPartCells(slotCount, inParts).map((cell) => ({ cell, value: PART_IN })),
        ...listPartCells(slotCount, outParts).map((cell) => ({ cell, value: PART_OUT })),
      ],
      regionCells: scope,
      evidenceClues: [higher, lower],
      candidateCells: listPartCells(slotCount, knownParts),
      explanation: {
        key: 'hints.compareParts',
        params: {
          context: knownParts.length > 0 ? `${conclusion}Known` : conclusion,
          known: knownParts.map(getPartName),
          first: getIndexLetter(higher),
          second: getIndexLetter(lower),
          firstTotal: getSharedCount(copies[higher]),
          secondTotal: getSharedCount(copies[lower]),
          firstParts: higherParts.map(getPartName),
          secondParts: lowerParts.map(getPartName),
          inParts: inParts.map(getPartName),
          outParts: outParts.map(getPartName),
        },
      },
    };
  }
  return { key: 'compareParts', difficulty: 3, scope, findDeduction };
}

/** Returns the ordered pairs of copies for which `isComparable` holds. */
export function listCopyPairs(
  copies: readonly Copy[],
  isComparable: (first: Copy, second: Copy) => boolean,
): [number, number][] {
  return listCombinations(createRange(copies.length), 2)
    .filter(([first, second]) => isComparable(copies[first], copies[second]))
    .flatMap(([first, second]): [number, number][] => [
      [first, second],
      [second, first],
    ]);
}

export function createPartTechniques(copies: readonly Copy[]): Technique[] {
  const slotCount = copies[0].parts.length;
  const hasFewDifferences = (first: Copy, second: Copy): boolean =>
    first.parts.filter((part) => !second.parts.includes(part)).length <= 2;
  return [
    createPartCount({ key: 'partCount', difficulty: 1 }, slotCount, {
      parts: ALL_PARTS,
      total: slotCount,
      clues: [],
      explanation: { key: 'hints.glyphSize' },
    }),
    ...copies.flatMap((copy, clue) => {
      const dotCount = getSharedCount(copy);
      const params = { copy: getIndexLetter(clue), dotCount };
      return [
        createPartCount({ key: 'partCount', difficulty: 1 }, slotCount, {
          clues: [clue],
          explanation: { key: 'hints.dotCount', params },
          parts: copy.parts,
          total: dotCount,
        }),
        createPartCount({ key: 'missingParts', difficulty: 2 }, slotCount, {
          clues: [clue],
          explanation: { key: 'hints.missingParts', params },
          parts: ALL_PARTS.filter((part) => !copy.parts.includes(part)),
          total: slotCount - dotCount,
        }),
      ];
    }),
    ...listCopyPairs(copies, hasFewDifferences).map(([higher, lower]) =>
      createCopyComparison(copies, higher, lower),
    ),
  ];
}
