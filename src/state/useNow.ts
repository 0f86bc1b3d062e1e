import { useEffect, useState } from 'react';

import { useServices } from '../services/useServices';

const UPDATE_INTERVAL_MS = 1000;

/** Returns the current time and re-renders every second. Use it in the smallest countdown view. */
export function useNow(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
