const NON_ASCII_CHARACTER = /[^ -~\n]/;
const APOSTROPHES = /['`´‘’ʻʼ′＇]/g;
/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other marks spell words. */
const OPTIONAL_MARKS = /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u064B-\u065F\u0670]/g;
/** Joiners, direction marks, soft hyphens, variation selectors, skin tones and Arabic elongation. */
const PRESENTATION_CHARACTERS = /\p{Cf}|[\uFE00-\uFE0F]|[\u{1F3FB}-\u{1F3FF}]|\u0640/gu;

/** Letters that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
};
const LETTER_VARIANTS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns the form in which text is compared: without letter case, accents or apostrophes. */
export function foldText(text: string): string {
  const unquotedText = text.replace(APOSTROPHES, '');
  // Hermes normalises through the platform, which is slow, and ASCII text does not need it.
  if (!NON_ASCII_CHARACTER.test(unquotedText)) return unquotedText.toLowerCase();

  return unquotedText
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(PRESENTATION_CHARACTERS, '')
    .replace(LETTER_VARIANTS, (letter) => BASE_LETTERS[letter])
    .normalize('NFC');
}
