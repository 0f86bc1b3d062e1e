import { createRange, getReversed, transposeRows } from '../src/engine/arrays';
import { applyPlacements, checkSeal, isSolutionReached } from '../src/engine/boardChecks';
import { getCanonicalHash, type SolutionShape } from '../src/engine/canonicalHash';
import { findHint, getHintPath, type HintStep } from '../src/engine/hints';
import type { Message } from '../src/engine/message';
import { EMPTY, type SolverState } from '../src/engine/model';
import { findSolutions } from '../src/engine/solutionCounter';
import { getSolver, solveByDeduction } from '../src/engine/solver';
import { createI18n } from '../src/i18n/createI18n';
import { LOCALES } from '../src/i18n/locales';
import { getPuzzleTranslator } from '../src/i18n/puzzleTranslator';
import { formatMessage } from '../src/puzzles/formatMessage';
import { TIERS, type PuzzleType, type Variant } from '../src/puzzles/puzzleType';
import { PUZZLE_TYPES } from '../src/puzzles/registry';
import { createScatteredPosition } from '../tools/benchmark/positions';
import { createRandomFromText, generateBoard } from '../tools/content/boardGeneration';
import { verifyBoard } from '../tools/content/variantVerification';
import { listTypeIds } from '../tools/puzzleModules';

const BOARDS_PER_TIER = 3;
const POSITIONS_PER_BOARD = 6;

const translators = LOCALES.map((locale) => createI18n(locale));

function createSample(puzzleType: PuzzleType, { id, givens, solution }: Variant) {
  const model = puzzleType.loadLogic().createModel(givens);
  const random = createRandomFromText(id);
  const positions = createRange(POSITIONS_PER_BOARD).map(() =>
    createScatteredPosition(model, solution, random),
  );
  return { givens, solution, model, positions };
}

/** Returns some boards of each tier, and every board that illustrates a technique. */
function createSamples(puzzleType: PuzzleType) {
  const variants = puzzleType.loadVariants();
  return [
    ...TIERS.flatMap((tier) =>
      variants.filter((other) => other.tier === tier).slice(-BOARDS_PER_TIER),
    ),
    ...variants.filter(({ illustratedTechniques }) => illustratedTechniques),
  ].map((variant) => createSample(puzzleType, variant));
}

type Sample = ReturnType<typeof createSample>;

function listHintSteps({ model, solution, positions }: Sample): HintStep[] {
  const hints = positions.map((values) => findHint(model, solution, values));
  return [
    ...getHintPath(model, solution),
    ...hints.flatMap((hint) => (hint.kind === 'step' ? hint.step : [])),
  ];
}

function findWrongPlacement({ model, solution }: Sample) {
  return solution.flatMap((correctValue, cell) => {
    const value = model.domains[cell].find((other) => other !== correctValue);
    return model.givenValues[cell] === EMPTY && value !== undefined ? { cell, value } : [];
  })[0];
}

function recordReads(state: SolverState, readCells: Set<number>): SolverState {
  const observe = <T extends object>(array: T) =>
    new Proxy(array, {
      get(target, property) {
        if (typeof property === 'string' && /^\d+$/.test(property)) readCells.add(Number(property));
        return Reflect.get(target, property);
      },
    });
  return { candidates: observe(state.candidates), values: observe(state.values) };
}

function listTransformedShapes(shape: SolutionShape): SolutionShape[] {
  if (shape.kind === 'grid') {
    const mirroredRows = shape.rows.map(getReversed);
    return [mirroredRows, transposeRows(mirroredRows)].map((rows) => ({ ...shape, rows }));
  }
  const rotatedItems = [...shape.items.slice(1), shape.items[0]];
  const itemLists = [getReversed(shape.items), ...(shape.kind === 'ring' ? [rotatedItems] : [])];
  return itemLists.map((items) => ({ ...shape, items }));
}

/** Returns the renderings that are a bare key, or have a missing or unformatted value. */
function findBrokenTexts(typeId: string, messages: readonly Message[]): string[] {
  const distinctMessages = [
    ...new Map(messages.map((item) => [JSON.stringify(item), item])).values(),
  ];
  const defectPattern = /\{\{|undefined|NaN|\[object|\*\*\*\*|\*\*,\*\*|\*\*[a-z]\w+\.\w/;
  return translators.flatMap((i18n) =>
    distinctMessages.flatMap((message) => {
      const text = formatMessage(getPuzzleTranslator(i18n, typeId), message);
      return text === message.key || defectPattern.test(text) ? `${i18n.language}: ${text}` : [];
    }),
  );
}

it('registers every puzzle directory', () => {
  expect(PUZZLE_TYPES.map(({ id }) => id).sort()).toEqual(listTypeIds().sort());
});

describe.each(PUZZLE_TYPES.map((puzzleType) => [puzzleType.id, puzzleType] as const))(
  '%s',
  (typeId, puzzleType) => {
    let samples: Sample[];
    let steps: (HintStep & { givens: unknown })[];

    beforeAll(() => {
      samples = createSamples(puzzleType);
      steps = samples.flatMap((sample) =>
        listHintSteps(sample).map((step) => ({ ...step, givens: sample.givens })),
      );
    });

    it('never removes the true value of a cell', () => {
      for (const { model, positions } of samples) {
        const [trueValues] = findSolutions(model, 1);
        for (const givenValues of [model.givenValues, ...positions]) {
          const unsoundSteps = solveByDeduction({ ...model, givenValues }).steps.filter(
            ({ deduction: { placements = [], eliminations = [] } }) =>
              placements.some(({ cell, value }) => trueValues[cell] !== value) ||
              eliminations.some(({ cell, values }) => values.includes(trueValues[cell])),
          );
          expect(unsoundSteps.map(({ deduction }) => deduction.explanation)).toEqual([]);
        }
      }
    });

    it('finishes any correct partial board by Reveal alone', () => {
      for (const { model, solution, positions } of samples) {
        const path = getHintPath({ ...model, givenValues: positions[0] }, solution);
        const values = applyPlacements(
          positions[0],
          path.flatMap(({ placements }) => placements),
        );
        expect(isSolutionReached(model, solution, values)).toBe(true);
      }
    });

    it('has a hint for every correct partial board', () => {
      for (const { model, solution, positions } of samples) {
        for (const values of positions) {
          const expectedKind = isSolutionReached(model, solution, values) ? 'readyToSeal' : 'step';
          expect(findHint(model, solution, values).kind).toBe(expectedKind);
        }
      }
    });

    it('reports a wrong entry before any step', () => {
      for (const sample of samples) {
        const placement = findWrongPlacement(sample);
        const values = applyPlacements(sample.positions[0], [placement]);
        expect(findHint(sample.model, sample.solution, values)).toEqual({
          kind: 'wrongEntries',
          cells: [placement.cell],
        });
      }
    });

    it('names a broken rule for a full board with one wrong entry', () => {
      for (const sample of samples) {
        const values = applyPlacements(sample.solution, [findWrongPlacement(sample)]);
        expect(checkSeal(sample.model, sample.solution, values)).toMatchObject({
          brokenRuleKey: expect.any(String),
        });
      }
    });

    it('reads only the declared scope in each technique', () => {
      for (const { model, positions } of samples.slice(BOARDS_PER_TIER * 2)) {
        const state = getSolver(model).createState(positions[0])!;
        const undeclaredReads = model
          .createTechniques()
          .flatMap(({ key, scope, findDeduction }) => {
            const readCells = new Set<number>();
            findDeduction(recordReads(state, readCells));
            return [...readCells]
              .filter((cell) => !scope.includes(cell))
              .map((cell) => [key, cell]);
          });
        expect(undeclaredReads).toEqual([]);
      }
    });

    it('lists every technique that its boards use', () => {
      const usedKeys = steps.flatMap(({ pages }) => pages.map((page) => page.techniqueKey));

      expect([...new Set(usedKeys)].sort()).toEqual(
        [...puzzleType.loadLogic().techniqueKeys].sort(),
      );
    });

    it('marks a region and gives values on every hint page', () => {
      const barePages = steps
        .flatMap(({ pages }) => pages)
        .filter((page) => page.regionCells.length === 0 || !page.explanation.params);

      expect(barePages.map(({ techniqueKey }) => techniqueKey)).toEqual([]);
    });

    it('hashes mirrored and rotated solutions equally', () => {
      for (const { givens, solution } of samples) {
        const shape = puzzleType.loadLogic().getSolutionShape(givens, solution);
        for (const transformedShape of listTransformedShapes(shape)) {
          expect(getCanonicalHash(typeId, transformedShape)).toBe(getCanonicalHash(typeId, shape));
        }
      }
    });

    it('renders every explanation and lesson action in every locale', () => {
      const messages = steps.flatMap(({ pages, placements, givens }) => [
        ...pages.map(({ explanation }) => explanation),
        puzzleType.loadLogic().getLessonAction(givens, placements),
      ]);

      expect(findBrokenTexts(typeId, messages)).toEqual([]);
    });

    it('has the texts that the screens show, in every locale', () => {
      const keys = [
        ...[
          'name',
          'summary',
          'solveNote',
          'rules.0',
          'lesson.pages.0.title',
          'lesson.pages.0.body',
        ],
        ...['title', 'body', 'invented', 'sources.0'].map((key) => `fieldNotes.${key}`),
        ...samples.flatMap(({ model }) => model.rules.map(({ key }) => `brokenRules.${key}`)),
        ...puzzleType
          .loadLogic()
          .techniqueKeys.flatMap((key) => [`techniques.${key}.name`, `techniques.${key}.summary`]),
      ];

      expect(
        findBrokenTexts(
          typeId,
          keys.map((key) => ({ key })),
        ),
      ).toEqual([]);
    });

    it('has a field note of 80 to 150 words', () => {
      const wordCount = getPuzzleTranslator(
        translators[0],
        typeId,
      )('fieldNotes.body').split(/\s+/).length;

      expect(wordCount).toBeGreaterThanOrEqual(80);
      expect(wordCount).toBeLessThanOrEqual(150);
    });

    it('generates a board with one solution from a new seed', () => {
      const { givens, solution, grade } = generateBoard(
        typeId,
        2,
        createRandomFromText('contract'),
      );

      expect(verifyBoard(typeId, givens, solution)).toEqual(grade);
    });

    it.each([null, {}, []])('rejects the givens %j', (givens) => {
      expect(puzzleType.loadLogic().givensSchema.safeParse(givens).success).toBe(false);
    });
  },
);
