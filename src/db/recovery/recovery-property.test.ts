import fc from 'fast-check';
import { createStores } from '@/store/create-stores';
import { CHECK_IN_FIXTURE } from '../../../test/fixtures';
import { createStorageServices } from '../../../test/services/storage-services';
import { copyStoreContent, renameKey, replaceStoreContent } from '../../../test/storage-state';
import { interceptWrites } from '../../../test/write-faults';
import { openDatabase } from '../database';

const OPERATIONS = {
  savePage: ({ drafts }) => drafts.completeDraft(drafts.createDraft(CHECK_IN_FIXTURE)),
  addDraft: ({ drafts, page }) => drafts.createDraft(CHECK_IN_FIXTURE, page),
  addLayer: ({ drafts, page }) => drafts.completeDraft(drafts.createDraft(CHECK_IN_FIXTURE, page)),
  completeDraft: ({ drafts, layer }) => drafts.completeDraft(layer.id),
  editLayer: ({ journal, layer, text }) => journal.updateLayer(layer.id, { note: text }),
  editTitle: ({ journal, page, text }) => journal.updatePageTitle(page, text),
  deleteLayer: ({ journal, layer }) => journal.deleteLayer(layer),
  deletePage: ({ journal, page }) => journal.deletePage(page.id),
  restorePage: ({ database, document }) => database.journalWriter.writePageDocument(document),
};

const DAMAGES = {
  emptyStore: ({ services }) => services.keyValueStore.eraseAll(),
  rollBackStore: ({ services, content }) => replaceStoreContent(services, content),
  dropRecord: ({ services, key }) => services.keyValueStore.delete(key),
  corruptValue: ({ services: { keyValueStore }, key, position }) =>
    keyValueStore.set(key, replaceCharacter(keyValueStore.get(key), position, '\0')),
  corruptKey: ({ services, key, position, character }) =>
    renameKey(services, key, replaceCharacter(key, position, character)),
};

const indexArbitrary = fc.noBias(fc.nat());
const operationsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    index: indexArbitrary,
    text: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 5 }),
  }),
  { minLength: 2, maxLength: 12 },
);
const damageArbitrary = fc.record({
  index: indexArbitrary,
  position: indexArbitrary,
  character: fc.constantFrom('1', 'f', '/', ' ', '\0'),
});

function selectItem(items, index) {
  return items[index % items.length];
}

function replaceCharacter(text, position, character) {
  const index = position % text.length;
  return text.slice(0, index) + character + text.slice(index + 1);
}

/** Returns the store's content before each write. An empty journal gets a new page. */
function runOperations(services, operations) {
  const contents = [];
  const { database, draftStore, journalStore } = createStores(
    interceptWrites(services, () => contents.push(copyStoreContent(services))),
  );
  const stores = { database, drafts: draftStore.getState(), journal: journalStore.getState() };
  const earlierDocuments = [];

  for (const { name, index, text } of operations) {
    if (stores.journal.listLayerEntries().length === 0) OPERATIONS.savePage(stores);
    const layer = selectItem(stores.journal.listLayerEntries(), index);
    const page = stores.journal.readPage(layer.pageId);
    earlierDocuments.push(stores.journal.readPageDocument(page.id));
    OPERATIONS[name]({
      ...stores,
      layer,
      page,
      text,
      document: selectItem(earlierDocuments, index),
    });
  }
  return contents;
}

/** Reads every listed layer, as the Journal does, and then each page without its drafts. */
function readFinishedPages(services) {
  const { journalReader } = openDatabase(services);
  const pageIds = journalReader
    .listLayerEntries()
    .map((entry) => journalReader.readLayer(entry.id))
    .filter((layer) => layer?.status === 'complete')
    .map((layer) => layer.pageId);
  return Array.from(new Set(pageIds.sort()), journalReader.readPageDocument).map(
    ({ page, layers }) => ({
      page,
      layers: layers.filter(({ layer }) => layer.status === 'complete'),
    }),
  );
}

it.each(Object.keys(DAMAGES))('has exactly the finished pages after %s', (damageName) => {
  fc.assert(
    fc.property(operationsArbitrary, damageArbitrary, (operations, damage) => {
      const services = createStorageServices();
      const content = selectItem(runOperations(services, operations), damage.index);
      const key = selectItem(services.keyValueStore.listKeys(), damage.index);
      const expectedPages = readFinishedPages(services);

      DAMAGES[damageName]({ ...damage, services, content, key });

      expect(readFinishedPages(services)).toEqual(expectedPages);
    }),
    { numRuns: 30 },
  );
});
