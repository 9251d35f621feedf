import { fireEvent, render, screen } from '@testing-library/react-native';
import { ServicesContext } from '@/services/services';
import { storeSampleJournal } from '../../../dev/sample-journal/create-sample-journal';
import {
  exportArchiveBytes,
  replaceArchiveFiles,
  storeLayerWithSnapshot,
} from '../../../test/backup-fixtures';
import { failMethod, readJournal } from '../../../test/fixtures';
import { advanceTime, openTab, pressControl, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';
import { BackupCleanup } from './backup-cleanup';

const UNSHARED_PATH_PATTERN = /^exports\/Onionskin-2027-01-07-\d{6}\.zip$/;

async function openSettingsRow(name, services = createTestServices()) {
  await renderApp(services);
  await openTab('Settings');
  await pressControl(name);
  return services;
}

async function createExport(services) {
  const appServices = await openSettingsRow('Export all data', services);
  await pressControl('Create export');
  return appServices;
}

function runLaunchCleanup(services) {
  render(
    <ServicesContext value={services}>
      <BackupCleanup />
    </ServicesContext>,
  );
}

/** Returns an archive of one page with a snapshot. */
async function createArchive() {
  const services = createTestServices();
  const layer = storeLayerWithSnapshot(services, { createdAt: '2027-01-05T09:00:00.000Z' });
  const pendingBytes = exportArchiveBytes(services);
  await advanceTime();
  return { bytes: await pendingBytes, layer };
}

async function chooseArchive(bytes, services = createTestServices()) {
  await openSettingsRow('Restore from an export', services);
  const reader = services.filePicker.setNextArchive(bytes);
  await pressControl('Choose a file');
  return { services, reader };
}

describe('Export', () => {
  it('keeps a shared file until the next launch', async () => {
    const services = await createExport();
    await pressControl('Save or share');
    const [sharedPath] = services.sharing.shareFile.mock.lastCall;
    expect(services.fileStore.hasFile(sharedPath)).toBe(true);

    runLaunchCleanup(services);

    expect(services.fileStore.listDirectory('exports')).toEqual([]);
  });

  it('shows the path of a file that stays when sharing is unavailable', async () => {
    const services = createTestServices();
    services.sharing.isAvailable.mockResolvedValue(false);
    await createExport(services);
    const path = screen.getByText(UNSHARED_PATH_PATTERN).props.children;

    runLaunchCleanup(services);

    expect(services.fileStore.hasFile(path)).toBe(true);
  });

  it('shows the path when the share sheet fails to open', async () => {
    const services = await createExport();
    services.sharing.shareFile.mockRejectedValue(new Error('no activity handles the intent'));

    await pressControl('Save or share');

    expect(screen.getByText(UNSHARED_PATH_PATTERN)).toBeOnTheScreen();
  });

  it('deletes an earlier, unshared export after a confirmation', async () => {
    const services = createTestServices();
    services.fileStore.writeFile('exports/Onionskin-2027-01-01-090000.zip', 'archive');
    await openSettingsRow('Export all data', services);

    await pressControl('Delete Onionskin-2027-01-01-090000.zip');
    await pressControl('Delete export');

    expect(services.fileStore.listDirectory('exports')).toEqual([]);
  });

  it('records no export after Cancel', async () => {
    const services = await openSettingsRow('Export all data');

    fireEvent.press(screen.getByRole('button', { name: 'Create export' }));
    await pressControl('Cancel');

    expect(screen.getByLabelText('Last exported, Not yet')).toBeOnTheScreen();
    expect(services.fileStore.listDirectory('exports')).toEqual([]);
  });

  it('says how much space is missing', async () => {
    const services = createTestServices();
    services.fileStore.getFreeByteCount = () => 8_500_000;

    await createExport(services);

    expect(screen.getByRole('alert')).toHaveTextContent(/needs 12 MB more free space/);
  });
});

describe('the export offer', () => {
  async function openJournalWithOffer() {
    const services = createTestServices();
    storeSampleJournal(services, 20);
    await renderApp(services);
  }

  it('ends with an export', async () => {
    await openJournalWithOffer();

    await pressControl('Export journal');
    await pressControl('Create export');
    await pressControl('Back');

    expect(screen.queryByText('Keep a copy?', { includeHiddenElements: true })).toBeNull();
  });

  it('can be dismissed', async () => {
    await openJournalWithOffer();

    await pressControl('Dismiss export offer');

    expect(screen.queryByText('Keep a copy?')).toBeNull();
  });
});

describe('Restore', () => {
  it('previews an archive without changing the journal', async () => {
    const { services } = await chooseArchive((await createArchive()).bytes);

    expect(screen.getByLabelText('New pages, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Snapshots, 1')).toBeOnTheScreen();
    expect(readJournal(services).listLayerEntries()).toEqual([]);
  });

  it('shows the restored page in the Journal', async () => {
    await chooseArchive((await createArchive()).bytes);

    await pressControl('Restore');
    await pressControl('Open the journal');

    expect(screen.getByText('Tuesday morning')).toBeOnTheScreen();
  });

  it('names a missing snapshot by its date', async () => {
    const { bytes, layer } = await createArchive();

    await chooseArchive(replaceArchiveFiles(bytes, { [layer.snapshotPath]: null }));

    expect(screen.getByText('A snapshot is missing or damaged')).toBeOnTheScreen();
    expect(screen.getByText('Jan 5, 2027, 09:00')).toBeOnTheScreen();
  });

  it('explains a truncated file', async () => {
    await chooseArchive((await createArchive()).bytes.slice(0, 1000));

    expect(screen.getByRole('alert')).toHaveTextContent(/incomplete or damaged/);
  });

  it('explains a failed write', async () => {
    const { services } = await chooseArchive((await createArchive()).bytes);
    failMethod(services.keyValueStore, 'set');

    await pressControl('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/choose the same file again/);
  });

  it('deletes its temporary files when the user leaves the preview', async () => {
    const { services, reader } = await chooseArchive((await createArchive()).bytes);

    await pressControl('Back');

    expect(services.fileStore.listDirectory('restore')).toEqual([]);
    expect(reader.close).toHaveBeenCalledTimes(1);
  });

  it('deletes the copy of a picked archive at the next launch', () => {
    const services = createTestServices();

    runLaunchCleanup(services);

    expect(services.filePicker.deleteCachedArchive).toHaveBeenCalledTimes(1);
  });

  it('deletes staged files at the next launch', () => {
    const services = createTestServices();
    services.fileStore.writeFile('restore/snapshot.jpg', 'photo');

    runLaunchCleanup(services);

    expect(services.fileStore.listDirectory('restore')).toEqual([]);
  });
});
