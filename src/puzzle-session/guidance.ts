import type { BoardHighlights } from '../boards/boardProps';
import { findWrongCells } from '../engine/boardChecks';
import type { HintPage, HintStep } from '../engine/hints';
import { EMPTY } from '../engine/model';
import { findActiveHint, getHintStep } from './hintRules';
import { getBoardMarkers } from './keystoneMarkers';
import { hasUnrelatedError } from './lessonRules';
import { getActiveLayer } from './playableLayer';
import type { HintOutcome } from './requestHint';
import { getSealShading } from './sealShading';
import type { LessonProgress, Session, WrongSeal } from './session';

/** What the player has opened and closed. It is not saved. */
export interface GuidanceState {
  readonly hint?: HintOutcome;
  readonly pageIndex: number;
  readonly isWrongSealOpen: boolean;
}

export interface LessonGuidance {
  readonly kind: 'lesson';
  readonly lesson: LessonProgress;
  /** Defined on a guided step. */
  readonly step?: HintStep;
  readonly hasUnrelatedError: boolean;
}

/** The one card under the board. A `reveal` has no card: it only marks its cells. */
export type Guidance =
  | { readonly kind: 'look'; readonly step: HintStep }
  | {
      readonly kind: 'explain';
      readonly step: HintStep;
      readonly pageIndex: number;
      readonly stepValues: readonly number[];
    }
  | { readonly kind: 'reveal'; readonly cells: readonly number[] }
  | { readonly kind: 'wrongEntries'; readonly cellCount: number }
  | { readonly kind: 'readyToSeal' }
  | { readonly kind: 'wrongSeal'; readonly wrongSeal: WrongSeal; readonly cellCount: number }
  | LessonGuidance;

function findHintGuidance(session: Session, state: GuidanceState): Guidance | undefined {
  const { hint, pageIndex } = state;
  switch (hint?.kind) {
    case undefined:
      return undefined;
    case 'wrongEntries': {
      const cellCount = session.hintedWrongCells.length;
      return cellCount > 0 ? { kind: 'wrongEntries', cellCount } : undefined;
    }
    case 'readyToSeal':
      return hint.values === session.values ? hint : undefined;
    case 'reveal':
      return hint.values === session.values && !session.lesson ? hint : undefined;
    case 'look':
    case 'explain': {
      if (findActiveHint(session)?.values !== hint.values) return undefined;
      const step = getHintStep(getActiveLayer(session).model, hint.values);
      return hint.kind === 'look'
        ? { kind: 'look', step }
        : { kind: 'explain', step, pageIndex, stepValues: hint.values };
    }
  }
}

function findWrongSealGuidance(session: Session): Guidance | undefined {
  const { wrongSeal } = session;
  if (!wrongSeal) return undefined;
  const cellCount = getSealShading(getActiveLayer(session).model, wrongSeal).cells.length;
  const isCurrent = cellCount > 0 || wrongSeal.changedCells.length === 0;
  return isCurrent ? { kind: 'wrongSeal', wrongSeal, cellCount } : undefined;
}

function findLessonGuidance(session: Session): Guidance | undefined {
  const { lesson } = session;
  if (!lesson) return undefined;
  if (lesson.phase !== 'guided') return { kind: 'lesson', lesson, hasUnrelatedError: false };
  const step = getHintStep(getActiveLayer(session).model, lesson.values);
  return { kind: 'lesson', lesson, step, hasUnrelatedError: hasUnrelatedError(session, step) };
}

/** An open hint covers a wrong Seal, which covers the lesson. */
export function findGuidance(session: Session, state: GuidanceState): Guidance | undefined {
  return (
    findHintGuidance(session, state) ??
    (state.isWrongSealOpen ? findWrongSealGuidance(session) : undefined) ??
    findLessonGuidance(session)
  );
}

function getLastPage({ pages }: HintStep): HintPage {
  return pages[pages.length - 1];
}

/** Adds notes for the entries that `page` relies on and that the player has since removed. */
function getPageHighlights(
  page: HintPage,
  stepValues: readonly number[],
  values: readonly number[],
): BoardHighlights {
  const { regionCells, evidenceCells, evidenceClues, targetCells } = page;
  const removedEntries = [...new Set([...regionCells, ...evidenceCells])]
    .filter((cell) => values[cell] === EMPTY && stepValues[cell] !== EMPTY)
    .map((cell) => ({ cell, values: [stepValues[cell]] }));
  const notes = [...page.notes, ...removedEntries];
  return { regionCells, evidenceCells, evidenceClues, targetCells, notes };
}

function getGuidanceHighlights(session: Session, guidance?: Guidance): BoardHighlights {
  switch (guidance?.kind) {
    case 'look': {
      const { regionCells, evidenceClues } = getLastPage(guidance.step);
      return { regionCells, evidenceClues };
    }
    case 'explain': {
      const page = guidance.step.pages[guidance.pageIndex];
      return getPageHighlights(page, guidance.stepValues, session.values);
    }
    case 'reveal':
      return { evidenceCells: guidance.cells };
    case 'lesson': {
      const { lesson, step } = guidance;
      if (!step || lesson.phase !== 'guided') return {};
      const errorCells = findWrongCells(getActiveLayer(session).solution, session.values);
      if (guidance.hasUnrelatedError) return { errorCells };
      const pageHighlights = getPageHighlights(getLastPage(step), lesson.values, session.values);
      return { ...pageHighlights, errorCells, isLesson: true };
    }
    default:
      return {};
  }
}

/** Errors that the player has paid to see stay marked whichever card is open. */
export function getBoardHighlights(session: Session, guidance?: Guidance): BoardHighlights {
  const shading = getSealShading(getActiveLayer(session).model, session.wrongSeal);
  const highlights = getGuidanceHighlights(session, guidance);
  const errorCells = [
    ...shading.cells,
    ...session.hintedWrongCells,
    ...(highlights.errorCells ?? []),
  ];
  return {
    ...highlights,
    errorCells: [...new Set(errorCells)],
    errorClues: shading.clues,
    markers: getBoardMarkers(session, session.layerIndex),
  };
}
