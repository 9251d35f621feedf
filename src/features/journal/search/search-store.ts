import { createStore } from 'zustand/vanilla';
import type { Database } from '@/db/database';
import type { Clock } from '@/services/clock';
import {
  createPageDocuments,
  type SearchDocument,
  type SearchIndex,
  type SearchLabels,
} from './search-document';

/** Leaves part of each frame for touches and typing. */
const SLICE_DURATION_MS = 10;
/** Each update makes the screen search and render again. */
const PROGRESS_INTERVAL_MS = 250;

type SearchState = {
  /** A new object whenever its documents have changed. */
  index: SearchIndex;
  /** The fraction of pages that are indexed, from 0 to 1. */
  progress: number;
  /**
   * Indexes pages in slices, newest first, and then each page that changes. Returns the function
   * that stops it. Pages that change in the meantime are indexed at the next start.
   */
  startIndexing(labels: SearchLabels): () => void;
};

export type SearchStore = ReturnType<typeof createSearchStore>;

/** An in-memory index of the journal. It reads no record before the first `startIndexing`. */
export function createSearchStore(
  { journalReader, journalWriter }: Pick<Database, 'journalReader' | 'journalWriter'>,
  clock: Clock,
) {
  const documentsByLayerId = new Map<string, SearchDocument>();
  const documentsByPageId = new Map<string, SearchDocument[]>();
  const pendingPageIds = new Set<string>();
  let indexedLanguage: string | null = null;
  let activeLabels: SearchLabels | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let nextProgressMs = 0;

  function removePage(pageId: string): void {
    for (const { layerId } of documentsByPageId.get(pageId) ?? []) {
      documentsByLayerId.delete(layerId);
    }
    documentsByPageId.delete(pageId);
  }

  function addPage(pageId: string, labels: SearchLabels): void {
    const page = journalReader.readPage(pageId);
    if (!page) return;
    const documents = createPageDocuments(page, journalReader.readPageLayers(pageId), labels);
    documentsByPageId.set(pageId, documents);
    for (const document of documents) documentsByLayerId.set(document.layerId, document);
  }

  function publishIndex(progress: number): void {
    nextProgressMs = clock.getMonotonicMs() + PROGRESS_INTERVAL_MS;
    store.setState({ index: { documentsByLayerId }, progress });
  }

  function indexSlice(labels: SearchLabels): void {
    const deadlineMs = clock.getMonotonicMs() + SLICE_DURATION_MS;
    for (const pageId of pendingPageIds) {
      removePage(pageId);
      addPage(pageId, labels);
      pendingPageIds.delete(pageId);
      if (clock.getMonotonicMs() >= deadlineMs) break;
    }

    if (pendingPageIds.size === 0) {
      publishIndex(1);
      return;
    }
    scheduleSlice(labels);
    if (clock.getMonotonicMs() >= nextProgressMs) {
      publishIndex(documentsByPageId.size / (documentsByPageId.size + pendingPageIds.size));
    }
  }

  function scheduleSlice(labels: SearchLabels): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => indexSlice(labels), 0);
  }

  function enqueueAllPages(): void {
    documentsByLayerId.clear();
    documentsByPageId.clear();
    for (const { pageId } of journalReader.listLayerEntries()) pendingPageIds.add(pageId);
  }

  function startIndexing(labels: SearchLabels): () => void {
    const needsRebuild = labels.language !== indexedLanguage;
    indexedLanguage = labels.language;
    activeLabels = labels;
    if (needsRebuild) enqueueAllPages();
    if (needsRebuild || pendingPageIds.size > 0) indexSlice(labels);

    return () => {
      activeLabels = null;
      clearTimeout(timeoutId);
    };
  }

  journalWriter.addPageChangeListener((pageId) => {
    pendingPageIds.add(pageId);
    if (activeLabels) scheduleSlice(activeLabels);
  });

  const store = createStore<SearchState>()(() => ({
    index: { documentsByLayerId },
    progress: 0,
    startIndexing,
  }));
  return store;
}
