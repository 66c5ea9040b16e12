import { expect } from '@playwright/test';
import { withFakeCamera } from './camera';
import { test } from './preview';

test.use(withFakeCamera('--deny-permission-prompts'));

test('check 6, camera denied', async ({ app }) => {
  await app.open();
  await app.tap('Add');
  await app.tap('Scan date');
  await expect(app.text('The camera is not allowed')).toBeVisible();
  await app.tap('Type instead');
  await expect(app.field('Due date')).toBeVisible();
});
