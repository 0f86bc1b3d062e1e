import { useEffect, useState } from 'react';

import type { Services } from '../services/services';
import { startLifecycle } from '../state/lifecycle';
import { loadSave } from '../state/persistence/loadSave';
import { createAppStore, type AppStore } from '../state/store';

type Startup =
  | { kind: 'loading' }
  | { kind: 'started'; store: AppStore }
  | { kind: 'newerVersion' }
  | { kind: 'storageUnavailable' };

/** Loads the save and starts the store. No store exists, so nothing is written, until it loads. */
export function useStartup(services: Services): { startup: Startup; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup>({ kind: 'loading' });
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    let stopLifecycle: (() => void) | undefined;
    void loadSave(services).then((result) => {
      if (isCancelled) {
        return;
      }
      if (result.kind !== 'loaded') {
        setStartup(result);
        return;
      }
      const store = createAppStore(services, result.save);
      stopLifecycle = startLifecycle(store, services);
      setStartup({ kind: 'started', store });
    });
    return () => {
      isCancelled = true;
      stopLifecycle?.();
    };
  }, [services, attemptIndex]);

  return { startup, retryStartup: () => setAttemptIndex((index) => index + 1) };
}
