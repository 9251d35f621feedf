import { Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { createCodedError } from '../../test/services/expo-responses';
import {
  listNativeFiles,
  resetFileSystem,
  writeNativeFile,
} from '../../test/services/native-file-system';
import { devicePrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const A4_SIZE = { widthPt: 595, heightPt: 842 };

beforeEach(() => {
  resetFileSystem();
  printAsync.mockReset();
  printToFileAsync.mockImplementation(async () => ({
    uri: writeNativeFile(Paths.cache, 'Print/guide.pdf').uri,
  }));
});

it('renders a PDF of the given page size', async () => {
  await devicePrinter.printHtml('<svg />', A4_SIZE);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<svg />',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

it('prints a wide PDF in landscape', async () => {
  await devicePrinter.printHtml('<svg />', { widthPt: 842, heightPt: 595 });

  expect(printAsync).toHaveBeenCalledWith({
    uri: 'file:///mock/cache/Print/guide.pdf',
    orientation: 'landscape',
  });
});

it('retains only the PDF of the latest job', async () => {
  writeNativeFile(Paths.cache, 'Print/previous.pdf');

  await devicePrinter.printHtml('<svg />', A4_SIZE);

  expect(listNativeFiles(Paths.cache)).toEqual(['Print/guide.pdf']);
});

it('resolves when the dialog is cancelled', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(devicePrinter.printHtml('<svg />', A4_SIZE)).resolves.toBeUndefined();
});

it('rejects when the job fails', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(devicePrinter.printHtml('<svg />', A4_SIZE)).rejects.toThrow(
    'ERR_PRINTING_JOB_FAILED',
  );
});
