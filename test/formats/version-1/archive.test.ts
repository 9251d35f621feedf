import { readFileSync } from 'node:fs';
import { restoreArchiveBytes } from '../../backup-fixtures';
import { createStorageServices } from '../../services/storage-services';
import { readJournalSummary } from '../read-journal-summary';
import { DRAFT_PAGE, LAYERED_PAGE, MINIMAL_PAGE, SNAPSHOTS } from './expected-pages';
import { FEELINGS, PROMPTS, SETTINGS } from './expected-preferences';

const ARCHIVE_BYTES = new Uint8Array(readFileSync(`${__dirname}/archive.zip`));

/** An archive holds no app lock, reminder switch or export dates. */
const RESTORED_SETTINGS = {
  ...SETTINGS,
  isAppLockEnabled: false,
  reminder: { ...SETTINGS.reminder, isEnabled: false },
  lastExportedAt: '2027-01-07T21:40:05.000Z',
  exportOfferDismissedAt: undefined,
};

it('restores every record and snapshot', async () => {
  const services = createStorageServices();

  await restoreArchiveBytes(services, ARCHIVE_BYTES);

  expect(readJournalSummary(services)).toEqual({
    pages: [DRAFT_PAGE, MINIMAL_PAGE, LAYERED_PAGE],
    snapshots: SNAPSHOTS,
    feelings: FEELINGS,
    prompts: PROMPTS,
    settings: RESTORED_SETTINGS,
  });
});

it('reports no omission', async () => {
  const { omissions } = await restoreArchiveBytes(createStorageServices(), ARCHIVE_BYTES);

  expect(omissions).toEqual([]);
});
