import { screen } from '@testing-library/react-native';
import { createEventLog } from '../event-fixtures';
import { storeLayerFixture } from '../fixtures';
import { pressControl, renderApp } from '../render-app';
import { createTestServices } from '../services/test-services';
import { storeSnapshotLayerFixture } from '../snapshot-steps';

/** Stores an earlier page and a page of two layers, and deletes the second in the app. */
async function deleteNewestPage(storeLayer) {
  const services = createTestServices();
  const remainingLayer = storeLayer(services, { createdAt: '2027-01-04T19:00:00.000Z' });
  const firstLayer = storeLayer(services, { events: createEventLog([]) });
  const secondLayer = storeLayer(services, { pageId: firstLayer.pageId });
  await renderApp(services);
  await pressControl('Thursday evening');

  await pressControl('Page options');
  await pressControl('Delete page');
  await pressControl('Delete page');
  return { services, remainingLayer, deletedLayers: [firstLayer, secondLayer] };
}

describe.each([
  ['without snapshots', storeLayerFixture],
  ['with snapshots', storeSnapshotLayerFixture],
])('%s', (_, storeLayer) => {
  it('returns to a list that has only the earlier page', async () => {
    await deleteNewestPage(storeLayer);

    expect(screen.getByRole('button', { name: /evening/ })).toHaveAccessibleName(/Monday evening/);
  });

  it('leaves no record of the page, its layers or their events', async () => {
    const { services, deletedLayers } = await deleteNewestPage(storeLayer);
    const deletedIds = deletedLayers.flatMap(({ id, pageId }) => [id, pageId]);

    const keys = services.keyValueStore.listKeys();

    expect(keys.filter((key) => deletedIds.some((id) => key.includes(id)))).toEqual([]);
  });
});

it('deletes the snapshot files of the page, and no others', async () => {
  const { services, remainingLayer } = await deleteNewestPage(storeSnapshotLayerFixture);

  expect(services.fileStore.listDirectory('snapshots')).toEqual([remainingLayer.id]);
});
