import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app';
import { createPreviewServices } from './preview-services';
import { loadPersistentMap } from './services/persistent-map';

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(window.location.search);
  const [records, files] = await Promise.all([
    loadPersistentMap<string>('onionskin-records'),
    loadPersistentMap<Uint8Array>('onionskin-files'),
  ]);
  const services = createPreviewServices(query, records, files);

  registerRootComponent(() => createElement(App, { services }));
}

startPreview();
