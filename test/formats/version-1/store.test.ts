import { openDatabase } from '@/db/database';
import { readTombstones } from '@/db/recovery/recovery-files';
import { listPrompts } from '@/lib/prompts/list-prompts';
import { createMemoryFileStore } from '../../../dev/services/memory-file-store';
import { createMemoryKeyValueStore } from '../../services/memory-key-value-store';
import { readJournalSummary } from '../read-journal-summary';
import { DRAFT_PAGE, LAYERED_PAGE, MINIMAL_PAGE, SNAPSHOTS } from './expected-pages';
import { FEELINGS, PROMPTS, SETTINGS } from './expected-preferences';
import store from './store.json';

const EXPECTED_JOURNAL = {
  pages: [DRAFT_PAGE, MINIMAL_PAGE, LAYERED_PAGE],
  snapshots: SNAPSHOTS,
  feelings: FEELINGS,
  prompts: PROMPTS,
  settings: SETTINGS,
};

let services;

beforeEach(() => {
  const fileStore = createMemoryFileStore();
  for (const [path, text] of Object.entries(store.textFiles)) fileStore.writeFile(path, text);
  for (const [path, base64] of Object.entries(store.base64Files)) {
    fileStore.writeFile(path, Buffer.from(base64, 'base64'));
  }
  const keyValueStore = createMemoryKeyValueStore(new Map(Object.entries(store.values)));
  services = { keyValueStore, fileStore };
});

it('opens every record and snapshot', () => {
  expect(readJournalSummary(services)).toEqual(EXPECTED_JOURNAL);
});

it('reads every record without the help of a recovery file', () => {
  services.fileStore.deleteDirectory('recovery');

  expect(readJournalSummary(services)).toEqual(EXPECTED_JOURNAL);
});

it('recovers the finished pages and the preferences from the files alone', () => {
  services.keyValueStore.eraseAll();

  expect(readJournalSummary(services)).toMatchObject({
    pages: [MINIMAL_PAGE, LAYERED_PAGE],
    feelings: FEELINGS,
    prompts: PROMPTS,
    settings: SETTINGS,
  });
});

it.each([
  ['layer', LAYERED_PAGE.page.id, '00000009-0000-4000-8000-000000000000'],
  ['page', '00000010-0000-4000-8000-000000000000', '00000011-0000-4000-8000-000000000000'],
])('reads the tombstone of a deleted %s', (_, pageId, expectedLayerId) => {
  openDatabase(services);

  expect(readTombstones(services.fileStore, pageId)).toEqual([expectedLayerId]);
});

it.each([`dirty/${MINIMAL_PAGE.page.id}`, `retry/${LAYERED_PAGE.page.id}`])(
  'finishes the pending work of %s',
  (key) => {
    expect(services.keyValueStore.get(key)).toBe('true');

    openDatabase(services);

    expect(services.keyValueStore.get(key)).toBeUndefined();
  },
);

it('applies the prompt changes to the bundled prompts', () => {
  const prompts = listPrompts(openDatabase(services).prompts.readAll(), 'en');

  expect(prompts.filter(({ saved }) => saved)).toMatchObject([
    { builtIn: true, category: 'direction', text: 'Empieza por el rincón más lejano.' },
  ]);
});
