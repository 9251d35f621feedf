import { randomUUID } from 'expo-crypto';
import { deviceAppState } from '@/services/app-state';
import { systemClock } from '@/services/clock';
import type { Services } from '@/services/services';
import { createPreviewCamera } from './camera/preview-camera';
import { browserKeyValueStore } from './services/browser-key-value-store';
import { createMemoryFileStore } from './services/memory-file-store';

export function createPreviewServices(query: URLSearchParams): Services {
  const appState = deviceAppState;
  const clock = systemClock;

  return {
    keyValueStore: browserKeyValueStore,
    fileStore: createMemoryFileStore(),
    camera: createPreviewCamera({ scenario: query.get('camera'), appState, clock }),
    appState,
    clock,
    createId: randomUUID,
  };
}
