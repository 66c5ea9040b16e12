// Takes the README's screenshots from the built preview.
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium';
import { openSamplePreview } from './samplePreview';

const SCREENS = [
  { file: 'home', role: 'tab', name: 'Home', locale: 'en-IN', colorScheme: 'light' },
  { file: 'detail', role: 'button', name: /^Electricity bill,/, locale: 'en-IN', colorScheme: 'dark' },
  { file: 'calendar', role: 'tab', name: 'कैलेंडर', locale: 'hi-IN', colorScheme: 'light' },
  { file: 'money', role: 'tab', name: 'খরচ', locale: 'bn-IN', colorScheme: 'dark' },
] as const;

const LAYOUT_SETTLES_MS = 500;

async function drawScreens() {
  const browser = await chromium.launch(launchOptions());
  for (const { file, role, name, ...look } of SCREENS) {
    const page = await openSamplePreview(browser, { ...look, deviceScaleFactor: 1.5 });
    await page.setViewportSize({ width: 412, height: 915 });
    await page.getByRole(role, { name }).click();
    if (file === 'calendar') await page.getByRole('radio', { name: ', 8 ' }).click();
    await page.waitForTimeout(LAYOUT_SETTLES_MS);
    await page.screenshot({ path: `docs/screens/${file}.png` });
  }
  await browser.close();
}

void drawScreens();
