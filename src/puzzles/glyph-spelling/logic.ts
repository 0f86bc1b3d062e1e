import { EMPTY, type PuzzleModel, type Rule, type Technique } from '../../engine/model';
import { listEliminations } from '../../engine/solverState';
import {
  createWordModelParts,
  findSpelledWord,
  formatWord,
  getSpelling,
  getWordCell,
  listAllCells,
  type WordGrid,
} from '../../engine/techniques/wordGrid';
import {
  createCommonFeature,
  createLinkedPairs,
  createReservedWords,
  getEndFeature,
  getOrdinal,
  getPositionCell,
  listSlotPositions,
  type WordLink,
} from '../../engine/techniques/wordLinks';
import {
  addWordPlacement,
  createSingleSlots,
  createSingleWords,
} from '../../engine/techniques/wordSingles';
import type { PuzzleLogic } from '../puzzleType';
import {
  createWordGrid,
  getTraceClue,
  getVowel,
  givensSchema,
  LOST_PART,
  type SpellingGivens,
} from './givens';

function listCordLinks({ cords }: SpellingGivens, grid: WordGrid): WordLink[] {
  const positionsByCell = listSlotPositions(grid);
  return cords.map(([first, second], cord) => ({
    ends: [positionsByCell[first], positionsByCell[second]],
    clues: [cord],
    getFeature: getVowel,
  }));
}

function createCordRule(grid: WordGrid, { ends, clues }: WordLink): Rule {
  const cells = ends.map((end) => getPositionCell(grid, end));
  const vowels = grid.syllables.map(getVowel);
  return {
    key: 'cordVowel',
    cells,
    clues,
    isSatisfiable: (candidates) =>
      candidates[cells[0]].some((first) =>
        candidates[cells[1]].some((second) => vowels[first] === vowels[second]),
      ),
  };
}

function listTraceRules(givens: SpellingGivens, { partialClues = [] }: WordGrid): Rule[] {
  return partialClues.flatMap((trace, cell): Rule | [] => {
    if (!trace) return [];
    return {
      key: 'trace',
      cells: [cell],
      clues: [getTraceClue(givens, cell)],
      isSatisfiable: (candidates) =>
        candidates[cell].some((syllable) => trace.syllables.includes(syllable)),
    };
  });
}

/** Returns the vowel that the entry or the trace of `cell` shows. */
function findVisibleVowel(grid: WordGrid, cell: number, value: number): string | undefined {
  const text = value === EMPTY ? grid.partialClues?.[cell]?.text : grid.syllables[value];
  return text === undefined || text.endsWith(LOST_PART) ? undefined : getVowel(text);
}

/** Carries a visible vowel along a cord to the block at its end `targetEnd`. */
function createKnownCord(grid: WordGrid, link: WordLink, targetEnd: number): Technique {
  const source = link.ends[1 - targetEnd];
  const target = link.ends[targetEnd];
  const sourceCell = getPositionCell(grid, source);
  const wordCell = getWordCell(grid, target.slot);
  return {
    key: 'cord',
    difficulty: 1,
    scope: listAllCells(grid),
    findDeduction(state) {
      const vowel = findVisibleVowel(grid, sourceCell, state.values[sourceCell]);
      if (vowel === undefined) return undefined;
      const eliminations = listEliminations(
        state,
        [wordCell],
        (word) => getEndFeature(grid, link, targetEnd, word) !== vowel,
      );
      if (eliminations.length === 0) return undefined;
      return {
        eliminations,
        regionCells: [wordCell],
        evidenceCells: [sourceCell],
        evidenceClues: link.clues,
        explanation: {
          key: 'hints.cord',
          params: {
            vowel,
            sourceSlot: grid.slots[source.slot].name,
            slot: grid.slots[target.slot].name,
            ordinal: getOrdinal(target.position),
            words: eliminations[0].values.map((word) => formatWord(grid, word)),
          },
        },
      };
    },
  };
}

function createCordTechniques(grid: WordGrid, links: readonly WordLink[]): Technique[] {
  return [
    ...links.flatMap((link) => [createKnownCord(grid, link, 0), createKnownCord(grid, link, 1)]),
    ...links.map((link) => createCommonFeature({ key: 'openCord', difficulty: 3 }, grid, link)),
    ...createLinkedPairs({ key: 'cordedPair', difficulty: 4 }, grid, links),
  ].map((technique) => addWordPlacement(grid, technique));
}

function createModel(givens: SpellingGivens): PuzzleModel {
  const grid = createWordGrid(givens);
  const links = listCordLinks(givens, grid);
  const parts = createWordModelParts(grid);
  return {
    ...parts,
    givenValues: givens.blocks
      .flat()
      .map((text) => (grid.syllables.includes(text) ? grid.syllables.indexOf(text) : EMPTY)),
    rules: [
      ...parts.rules,
      ...links.map((link) => createCordRule(grid, link)),
      ...listTraceRules(givens, grid),
    ],
    createTechniques: () => [
      ...createSingleWords(grid),
      ...createSingleSlots(grid),
      ...createCordTechniques(grid, links),
      createReservedWords(3, grid),
    ],
  };
}

export const logic: PuzzleLogic<SpellingGivens> = {
  givensSchema,
  techniqueKeys: [
    'onlyLength',
    'knownSyllable',
    'cord',
    'onlyWord',
    'onlySlot',
    'openCord',
    'reservedWords',
    'cordedPair',
  ],
  createModel,
  getSolutionShape(givens, solution) {
    const grid = createWordGrid(givens);
    const words = grid.slots.map((_, slot) => findSpelledWord(grid, slot, solution));
    return { kind: 'sequence', items: words.map((word) => getSpelling(grid, word)) };
  },
  getLessonAction: () => ({ key: 'lesson.action' }),
};
