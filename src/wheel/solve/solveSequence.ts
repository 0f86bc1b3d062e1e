import { durations } from '../../theme/tokens';
import type { HapticCue } from '../timeline/useTimeline';

/** The board shrinks into the stone sign, gold rises through it, then the rest fades in. */
export const RISE_START_MS = durations.gildShrink;
export const REVEAL_START_MS = RISE_START_MS + durations.gildRise;
export const SOLVE_DURATION_MS = REVEAL_START_MS + durations.enter;

export const SOLVE_CUES: readonly HapticCue[] = [{ timeMs: REVEAL_START_MS, effect: 'medium' }];
