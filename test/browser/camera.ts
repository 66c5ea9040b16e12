import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchOptions } from '../../scripts/chromium';

// Chromium's fake camera plays one JPEG, provided that it is named as a video.
export const CAMERA_FILE = join(tmpdir(), `dinbaki-camera-${process.pid}.mjpeg`);

export const withFakeCamera = (...args) => ({
  launchOptions: launchOptions('--use-fake-device-for-media-stream', ...args),
});

/** A JPEG of a paper with these lines printed on it. */
export async function photograph(browser, lines, path?) {
  const page = await browser.newPage({ viewport: { width: 960, height: 720 } });
  await page.setContent(
    `<body style="background:#eee;font:44px/1.8 sans-serif;padding:150px 200px">${lines.join('<br>')}`,
  );
  return page.screenshot({ type: 'jpeg', path }).finally(() => page.close());
}
