import { areFeelingLabelsEqual } from './feeling-labels';

it.each([
  ['Wistful', 'WISTFUL'],
  ['Ilusión', 'ilusion'],
  ['Ilusión', 'Ilusio\u0301n'],
  ['Homesick', ' home\u00a0sick '],
])('treats "%s" and "%s" as one word', (first, second) => {
  expect(areFeelingLabelsEqual(first, second)).toBe(true);
});

it.each([
  ['Wistful', 'Wishful'],
  ['かき', 'かぎ'],
  ['कम', 'काम'],
  ['🌧', '🌤'],
])('treats "%s" and "%s" as different words', (first, second) => {
  expect(areFeelingLabelsEqual(first, second)).toBe(false);
});
