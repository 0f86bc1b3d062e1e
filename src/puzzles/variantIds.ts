import type { Tier } from './puzzleType';

// A variant's id states what it is for: a piece, the daily pool, or a worked example.

export function getPieceVariantId(typeId: string, dayIndex: number, variantIndex: number): string {
  return `${typeId}-day${dayIndex}-${variantIndex}`;
}

export function getDailyVariantIdPrefix(typeId: string, tier: Tier): string {
  return `${typeId}-daily${tier}-`;
}

export function getExampleVariantId(typeId: string): string {
  return `${typeId}-example`;
}

export function getTechniqueVariantId(typeId: string, techniqueKey: string): string {
  return `${typeId}-technique-${techniqueKey}`;
}
