import { getLayerKey } from '@/db/keys';
import { parseQuery } from '@/lib/search/parse-query';
import { createStores } from '@/store/create-stores';
import { storeLayerFixture } from '../../../../test/fixtures';
import { createStorageServices } from '../../../../test/services/storage-services';
import { listFeelingIds, listTagOptions } from '../filters/filter-options';
import { findEntries, NO_FILTERS } from './find-entries';
import { createSearchStore } from './search-store';

const ENGLISH_LABELS = {
  language: 'en',
  formatDefaultTitle: () => 'Monday morning',
  getMaterialLabel: (material) => material,
};
const SPANISH_LABELS = { ...ENGLISH_LABELS, language: 'es', getMaterialLabel: () => 'Lápiz' };

let services;
let journal;
let searchStore;

beforeEach(() => {
  jest.useFakeTimers();
  services = createStorageServices();
});

afterEach(() => jest.useRealTimers());

function openJournal(clock = services.clock) {
  const { database, journalStore } = createStores(services);
  journal = journalStore.getState();
  searchStore = createSearchStore(database, clock);
}

function indexJournal() {
  openJournal();
  return searchStore.getState().startIndexing(ENGLISH_LABELS);
}

function findLayerIds(query, filters = {}) {
  const criteria = { terms: parseQuery(query), filters: { ...NO_FILTERS, ...filters } };
  const entries = findEntries(journal.listLayerEntries(), searchStore.getState().index, criteria);
  return entries.map(({ id }) => id);
}

describe('a search', () => {
  it.each([
    ['note', { note: 'Can’t settle' }, "settle can't "],
    ['reflection', { reflection: 'A coastline' }, 'COAST'],
    ['tag', { tags: ['Café'] }, '#cafe'],
    ['material', { materials: ['Brush pen'] }, 'brush'],
  ])('finds a layer by its %s', (_fieldName, fields, query) => {
    const layer = storeLayerFixture(services, fields);
    storeLayerFixture(services);
    indexJournal();

    expect(findLayerIds(query)).toEqual([layer.id]);
  });

  it('finds an untitled page by the title that it shows', () => {
    const layer = storeLayerFixture(services);
    indexJournal();

    expect(findLayerIds('monday')).toEqual([layer.id]);
  });

  it('requires every term', () => {
    storeLayerFixture(services, { note: 'rain' });
    storeLayerFixture(services, { note: 'tea' });
    indexJournal();

    expect(findLayerIds('rain tea')).toEqual([]);
  });

  it('finds terms that are in different layers of one page', () => {
    const { pageId } = storeLayerFixture(services, { note: 'rain' });
    storeLayerFixture(services, { pageId, note: 'tea' });
    indexJournal();

    expect(findLayerIds('rain tea')).toHaveLength(2);
  });

  it('prefers the layer of a page that has the most terms', () => {
    const layer = storeLayerFixture(services, { note: 'rain and tea' });
    storeLayerFixture(services, { pageId: layer.pageId, note: 'tea' });
    indexJournal();

    expect(findLayerIds('rain tea')).toEqual([layer.id]);
  });
});

describe('filters', () => {
  it('match a feeling from after the drawing', () => {
    const layer = storeLayerFixture(services, { feelingsAfter: ['calm'] });
    storeLayerFixture(services, { pageId: layer.pageId });
    indexJournal();

    expect(findLayerIds('', { feeling: ['calm'] })).toEqual([layer.id]);
  });

  it('treat the choices of one filter as alternatives', () => {
    for (const tag of ['Work', 'home', 'homework']) storeLayerFixture(services, { tags: [tag] });
    indexJournal();

    expect(findLayerIds('', { tag: ['work', 'home'] })).toHaveLength(2);
  });

  it('all apply together', () => {
    const layer = storeLayerFixture(services, { tags: ['work'], intention: 'slowDown' });
    storeLayerFixture(services, { tags: ['work'] });
    storeLayerFixture(services, { intention: 'slowDown' });
    indexJournal();

    expect(findLayerIds('', { tag: ['work'], intention: ['slowDown'] })).toEqual([layer.id]);
  });

  it('offer each tag once, the most used first', () => {
    for (const tag of ['work', 'Work', 'home']) storeLayerFixture(services, { tags: [tag] });
    indexJournal();

    const options = listTagOptions(searchStore.getState().index);

    expect(options.map(({ value }) => value)).toEqual(['work', 'home']);
  });

  it.each([
    ['a custom feeling', { id: 'unused', isRemoved: false }, true],
    ['a removed feeling that a layer uses', { id: 'used', isRemoved: true }, true],
    ['no removed feeling that is unused', { id: 'unused', isRemoved: true }, false],
  ])('offer %s', (_description, customFeeling, isExpected) => {
    storeLayerFixture(services, { feelingsAfter: ['used'] });
    indexJournal();

    const feelingIds = listFeelingIds(searchStore.getState().index, [customFeeling]);

    expect(feelingIds.includes(customFeeling.id)).toBe(isExpected);
  });
});

describe('the index', () => {
  it('stops a slice when its time is used, and reports its progress', () => {
    for (let index = 0; index < 4; index += 1) storeLayerFixture(services);
    let monotonicMs = 0;
    function getMonotonicMs() {
      monotonicMs += 10;
      return monotonicMs;
    }
    openJournal({ getMonotonicMs });

    searchStore.getState().startIndexing(ENGLISH_LABELS);

    expect(searchStore.getState().progress).toBe(0.25);
    jest.advanceTimersByTime(10);
    expect(searchStore.getState().progress).toBe(1);
  });

  it('follows a changed title', () => {
    const layer = storeLayerFixture(services);
    indexJournal();

    journal.updatePageTitle(journal.readPage(layer.pageId), 'Low tide');
    jest.advanceTimersByTime(1);

    expect(findLayerIds('tide')).toEqual([layer.id]);
  });

  it('indexes only the page that changed while it was stopped', () => {
    const layer = storeLayerFixture(services);
    storeLayerFixture(services, { materials: ['pencil'] });
    const stopIndexing = indexJournal();
    stopIndexing();
    journal.updateLayer(layer.id, { materials: ['crayon'] });
    const getMaterialLabel = jest.fn((material) => material);

    searchStore.getState().startIndexing({ ...ENGLISH_LABELS, getMaterialLabel });

    expect(getMaterialLabel.mock.calls.map(([material]) => material)).toEqual(['crayon']);
  });

  it('drops the tags of a deleted page', () => {
    const { pageId } = storeLayerFixture(services, { tags: ['work'] });
    indexJournal();

    journal.deletePage(pageId);
    jest.advanceTimersByTime(1);

    expect(listTagOptions(searchStore.getState().index)).toEqual([]);
  });

  it('is rebuilt with the material names of a new language', () => {
    const layer = storeLayerFixture(services, { materials: ['pencil'] });
    indexJournal();

    searchStore.getState().startIndexing(SPANISH_LABELS);

    expect(findLayerIds('lapiz')).toEqual([layer.id]);
  });

  it('skips an unreadable layer', () => {
    const layer = storeLayerFixture(services, { note: 'rain' });
    const draftLayer = storeLayerFixture(services, { note: 'rain', draftStep: 'canvas' });
    services.keyValueStore.set(getLayerKey(draftLayer), '{"id":');
    indexJournal();

    expect(findLayerIds('rain')).toEqual([layer.id]);
  });
});
