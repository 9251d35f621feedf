import { PAGE_FILES_DIRECTORY } from '@/db/paths';
import { createStores } from '@/store/create-stores';

export const CHECK_IN_FIXTURE = {
  feelingsBefore: ['tired'],
  intensityBefore: 3,
  intention: 'leaveTrace',
  tags: [],
};

/** Returns the journal as a relaunch would read it from `services`. */
export function readJournal(services) {
  return createStores(services).journalStore.getState();
}

/**
 * Stores a complete Static layer, on a new page unless `pageId` is given, and returns it.
 * Pass `draftStep` to leave it a draft. Call this before `renderApp`.
 */
export function storeLayerFixture(services, fields = {}) {
  const { pageId, createdAt, utcOffsetMinutes = 0, guideState, events, ...layerFields } = fields;
  const clock = {
    getTimestamp: () => createdAt ?? services.clock.getTimestamp(),
    getUtcOffsetMinutes: () => utcOffsetMinutes,
  };
  const stores = createStores({ ...services, clock });
  const drafts = stores.draftStore.getState();
  const journal = stores.journalStore.getState();

  const page = pageId ? journal.readPage(pageId) : undefined;
  const layerId = drafts.createDraft({ ...CHECK_IN_FIXTURE, ...layerFields }, page);
  drafts.updateDraft(layerId, { layer: { mode: 'static', ...layerFields }, guideState, events });
  if (!layerFields.draftStep) drafts.completeDraft(layerId);
  return journal.readLayer(layerId);
}

/** Makes each call of `service[methodName]` throw, until the returned spy is restored. */
export function failMethod(service, methodName) {
  return jest.spyOn(service, methodName).mockImplementation(() => {
    throw new Error(`${methodName} failed: no space left on device`);
  });
}

/** Returns the keys of the records that the user made, without the store's counters and settings. */
export function listRecordKeys(services) {
  return services.keyValueStore.listKeys().filter((key) => key.includes('/'));
}

/** Makes the record at `key` invalid, and deletes the files from which it would be recovered. */
export function makeRecordUnrecoverable(services, key) {
  services.keyValueStore.set(key, '{"id":');
  services.fileStore.deleteDirectory(PAGE_FILES_DIRECTORY);
}
