import type { Candidates } from '../model';

/** Returns the candidates of a carry cell. A missing cell is an end of the sum, which carries 0. */
export function getCarryCandidates(candidates: Candidates, cell?: number): readonly number[] {
  return cell === undefined ? [0] : candidates[cell];
}
