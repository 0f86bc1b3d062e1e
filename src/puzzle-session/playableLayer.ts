import { weakMapMemoize } from '@reduxjs/toolkit';

import type { PuzzleModel } from '../engine/model';
import { resolveLayers, type Layer } from '../puzzles/keystone';
import { getPuzzleType } from '../puzzles/registry';
import type { Session } from './session';

export interface PlayableLayer extends Layer {
  readonly model: PuzzleModel;
}

/** What identifies the boards of a piece, open or solved. */
export type PieceBoards = Pick<Session, 'variant' | 'inputTokens'>;

// A move keeps the identity of `variant` and `inputTokens`, so each model is built once.
const resolveLayersOnce = weakMapMemoize(resolveLayers);
const createPlayableLayer = weakMapMemoize((layer: Layer): PlayableLayer => ({
  ...layer,
  model: getPuzzleType(layer.typeId).loadLogic().createModel(layer.givens),
}));

export function getLayers({ variant, inputTokens }: PieceBoards): readonly Layer[] {
  return resolveLayersOnce(variant, inputTokens);
}

export function getPlayableLayer(boards: PieceBoards, layerIndex: number): PlayableLayer {
  return createPlayableLayer(getLayers(boards)[layerIndex]);
}

export function getActiveLayer(session: Session): PlayableLayer {
  return getPlayableLayer(session, session.layerIndex);
}
