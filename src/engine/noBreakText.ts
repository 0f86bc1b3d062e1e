/** Prevents a line break and has no width. The fonts have no non-breaking hyphen (U+2011). */
const WORD_JOINER = '\u2060';

/** Joins `parts` with a hyphen or a dash, at which the text would otherwise wrap. */
export function joinWithoutBreaks(parts: readonly (string | number)[], separator: string): string {
  return parts.join(separator + WORD_JOINER);
}
