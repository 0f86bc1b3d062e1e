import type { Art } from '../../art/art';
import { daySigns } from '../../art/daySigns';
import { lords } from '../../art/lords';
import { periodSigns } from '../../art/periodSigns';
import { syllableSigns } from '../../art/syllableSigns';
import { typeIcons } from '../../art/typeIcons';
import type { PuzzleFamily } from '../../puzzles/puzzleType';

interface FamilyArt {
  /** The picture on the family's codex leaf. */
  readonly emblem: Art;
  /** Four single-colour signs that decorate the family's leaf and field notes. */
  readonly motifs: readonly Art[];
}

export const FAMILY_ART: Record<PuzzleFamily, FamilyArt> = {
  counting: {
    emblem: typeIcons['bar-and-dot'],
    motifs: [periodSigns.zeroShell, daySigns[3], daySigns[8], periodSigns.winal],
  },
  cycles: {
    emblem: typeIcons['tzolkin-offsets'],
    motifs: [daySigns[0], daySigns[1], daySigns[7], daySigns[19]],
  },
  longCount: {
    emblem: typeIcons['long-count-digits'],
    motifs: [periodSigns.baktun, periodSigns.katun, periodSigns.tun, periodSigns.kin],
  },
  lordsAndBearers: {
    emblem: typeIcons['successor-sudoku'],
    motifs: [lords[0], daySigns[6], daySigns[16], lords[8]],
  },
  glyphs: { emblem: typeIcons['glyph-spelling'], motifs: syllableSigns.slice(0, 4) },
  cities: {
    emblem: typeIcons.skyscrapers,
    motifs: [daySigns[11], daySigns[12], daySigns[16], daySigns[18]],
  },
};
