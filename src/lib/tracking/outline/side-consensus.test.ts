import { findConsensus } from './side-consensus';

function findInlierOffsets(offsets) {
  const samples = offsets.map((offset, index) => ({
    fraction: index / offsets.length,
    offset,
    weight: 1,
  }));
  return findConsensus(samples).map((sample) => sample.offset);
}

it('drops the samples that lie off the line', () => {
  expect(findInlierOffsets([0, 1, -7, 3, 4, -6, 6, 7])).toEqual([0, 1, 3, 4, 6, 7]);
});

it('returns no samples when no three are collinear', () => {
  expect(findInlierOffsets([0, 20, -20, 9])).toEqual([]);
});

it('prefers the line at the expected position to a distant one with one more sample', () => {
  expect(findInlierOffsets([8, 0, 8, 0, 8, 0, 8, 0, 8])).toEqual([0, 0, 0, 0]);
});
