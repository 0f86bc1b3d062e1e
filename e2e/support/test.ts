import { expect, test as baseTest } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend<{ pageErrorCheck: void }>({
  pageErrorCheck: [
    async ({ page }, runTest) => {
      const pageErrors: string[] = [];
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      await runTest();
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});
