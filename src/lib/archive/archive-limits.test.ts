import { assertWithinLimits } from './archive-limits';

function createFiles(fileCount, byteCount) {
  return Array.from({ length: fileCount }, () => ({ byteCount }));
}

it('accepts ten years of daily pages, each with a 1 MB snapshot', () => {
  const files = [...createFiles(3653, 1_000_000), ...createFiles(3653, 20_000)];

  expect(() => assertWithinLimits(files)).not.toThrow();
});

it.each([
  [65_001, 1, 'file count must be at most 65000, received 65001'],
  [4201, 1_000_000, 'total byteCount must be at most 4200000000, received 4201000000'],
  [1, 32_000_001, 'byteCount must be at most 32000000, received 32000001'],
])('refuses %i files of %i bytes', (fileCount, byteCount, expectedMessage) => {
  expect(() => assertWithinLimits(createFiles(fileCount, byteCount))).toThrow(expectedMessage);
});
