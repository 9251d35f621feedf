import { useGuardedWrite } from '@/hooks/use-guarded-write';
import { usePrompts } from '@/hooks/use-prompts';
import { filterPrompts } from '@/lib/prompts/list-prompts';
import { selectPrompt, skipPrompt } from '@/lib/prompts/prompt-queue';
import type { PromptFilter } from '@/models/prompt';
import { usePromptStore } from '@/store/stores';
import { useCanvas, useSessionStore } from '../canvas-context';

type EmptyReason = 'noneStarred' | 'noneEnabled' | 'noneEnabledInFilter';

/** The prompt card of this drawing, and the actions that change it. */
export function useCurrentPrompt() {
  const runGuardedWrite = useGuardedWrite();
  const prompts = usePrompts();
  const setPromptsEnabled = usePromptStore((state) => state.setPromptsEnabled);
  const queue = useSessionStore((state) => state.promptQueue);
  const setQueue = useSessionStore((state) => state.setPromptQueue);
  const { seed } = useCanvas().initialDraft.guideParams;
  const enabledPrompts = prompts.filter(({ enabled }) => enabled);
  const prompt = selectPrompt(enabledPrompts, queue, seed);

  function getEmptyReason(): EmptyReason {
    if (filterPrompts(prompts, queue.filter).length === 0) return 'noneStarred';
    return enabledPrompts.length === 0 ? 'noneEnabled' : 'noneEnabledInFilter';
  }

  function showNextPrompt(): void {
    if (prompt) setQueue(skipPrompt(queue, prompt.id));
  }

  function enableOnePrompt(): void {
    const disabledPrompt = selectPrompt(prompts, queue, seed);
    if (disabledPrompt) runGuardedWrite(() => setPromptsEnabled([disabledPrompt], true));
  }

  return {
    prompt,
    /** Applies when `prompt` is `undefined`. */
    emptyReason: getEmptyReason(),
    hasNextPrompt: filterPrompts(enabledPrompts, queue.filter).length > 1,
    filter: queue.filter,
    setFilter: (filter: PromptFilter) => setQueue({ ...queue, filter }),
    showNextPrompt,
    enableOnePrompt,
  };
}
