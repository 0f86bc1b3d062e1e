import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import type { PuzzleGenerator } from '../src/puzzles/puzzleGenerator';
import type { PuzzleLogic, PuzzleType } from '../src/puzzles/puzzleType';

// Generators stay out of the registry, and so out of the app; the tools load types by directory.

const PUZZLES_DIRECTORY = path.join(__dirname, '../src/puzzles');

export function listTypeIds(): string[] {
  return readdirSync(PUZZLES_DIRECTORY).filter((name) =>
    existsSync(path.join(PUZZLES_DIRECTORY, name, 'index.ts')),
  );
}

export function loadPuzzleType(typeId: string): PuzzleType {
  const [puzzleType] = Object.values<PuzzleType>(require(`../src/puzzles/${typeId}`));
  return puzzleType;
}

export function loadLogic(typeId: string): PuzzleLogic {
  return loadPuzzleType(typeId).loadLogic();
}

export function loadGenerator(typeId: string): PuzzleGenerator {
  return require(`../src/puzzles/${typeId}/generator`).generator;
}
