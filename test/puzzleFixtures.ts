import { getHintPath } from '../src/engine/hints';
import { EMPTY, type Placement } from '../src/engine/model';
import { getHintStep } from '../src/puzzle-session/hintRules';
import { createSession } from '../src/puzzle-session/openSession';
import { getActiveLayer } from '../src/puzzle-session/playableLayer';
import { getSessionId, type PuzzleSource } from '../src/puzzle-session/puzzleSource';
import type { Session } from '../src/puzzle-session/session';
import { getDailyVariants, getPieceVariants, PIECES } from '../src/puzzles/content';
import {
  KEYSTONE_TYPE_ID,
  setJsonValue,
  type LayerInput,
  type StoredLayer,
} from '../src/puzzles/keystone';
import type { Piece, Variant } from '../src/puzzles/puzzleType';
import type { SkyscrapersGivens } from '../src/puzzles/skyscrapers/givens';
import type { SavedState } from '../src/state/savedState';
import { initialWallet } from '../src/wallet/walletSlice';

// Session tests play one type whose input is a cell and then a key. A session holds its own
// variant, so a test can put a board of this type on any day.

export const TEST_TYPE_ID = 'skyscrapers';

export type WheelSource = Extract<PuzzleSource, { kind: 'wheel' }>;

function findPiece(isMatch: (piece: Piece) => boolean): Piece {
  const piece = PIECES.find(isMatch);
  if (!piece) throw new Error(`No piece matches ${isMatch.toString()}`);
  return piece;
}

export function getSource({ dayIndex }: Pick<Piece, 'dayIndex'>): WheelSource {
  return { kind: 'wheel', dayIndex };
}

/** The first piece of the test type, which opens with the lesson. */
export const LESSON_PIECE = findPiece(({ typeId }) => typeId === TEST_TYPE_ID);
/** A piece of the test type without a lesson, on which hints and wrong Seals cost Ink. */
export const REGULAR_PIECE = findPiece(({ typeId, tier }) => typeId === TEST_TYPE_ID && tier > 1);
export const PRACTICE_PIECE = findPiece(({ isPractice }) => isPractice);
export const KEYSTONE_PIECE = findPiece(({ isKeystone }) => isKeystone);

export function createTestSession(variant = getPieceVariants(LESSON_PIECE)[0]): Session {
  return createSession({ variant, inputTokens: {} });
}

/** Returns a save in which `session` is open on `source`. */
export function createPuzzleSave(
  source: PuzzleSource,
  session: Session,
  { inkwell = initialWallet.inkwell } = {},
): Pick<SavedState, 'sessions' | 'wallet'> {
  return { sessions: { [getSessionId(source)]: session }, wallet: { ...initialWallet, inkwell } };
}

/** Returns the correct value of every empty cell. */
export function listCorrectPlacements(session: Session): Placement[] {
  const { solution } = getActiveLayer(session);
  return session.values.flatMap((value, cell) =>
    value === EMPTY ? { cell, value: solution[cell] } : [],
  );
}

/** Returns a wrong value for `cell`, by default the first empty cell. */
export function getWrongPlacement(
  session: Session,
  cell = session.values.indexOf(EMPTY),
): Placement {
  const { model, solution } = getActiveLayer(session);
  return { cell, value: model.domains[cell].filter((value) => value !== solution[cell])[0] };
}

/** Returns a wrong value for an empty cell that the next hint does not place. */
export function getUnhintedWrongPlacement(session: Session): Placement {
  const { placements } = getHintStep(getActiveLayer(session).model, session.values);
  const [{ cell }] = listCorrectPlacements(session).filter((correct) =>
    placements.every((placement) => placement.cell !== correct.cell),
  );
  return getWrongPlacement(session, cell);
}

export function fillCorrectly(session: Session): Session {
  return { ...session, values: [...getActiveLayer(session).solution] };
}

/** Fills the board, with a wrong value in the first empty cell only. */
export function fillWithOneError(session: Session): Session {
  const { cell, value } = getWrongPlacement(session);
  const filledSession = fillCorrectly(session);
  filledSession.values[cell] = value;
  return filledSession;
}

/** Returns a tier-4 board at a position whose explanation has several pages. */
export function findMultiPageSession(): Session {
  for (const variant of getDailyVariants(TEST_TYPE_ID, 4)) {
    const session = createTestSession(variant);
    const path = getHintPath(getActiveLayer(session).model, variant.solution);
    const step = path.find(({ pages }) => pages.length > 1);
    if (step) return { ...session, values: [...step.valuesBefore] };
  }
  throw new Error(`No tier-4 daily of "${TEST_TYPE_ID}" has a hint of several pages`);
}

function listEmptyCells({ givens }: Variant): number[] {
  return (givens as SkyscrapersGivens).grid.flat().flatMap((height, cell) => (height ? [] : cell));
}

function createLayer(variant: Variant, inputs: Pick<LayerInput, 'source' | 'cell'>[]): StoredLayer {
  const size = (variant.givens as SkyscrapersGivens).grid.length;
  const layerInputs = inputs.map(({ source, cell = 0 }) => ({
    source,
    cell,
    offset: 0,
    path: ['grid', Math.floor(cell / size), cell % size],
  }));
  return {
    typeId: variant.typeId,
    givens: layerInputs.reduce((json, { path }) => setJsonValue(json, path, null), variant.givens),
    entryCellCount: variant.solution.length,
    inputs: layerInputs,
    outputCells: listEmptyCells(variant)
      .filter((cell) => inputs.every((input) => input.cell !== cell))
      .slice(-2),
    outputKind: 'number',
  };
}

/** Returns a session for `KEYSTONE_PIECE` whose layers are all boards of the test type. */
export function createKeystoneSession(layerCount = 3): Session {
  const variants = getDailyVariants(TEST_TYPE_ID, 1).slice(0, layerCount);
  const tokenInputs = KEYSTONE_PIECE.dependsOn.map((dayIndex, index) => ({
    source: { kind: 'token', dayIndex } as const,
    cell: listEmptyCells(variants[0])[index],
  }));
  const layers = [createLayer(variants[0], tokenInputs)];
  for (let index = 1; index < layerCount; index += 1) {
    const carryInputs = layers[index - 1].outputCells.map((outputCell, outputIndex) => {
      const value = variants[index - 1].solution[outputCell];
      const matchingCells = listEmptyCells(variants[index]).filter(
        (cell) => variants[index].solution[cell] === value,
      );
      return { source: { kind: 'carry', outputIndex } as const, cell: matchingCells[outputIndex] };
    });
    layers.push(createLayer(variants[index], carryInputs));
  }
  layers[layerCount - 1] = { ...layers[layerCount - 1], outputCells: [] };

  return createSession({
    variant: {
      id: 'test-keystone',
      typeId: KEYSTONE_TYPE_ID,
      tier: KEYSTONE_PIECE.tier,
      givens: { layers },
      solution: variants.flatMap(({ solution }) => solution),
      canonicalHash: 'test-keystone-hash',
    },
    inputTokens: Object.fromEntries(
      tokenInputs.map(({ source, cell }) => [source.dayIndex, variants[0].solution[cell]]),
    ),
  });
}
