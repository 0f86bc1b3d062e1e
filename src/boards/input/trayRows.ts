/** Free slots that a tray keeps when it drops a row, so that returning a tile does not resize it. */
const SPARE_SLOT_COUNT = 1;

interface TrayOccupancy {
  /** The slots that tiles and tool keys occupy now. */
  readonly usedSlotCount: number;
  readonly slotsPerRow: number;
}

/** Returns the row count of a shrinking tray that had `previousRowCount` rows before a move. */
export function getNextRowCount(
  previousRowCount: number,
  { usedSlotCount, slotsPerRow }: TrayOccupancy,
): number {
  const minRowCount = Math.ceil(usedSlotCount / slotsPerRow);
  const maxRowCount = Math.ceil((usedSlotCount + SPARE_SLOT_COUNT) / slotsPerRow);
  return Math.max(minRowCount, Math.min(previousRowCount, maxRowCount));
}

/** Returns the row length that spreads `slotCount` slots evenly over the fewest rows. */
export function getEvenRowLength(slotCount: number, maxRowLength: number): number {
  return Math.ceil(slotCount / Math.ceil(slotCount / maxRowLength));
}
