import { expect } from '@playwright/test';
import { test } from './preview';

test('add an item, reload, be reminded, tap the reminder, mark it renewed', async ({ app, page }) => {
  await app.open();
  await expect(app.text('No items yet')).toBeVisible();
  await app.addItem('Laptop warranty', '1 Jul 2027');
  await page.reload();
  await expect(app.control(/^Laptop warranty,/)).toBeVisible();
  await expect(app.pendingTimes).toHaveText(['2027-06-01 09:00', '2027-06-24 09:00', '2027-06-30 09:00']);

  await app.tap('Next reminder');
  await app.tap('Laptop warranty Expires in 30 days, on 1 Jul 2027');
  await app.tap('Mark renewed');
  await expect(app.text('Done')).toBeVisible();
  await expect(app.pendingTimes).toHaveCount(0);
});

test('the panel’s switch raises and clears the banner', async ({ app }) => {
  await app.open();
  await app.tap('Load a sample household');
  await expect(app.pendingTimes).toHaveCount(60);
  await app.tap('Notifications allowed', 'switch');
  await expect(app.control('Turn on')).toBeVisible();
  await app.tap('Notifications allowed', 'switch');
  await expect(app.control('Turn on')).toBeHidden();
});

test('at phone width only the app shows, and a second tab is told to wait', async ({
  app,
  page,
  context,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open();
  await expect(app.control('Add')).toBeInViewport();
  await expect(page.getByRole('complementary')).toHaveCount(0);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The preview is open in another tab')).toBeVisible();
});

test('a double tap removes one reminder, and not the one that slides into its place', async ({ app }) => {
  await app.open();
  await app.addItem('Visa', '1 Jul 2027', () => app.control('Remove: 30 days before').dblclick());
  await expect(app.pendingTimes).toHaveCount(2);
});

test('check 12, language, with a widget whose rows open their items', async ({ app }) => {
  await app.open();
  const widget = app.control('Widget', 'region');
  await expect(widget).toContainText('Nothing due.');
  await app.addItem('Laptop warranty', '1 Jul 2027');
  await app.openTab('Settings');
  await app.choose('বাংলা');
  await expect(widget).toContainText('30 দিন');
  await widget.getByRole('link', { name: 'Laptop warranty' }).click();
  await expect(app.text('বিস্তারিত')).toBeVisible();
  await expect(app.control('Pending reminders', 'list').getByTitle(/জুলাই/)).toHaveCount(3);
});
