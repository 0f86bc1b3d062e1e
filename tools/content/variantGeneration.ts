import { createRange } from '../../src/engine/arrays';
import { TIERS, type Tier, type Variant } from '../../src/puzzles/puzzleType';
import {
  getDailyVariantIdPrefix,
  getExampleVariantId,
  getTechniqueVariantId,
} from '../../src/puzzles/variantIds';
import { loadLogic } from '../puzzleModules';
import {
  createRandomFromText,
  generateBoard,
  listAnswerTokens,
  type GeneratedBoard,
} from './boardGeneration';
import { createPieces, findTokenValue } from './pieces';

export const DAILY_VARIANTS_PER_TIER = 20;

/** How many boards of each tier are searched for the techniques' worked positions. */
const TECHNIQUE_SEARCH_COUNTS: Record<Tier, number> = { 1: 2, 2: 3, 3: 10, 4: 150 };

/** Generates all variants of a type. Each is seeded by its id, and no two share a hash. */
export function generateVariants(typeId: string): Variant[] {
  const variants: Variant[] = [];

  function generateUnseenBoard(
    seedText: string,
    tier: Tier,
    isAccepted: (board: GeneratedBoard) => boolean = () => true,
  ): GeneratedBoard {
    const isUnseen = ({ canonicalHash }: GeneratedBoard): boolean =>
      variants.every((variant) => variant.canonicalHash !== canonicalHash);
    const random = createRandomFromText(seedText);
    return generateBoard(typeId, tier, random, (board) => isUnseen(board) && isAccepted(board));
  }

  function addVariant(id: string, board: GeneratedBoard, extraFields?: Partial<Variant>): void {
    const { tier, givens, solution, canonicalHash } = board;
    variants.push({ id, typeId, tier, givens, solution, canonicalHash, ...extraFields });
  }

  function addPieceVariant(id: string, tier: Tier, tokenValue: number | undefined): void {
    if (tokenValue === undefined) return addVariant(id, generateUnseenBoard(id, tier));
    const listMatchingTokens = (board: GeneratedBoard): Variant['answerToken'][] =>
      listAnswerTokens(typeId, board).filter(({ value }) => value === tokenValue);
    const board = generateUnseenBoard(id, tier, (other) => listMatchingTokens(other).length > 0);
    const answerToken = createRandomFromText(id).pickItem(listMatchingTokens(board));
    addVariant(id, board, { answerToken });
  }

  function addWorkedExamples(): void {
    const exampleId = getExampleVariantId(typeId);
    const example = generateUnseenBoard(exampleId, 1);
    addVariant(exampleId, example, { illustratedTechniques: example.grade.techniqueKeys });
    let missingKeys = loadLogic(typeId).techniqueKeys.filter(
      (key) => !example.grade.techniqueKeys.includes(key),
    );
    for (const tier of TIERS) {
      for (const index of createRange(TECHNIQUE_SEARCH_COUNTS[tier])) {
        if (missingKeys.length === 0) return;
        const board = generateUnseenBoard(`${exampleId}-${tier}-${index}`, tier);
        const foundKeys = missingKeys.filter((key) => board.grade.techniqueKeys.includes(key));
        if (foundKeys.length === 0) continue;
        const id = getTechniqueVariantId(typeId, foundKeys[0]);
        addVariant(id, board, { illustratedTechniques: foundKeys });
        missingKeys = missingKeys.filter((key) => !foundKeys.includes(key));
      }
    }
    if (missingKeys.length > 0) {
      throw new Error(`No generated ${typeId} board uses the techniques [${missingKeys.join()}]`);
    }
  }

  for (const piece of createPieces().filter((other) => other.typeId === typeId)) {
    const tokenValue = findTokenValue(piece.dayIndex);
    for (const id of piece.variantIds) addPieceVariant(id, piece.tier, tokenValue);
  }
  addWorkedExamples();
  for (const tier of TIERS) {
    for (const index of createRange(DAILY_VARIANTS_PER_TIER)) {
      const id = `${getDailyVariantIdPrefix(typeId, tier)}${index}`;
      addVariant(id, generateUnseenBoard(id, tier));
    }
  }
  return variants;
}
