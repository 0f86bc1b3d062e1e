import { useId, useLayoutEffect, useRef, useSyncExternalStore } from 'react';

/** The ids of the sheets that are presented or waiting. Only the first is presented. */
let queuedIds: readonly string[] = [];
const listeners = new Set<() => void>();

function subscribeToQueue(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setQueuedIds(ids: readonly string[]): void {
  queuedIds = ids;
  listeners.forEach((listener) => listener());
}

function dequeueId(id: string): void {
  setQueuedIds(queuedIds.filter((queuedId) => queuedId !== id));
}

interface Presentation {
  isPresented: boolean;
  /** Call it when the modal has left the screen. It lets the next sheet open. */
  finishPresentation: () => void;
}

/**
 * Presents modals one at a time, in the order requested: on iOS, a modal that opens while another
 * is showing or closing stays invisible and blocks input. `onHidden` is called once per request,
 * also when `isRequested` becomes false before the modal was presented.
 */
export function usePresentationQueue(isRequested: boolean, onHidden?: () => void): Presentation {
  const id = useId();
  const queueIndex = useSyncExternalStore(subscribeToQueue, () => queuedIds.indexOf(id));
  const isQueued = queueIndex >= 0;
  const isPresented = isRequested && queueIndex === 0;
  const isOnScreen = useRef(false);

  function finishPresentation(): void {
    isOnScreen.current = false;
    dequeueId(id);
    onHidden?.();
  }

  useLayoutEffect(() => {
    if (isPresented) isOnScreen.current = true;
    if (isRequested && !queuedIds.includes(id)) setQueuedIds([...queuedIds, id]);
    if (!isRequested && isQueued && !isOnScreen.current) finishPresentation();
  });
  useLayoutEffect(() => () => dequeueId(id), [id]);

  return { isPresented, finishPresentation };
}
