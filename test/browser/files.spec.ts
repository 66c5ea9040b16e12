import { expect } from '@playwright/test';
import { test } from './preview';

test.beforeEach(({ app }) => app.open());

test('check 10, backup and restore', async ({ app }) => {
  await app.tap('Load a sample household');
  await expect(app.pendingTimes).toHaveCount(60);
  const pending = await app.pendingTimes.allTextContents();
  await app.openTab('Settings');
  const items = await app.download('Export CSV');
  await app.tap('Backup');
  await app.type('Passphrase', 'correct horse');
  await app.type('Repeat passphrase', 'correct horse');
  const backup = await app.download('Save backup');
  await app.tap('Close');
  await app.eraseAll();
  await expect(app.pendingTimes).toHaveCount(0);

  await app.openTab('Settings');
  await app.pickFile('Restore', backup, 'backup.json');
  await app.type('Passphrase', 'wrong horse');
  await app.tap('Open backup');
  await expect(app.text('Cannot decrypt')).toBeVisible();
  await app.type('Passphrase', 'correct horse');
  await app.tap('Open backup');
  await app.tap('Restore');
  await expect(app.pendingTimes).toHaveText(pending);
  await app.openTab('Settings');
  expect(await app.download('Export CSV')).toBe(items);
});

test('check 11, calendar export', async ({ app }) => {
  for (const title of ['Passport', 'Car insurance', 'Eye drops']) await app.addItem(title, '15/08/2027');
  await app.openTab('Settings');
  const events = (await app.download('Export ICS')).split('BEGIN:VEVENT').slice(1);
  expect(events.map((event) => event.match(/BEGIN:VALARM/g).length)).toEqual([3, 3, 3]);
});

test('export, erase and import give every column back, and a second import adds nothing', async ({ app }) => {
  await app.addItem('=বিমা, "A" 🙂', '15/08/2027', () => app.type('Notes', "'+1\n-2"));
  await app.tap('Load a sample household');
  await expect(app.pendingTimes).toHaveCount(60);
  await app.openTab('Settings');
  const exported = await app.download('Export CSV');
  await app.eraseAll();
  await app.openTab('Settings');
  await app.pickFile('Import CSV', exported);
  await app.tap('Import 31 items');
  await app.openTab('Settings');
  expect(await app.download('Export CSV')).toBe(exported);
  await app.pickFile('Import CSV', exported);
  await expect(app.control('Nothing to import')).toBeDisabled();
});
