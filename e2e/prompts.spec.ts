import { expect } from '@playwright/test';
import { createPrintDocument } from '@/features/guide-setup/utils/print-document';
import { getPaperAspect } from '@/models/paper';
import { startDrawing } from './support/canvas';
import { tapControl, test } from './support/test';
import { createTouchscreen } from './support/touch';

async function openDrawer(page) {
  await page.getByRole('button', { name: /^Prompt cards/ }).tap();
  return page.getByRole('dialog', { name: 'Something to try' });
}

test('a starred custom prompt stays on the Canvas after the drawer is dragged shut', async ({
  page,
}) => {
  await page.goto('/');
  await tapControl(page, 'Prompts', 'tab');
  await tapControl(page, 'Add a prompt');
  await page.getByRole('textbox', { name: 'Prompt' }).pressSequentially('Hum along.');
  await tapControl(page, 'Save');
  await tapControl(page, 'Star: Hum along.', 'checkbox');
  await startDrawing(page, 'Static');
  const drawer = await openDrawer(page);
  await tapControl(drawer, 'Starred', 'radio');

  const { y } = await drawer.boundingBox();
  const touchscreen = await createTouchscreen(page);
  await touchscreen.performGesture([{ x: 195, y: y - 4 }], [{ x: 195, y: y + 360 }]);

  await expect(drawer).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Prompt cards: Hum along.' })).toBeVisible();
});

test('one stroke at a time adds to the guide at each step, until it is whole', async ({ page }) => {
  await page.goto('/');
  await startDrawing(page, 'Static');
  const paths = page.getByTestId('guide-path');
  const totalPathCount = await paths.count();
  await tapControl(page, 'More');
  await tapControl(page, 'One stroke at a time', 'switch');
  await expect(page.getByText('Stroke 1 of 5')).toBeVisible();

  for (const stepNumber of [2, 3, 4, 5]) {
    const previousPathCount = await paths.count();
    await tapControl(page, 'Next stroke');
    await expect(page.getByText(`Stroke ${stepNumber} of 5`)).toBeVisible();
    expect(await paths.count()).toBeGreaterThan(previousPathCount);
  }

  await expect(paths).toHaveCount(totalPathCount);
});

test('a custom feeling of 30 characters fits its chip on a narrow phone', async ({ page }) => {
  const label = 'Supercalifragilisticexpialidoc';
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await tapControl(page, 'New', 'tab');
  await tapControl(page, 'Your own word');

  await page.getByRole('textbox', { name: 'Word' }).fill(label);
  await tapControl(page, 'Save');

  const chip = page.getByRole('checkbox', { name: label });
  expect(await chip.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

const PRINT_CASES = [
  { format: 'aSeries', orientation: 'portrait', regionCode: 'US', expectedSizePt: [595, 842] },
  { format: 'aSeries', orientation: 'landscape', regionCode: 'GB', expectedSizePt: [842, 595] },
  { format: 'letter', orientation: 'portrait', regionCode: 'GB', expectedSizePt: [612, 792] },
  { format: 'letter', orientation: 'landscape', regionCode: 'US', expectedSizePt: [792, 612] },
  { format: 'square', orientation: 'portrait', regionCode: 'GB', expectedSizePt: [595, 842] },
  { format: 'square', orientation: 'landscape', regionCode: 'US', expectedSizePt: [612, 792] },
];

for (const { format, orientation, regionCode, expectedSizePt } of PRINT_CASES) {
  test(`${format} ${orientation} in ${regionCode} prints as one page of ${expectedSizePt.join(' × ')} pt`, async ({
    page,
  }) => {
    const shapes = [{ kind: 'stroke', width: 5, points: [-250, 0, 250, 0] }];
    const geometry = { elements: [{ type: 'line', shapes }] };
    const { html } = createPrintDocument(geometry, getPaperAspect(format, orientation), regionCode);
    await page.setContent(html);

    const pdf = await page.pdf({ preferCSSPageSize: true });

    const mediaBoxes = pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g);
    const pageSizesPt = Array.from(mediaBoxes, (match) => match.slice(1).map(Math.round));
    expect(pageSizesPt).toEqual([expectedSizePt]);
  });
}
