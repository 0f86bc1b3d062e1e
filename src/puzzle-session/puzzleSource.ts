import type { LocalDate } from '../state/localDate';

export type PuzzleSource =
  | { readonly kind: 'wheel'; readonly dayIndex: number }
  | { readonly kind: 'daily'; readonly date: LocalDate };

export const DAILY_SESSION_ID_PREFIX = 'daily-';

/** Returns the key of `source` in the `sessions` slice. */
export function getSessionId(source: PuzzleSource): string {
  return source.kind === 'wheel'
    ? `wheel-${source.dayIndex}`
    : `${DAILY_SESSION_ID_PREFIX}${source.date}`;
}
