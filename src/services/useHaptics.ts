import { useMemo } from 'react';

import { selectIsHapticsEnabled } from '../settings/settingsSlice';
import { useAppStore } from '../state/hooks';
import type { Haptics } from './haptics';
import { useServices } from './useServices';

/** Returns a stable `Haptics` that plays nothing while the player has haptics switched off. */
export function useHaptics(): Haptics {
  const { haptics } = useServices();
  const store = useAppStore();
  return useMemo<Haptics>(
    () => ({
      play(effect) {
        if (selectIsHapticsEnabled(store.getState())) {
          haptics.play(effect);
        }
      },
    }),
    [haptics, store],
  );
}
