import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { buildSync } from 'esbuild';
import sharp from 'sharp';
import { tapControl, test } from './support/test';

const [harness] = buildSync({
  entryPoints: ['e2e/preview-services-harness.ts'],
  bundle: true,
  globalName: 'harness',
  write: false,
}).outputFiles;

/** Loads a new document, and returns a handle to its services. */
async function loadServices(page) {
  await page.route('/harness', (route) =>
    route.fulfill({
      contentType: 'text/html',
      body: `<link rel="icon" href="data:,"><body><script>${harness.text}</script>`,
    }),
  );
  await page.goto('/harness');
  return page.evaluateHandle(() => window.harness.loadServices());
}

/** Stalls every later transaction, which is the worst case at a reload. */
async function stallTransactions(page) {
  await page.evaluate(() => {
    const objectStore = { put() {}, delete() {}, transaction: {} };
    IDBDatabase.prototype.transaction = () => ({ objectStore: () => objectStore });
  });
}

test('stores more records than localStorage can hold', async ({ page }) => {
  const services = await loadServices(page);
  await services.evaluate(({ keyValueStore, waitForWrites }) => {
    for (let index = 0; index < 1000; index += 1) keyValueStore.set(`${index}`, 'x'.repeat(10_000));
    return waitForWrites();
  });

  const reloaded = await loadServices(page);

  expect(await reloaded.evaluate(({ keyValueStore }) => keyValueStore.listKeys().length)).toBe(
    1000,
  );
});

test('retains a record that was uncommitted at a reload', async ({ page }) => {
  const services = await loadServices(page);
  await stallTransactions(page);
  await services.evaluate(({ keyValueStore }) => keyValueStore.set('note', 'Rain 🌧️'));

  const reloaded = await loadServices(page);

  expect(await reloaded.evaluate(({ keyValueStore }) => keyValueStore.get('note'))).toBe('Rain 🌧️');
});

test('retains a record that is written while the page unloads', async ({ page }) => {
  const services = await loadServices(page);
  await services.evaluate(({ keyValueStore }) => {
    document.addEventListener('visibilitychange', () => keyValueStore.set('note', 'Rain'));
  });

  const reloaded = await loadServices(page);

  expect(await reloaded.evaluate(({ keyValueStore }) => keyValueStore.get('note'))).toBe('Rain');
});

test('applies a deletion that was uncommitted at a reload', async ({ page }) => {
  const services = await loadServices(page);
  await services.evaluate(({ keyValueStore, waitForWrites }) => {
    keyValueStore.set('note', 'Rain');
    return waitForWrites();
  });
  await stallTransactions(page);
  await services.evaluate(({ keyValueStore }) => keyValueStore.delete('note'));

  const reloaded = await loadServices(page);

  expect(await reloaded.evaluate(({ keyValueStore }) => keyValueStore.listKeys())).toEqual([]);
});

test('shows a photo that was uncommitted at a reload', async ({ page }) => {
  const create = { width: 30, height: 40, channels: 3, background: 'teal' };
  const jpeg = await sharp({ create }).jpeg().toBuffer();
  const services = await loadServices(page);
  await stallTransactions(page);
  await services.evaluate(
    ({ fileStore }, bytes) => fileStore.writeFile('photo.jpg', new Uint8Array(bytes)),
    [...jpeg],
  );

  const reloaded = await loadServices(page);
  const imageWidth = await reloaded.evaluate(async ({ fileStore }) => {
    const image = new Image();
    image.src = fileStore.getUri('photo.jpg');
    await image.decode();
    return image.naturalWidth;
  });

  expect(imageWidth).toBe(30);
});

test('downloads a shared file under its own name', async ({ page }) => {
  const services = await loadServices(page);
  const downloadEvent = page.waitForEvent('download');

  await services.evaluate(({ fileStore, sharing }) => {
    fileStore.writeFile('exports/journal.zip', 'archive');
    return sharing.shareFile('exports/journal.zip');
  });

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('journal.zip');
  expect(readFileSync(await download.path(), 'utf8')).toBe('archive');
});

test('reads an archive from the file chooser', async ({ page }) => {
  const services = await loadServices(page);
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'a.zip', mimeType: 'application/zip', buffer: Buffer.from([7, 8]) }),
  );

  const bytes = await services.evaluate(async ({ filePicker }) => {
    const { reader } = await filePicker.pickArchive();
    return [...reader.readBytes(0, reader.byteCount)];
  });

  expect(bytes).toEqual([7, 8]);
});

test('loads printed HTML into a frame', async ({ page }) => {
  const services = await loadServices(page);

  await services.evaluate(({ printer }) =>
    printer.printHtml('<p>Guide</p>', { widthPt: 595, heightPt: 842 }),
  );

  await expect(page.frameLocator('#print-frame').locator('p')).toHaveText('Guide');
});

test('authenticates through a dialog', async ({ page }) => {
  const services = await loadServices(page);
  const result = services.evaluate(({ deviceAuthentication }) =>
    deviceAuthentication.authenticateUser('Unlock your journal'),
  );

  await tapControl(page, 'Authenticate');

  expect(await result).toBe('authenticated');
});
