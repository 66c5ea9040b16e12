import { expect } from '@playwright/test';
import { test } from './preview';

test.beforeEach(({ app }) => app.open());

test('every six months reaches Money, the calendar and both exports', async ({ app }) => {
  await app.addItem('Premium', '20/06/2027', async () => {
    await app.choose('Monthly');
    await app.type('Months between renewals', '6');
    await app.type('Cost', '12,000');
  });
  await app.openTab('Money');
  await expect(app.text('₹2,000')).toBeVisible();
  await expect(app.control(/: ₹12,000$/, 'radio')).toHaveCount(2);
  await app.openTab('Calendar');
  await app.tap(/choose month and year/);
  await app.choose('December 2027');
  await expect(app.text('20 Dec 2027 · ₹12,000')).toBeVisible();
  await app.openTab('Settings');
  expect(await app.download('Export CSV')).toContain(',monthly:6,');
  expect(await app.download('Export ICS')).toContain('RRULE:FREQ=MONTHLY;INTERVAL=6');
});

test('an automatic item reminds and rolls on while the app is closed', async ({ app, page }) => {
  await app.addItem('Films', '05/06/2027', async () => {
    await app.choose('Streaming');
    await app.tap('Renews automatically', 'switch');
  });
  await expect(app.pendingTimes).toHaveCount(24);
  await page.goto('about:blank');
  await app.open('2027-08-20T10:00');
  await app.openRow('Films');
  await expect(app.text('5 Sep 2027')).toBeVisible();
  await expect(page.getByText(/^Recorded on/)).toHaveCount(3);
  await expect(app.tray.getByRole('listitem')).toHaveCount(6);
});

test('bought on plus a length, renew with changes, and Duplicate', async ({ app }) => {
  await app.addItem('Pack', '', async () => {
    await app.choose('Mobile recharge, 28 days');
    await app.tap('From purchase');
    await app.type('Bought on', '27/11/2026');
    await app.choose('6 months');
    await app.tap('Use 27 May 2027');
  });
  await app.openRow('Pack');
  await app.tap('Renew with changes');
  await app.choose(/^Count from today/);
  for (const step of ['Renew', 'Duplicate', 'Save']) await app.tap(step);
  await expect(app.control(/^Pack, Subscription, 29 Jun 2027/)).toHaveCount(2);
});

test('a notification’s buttons snooze and renew', async ({ app }) => {
  await app.addItem('Car', '02/06/2027', () => app.choose('Yearly'));
  for (const [button, nextReminder] of [
    ['Remind me tomorrow', '2027-06-02 09:00'],
    ['Mark renewed', '2028-05-03 09:00'],
  ]) {
    await app.tap('Next reminder');
    await app.tray.getByText('Actions').click();
    await app.tray.getByRole('button', { name: button }).click();
    await expect(app.pendingTimes.first()).toHaveText(nextReminder);
  }
});

test('Reminder check sends a test notification', async ({ app }) => {
  await app.openTab('Settings');
  await app.tap('Reminder check');
  await app.tap('Send a test notification');
  await expect(app.tray).toContainText('Test reminder');
});
