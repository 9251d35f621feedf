import { createBrowserAuthentication } from '../dev/services/browser-authentication';
import { createBrowserFileStore } from '../dev/services/browser-file-store';
import { createBrowserKeyValueStore } from '../dev/services/browser-key-value-store';
import { browserFilePicker } from '../dev/services/browser-pickers';
import { browserPrinter } from '../dev/services/browser-printer';
import { createBrowserSharing } from '../dev/services/browser-sharing';
import { loadPersistentMap } from '../dev/services/persistent-map';

export async function loadServices() {
  const records = await loadPersistentMap('records');
  const fileStore = createBrowserFileStore(await loadPersistentMap('files'));

  return {
    keyValueStore: createBrowserKeyValueStore(records),
    waitForWrites: records.waitForWrites,
    fileStore,
    filePicker: browserFilePicker,
    printer: browserPrinter,
    sharing: createBrowserSharing(fileStore, { isAvailable: true }),
    deviceAuthentication: createBrowserAuthentication({ hasPasscode: true }),
  };
}
