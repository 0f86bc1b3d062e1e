import { useCallback, useMemo, useRef, useState } from 'react';

import type { BoardInput, DropHandler, InputSelection, Move, WindowPoint } from './boardProps';

/** Holds the state that one board shares with its controls. Remount it for another board. */
export function useBoardInput(makeMove: (move: Move) => void): BoardInput {
  const [selection, setSelection] = useState<InputSelection>({});
  const dropHandler = useRef<DropHandler | undefined>(undefined);

  const updateSelection = useCallback((changes: InputSelection) => {
    setSelection((previous) => ({ ...previous, ...changes }));
  }, []);
  const setDropHandler = useCallback((handler: DropHandler | undefined) => {
    dropHandler.current = handler;
  }, []);
  const dropValue = useCallback((point: WindowPoint, value: number) => {
    dropHandler.current?.(point, value);
  }, []);

  return useMemo(
    () => ({ selection, updateSelection, makeMove, dropValue, setDropHandler }),
    [selection, updateSelection, makeMove, dropValue, setDropHandler],
  );
}
