import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app';
import { openDatabase } from '@/db/database';
import type { Services } from '@/services/services';
import { createPreviewServices } from './preview-services';
import { storeSampleJournal } from './sample-journal/create-sample-journal';
import { loadPersistentMap } from './services/persistent-map';

const SAMPLE_PAGE_COUNT = 24;

function parsePageCount(journalParameter: string): number {
  if (journalParameter === 'sample') return SAMPLE_PAGE_COUNT;
  if (/^\d+$/.test(journalParameter)) return Number(journalParameter);
  throw new RangeError(`journal must be "sample" or a page count, received "${journalParameter}"`);
}

function isJournalEmpty(services: Services): boolean {
  return openDatabase(services).journalReader.listLayerEntries().length === 0;
}

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(window.location.search);
  const [records, files] = await Promise.all([
    loadPersistentMap<string>('onionskin-records'),
    loadPersistentMap<Uint8Array>('onionskin-files'),
  ]);
  const services = createPreviewServices(query, records, files);

  const journalParameter = query.get('journal');
  if (journalParameter && isJournalEmpty(services)) {
    storeSampleJournal(services, parsePageCount(journalParameter));
    await Promise.all([records.waitForWrites(), files.waitForWrites()]);
  }

  registerRootComponent(() => createElement(App, { services }));
}

startPreview();
