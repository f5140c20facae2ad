import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/emulators/paths';

/** Saves `screenshots/<name>-<width>x<height>.png`, with CSS animations at their end. */
export async function saveScreenshot(page, name) {
  const { width, height } = page.viewportSize();
  await page.evaluate(() => document.fonts.ready);
  const filePath = path.join(ROOT_DIRECTORY, 'screenshots', `${name}-${width}x${height}.png`);
  await page.screenshot({ path: filePath, animations: 'disabled' });
}

/** Saves one screenshot at each of `viewports`, then restores the page's viewport. */
export async function saveScreenshots(page, name, viewports) {
  const originalViewport = page.viewportSize();
  for (const viewport of viewports) {
    await resizePage(page, viewport);
    await saveScreenshot(page, name);
  }
  await resizePage(page, originalViewport);
}

async function resizePage(page, viewport) {
  await page.setViewportSize(viewport);
  // React renders in the frame after the resize event, and `onLayout` handlers in the one after that.
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) await new Promise(requestAnimationFrame);
  });
}
