import { useEffect, useState } from 'react';
import { useHaptics } from '@/hooks/use-haptics';
import { includesLabel, mergeLabels, removeLabel } from '@/lib/labels';

const REFUSAL_TIMEOUT_MS = 4000;

/** Changes a selection of at most `maxCount` choices. `refusal` is set while a hint should show. */
export function useLimitedSelection(
  selection: string[],
  maxCount: number,
  onChange: (selection: string[]) => void,
) {
  const playHaptic = useHaptics();
  // A new object for each refusal, so that a repeated one restarts the timeout.
  const [refusal, setRefusal] = useState<{ choice?: string } | null>(null);

  useEffect(() => {
    if (!refusal) return;
    const timeoutId = setTimeout(() => setRefusal(null), REFUSAL_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [refusal]);

  function refuseChoice(choice?: string): void {
    playHaptic('refusal');
    setRefusal({ choice });
  }

  function applySelection(nextSelection: string[]): void {
    playHaptic('selection');
    setRefusal(null);
    onChange(nextSelection);
  }

  /** Adds all of `choices` or none, and returns whether it added them. */
  function addChoices(choices: string[]): boolean {
    const nextSelection = mergeLabels(selection, choices);
    const isWithinLimit = nextSelection.length <= maxCount;
    if (isWithinLimit) applySelection(nextSelection);
    else refuseChoice(choices[0]);
    return isWithinLimit;
  }

  function toggleChoice(choice: string): void {
    if (includesLabel(selection, choice)) applySelection(removeLabel(selection, choice));
    else addChoices([choice]);
  }

  return { refusal, refuseChoice, addChoices, toggleChoice };
}
