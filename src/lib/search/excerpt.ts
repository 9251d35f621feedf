import { foldText } from './fold-text';

const CHARACTER_WITH_MARKS = /[\s\S](?:\p{M}|[\u{1F3FB}-\u{1F3FF}])*/gu;
/** Short enough that the first match is on an excerpt's first line, in code points. */
const MAX_LEADING_CONTEXT_LENGTH = 18;

type TextSegment = { text: string; startIndex: number; isMatch: boolean };

/** Returns, for each UTF-16 unit of `foldedText`, whether it is part of a term. */
function getMatchMask(foldedText: string, terms: readonly string[]): boolean[] {
  const mask = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      mask.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + term.length);
    }
  }
  return mask;
}

/** Splits `text`, as written, into the runs that match a term of `parseQuery` and those between. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  const characters = text.match(CHARACTER_WITH_MARKS) ?? [];
  const foldedCharacters = characters.map(foldText);
  const mask = getMatchMask(foldedCharacters.join(''), terms);
  const segments: TextSegment[] = [];
  let foldedIndex = 0;

  characters.forEach((character, index) => {
    const isMatch = mask[foldedIndex] ?? false;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, startIndex: index, isMatch });
    foldedIndex += foldedCharacters[index].length;
  });
  return segments;
}

function shortenLeadingContext(context: string): string {
  const codePoints = Array.from(context);
  if (codePoints.length <= MAX_LEADING_CONTEXT_LENGTH) return context;
  const suffix = codePoints.slice(-MAX_LEADING_CONTEXT_LENGTH).join('');
  return `…${suffix.slice(suffix.indexOf(' ') + 1)}`;
}

export function countIncludedTerms(foldedText: string, terms: readonly string[]): number {
  return terms.filter((term) => foldedText.includes(term)).length;
}

/** Returns the text with the most terms, from just before its first, or `null` if none has any. */
export function createExcerpt(texts: readonly string[], terms: readonly string[]): string | null {
  if (terms.length === 0) return null;
  const termCounts = texts.map((text) => countIncludedTerms(foldText(text), terms));
  const maxTermCount = Math.max(0, ...termCounts);
  if (maxTermCount === 0) return null;

  const text = texts[termCounts.indexOf(maxTermCount)].replace(/\s+/g, ' ');
  const [firstSegment] = splitByMatches(text, terms);
  if (firstSegment.isMatch) return text;
  return shortenLeadingContext(firstSegment.text) + text.slice(firstSegment.text.length);
}
