import { applyPlacements } from '../src/engine/boardChecks';
import { getHintPath } from '../src/engine/hints';
import { EMPTY } from '../src/engine/model';
import { createSession } from '../src/puzzle-session/openSession';
import { getActiveLayer } from '../src/puzzle-session/playableLayer';
import type { Session } from '../src/puzzle-session/session';
import { getDailyVariants, PIECES } from '../src/puzzles/content';
import type { Tier } from '../src/puzzles/puzzleType';
import { getSource, type WheelSource } from './puzzleFixtures';

export interface BoardScene {
  readonly name: string;
  readonly session: Session;
  /** The control that is pressed once the board is open. */
  readonly pressedTestId?: string;
}

/** Returns the last day of a type: never a practice piece, and without a lesson. */
export function getSceneSource(typeId: string): WheelSource {
  return getSource(PIECES.filter((piece) => piece.typeId === typeId).reverse()[0]);
}

export function createDailySession(typeId: string, tier: Tier): Session {
  return createSession({ variant: getDailyVariants(typeId, tier)[0], inputTokens: {} });
}

function listPathPositions(session: Session): ReturnType<typeof getHintPath> {
  const { model, solution } = getActiveLayer(session);
  return getHintPath(model, solution);
}

function createMidwaySession(typeId: string, tier: Tier): Session {
  const session = createDailySession(typeId, tier);
  const path = listPathPositions(session);
  return { ...session, values: [...path[Math.floor(path.length * 0.6)].valuesBefore] };
}

function createHardestStepSession(typeId: string): Session {
  const session = createDailySession(typeId, 3);
  const [step] = listPathPositions(session)
    .reverse()
    .sort((left, right) => right.pages[0].difficulty - left.pages[0].difficulty);
  return { ...session, values: [...step.valuesBefore] };
}

function createWrongSession(typeId: string): Session {
  const session = createDailySession(typeId, 2);
  const { model, solution } = getActiveLayer(session);
  const values = solution.map((value) => (value === model.defaultValue ? EMPTY : value));
  const [placement] = solution.flatMap((correctValue, cell) => {
    const value = model.domains[cell].find(
      (other) => other !== correctValue && other !== model.defaultValue,
    );
    return model.givenValues[cell] === EMPTY && value !== undefined ? { cell, value } : [];
  });
  const givens = model.givenValues.flatMap((value, cell) =>
    value === EMPTY ? [] : { cell, value },
  );
  return { ...session, values: applyPlacements(values, [...givens, placement]) };
}

export function listBoardScenes(typeId: string): BoardScene[] {
  const firstSession = createDailySession(typeId, 1);
  const lesson = { phase: 'guided' as const, index: 0, values: firstSession.values };
  return [
    { name: 'lesson', session: { ...firstSession, lesson } },
    { name: 'midway', session: createMidwaySession(typeId, 4) },
    { name: 'hint', session: createHardestStepSession(typeId), pressedTestId: 'hint-explain' },
    { name: 'wrong-seal', session: createWrongSession(typeId), pressedTestId: 'seal-button' },
  ];
}
