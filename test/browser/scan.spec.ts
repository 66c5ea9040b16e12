import { expect } from '@playwright/test';
import { rm } from 'node:fs/promises';
import { CAMERA_FILE, photograph, withFakeCamera } from './camera';
import { test } from './preview';

test.use({ ...withFakeCamera(`--use-file-for-fake-video-capture=${CAMERA_FILE}`), permissions: ['camera'] });
test.afterEach(() => rm(CAMERA_FILE));

test('check 5, scan a date, from the camera through real recognition', async ({ app, browser }) => {
  await photograph(browser, ['SERVICE RECEIPT', 'Total Rs 1,499.00', 'Valid till 15/08/2027'], CAMERA_FILE);
  await app.open();
  await app.tap('Add');
  await app.type('Title', 'Purifier');
  await app.tap('Scan date');
  await app.tap('Take photo');
  await expect(app.control('15 Aug 2027 Expiry', 'radio')).toBeChecked({ timeout: 90_000 });
  await app.choose('15 Aug 2027 Expiry');
  await expect(app.field('Due date')).toHaveValue('15 Aug 2027');
  await expect(app.field('Title')).toHaveValue('Purifier');
});
