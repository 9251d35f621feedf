import { createRandom } from '@/lib/random';
import type { Prompt, PromptFilter } from '@/models/prompt';
import { filterPrompts } from './list-prompts';

export type PromptQueue = {
  filter: PromptFilter;
  /** The prompts that the user has moved past, the most recent one last. */
  skippedIds: readonly string[];
};

export const INITIAL_PROMPT_QUEUE: PromptQueue = { filter: 'all', skippedIds: [] };

/** A random key per prompt, so that enabling or starring one does not reorder the others. */
function getShuffleKey(promptId: string, seed: number): number {
  return createRandom(seed ^ Number.parseInt(promptId.slice(0, 8), 16)).getNumber(0, 1);
}

/**
 * Returns the first of `prompts` that matches the queue's filter. Unskipped prompts come first, in
 * an order that `seed` fixes, so that none repeats until every other one has been shown.
 */
export function selectPrompt(
  prompts: readonly Prompt[],
  { filter, skippedIds }: PromptQueue,
  seed: number,
): Prompt | undefined {
  const candidates = filterPrompts(prompts, filter).map((prompt) => ({
    prompt,
    skipIndex: skippedIds.indexOf(prompt.id),
    shuffleKey: getShuffleKey(prompt.id, seed),
  }));
  candidates.sort(
    (first, second) => first.skipIndex - second.skipIndex || first.shuffleKey - second.shuffleKey,
  );
  return candidates.at(0)?.prompt;
}

/** Moves a prompt to the end of the queue. */
export function skipPrompt(queue: PromptQueue, promptId: string): PromptQueue {
  return { ...queue, skippedIds: [...queue.skippedIds.filter((id) => id !== promptId), promptId] };
}
