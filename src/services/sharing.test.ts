import { shareAsync } from 'expo-sharing';
import { createMemoryFileStore } from '../../dev/services/memory-file-store';
import { createDeviceSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const OPTIONS = { mimeType: 'application/zip', dialogTitle: 'Export' };

it('shares a file by its absolute URI', async () => {
  const fileStore = createMemoryFileStore();
  fileStore.writeFile('exports/a.zip', 'archive');

  await createDeviceSharing(fileStore).shareFile('exports/a.zip', OPTIONS);

  expect(shareAsync).toHaveBeenCalledWith('file:///documents/exports/a.zip', OPTIONS);
});

it('rejects a missing file', async () => {
  const sharing = createDeviceSharing(createMemoryFileStore());

  await expect(sharing.shareFile('a.zip', OPTIONS)).rejects.toThrow('path a.zip does not exist');
});
