import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { idSchema } from '@/models/fields';
import { PROMPT_CATEGORIES } from '@/models/prompt';
import { filterPrompts, listPrompts } from './list-prompts';
import { INITIAL_PROMPT_QUEUE, selectPrompt, skipPrompt } from './prompt-queue';

const BUILT_IN_PROMPTS = listPrompts([], 'en');

describe('built-in prompts', () => {
  it('has 12 in each category', () => {
    const counts = PROMPT_CATEGORIES.map(
      (category) => filterPrompts(BUILT_IN_PROMPTS, category).length,
    );

    expect(counts).toEqual([12, 12, 12, 12, 12, 12]);
  });

  it('has a distinct UUID for each', () => {
    expect(new Set(BUILT_IN_PROMPTS.map(({ id }) => idSchema.parse(id))).size).toBe(72);
  });

  it('retains the ids that stored records refer to', () => {
    const ids = BUILT_IN_PROMPTS.map(({ id }) => id).sort();

    expect(createHash('sha256').update(ids.join()).digest('hex').slice(0, 12)).toBe('73213de53556');
  });

  it.each(['en', 'es'])('has a distinct single sentence for each in "%s"', (language) => {
    const texts = listPrompts([], language).map(({ text }) => text);

    expect(new Set(texts.filter((text) => /^[^.!?]+\.$/.test(text))).size).toBe(72);
  });
});

describe('prompt queue', () => {
  const seedArbitrary = fc.integer({ min: 0, max: 2 ** 32 - 1 });

  /** Shows and skips one prompt under each of `filters`. */
  function listShownIds(filters, seed) {
    let queue = INITIAL_PROMPT_QUEUE;
    return filters.map((filter) => {
      const { id } = selectPrompt(BUILT_IN_PROMPTS, { ...queue, filter }, seed);
      queue = skipPrompt(queue, id);
      return id;
    });
  }

  it('shows every prompt before it repeats one, across a change of category', () => {
    const filters = [...Array(5).fill('speed'), ...Array(67).fill('all')];

    fc.assert(
      fc.property(seedArbitrary, (seed) => {
        expect(new Set(listShownIds(filters, seed)).size).toBe(72);
      }),
      { numRuns: 20 },
    );
  });

  it('starts a category again after its last prompt', () => {
    const shownIds = listShownIds(Array(24).fill('density'), 7);

    expect(shownIds.slice(12)).toEqual(shownIds.slice(0, 12));
  });

  it('can start with any prompt', () => {
    const firstIds = Array.from({ length: 1000 }, (_, seed) => listShownIds(['all'], seed)[0]);

    expect(new Set(firstIds).size).toBe(72);
  });

  it('returns undefined when no prompt matches the filter', () => {
    expect(
      selectPrompt(BUILT_IN_PROMPTS, { filter: 'starred', skippedIds: [] }, 7),
    ).toBeUndefined();
  });
});
