import { findWrongCells } from '../../engine/boardChecks';
import { getExampleVariant, getTechniqueVariant } from '../../puzzles/content';
import { PUZZLE_TYPES } from '../../puzzles/registry';
import { createExampleBoard } from './exampleBoard';
import { getDeductionFrames, getTechniqueFrames } from './frames';

describe.each(PUZZLE_TYPES)('$id', (puzzleType) => {
  it('starts the example at the givens', () => {
    const { model, solution } = createExampleBoard(getExampleVariant(puzzleType.id));
    expect(getDeductionFrames(model, solution)[0].values).toEqual(model.givenValues);
  });

  it.each(puzzleType.loadLogic().techniqueKeys)('opens %s on its own deduction', (techniqueKey) => {
    const { model, solution } = createExampleBoard(
      getTechniqueVariant(puzzleType.id, techniqueKey),
    );
    const { frames, techniqueIndex } = getTechniqueFrames(model, solution, techniqueKey);
    expect(frames[techniqueIndex].page?.techniqueKey).toBe(techniqueKey);
  });
});

describe('getTechniqueFrames', () => {
  const [puzzleType] = PUZZLE_TYPES;
  const [techniqueKey] = puzzleType.loadLogic().techniqueKeys;
  const { model, solution } = createExampleBoard(getTechniqueVariant(puzzleType.id, techniqueKey));

  it('ends on a frame that adds correct entries', () => {
    const { frames } = getTechniqueFrames(model, solution, techniqueKey);
    const { values } = frames[frames.length - 1];
    expect(values).not.toEqual(frames[0].values);
    expect(findWrongCells(solution, values)).toEqual([]);
  });

  it('throws for a techniqueKey that the hint path does not use', () => {
    expect(() => getTechniqueFrames(model, solution, 'unknown')).toThrow('"unknown"');
  });
});
