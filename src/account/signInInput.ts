import { z } from 'zod';

export const CODE_LENGTH = 6;

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail }).max(254);

/** Returns the address without case and surrounding spaces, or null if `text` is no address. */
export function parseEmail(text: string): string | null {
  const email = text.trim().toLowerCase();
  const hasDottedDomain = /@[^.]+(\.[^.]+)+$/.test(email);
  return hasDottedDomain && emailSchema.safeParse(email).success ? email : null;
}

/**
 * Returns the code after the field's text changed from `previousCode` to `text`. Characters other
 * than digits are dropped. Digits that do not fit after `previousCode` replace it, so a new code
 * can be typed or pasted over an old one.
 */
export function applyCodeInput(previousCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const isOverflowing = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return (isOverflowing ? digits.slice(previousCode.length) : digits).slice(0, CODE_LENGTH);
}
