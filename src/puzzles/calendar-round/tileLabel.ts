import type { PuzzleTranslator } from '../../i18n/puzzleTranslator';
import { formatPlainMessage } from '../formatMessage';
import { formatValue, getClassName, getCycleOfValue, getOrdinal, NUMBER } from './cycles';

/** Returns everything that a tile shows, for a screen reader. */
export function getTileLabel(translate: PuzzleTranslator, value: number): string {
  const cycle = getCycleOfValue(value);
  if (cycle === NUMBER) return formatValue(value);
  return formatPlainMessage(translate, {
    key: `labels.${cycle.name}`,
    params: { name: formatValue(value), ordinal: getOrdinal(value), symbol: getClassName(value) },
  });
}
