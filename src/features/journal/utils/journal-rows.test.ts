import { buildJournalRows } from './journal-rows';

function createEntry(pageId, utcTime, utcOffsetMinutes = 0) {
  return { id: `${pageId}@${utcTime}`, pageId, createdAt: `${utcTime}:00.000Z`, utcOffsetMinutes };
}

function listRowNames(entries) {
  return buildJournalRows(entries).map(({ type, entry }) =>
    type === 'page' ? entry.pageId : type,
  );
}

it('lists a page once, at its newest layer', () => {
  const entries = [
    createEntry('a', '2027-01-20T10:00'),
    createEntry('b', '2027-01-15T10:00'),
    createEntry('a', '2026-12-10T10:00'),
  ];

  expect(listRowNames(entries)).toEqual(['month', 'a', 'b']);
});

it('starts a heading for the same month of another year', () => {
  const entries = [createEntry('a', '2027-01-20T10:00'), createEntry('b', '2026-01-20T10:00')];

  expect(listRowNames(entries)).toEqual(['month', 'a', 'month', 'b']);
});

it('groups a page made east of UTC under the following month', () => {
  const entries = [createEntry('a', '2027-03-10T10:00'), createEntry('b', '2027-02-28T20:00', 780)];

  expect(listRowNames(entries)).toEqual(['month', 'a', 'b']);
});

it('groups a page made west of UTC under the preceding month', () => {
  const entries = [
    createEntry('a', '2027-01-10T10:00'),
    createEntry('b', '2027-01-01T05:00', -600),
  ];

  expect(listRowNames(entries)).toEqual(['month', 'a', 'month', 'b']);
});
