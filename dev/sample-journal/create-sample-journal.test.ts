import { applyEvent } from '@/lib/event-log/apply-event';
import { INITIAL_GUIDE_STATE } from '@/models/guide';
import { readJournal } from '../../test/fixtures';
import { createStorageServices } from '../../test/services/storage-services';
import { storeSampleJournal } from './create-sample-journal';

const CURRENT_TIMESTAMP = '2027-01-07T09:00:00.000Z';

function createSampleJournal(pageCount) {
  const services = createStorageServices();
  services.clock.getTimestamp = () => CURRENT_TIMESTAMP;
  storeSampleJournal(services, pageCount);
  return readJournal(services);
}

function readAllRecords(journal) {
  return journal.listLayerEntries().map((entry) => journal.readLayerRecords(entry.id));
}

it.each([0, 1, 40])('stores %i pages when asked to', (pageCount) => {
  const entries = createSampleJournal(pageCount).listLayerEntries();

  expect(new Set(entries.map((entry) => entry.pageId)).size).toBe(pageCount);
});

it('stores only readable records', () => {
  expect(readAllRecords(createSampleJournal(200))).not.toContain(null);
});

it('ends each event log in the saved guide parameters', () => {
  for (const { events, guideParams } of readAllRecords(createSampleJournal(40))) {
    expect(guideParams).toMatchObject(events.reduce(applyEvent, INITIAL_GUIDE_STATE));
  }
});

it('stores one draft', () => {
  const records = readAllRecords(createSampleJournal(40));

  expect(records.filter(({ layer }) => layer.status === 'draft')).toHaveLength(1);
});

it('stores the same records on every run', () => {
  expect(readAllRecords(createSampleJournal(20))).toEqual(readAllRecords(createSampleJournal(20)));
});

it('dates the newest layer before the current time', () => {
  expect(createSampleJournal(5).listLayerEntries()[0].createdAt).toBe('2027-01-07T08:40:00.000Z');
});

it('fits a large journal into ten years', () => {
  const oldestEntry = createSampleJournal(1600).listLayerEntries().at(-1);

  expect(Date.parse(oldestEntry.createdAt)).toBeGreaterThan(Date.parse('2017-01-07'));
});

it('rejects a page count that is not a number', () => {
  expect(() => createSampleJournal(Number.NaN)).toThrow(
    'pageCount must be a non-negative integer, received NaN',
  );
});
