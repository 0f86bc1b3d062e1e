import { z } from 'zod';

const inkByKeySchema = z.record(z.string(), z.int().nonnegative());

/** Bottled Ink. Entries are never removed and never decrease, so two ledgers merge losslessly. */
export const ledgerSchema = z.object({
  /** Ink by store transaction id or pass month. A purchase that holds no Ink is recorded as 0. */
  grants: inkByKeySchema,
  spentByInstallation: inkByKeySchema,
});

export type Ledger = z.infer<typeof ledgerSchema>;
type InkByKey = z.infer<typeof inkByKeySchema>;

function sumInk(inkByKey: InkByKey): number {
  return Object.values(inkByKey).reduce((total, ink) => total + ink, 0);
}

function mergeByMaximum(first: InkByKey, second: InkByKey): InkByKey {
  const merged = { ...first };
  for (const [key, ink] of Object.entries(second)) {
    merged[key] = Math.max(merged[key] ?? 0, ink);
  }
  return merged;
}

export function getBottledInk(ledger: Ledger): number {
  return Math.max(0, sumInk(ledger.grants) - sumInk(ledger.spentByInstallation));
}

export function hasGrant(ledger: Ledger, grantKey: string): boolean {
  return grantKey in ledger.grants;
}

export function mergeLedgers(first: Ledger, second: Ledger): Ledger {
  return {
    grants: mergeByMaximum(first.grants, second.grants),
    spentByInstallation: mergeByMaximum(first.spentByInstallation, second.spentByInstallation),
  };
}
