import { getSum } from '../../engine/arrays';

function getCharacterWidth(character: string): number {
  if (/[Iijl’'-]/.test(character)) return 0.27;
  if (/[cfrst]/.test(character)) return 0.36;
  return /[Mmw]/.test(character) ? 0.8 : 0.51;
}

/** Returns the approximate width of `text` in the bold sans font, in ems. */
export function estimateTextWidth(text: string): number {
  return getSum([...text].map(getCharacterWidth));
}
