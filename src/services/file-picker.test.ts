import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  listNativeFiles,
  resetFileSystem,
  writeNativeFile,
} from '../../test/services/native-file-system';
import { deviceFilePicker } from './file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

let sourceFile;

beforeEach(() => {
  resetFileSystem();
  sourceFile = writeNativeFile(Paths.document, 'journal.zip', Uint8Array.of(1, 2, 3));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'journal.zip', uri: sourceFile.uri }],
  });
});

it('reads the picked archive', async () => {
  const { reader } = await deviceFilePicker.pickArchive();

  expect([...reader.readBytes(0, reader.byteCount)]).toEqual([1, 2, 3]);
});

it('deletes its copy when the reader is closed', async () => {
  const { reader } = await deviceFilePicker.pickArchive();

  reader.close();

  expect(listNativeFiles(Paths.cache)).toEqual([]);
});

it("removes the inbox copy on iOS, and preserves the user's document on Android", async () => {
  const { reader } = await deviceFilePicker.pickArchive();

  reader.close();

  expect(sourceFile.exists).toBe({ ios: false, android: true }[Platform.OS]);
});

it('replaces the copy that an interrupted restore left', async () => {
  writeNativeFile(Paths.cache, 'DocumentPicker/archive.zip', 'previous archive');

  const { reader } = await deviceFilePicker.pickArchive();

  expect(reader.byteCount).toBe(3);
});

it('reports a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickArchive()).toEqual({ status: 'cancelled' });
});

it('rejects when the picker fails', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));

  await expect(deviceFilePicker.pickArchive()).rejects.toThrow('Failed to read');
});

it('leaves no copy when the archive cannot be opened', async () => {
  jest.spyOn(File.prototype, 'open').mockImplementationOnce(() => {
    throw new Error('Too many open files');
  });

  await expect(deviceFilePicker.pickArchive()).rejects.toThrow('Too many open files');
  expect(listNativeFiles(Paths.cache)).toEqual([]);
});
