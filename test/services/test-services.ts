import { createScriptedCamera } from '../../dev/camera/scripted-camera';
import { createStorageServices } from './storage-services';
import { createTestAppState } from './test-app-state';

export function createTestServices(overrides = {}) {
  return {
    ...createStorageServices(),
    camera: createScriptedCamera(),
    appState: createTestAppState(),
    ...overrides,
  };
}
