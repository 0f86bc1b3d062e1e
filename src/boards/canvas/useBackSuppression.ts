import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { useServices } from '../../services/useServices';

/** The longest expected time from the start of Android's back swipe to its release. */
export const BACK_SUPPRESSION_MS = 1500;

/** Returns a function that discards the next back event, if it comes within `BACK_SUPPRESSION_MS`. */
export function useBackSuppression(): () => void {
  const { clock } = useServices();
  const [deadline, setDeadline] = useState<number>();

  useEffect(() => {
    if (deadline === undefined) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setDeadline(undefined);
      return clock.getNow() < deadline;
    });
    return () => subscription.remove();
  }, [clock, deadline]);

  return () => setDeadline(clock.getNow() + BACK_SUPPRESSION_MS);
}
