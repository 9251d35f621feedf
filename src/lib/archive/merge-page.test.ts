import { mergePage } from './merge-page';

const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2027-01-02T00:00:00.000Z';
const PAGE = { id: 'page', updatedAt: EARLIER };
const CHECKS = { hasSnapshotFile: (path) => path !== 'missing.jpg', hasGuideRecords: () => true };

function createLayer(fields) {
  return { id: 'a', index: 0, status: 'complete', updatedAt: EARLIER, ...fields };
}

/** Returns the layers to write. */
function mergeLayers(localFields, archivedFields) {
  const local = { page: PAGE, layers: localFields.map(createLayer) };
  const layers = archivedFields.map((fields) => ({ layer: createLayer(fields) }));
  const changes = mergePage(local, { page: PAGE, layers }, CHECKS);
  return changes?.layers.map(({ layer }) => layer) ?? [];
}

it.each([
  ['a newer layer', {}, { updatedAt: LATER }],
  ['a complete layer over a newer draft', { status: 'draft', updatedAt: LATER }, {}],
])('writes %s', (_, localFields, archivedFields) => {
  expect(mergeLayers([localFields], [archivedFields])).toEqual([createLayer(archivedFields)]);
});

it.each([
  ['an older layer', { updatedAt: LATER }, {}],
  ['a layer with the same updatedAt', {}, { note: 'Different' }],
  ['a newer draft over a complete layer', {}, { status: 'draft', updatedAt: LATER }],
])('does not write %s', (_, localFields, archivedFields) => {
  expect(mergeLayers([localFields], [archivedFields])).toEqual([]);
});

it('stacks archived layers, in order, above a local layer that has their index', () => {
  const archivedFields = [{}, { id: 'c', index: 1 }, { id: 'd', index: 2 }];

  expect(mergeLayers([{}, { id: 'b', index: 1 }], archivedFields)).toMatchObject([
    { id: 'c', index: 2 },
    { id: 'd', index: 3 },
  ]);
});

it('keeps the local index of a layer that it replaces', () => {
  expect(mergeLayers([{ index: 2 }], [{ updatedAt: LATER }])).toMatchObject([{ index: 2 }]);
});

it("keeps the local snapshot when the newer layer's is missing", () => {
  const archivedFields = { updatedAt: LATER, note: 'Newer', snapshotPath: 'missing.jpg' };

  expect(mergeLayers([{ snapshotPath: 'local.jpg' }], [archivedFields])).toMatchObject([
    { note: 'Newer', snapshotPath: 'local.jpg', updatedAt: EARLIER },
  ]);
});

it("takes a newer title without the archive's older layer", () => {
  const local = { page: PAGE, layers: [createLayer({ updatedAt: LATER })] };
  const page = { ...PAGE, title: 'Archived', updatedAt: LATER };

  const changes = mergePage(local, { page, layers: [{ layer: createLayer() }] }, CHECKS);

  expect(changes).toMatchObject({ page: { title: 'Archived' }, layers: [] });
});

it('keeps a newer local title when it adds a layer', () => {
  const local = { page: { ...PAGE, title: 'Local', updatedAt: LATER }, layers: [] };

  const changes = mergePage(local, { page: PAGE, layers: [{ layer: createLayer() }] }, CHECKS);

  expect(changes.page.title).toBe('Local');
});
