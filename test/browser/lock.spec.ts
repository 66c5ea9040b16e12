import { expect } from '@playwright/test';
import { test } from './preview';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.addItem('Laptop warranty', '1 Jul 2027');
  await app.openTab('Settings');
  await app.tap('Set PIN');
  await app.enterPin('1234');
  await app.enterPin('1234');
});

test('check 9, PIN lockout, through a reload and a day of time travel', async ({ app, page }) => {
  await page.reload();
  for (let tries = 0; tries < 5; tries++) await app.enterPin('9999');
  await app.tap('A day later');
  await page.reload();
  await expect(app.text(/Try again in \d+ s/)).toBeVisible();
  await expect(app.control('1')).toBeDisabled();
  expect(await page.content()).not.toContain('Laptop');
});

test('neither a keyboard nor a double tap gets past the lock', async ({ app, page }) => {
  await app.tap('Leave the app and return');
  await expect(page.getByLabel('Export CSV')).toBeDisabled();
  await app.tap('Forgot PIN');
  await app.control('Erase all data').dblclick();
  await app.tap('Cancel');
  await app.enterPin('1234');
  await expect(app.pendingTimes).toHaveCount(3);
});
