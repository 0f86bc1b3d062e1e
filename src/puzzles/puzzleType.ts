import type { ZodType } from 'zod';

import type { PuzzleView } from '../boards/boardProps';
import type { SolutionShape } from '../engine/canonicalHash';
import type { Message } from '../engine/message';
import type { Placement, PuzzleModel } from '../engine/model';
import type { LocaleLoaders } from '../i18n/locales';

export const PUZZLE_FAMILIES = [
  'counting',
  'cycles',
  'longCount',
  'lordsAndBearers',
  'glyphs',
  'cities',
] as const;

export type PuzzleFamily = (typeof PUZZLE_FAMILIES)[number];
export type Act = 1 | 2 | 3 | 4;
export type Tier = 1 | 2 | 3 | 4;

export const TIERS: readonly Tier[] = [1, 2, 3, 4];

/** The rules and techniques of a type, without React. `Givens` is the JSON of one board. */
export interface PuzzleLogic<Givens = unknown> {
  /** Rejects malformed and oversized boards. */
  readonly givensSchema: ZodType<Givens>;
  /** The keys of all techniques, easiest first. */
  readonly techniqueKeys: readonly string[];
  createModel(givens: Givens): PuzzleModel;
  getSolutionShape(givens: Givens, solution: readonly number[]): SolutionShape;
  /** Tells a new player which taps make `placements`, shown after a lesson step's explanation. */
  getLessonAction(givens: Givens, placements: readonly Placement[]): Message;
  /** Names what the solved board shows, for types that draw a picture. */
  getSolvedCaption?(givens: Givens): Message;
}

/**
 * A registry entry. Its loaders defer evaluation, so start-up loads no puzzle code or content.
 *
 * The i18n namespace `id` holds:
 * - `name`, `summary` (the rule under the title), `solveNote` (one fact for the Solve screen)
 * - `rules`: an array of sentences
 * - `lesson.pages`: an array of `{title, body}` that introduce the board
 * - `techniques.<key>.name`, `techniques.<key>.summary`
 * - `brokenRules.<key>`
 * - `fieldNotes`: `{title, body, invented, sources}`; `sources` is an array of citations
 * - the keys of its messages and board labels
 */
export interface PuzzleType {
  readonly id: string;
  readonly act: Act;
  readonly family: PuzzleFamily;
  /** The words and explanations of a word puzzle stay English in every locale. */
  readonly isWordPuzzle: boolean;
  readonly locales: LocaleLoaders;
  loadLogic(): PuzzleLogic;
  loadView(): PuzzleView;
  loadVariants(): readonly Variant[];
}

/** A value of the solution, and the one cell or clue that the board marks for it. */
export interface AnswerToken {
  readonly value: number;
  readonly cell?: number;
  readonly clue?: number;
}

export interface Variant {
  readonly id: string;
  readonly typeId: string;
  readonly tier: Tier;
  readonly givens: unknown;
  /** One value per entry cell. For a keystone, its layers' solutions in order. */
  readonly solution: readonly number[];
  readonly canonicalHash: string;
  /** Present on the variants of a piece that a keystone depends on. */
  readonly answerToken?: AnswerToken;
  /** The techniques whose pages show this board. */
  readonly illustratedTechniques?: readonly string[];
}

export interface Piece {
  readonly dayIndex: number;
  /** From 1 to 20. */
  readonly trecena: number;
  readonly typeId: string;
  readonly tier: Tier;
  readonly isPractice: boolean;
  readonly isKeystone: boolean;
  readonly dependsOn: readonly number[];
  readonly variantIds: readonly string[];
}
