import { listBoardScenes } from '../../test/boardScenes';
import { captureScene } from '../support/captureScene';
import { openApp } from '../support/openApp';
import { openBoard } from '../support/openBoard';
import { test } from '../support/test';

test('shikaku input', async ({ page }) => {
  await openApp(page);
  await openBoard(
    page,
    listBoardScenes('shikaku').find(({ name }) => name === 'midway')!,
  );

  await page.getByTestId('target-20').hover({ force: true });
  await page.mouse.down();
  await page.getByTestId('target-41').hover({ force: true });
  await captureScene(page, 'shikaku-drag');
  await page.mouse.up();

  await page.getByTestId('target-52').click({ force: true });
  await page.getByTestId('target-53').click({ force: true });
  await captureScene(page, 'shikaku-rejected-stone');
});
