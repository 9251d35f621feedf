export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims and NFC-normalises typed text. Limits apply to, and records store, this form. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Returns `undefined` for blank text, which records omit. */
export function normalizeOptionalText(text: string): string | undefined {
  return normalizeText(text) || undefined;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return countCodePoints(normalizeText(text)) <= maxLength;
}
