import { SAMPLE_VARIANT } from '../../test/sampleSaves';
import { mergeSeenSolutions } from './mergeSeenSolutions';
import { seenSolutionsSlice, solutionSeen, type SeenSolutions } from './seenSolutionsSlice';
import { chooseVariant } from './variantSelection';

const { typeId } = SAMPLE_VARIANT;
const variants = ['a', 'b', 'c'].map((id) => ({ ...SAMPLE_VARIANT, id, canonicalHash: id }));

/** Records each hash as seen, at the time of its index. */
function recordSeenHashes(...canonicalHashes: string[]): SeenSolutions {
  return canonicalHashes.reduce(
    (state, canonicalHash, seenAt) =>
      seenSolutionsSlice.reducer(state, solutionSeen({ typeId, canonicalHash, seenAt })),
    {},
  );
}

test('the first unseen variant is chosen', () => {
  const choice = chooseVariant(variants, recordSeenHashes('a'));
  expect(choice).toEqual({ variant: variants[1], isReused: false });
});

test('the least recently seen variant is reused when all are seen', () => {
  const choice = chooseVariant(variants, recordSeenHashes('a', 'b', 'c', 'a'));
  expect(choice).toEqual({ variant: variants[1], isReused: true });
});

test('seeing a solution again keeps firstSeenAt', () => {
  expect(recordSeenHashes('a', 'a')[typeId].a).toEqual({ firstSeenAt: 0, lastSeenAt: 1 });
});

test('merging keeps every hash with its earliest and latest time', () => {
  const merged = mergeSeenSolutions(recordSeenHashes('a', 'b'), recordSeenHashes('c', 'c', 'a'));
  expect(merged[typeId]).toEqual({
    a: { firstSeenAt: 0, lastSeenAt: 2 },
    b: { firstSeenAt: 1, lastSeenAt: 1 },
    c: { firstSeenAt: 0, lastSeenAt: 1 },
  });
});
