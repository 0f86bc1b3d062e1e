import type { Message } from './message';

/** The value of a cell that holds nothing. */
export const EMPTY = -1;

/** The possible values of each cell, in ascending order. */
export type Candidates = readonly (readonly number[])[];

export interface Placement {
  readonly cell: number;
  readonly value: number;
}

export interface Elimination {
  readonly cell: number;
  readonly values: readonly number[];
}

export interface SolverState {
  readonly candidates: Candidates;
  /** The placed value of each cell. A cell with one candidate stays EMPTY until it is placed. */
  readonly values: readonly number[];
}

/** One constraint of a board. The solution counter and the Seal use rules, never techniques. */
export interface Rule {
  /** Names the rule after a wrong Seal: the text `brokenRules.<key>`. */
  readonly key: string;
  readonly cells: readonly number[];
  /** The clues that state this rule. They dim when it is met. */
  readonly clues?: readonly number[];
  /** No two of `cells` are equal, so an entry clears its pencil mark from the others. */
  readonly hasDistinctValues?: boolean;
  /** Makes the counter test the rule once per search node instead of once per candidate. */
  readonly isGlobal?: boolean;
  /**
   * Returns false only if no choice among the candidates of `cells` meets the rule, and is exact
   * when each has one candidate. A player's entry can lie outside its cell's domain.
   */
  isSatisfiable(candidates: Candidates): boolean;
  /** Decides when the clues dim. Default: every cell has a value and the rule is satisfiable. */
  isComplete?(values: readonly number[]): boolean;
}

/** Every listed change must be new: an unplaced cell, or values that are still candidates. */
export interface StateChanges {
  readonly placements?: readonly Placement[];
  readonly eliminations?: readonly Elimination[];
}

export interface Deduction extends StateChanges {
  readonly explanation: Message;
  /** The line, cage or area that "Look here" marks. */
  readonly regionCells: readonly number[];
  readonly evidenceCells?: readonly number[];
  readonly evidenceClues?: readonly number[];
  /** Cells whose remaining candidates the board shows with the explanation. */
  readonly candidateCells?: readonly number[];
  /** Input of the type's `HintDiagram`. */
  readonly diagram?: unknown;
}

export type Difficulty = 1 | 2 | 3 | 4;

/**
 * A named human technique bound to one line, clue or cell. Hints are shortest when a scope is
 * small and can yield only one conclusion.
 */
export interface Technique {
  /** Names the texts `techniques.<key>`. */
  readonly key: string;
  readonly difficulty: Difficulty;
  /** Every cell that `findDeduction` reads. Results are cached while these cells are unchanged. */
  readonly scope: readonly number[];
  findDeduction(state: SolverState): Deduction | undefined;
}

/**
 * Bookkeeping that a player sees at a glance, such as crosses in a finished line. It is applied
 * without explanation, at the start and whenever a cell of `scope` is placed. It concludes from
 * placed values only, and places nothing but derived cells and the model's `defaultValue`.
 */
export interface ImplicitTechnique {
  readonly scope: readonly number[];
  findChanges(state: SolverState): StateChanges | undefined;
}

export interface PuzzleModel {
  /**
   * The values that each cell can take. Entry cells come first. Any further cells are derived:
   * the player never enters them and the entry cells determine them (a carry, a step index).
   */
  readonly domains: Candidates;
  /** One value per entry cell, EMPTY where the player fills it in. */
  readonly givenValues: readonly number[];
  /** What an empty entry cell means on boards where marking it is optional (dry, no road). */
  readonly defaultValue?: number;
  readonly rules: readonly Rule[];
  createImplicitTechniques(): ImplicitTechnique[];
  createTechniques(): Technique[];
  /** Overrides the check behind "Seal an unfinished board?". It must use visible facts only. */
  isVisiblyUnfinished?(values: readonly number[]): boolean;
}
