import { createActStep, createTrecenaStep, type GildingStep } from '../gilding';
import type { HapticCue } from '../timeline/useTimeline';
import { ACTS, getTrecenaDayIndexes, TRECENAS, TRECENAS_PER_ACT } from '../wheelLayout';

/** The stone wheel rises, gold runs round it trecena by trecena, and the sky catches its light. */
export const SWEEP_START_MS = 1200;
export const TRECENA_INTERVAL_MS = 210;
export const CLIMAX_START_MS = SWEEP_START_MS + TRECENAS.length * TRECENA_INTERVAL_MS + 300;
export const MESSAGE_START_MS = CLIMAX_START_MS + 900;
export const FINALE_DURATION_MS = CLIMAX_START_MS + 2600;

function getTrecenaStartMs(trecena: number): number {
  return SWEEP_START_MS + (trecena - 1) * TRECENA_INTERVAL_MS;
}

export const FINALE_STEPS: readonly GildingStep[] = [
  ...TRECENAS.map((trecena) =>
    createTrecenaStep(trecena, getTrecenaDayIndexes(trecena), getTrecenaStartMs(trecena)),
  ),
  ...ACTS.map((act) =>
    createActStep(act, getTrecenaStartMs(act * TRECENAS_PER_ACT) + TRECENA_INTERVAL_MS / 2),
  ),
];

export const FINALE_CUES: readonly HapticCue[] = [
  ...FINALE_STEPS.map(({ kind, startMs }): HapticCue => ({
    timeMs: startMs,
    effect: kind === 'act' ? 'heavy' : 'selection',
  })),
  { timeMs: CLIMAX_START_MS, effect: 'success' },
];
