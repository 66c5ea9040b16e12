import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

/** Opens the built preview on a fixed day, with the sample household loaded. */
export async function openSamplePreview(browser: Browser, options?: BrowserContextOptions): Promise<Page> {
  const context = await browser.newContext({ deviceScaleFactor: 2, locale: 'en-IN', ...options });
  await context.route('**', (route) => {
    const file = new URL(route.request().url()).pathname.slice(1) || 'index.html';
    return route.fulfill({ path: `dev/dist/${decodeURIComponent(file)}` });
  });
  const page = await context.newPage();
  await page.clock.setSystemTime('2027-06-01T08:00');
  await page.goto('http://localhost/');
  await page.getByRole('button', { name: 'Load a sample household' }).click();
  await page.locator('.widget').getByText('Electricity bill').waitFor();
  return page;
}
