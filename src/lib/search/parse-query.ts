import { foldText } from './fold-text';

const WORD = /[^\s\p{P}]+/gu;
/** Punctuation that does not open a tag or a quotation, such as "?" or ":)". */
const SEARCHABLE_PUNCTUATION = /[^\s#"“”„«»¿¡]+/g;

/** Returns the distinct folded terms of `query`. Punctuation counts only when it has no word. */
export function parseQuery(query: string): string[] {
  const foldedQuery = foldText(query);
  return Array.from(new Set(foldedQuery.match(WORD) ?? foldedQuery.match(SEARCHABLE_PUNCTUATION)));
}
