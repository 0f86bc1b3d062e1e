import { useMemo, useState } from 'react';

import type { Move } from '../boards/boardProps';
import { useHaptics } from '../services/useHaptics';
import { useAppDispatch, useAppStore } from '../state/hooks';
import type { GuidanceState } from './guidance';
import type { InkShortage } from './inkShortage';
import { makeMove, redoMove, resetBoard, undoMoves, undoToCorrectPosition } from './moves';
import type { PuzzleSource } from './puzzleSource';
import { requestHint } from './requestHint';
import { sealBoard } from './sealBoard';
import { selectSession } from './selectors';
import type { HintLevel, Session } from './session';

export type SheetRequest =
  | { readonly kind: 'hintMenu' }
  | { readonly kind: 'unfinished'; readonly inkAtRisk: number }
  | InkShortage;

/** The object keeps its identity, so a move does not re-render the controls that receive it. */
export interface PuzzleCommands {
  makeMove(move: Move): void;
  undo(): void;
  redo(): void;
  reset(): void;
  undoToCorrectPosition(): void;
  seal(options?: { isConfirmed: boolean }): void;
  requestHint(level: HintLevel): void;
  showHintPage(pageIndex: number): void;
  closeCard(): void;
  openHintMenu(): void;
  closeSheet(): void;
}

interface PuzzleCommandsResult {
  commands: PuzzleCommands;
  guidanceState: GuidanceState;
  sheetRequest: SheetRequest | undefined;
}

const CLOSED_GUIDANCE: GuidanceState = { pageIndex: 0, isWrongSealOpen: false };
const WRONG_SEAL_GUIDANCE: GuidanceState = { pageIndex: 0, isWrongSealOpen: true };

/** `onSealed` receives the session as it was before a correct Seal removed or advanced it. */
export function usePuzzleCommands(
  source: PuzzleSource,
  onSealed: (session: Session) => void,
): PuzzleCommandsResult {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const haptics = useHaptics();
  // A wrong Seal from before a restart shows its card again.
  const [guidanceState, setGuidanceState] = useState(WRONG_SEAL_GUIDANCE);
  const [sheetRequest, setSheetRequest] = useState<SheetRequest>();

  const commands = useMemo(
    (): PuzzleCommands => ({
      makeMove: (move) => dispatch(makeMove(source, move)),
      undo() {
        haptics.play('selection');
        dispatch(undoMoves(source));
      },
      redo() {
        haptics.play('selection');
        dispatch(redoMove(source));
      },
      reset() {
        haptics.play('medium');
        dispatch(resetBoard(source));
      },
      undoToCorrectPosition() {
        haptics.play('medium');
        dispatch(undoToCorrectPosition(source));
      },
      seal(options) {
        const session = selectSession(store.getState(), source);
        const outcome = dispatch(sealBoard(source, options));
        if (!session || outcome.kind === 'ignored') return;
        if (outcome.kind === 'lowInk' || outcome.kind === 'unfinished') {
          haptics.play('warning');
          setSheetRequest(outcome);
          return;
        }
        const isWrong = outcome.kind === 'wrong';
        haptics.play(isWrong ? 'error' : 'success');
        setSheetRequest(undefined);
        setGuidanceState(isWrong ? WRONG_SEAL_GUIDANCE : CLOSED_GUIDANCE);
        if (!isWrong) onSealed(session);
      },
      requestHint(level) {
        const outcome = dispatch(requestHint(source, level));
        if (outcome?.kind === 'lowInk') {
          haptics.play('warning');
          setSheetRequest(outcome);
          return;
        }
        haptics.play(outcome?.kind === 'wrongEntries' ? 'warning' : 'light');
        setSheetRequest(undefined);
        setGuidanceState({ ...CLOSED_GUIDANCE, hint: outcome });
      },
      showHintPage: (pageIndex) => setGuidanceState((state) => ({ ...state, pageIndex })),
      closeCard: () => setGuidanceState(CLOSED_GUIDANCE),
      openHintMenu: () => setSheetRequest({ kind: 'hintMenu' }),
      closeSheet: () => setSheetRequest(undefined),
    }),
    [dispatch, haptics, onSealed, source, store],
  );
  return { commands, guidanceState, sheetRequest };
}
