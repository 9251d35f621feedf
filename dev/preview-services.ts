import { randomUUID } from 'expo-crypto';
import { systemClock } from '@/services/clock';
import type { Services } from '@/services/services';
import { createPreviewCamera } from './camera/preview-camera';
import { createBrowserAccessibility } from './services/browser-accessibility';
import { browserAppState } from './services/browser-app-state';
import { createBrowserAuthentication } from './services/browser-authentication';
import { createBrowserFileStore } from './services/browser-file-store';
import { createBrowserImageProcessor } from './services/browser-image-processor';
import { createBrowserKeyValueStore } from './services/browser-key-value-store';
import { browserFilePicker, createBrowserImagePicker } from './services/browser-pickers';
import { browserPrinter } from './services/browser-printer';
import { createBrowserReminderScheduler } from './services/browser-reminder-scheduler';
import { createBrowserSharing } from './services/browser-sharing';
import { BrowserTimePicker } from './services/browser-time-picker';
import type { StorageMap } from './services/persistent-map';

/**
 * `query` selects the simulated device: `camera=<scenario>`, `sharing=unavailable`,
 * `passcode=none` and `notifications=blocked`.
 */
export function createPreviewServices(
  query: URLSearchParams,
  records: StorageMap<string>,
  files: StorageMap<Uint8Array>,
): Services {
  const appState = browserAppState;
  const clock = systemClock;
  const fileStore = createBrowserFileStore(files);
  const camera = createPreviewCamera({ scenario: query.get('camera'), appState, clock });

  return {
    keyValueStore: createBrowserKeyValueStore(records),
    fileStore,
    camera,
    imagePicker: createBrowserImagePicker(camera),
    imageProcessor: createBrowserImageProcessor(),
    filePicker: browserFilePicker,
    sharing: createBrowserSharing(fileStore, {
      isAvailable: query.get('sharing') !== 'unavailable',
    }),
    printer: browserPrinter,
    deviceAuthentication: createBrowserAuthentication({
      hasPasscode: query.get('passcode') !== 'none',
    }),
    screenProtection: { async setEnabled() {} },
    reminderScheduler: createBrowserReminderScheduler({
      isBlocked: query.get('notifications') === 'blocked',
    }),
    TimePicker: BrowserTimePicker,
    accessibility: createBrowserAccessibility(),
    appearance: { setColorScheme() {} },
    appState,
    clock,
    createId: randomUUID,
  };
}
