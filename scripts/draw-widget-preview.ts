// Draws the picture for Android's widget picker from the built preview, so that it shows the real layout.
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium';
import { openSamplePreview } from './samplePreview';

const ONLY_THE_WIDGET = `
  :has(.widget) { background: none !important; }
  .widget { resize: none !important; }`;

async function drawWidgetPreview() {
  const browser = await chromium.launch(launchOptions());
  const page = await openSamplePreview(browser);
  await page.locator('.widget').screenshot({
    path: 'assets/widget-preview.png',
    omitBackground: true,
    style: ONLY_THE_WIDGET,
  });
  await browser.close();
}

void drawWidgetPreview();
