import { createContext, use } from 'react';
import type { AppStateService } from './app-state';
import type { CameraService } from './camera/camera';
import type { Clock } from './clock';
import type { FileStore } from './file-store';
import type { KeyValueStore } from './key-value-store';

/** Everything that differs between a phone, the browser preview and a test. */
export type Services = {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  camera: CameraService;
  appState: AppStateService;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
