import { foldText } from './search/fold-text';

function getComparisonKey(label: string): string {
  return foldText(label).replace(/\s/g, '');
}

/** Compares two labels without letter case, accents and spaces. */
export function areFeelingLabelsEqual(first: string, second: string): boolean {
  return getComparisonKey(first) === getComparisonKey(second);
}
