import { createStore } from 'zustand/vanilla';
import type { Database } from '@/db/database';
import type { GuideState } from '@/models/guide';
import type { CheckIn, LayerChanges } from '@/models/layer';
import type { Page } from '@/models/page';
import type { Draft } from '@/models/records';
import type { TraceEvent } from '@/models/trace-event';
import type { RecordServices } from '@/services/services';
import {
  completeLayer,
  createDraftLayer,
  createPage,
  createSeed,
  generateDraft,
} from './draft-records';
import { createDraftWriter } from './draft-writer';

type DraftChanges = {
  layer?: LayerChanges;
  guideState?: GuideState;
  events?: readonly TraceEvent[];
};

type GuideInputChanges = { checkIn?: CheckIn; paperAspect?: number; hasNewSeed?: boolean };

/**
 * No function throws on a failed write: the draft stays in memory with `isStored` false.
 * Changes to a draft that is not open are ignored, so a late save cannot restore a deleted layer.
 */
export type DraftState = {
  openDrafts: Record<string, (Draft & { isStored: boolean }) | undefined>;
  /** Adds a layer to `page`, or to a new page. Returns the layer's id. */
  createDraft(checkIn: CheckIn, page?: Page): string;
  /** Returns `null` when the draft's records cannot be read. */
  openDraft(layerId: string): Draft | null;
  updateDraft(layerId: string, changes: DraftChanges): void;
  /** Generates the guide again. Ignored once the Canvas has opened, which freezes the guide. */
  updateGuideInputs(layerId: string, changes: GuideInputChanges): void;
  /** Returns whether the layer was stored. After a failure it is still an open draft. */
  completeDraft(layerId: string, changes?: LayerChanges): boolean;
  closeDrafts(shouldClose: (draft: Draft) => boolean): void;
  retryWrites(): void;
};

export function listOpenDrafts(state: DraftState) {
  return Object.values(state.openDrafts).filter((draft) => draft !== undefined);
}

export function createDraftStore(database: Database, services: RecordServices) {
  const { journalReader, feelings } = database;
  const writer = createDraftWriter(database);

  return createStore<DraftState>()((set, get) => {
    function setOpenDraft(draft: Draft, isStored: boolean): void {
      set({ openDrafts: { ...get().openDrafts, [draft.layer.id]: { ...draft, isStored } } });
    }

    function changeLayer(draft: Draft, changes?: LayerChanges) {
      return { ...draft.layer, ...changes, updatedAt: services.clock.getTimestamp() };
    }

    function saveDraft(draft: Draft): void {
      setOpenDraft(draft, writer.tryWriteDraft(draft));
    }

    return {
      openDrafts: {},

      createDraft(checkIn, existingPage) {
        const settings = database.settings.readSettings();
        const page = existingPage ?? createPage(services, settings);
        const topLayer = journalReader.readPageLayers(page.id).at(-1);
        const index = topLayer ? topLayer.index + 1 : 0;
        const layer = createDraftLayer(services, settings, { ...checkIn, pageId: page.id, index });
        writer.markStored(layer.id, { page: existingPage });
        saveDraft(generateDraft(page, layer, createSeed(services), feelings.readAll()));
        return layer.id;
      },

      openDraft(layerId) {
        const openDraft = get().openDrafts[layerId];
        if (openDraft) return openDraft;

        const records = journalReader.readLayerRecords(layerId);
        const page = records && journalReader.readPage(records.layer.pageId);
        if (!records || !page || records.layer.status !== 'draft') return null;

        const draft = { ...records, page };
        writer.markStored(layerId, draft);
        setOpenDraft(draft, true);
        return draft;
      },

      updateDraft(layerId, { layer, guideState, events }) {
        const draft = get().openDrafts[layerId];
        if (!draft) return;
        saveDraft({
          ...draft,
          layer: changeLayer(draft, layer),
          guideParams: guideState ? { ...draft.guideParams, ...guideState } : draft.guideParams,
          events: events ?? draft.events,
        });
      },

      updateGuideInputs(layerId, { checkIn, paperAspect, hasNewSeed }) {
        const draft = get().openDrafts[layerId];
        if (draft?.layer.draftStep !== 'guideSetup') return;
        const layer = changeLayer(draft, checkIn && { note: undefined, ...checkIn });
        const page = paperAspect
          ? { ...draft.page, paperAspect, updatedAt: layer.updatedAt }
          : draft.page;
        const seed = hasNewSeed ? createSeed(services) : draft.guideParams.seed;
        saveDraft(generateDraft(page, layer, seed, feelings.readAll()));
      },

      completeDraft(layerId, changes) {
        const draft = get().openDrafts[layerId];
        if (!draft) return false;
        const layer = completeLayer(changeLayer(draft, changes));
        const isStored = writer.tryWriteDraft({ ...draft, layer });
        if (isStored) get().closeDrafts((openDraft) => openDraft === draft);
        else setOpenDraft(draft, false);
        return isStored;
      },

      closeDrafts(shouldClose) {
        const openDrafts = { ...get().openDrafts };
        for (const { layer } of listOpenDrafts(get()).filter(shouldClose)) {
          writer.releaseDraft(layer.id);
          delete openDrafts[layer.id];
        }
        set({ openDrafts });
      },

      retryWrites() {
        listOpenDrafts(get())
          .filter((draft) => !draft.isStored)
          .forEach(saveDraft);
      },
    };
  });
}
