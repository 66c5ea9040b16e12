import { expect } from '@playwright/test';
import { test } from './preview';

test('check 9, PIN lockout, through a reload and a day of time travel', async ({ app, page }) => {
  await app.open();
  await app.addItem('Laptop warranty', '1 Jul 2027');
  await app.openTab('Settings');
  await app.tap('Set PIN');
  await app.enterPin('1234');
  await app.enterPin('1234');
  await page.reload();
  for (let tries = 0; tries < 5; tries++) await app.enterPin('9999');
  await app.tap('A day later');
  await page.reload();
  await expect(app.text(/Try again in \d+ s/)).toBeVisible();
  await expect(app.control('1')).toBeDisabled();
  expect(await page.content()).not.toContain('Laptop');
});
