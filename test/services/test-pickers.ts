import { createMemoryFileReader } from '../../dev/services/memory-file-store';

/** Cancels by default. Give a result with `takePhoto.mockResolvedValueOnce({ status, uri })`. */
export function createTestImagePicker() {
  return {
    takePhoto: jest.fn(async () => ({ status: 'cancelled' })),
    pickPhoto: jest.fn(async () => ({ status: 'cancelled' })),
    getPendingPhotoUri: jest.fn(async () => null),
    deleteCachedPhotos: jest.fn(),
  };
}

/** Cancels by default. */
export function createTestFilePicker() {
  const pickArchive = jest.fn(async () => ({ status: 'cancelled' }));

  return {
    pickArchive,
    deleteCachedArchive: jest.fn(),
    /** Makes the next pick return `bytes`. Returns the reader, whose `close` is a mock. */
    setNextArchive(bytes, fileName = 'journal.zip') {
      const reader = { ...createMemoryFileReader(bytes), close: jest.fn() };
      pickArchive.mockResolvedValueOnce({ status: 'picked', fileName, reader });
      return reader;
    },
  };
}
