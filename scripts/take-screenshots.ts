// Takes the README's screenshots from the browser preview. Needs Chromium.
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { runInPreview, tapLabels } from './preview-browser';

const PIXEL_RATIO = 1.5;
const GAP_PX = 32;
const BACKGROUND_COLOR = '#6b6b70';
/** Long enough for the tracker to find the sheet, and for Replay to draw its guide. */
const SETTLE_DURATION_MS = 3000;

/** Captures the screen after each sequence of taps, and writes the screens side by side. */
async function captureScreens(page: Page, fileName: string, tapSequences: string[][]) {
  await page.goto('/?journal=sample');
  const screenshots: Buffer[] = [];
  for (const labels of tapSequences) {
    await tapLabels(page, labels);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    screenshots.push(await page.screenshot());
  }

  const join = { across: screenshots.length, shim: GAP_PX, background: BACKGROUND_COLOR };
  const margins = { top: GAP_PX, right: GAP_PX, bottom: GAP_PX, left: GAP_PX };
  await sharp(screenshots, { join })
    .extend({ ...margins, background: BACKGROUND_COLOR })
    .png({ compressionLevel: 9 })
    .toFile(`docs/screenshots/${fileName}`);
  await page.close();
}

runInPreview(async (createPage) => {
  await captureScreens(await createPage({ deviceScaleFactor: PIXEL_RATIO }), 'entry.png', [
    ['New', 'Hopeful', 'Curious', 'How strong'],
    ['Continue'],
    ['Start drawing', 'Got it'],
    ['Done', 'Easing', 'Pencil', 'Now', 'Calm', 'How strong', 'Done'],
  ]);
  await captureScreens(
    await createPage({ deviceScaleFactor: PIXEL_RATIO, colorScheme: 'light' }),
    'journal.png',
    [
      ['Dismiss'],
      ['Show as a calendar'],
      ['Show as a list', 'After the call'],
      ['Replay', 'Layer 2'],
    ],
  );
});
