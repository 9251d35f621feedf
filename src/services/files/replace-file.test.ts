import { Directory, File } from 'expo-file-system';
import { resetFileSystem } from '../../../test/services/native-file-system';
import { createDeviceFileStore } from './device-file-store';

const PATH = 'snapshots/a/photo.jpg';

let fileStore;

beforeEach(() => {
  resetFileSystem();
  fileStore = createDeviceFileStore();
  fileStore.writeFile(PATH, 'old');
});

/** Overwrites the file, with every move and deletion after the first `stepCount` failing. */
function interruptOverwrite(stepCount) {
  let callCount = 0;
  for (const [prototype, methodName] of [
    [File.prototype, 'moveSync'],
    [File.prototype, 'delete'],
    [Directory.prototype, 'delete'],
  ]) {
    const originalMethod = prototype[methodName];
    jest.spyOn(prototype, methodName).mockImplementation(function (...parameters) {
      callCount += 1;
      if (callCount > stepCount) throw new Error('interrupted');
      return originalMethod.apply(this, parameters);
    });
  }

  expect(() => fileStore.writeFile(PATH, 'new')).toThrow('interrupted');
  jest.restoreAllMocks();
}

it.each([
  { stepCount: 0, expected: 'old' },
  { stepCount: 1, expected: 'old' },
  { stepCount: 2, expected: 'new' },
])(
  'has the $expected version at launch after $stepCount steps of an overwrite',
  ({ stepCount, expected }) => {
    interruptOverwrite(stepCount);

    expect(createDeviceFileStore().readText(PATH)).toBe(expected);
  },
);

it('restores the previous version without a relaunch', () => {
  interruptOverwrite(1);

  expect(fileStore.readText(PATH)).toBe('old');
});

it('does not restore a file that was deleted after an interrupted overwrite', () => {
  interruptOverwrite(2);
  fileStore.deleteFile(PATH);

  expect(createDeviceFileStore().hasFile(PATH)).toBe(false);
});

it('replaces the target of a move', () => {
  fileStore.writeFile('staging/photo.jpg', 'new');

  fileStore.moveFile('staging/photo.jpg', PATH);

  expect(fileStore.readText(PATH)).toBe('new');
  expect(fileStore.hasFile('staging/photo.jpg')).toBe(false);
});

it('preserves the target of a move whose source is missing', () => {
  expect(() => fileStore.moveFile('missing.jpg', PATH)).toThrow();
  expect(fileStore.readText(PATH)).toBe('old');
});
