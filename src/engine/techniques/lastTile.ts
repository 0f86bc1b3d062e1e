import type { MessageValue } from '../message';
import type { Candidates, Technique } from '../model';
import { createNakedSingle } from './singles';
import type { ValueGroup } from './valueGroups';

/**
 * Returns the naked single `lastTile` for each slot of `tray`. It highlights the slot alone,
 * because the tray already shows which tiles are used.
 */
export function createLastTileTechniques(
  tray: ValueGroup,
  domains: Candidates,
  formatValue?: (value: number) => MessageValue,
): Technique[] {
  return tray.cells.map((cell) => {
    const options = { key: 'lastTile', difficulty: 1, formatValue } as const;
    const technique = createNakedSingle(options, cell, domains[cell], [tray]);
    return {
      ...technique,
      findDeduction(state) {
        const deduction = technique.findDeduction(state);
        return deduction && { ...deduction, regionCells: [cell], evidenceCells: [] };
      },
    };
  });
}
