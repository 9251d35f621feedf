import fc from 'fast-check';
import { parseColor } from './parse-color';

it.each([
  '#3366aa',
  '3366AA',
  ' #36a ',
  '##3366aa',
  '0x3366AA',
  '33 66 aa',
  '"#3366aa";',
  '＃３３６６ａａ',
  '#3366aaff',
  'RGB(51, 102, 170)',
  'rgb(51 102 170)',
])('reads %j as #3366aa', (text) => {
  expect(parseColor(text)).toBe('#3366aa');
});

it('reads a CSS colour name', () => {
  expect(parseColor('Sky blue')).toBe('#87ceeb');
});

it.each(['', '#', '12', '#336f', '#3366a', '#3366ag', '#3366aa80', 'transparent', 'constructor'])(
  'returns null for %j',
  (text) => {
    expect(parseColor(text)).toBeNull();
  },
);

it('returns null or a lowercase six-digit code for any text', () => {
  const textArbitrary = fc.oneof(fc.string(), fc.stringMatching(/^#?[0-9a-fA-F ]{0,9}$/));

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(String(parseColor(text))).toMatch(/^(null|#[0-9a-f]{6})$/);
    }),
  );
});
