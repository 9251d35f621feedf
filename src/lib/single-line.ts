import { normalizeText } from '@/models/text';

/** Normalises typed text, and replaces each run of spaces and line breaks with one space. */
export function normalizeSingleLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}
