import { getCanonicalHash } from '../../src/engine/canonicalHash';
import { KEYSTONE_TYPE_ID, type Layer } from '../../src/puzzles/keystone';
import { readVariants } from '../content/contentFiles';
import { loadLogic } from '../puzzleModules';

type SolvedBoard = Pick<Layer, 'typeId' | 'givens' | 'solution'>;

export function getLayerHash({ typeId, givens, solution }: SolvedBoard): string {
  return getCanonicalHash(typeId, loadLogic(typeId).getSolutionShape(givens, solution));
}

export function getKeystoneHash(layers: readonly SolvedBoard[]): string {
  return getCanonicalHash(KEYSTONE_TYPE_ID, { kind: 'sequence', items: layers.map(getLayerHash) });
}

/** Whether an ordinary variant of its type has the same solution as `layer`. */
export function isBundledSolution(layer: SolvedBoard): boolean {
  const hash = getLayerHash(layer);
  return readVariants(layer.typeId).some(({ canonicalHash }) => canonicalHash === hash);
}
