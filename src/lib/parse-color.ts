import chroma from 'chroma-js';

/** chroma-js reads four digits as RGBA, but in a text field they are an unfinished code. */
const FOUR_DIGIT_CODE = /^[0-9a-f]{4}$/;

/**
 * Reads a typed or pasted colour: a hex code with any prefix, spacing or letter case, or another
 * opaque CSS colour. Returns lowercase `#rrggbb`, or `null` when `text` is not such a colour.
 */
export function parseColor(text: string): string | null {
  const cssText = text.normalize('NFKC').toLowerCase().replace(/["';]/g, '').trim();
  const hexDigits = cssText.replace(/^0x|[#\s]/g, '');
  if (FOUR_DIGIT_CODE.test(hexDigits)) return null;

  const validText = [hexDigits, cssText].find((candidate) => chroma.valid(candidate));
  if (validText === undefined) return null;
  const color = chroma(validText);
  return color.alpha() === 1 ? color.hex('rgb') : null;
}
