import { useCallback, useLayoutEffect, useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import type { ScreenProps } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ActivePuzzle } from '../puzzle-session/components/ActivePuzzle';
import { SolvedPuzzle } from '../puzzle-session/components/SolvedPuzzle';
import { UnavailablePuzzle } from '../puzzle-session/components/UnavailablePuzzle';
import { openSession } from '../puzzle-session/openSession';
import { getSessionId, type PuzzleSource } from '../puzzle-session/puzzleSource';
import { selectDailyVariant, selectSession, selectSolvedBoards } from '../puzzle-session/selectors';
import type { Session } from '../puzzle-session/session';
import { useAppDispatch, useAppSelector } from '../state/hooks';

function Puzzle({ source }: { source: PuzzleSource }): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openedSession = useAppSelector((state) => selectSession(state, source));
  const solvedBoards = useAppSelector((state) => selectSolvedBoards(state, source), shallowEqual);
  const isUnavailable = useAppSelector(
    (state) => !openedSession && source.kind === 'daily' && !selectDailyVariant(state, source.date),
  );
  // A correct Seal is stored at once. This copy keeps its board on screen for the gilding.
  const [sealedSession, setSealedSession] = useState<Session>();
  const isSolved = solvedBoards !== undefined;
  const needsSession = !openedSession && !isSolved;

  // Also runs if a restored backup replaces the session while the screen is open.
  useLayoutEffect(() => {
    if (needsSession) dispatch(openSession(source));
  }, [dispatch, needsSession, source]);

  const endGilding = useCallback(() => {
    if (!isSolved) setSealedSession(undefined);
    else if (navigation.isFocused()) navigation.replace('Solve', { source });
  }, [isSolved, navigation, source]);

  const session = sealedSession ?? openedSession;
  if (session) {
    return (
      <ActivePuzzle
        key={`${session.variant.id}/${session.layerIndex}`}
        source={source}
        session={session}
        isGilding={sealedSession !== undefined}
        onSealed={setSealedSession}
        onGildingEnd={endGilding}
      />
    );
  }
  if (solvedBoards) return <SolvedPuzzle source={source} boards={solvedBoards} />;
  return isUnavailable ? <UnavailablePuzzle /> : null;
}

export function PuzzleScreen({ route }: ScreenProps<'Puzzle'>): ReactElement {
  const { source } = route.params;
  return <Puzzle key={getSessionId(source)} source={source} />;
}
