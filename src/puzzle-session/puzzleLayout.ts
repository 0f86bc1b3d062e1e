import type { Guidance } from './guidance';

interface LayoutConditions {
  guidance: Guidance | undefined;
  isCompact: boolean;
  isTextLarge: boolean;
  hasTrayOverflowed: boolean;
}

export interface PuzzleLayout {
  hasHintTray: boolean;
  hasHintButton: boolean;
  hasActionBar: boolean;
  /** The rule summary, and the keystone parts attached to the board. */
  hasBoardNotes: boolean;
  /** The share of the board area that a type's Reference can take before it scrolls. */
  referenceShare: number;
}

/** A tall card is one that the player reads at length while looking at the board. */
function isTallCard(guidance: Guidance | undefined): boolean {
  if (guidance?.kind === 'lesson') return guidance.lesson.phase !== 'closing';
  return guidance?.kind === 'explain' || guidance?.kind === 'wrongEntries';
}

/** Decides which rows give way, so that the board stays as large as possible beside a card. */
export function getPuzzleLayout({
  guidance,
  isCompact,
  isTextLarge,
  hasTrayOverflowed,
}: LayoutConditions): PuzzleLayout {
  const hasCard = guidance !== undefined && guidance.kind !== 'reveal';
  const hasTallCard = isTallCard(guidance);
  const hasHintButton = isCompact || hasTrayOverflowed;
  const isCrowded = isCompact || isTextLarge;
  return {
    hasHintTray: !hasHintButton && !hasTallCard,
    hasHintButton,
    hasActionBar: !(isCrowded && hasTallCard),
    hasBoardNotes: !(isCrowded && hasCard),
    referenceShare: hasCard ? 0.32 : 0.45,
  };
}
