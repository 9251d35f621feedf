import { useState } from 'react';
import type { Draft } from '@/models/records';
import { useDraftStore } from '@/store/stores';

/**
 * Returns an open draft. After the draft is saved or discarded, returns its last value, which the
 * screen shows until it unmounts.
 */
export function useDraft(layerId: string): Draft {
  const openDraft = useDraftStore((state) => state.openDrafts[layerId]);
  const [lastDraft, setLastDraft] = useState(openDraft);
  if (openDraft && openDraft !== lastDraft) setLastDraft(openDraft);

  const draft = openDraft ?? lastDraft;
  if (!draft) throw new Error(`layerId ${layerId} is not an open draft`);
  return draft;
}
