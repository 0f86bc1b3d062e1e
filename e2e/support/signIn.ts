import type { Page } from '@playwright/test';

import type { TestServer } from './startServer';

export async function openAccount(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Account/ }).click();
}

/** Signs in from the Wheel, with the code that the SMTP catcher of `server` receives. */
export async function signIn(page: Page, server: TestServer, email: string): Promise<void> {
  await openAccount(page);
  await page.getByTestId('email-input').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').fill(await server.readCode(email));
}
