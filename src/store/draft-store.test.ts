import { CHECK_IN_FIXTURE, failMethod, readJournal, storeLayerFixture } from '../../test/fixtures';
import { createStorageServices } from '../../test/services/storage-services';
import { createStores } from './create-stores';

let services;
let stores;
let drafts;
let layerId;

function getOpenDraft() {
  return stores.draftStore.getState().openDrafts[layerId];
}

beforeEach(() => {
  services = createStorageServices();
  stores = createStores(services);
  drafts = stores.draftStore.getState();
  layerId = drafts.createDraft({ ...CHECK_IN_FIXTURE, note: 'Long day' });
});

it('opens the same draft after a relaunch', () => {
  const reopenedDraft = createStores(services).draftStore.getState().openDraft(layerId);

  expect({ ...reopenedDraft, isStored: true }).toEqual(getOpenDraft());
});

it('keeps the seed when the check-in changes', () => {
  const { seed } = getOpenDraft().guideParams;

  drafts.updateGuideInputs(layerId, { checkIn: { ...CHECK_IN_FIXTURE, intensityBefore: 5 } });

  expect(getOpenDraft().guideParams).toMatchObject({ seed, density: 0.75 });
});

it('removes a note that the changed check-in omits', () => {
  drafts.updateGuideInputs(layerId, { checkIn: CHECK_IN_FIXTURE });

  expect(readJournal(services).readLayer(layerId).note).toBeUndefined();
});

it('generates another guide from a new seed', () => {
  const { geometry } = getOpenDraft();

  drafts.updateGuideInputs(layerId, { hasNewSeed: true });

  expect(getOpenDraft().geometry).not.toEqual(geometry);
});

it('freezes the guide once the Canvas has opened', () => {
  const { geometry } = getOpenDraft();
  drafts.updateDraft(layerId, { layer: { draftStep: 'canvas' } });

  drafts.updateGuideInputs(layerId, { hasNewSeed: true, paperAspect: 1 });

  expect(getOpenDraft().geometry).toBe(geometry);
});

it('writes only the records that changed', () => {
  const setSpy = jest.spyOn(services.keyValueStore, 'set');

  drafts.updateDraft(layerId, { layer: { durationSec: 5 } });

  expect(setSpy.mock.calls.map(([key]) => key.split('/')[0])).toEqual(['layer']);
});

it('removes the draft fields from a completed layer', () => {
  drafts.completeDraft(layerId);

  const { status, draftStep, isTimerEnabled } = readJournal(services).readLayer(layerId);
  expect([status, draftStep, isTimerEnabled]).toEqual(['complete', undefined, undefined]);
});

it('puts an added layer above the layers of its page', () => {
  const { pageId } = storeLayerFixture(services);

  expect(storeLayerFixture(services, { pageId }).index).toBe(1);
});

it('ignores a save that arrives after the page was deleted', () => {
  stores.journalStore.getState().deletePage(getOpenDraft().page.id);

  drafts.updateDraft(layerId, { layer: { durationSec: 5 } });

  expect(readJournal(services).listLayerEntries()).toEqual([]);
});

describe('when a write fails', () => {
  it('keeps the change in memory', () => {
    failMethod(services.keyValueStore, 'set');

    drafts.updateDraft(layerId, { layer: { shift: 'easing' } });

    expect(getOpenDraft()).toMatchObject({ isStored: false, layer: { shift: 'easing' } });
  });

  it('stores the change on retry', () => {
    const setSpy = failMethod(services.keyValueStore, 'set');
    drafts.updateDraft(layerId, { events: [{ t: 10, type: 'marker', payload: {} }] });
    setSpy.mockRestore();

    drafts.retryWrites();

    expect(readJournal(services).readEvents(layerId)).toEqual([
      { t: 10, type: 'marker', payload: {} },
    ]);
  });

  it('leaves a layer that could not be completed as an open draft', () => {
    failMethod(services.keyValueStore, 'set');

    drafts.completeDraft(layerId);

    expect(getOpenDraft()).toMatchObject({ isStored: false, layer: { status: 'draft' } });
  });
});
