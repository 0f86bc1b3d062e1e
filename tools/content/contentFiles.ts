import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Piece, Variant } from '../../src/puzzles/puzzleType';

const CONTENT_DIRECTORY = path.join(__dirname, '../../content');
const PIECES_PATH = path.join(CONTENT_DIRECTORY, 'pieces.json');

export function getVariantsPath(typeId: string): string {
  return path.join(CONTENT_DIRECTORY, 'variants', `${typeId}.json`);
}

function writeRecords(filePath: string, records: readonly object[]): void {
  writeFileSync(filePath, `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`);
}

export function writePieces(pieces: readonly Piece[]): void {
  writeRecords(PIECES_PATH, pieces);
}

export function writeVariants(typeId: string, variants: readonly Variant[]): void {
  writeRecords(getVariantsPath(typeId), variants);
}

export function readVariants(typeId: string): Variant[] {
  return JSON.parse(readFileSync(getVariantsPath(typeId), 'utf8'));
}
