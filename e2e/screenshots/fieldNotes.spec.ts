import { ARTICLE_IDS } from '../../src/field-notes/articles/articleIndex';
import { groupTypesByFamily } from '../../src/field-notes/families';
import { getPuzzleType, PUZZLE_TYPES } from '../../src/puzzles/registry';
import { captureScene } from '../support/captureScene';
import { openApp, openRoute } from '../support/openApp';
import { expect, test } from '../support/test';

const ACT_ONE_SEEN = Object.fromEntries(
  PUZZLE_TYPES.filter(({ act }) => act === 1).map(({ id }) => [
    id,
    { hash: { firstSeenAt: 0, lastSeenAt: 0 } },
  ]),
);

test('Field Notes on a fresh install', async ({ page }) => {
  await openApp(page, { route: { name: 'FieldNotes' } });
  await expect(page.getByText(/You have met 0/)).toBeVisible();
  await captureScene(page, 'field-notes-fresh');
});

for (const locale of ['en', 'de', 'bg'] as const) {
  test(`Field Notes in ${locale}`, async ({ page }) => {
    await openApp(page, {
      locale,
      savedState: { seenSolutions: ACT_ONE_SEEN },
      route: { name: 'FieldNotes' },
    });
    await expect(page.getByTestId('field-notes-screen')).toBeVisible();
    await captureScene(page, `field-notes-${locale}`);
    await captureScene(page, `field-notes-${locale}-end`, page.getByTestId('article-list'));
  });

  test(`articles in ${locale}`, async ({ page }) => {
    await openApp(page, { locale });
    for (const articleId of ARTICLE_IDS) {
      await openRoute(page, { name: 'Article', params: { articleId } });
      await expect(page.getByTestId('article-screen')).toBeVisible();
      await captureScene(page, `article-${articleId}-${locale}`);
      await captureScene(
        page,
        `article-${articleId}-${locale}-end`,
        page.getByTestId('article-list'),
      );
    }
  });
}

// The board scenes show every type, so the guide needs only one type of each family.
for (const { typeIds } of groupTypesByFamily(PUZZLE_TYPES, [])) {
  const [typeId] = typeIds;

  test(`guide of ${typeId}`, async ({ page }) => {
    await openApp(page, { route: { name: 'PuzzleGuide', params: { typeId } } });
    await captureScene(page, `guide-${typeId}`);
    await page.getByTestId('start-walkthrough').click();
    await expect(page.getByTestId('step-explanation')).not.toBeEmpty();
    await captureScene(page, `guide-${typeId}-step`);
    await captureScene(page, `guide-${typeId}-note`, page.getByTestId('field-note'));
  });

  test(`hardest technique of ${typeId}`, async ({ page }) => {
    const [techniqueKey] = getPuzzleType(typeId).loadLogic().techniqueKeys.slice(-1);
    await openApp(page, { route: { name: 'Technique', params: { typeId, techniqueKey } } });
    await expect(page.getByTestId('step-explanation')).not.toBeEmpty();
    await captureScene(page, `technique-${typeId}`);
  });
}
