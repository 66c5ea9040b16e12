// Draws the picture for Android's widget picker from the built preview, so that it shows the real layout.
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium';

const ONLY_THE_WIDGET = `
  :has(.widget) { background: none !important; }
  .widget { resize: none !important; }`;

async function drawWidgetPreview() {
  const browser = await chromium.launch(launchOptions());
  const context = await browser.newContext({ deviceScaleFactor: 2, locale: 'en-IN' });
  await context.route('**', (route) => {
    const file = new URL(route.request().url()).pathname.slice(1) || 'index.html';
    return route.fulfill({ path: `dev/dist/${decodeURIComponent(file)}` });
  });
  const page = await context.newPage();
  await page.clock.setSystemTime('2027-06-01T08:00');
  await page.goto('http://localhost/');
  await page.getByRole('button', { name: 'Load a sample household' }).click();
  const widget = page.locator('.widget');
  await widget.getByText('Electricity bill').waitFor();
  await widget.screenshot({
    path: 'assets/widget-preview.png',
    omitBackground: true,
    style: ONLY_THE_WIDGET,
  });
  await browser.close();
}

void drawWidgetPreview();
