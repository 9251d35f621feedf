import fc from 'fast-check';
import { DEFAULT_SETTINGS, THEME_PREFERENCES } from '@/models/settings';
import { createStores } from '@/store/create-stores';
import {
  CUSTOM_FEELING_FIXTURE,
  CUSTOM_PROMPT_FIXTURE,
  exportArchiveBytes,
  readJournalContents,
  restoreArchiveBytes,
  storeLayerWithSnapshot,
} from '../../../test/backup-fixtures';
import { storeLayerFixture } from '../../../test/fixtures';
import { createStorageServices } from '../../../test/services/storage-services';

const DIFFICULT_TEXTS = [
  '👩🏽‍🎨🏳️‍🌈',
  'هادئ',
  'रेखा',
  '静か',
  '\ufeff"a"\r\n\\',
  '\u2028\u0000',
  '\ud83d',
];

function createTextArbitrary(maxLength) {
  return fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength, size: 'max' }),
    fc.constantFrom(...DIFFICULT_TEXTS),
  );
}

function makeOptional(arbitrary) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

const eventArbitrary = fc.record({
  t: fc.nat(),
  type: fc.constant('opacity'),
  payload: fc.record({ opacity: fc.double({ min: 0, max: 1, noNaN: true }) }),
});

const layerArbitrary = fc.record({
  createdAt: fc.nat().map((seconds) => new Date(seconds * 1000).toISOString()),
  utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  note: makeOptional(createTextArbitrary(280)),
  reflection: makeOptional(createTextArbitrary(200)),
  tags: fc.array(createTextArbitrary(30), { maxLength: 5 }),
  materials: fc.array(createTextArbitrary(30), { maxLength: 3 }),
  events: fc.array(eventArbitrary),
  draftStep: makeOptional(fc.constantFrom('guideSetup', 'canvas', 'reflection')),
  snapshot: makeOptional(fc.uint8Array({ minLength: 1, maxLength: 200 })),
});

const pageArbitrary = fc.record({
  title: makeOptional(createTextArbitrary(80)),
  layers: fc.array(layerArbitrary, { minLength: 1, maxLength: 3 }),
});

const journalArbitrary = fc.record({
  pages: fc.array(pageArbitrary, { maxLength: 3 }),
  feelingLabels: fc.array(createTextArbitrary(30), { maxLength: 2 }),
  promptTexts: fc.array(createTextArbitrary(200), { maxLength: 2 }),
  theme: fc.constantFrom(...THEME_PREFERENCES),
});

function storePage(services, { title, layers }) {
  let pageId = null;
  for (const { snapshot, ...fields } of layers) {
    const layer = snapshot
      ? storeLayerWithSnapshot(services, { ...fields, pageId }, snapshot)
      : storeLayerFixture(services, { ...fields, pageId });
    pageId = layer.pageId;
  }
  const journal = createStores(services).journalStore.getState();
  journal.updatePageTitle(journal.readPage(pageId), title);
}

function storeJournal(services, { pages, feelingLabels, promptTexts, theme }) {
  for (const page of pages) storePage(services, page);
  const { database, settingsStore } = createStores(services);
  for (const label of feelingLabels) {
    database.feelings.writeRecords([{ ...CUSTOM_FEELING_FIXTURE, id: services.createId(), label }]);
  }
  for (const text of promptTexts) {
    database.prompts.writeRecords([{ ...CUSTOM_PROMPT_FIXTURE, id: services.createId(), text }]);
  }
  const reminder = { ...DEFAULT_SETTINGS.reminder, hour: 7 };
  settingsStore.getState().updateSettings({ theme, reminder });
}

it('gives an identical journal after export, delete all and restore', async () => {
  await fc.assert(
    fc.asyncProperty(journalArbitrary, async (journal) => {
      const services = createStorageServices();
      storeJournal(services, journal);
      const expectedContents = readJournalContents(services);

      const archiveBytes = await exportArchiveBytes(services);
      createStores(services).database.deleteAll();
      expect(readJournalContents(services).pages).toEqual([]);
      await restoreArchiveBytes(services, archiveBytes);

      expect(readJournalContents(services)).toEqual(expectedContents);
    }),
  );
});
