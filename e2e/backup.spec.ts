import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { tapControl, test } from './support/test';

async function openSettingsRow(page, name) {
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, name);
}

/** Returns the path of the downloaded archive. */
async function exportArchive(page) {
  await openSettingsRow(page, 'Export all data');
  await tapControl(page, 'Create export');
  const pendingDownload = page.waitForEvent('download');
  await tapControl(page, 'Save or share');
  await tapControl(page, 'Done');
  return (await pendingDownload).path();
}

async function restoreArchive(page, archivePath) {
  await openSettingsRow(page, 'Restore from an export');
  const pendingChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Choose a file');
  await (await pendingChooser).setFiles(archivePath);
  await tapControl(page, 'Restore');
  await tapControl(page, 'Open the journal');
}

/** Omits the manifest, which has the time of the export. */
function readJournalFiles(archivePath) {
  const bytes = new Uint8Array(readFileSync(archivePath));
  const files = unzipSync(bytes, { filter: ({ name }) => name !== 'onionskin.json' });
  return Object.entries(files).map(([path, content]) => [path, Buffer.from(content).toString()]);
}

test('a journal that is exported, deleted and restored exports the same files', async ({
  page,
}) => {
  await page.goto('/?journal=sample');
  const archivePath = await exportArchive(page);
  await tapControl(page, 'Delete all data');
  await tapControl(page, 'Delete everything');
  await expect(page.getByText('No pages yet')).toBeVisible();

  await restoreArchive(page, archivePath);

  const restoredFiles = readJournalFiles(await exportArchive(page));
  expect(restoredFiles.filter(([path]) => path.startsWith('pages/'))).toHaveLength(24);
  expect(restoredFiles).toEqual(readJournalFiles(archivePath));
});
