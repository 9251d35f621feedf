import type { AppStatus } from '@/services/app-state';
import type { Services } from '@/services/services';
import type { LockStore } from './lock-store';
import { guardSharedFile } from './shared-file-guard';

/**
 * Returns the services for the screens behind the lock, so that no screen has to know about it.
 * Calls that open a system screen do not trigger the lock, and a locked app reports 'background',
 * which stops the camera, the timer and Replay.
 */
export function createLockAwareServices(services: Services, lockStore: LockStore): Services {
  const { runSystemScreen } = lockStore.getState();
  const { camera, deviceAuthentication, filePicker, imagePicker, reminderScheduler, sharing } =
    services;

  function getStatus(): AppStatus {
    const { isLocked, appStatus } = lockStore.getState();
    return isLocked ? 'background' : appStatus;
  }

  return {
    ...services,
    appState: {
      ...services.appState,
      getStatus,
      subscribe: (listener) => lockStore.subscribe(() => listener(getStatus())),
    },
    camera: { ...camera, requestPermission: () => runSystemScreen(camera.requestPermission) },
    deviceAuthentication: {
      ...deviceAuthentication,
      authenticateUser: (promptMessage) =>
        runSystemScreen(() => deviceAuthentication.authenticateUser(promptMessage)),
    },
    filePicker: { ...filePicker, pickArchive: () => runSystemScreen(filePicker.pickArchive) },
    imagePicker: {
      ...imagePicker,
      takePhoto: () => runSystemScreen(imagePicker.takePhoto),
      pickPhoto: () => runSystemScreen(imagePicker.pickPhoto),
    },
    printer: {
      printHtml: (html, pageSize) =>
        runSystemScreen(() => services.printer.printHtml(html, pageSize)),
    },
    reminderScheduler: {
      ...reminderScheduler,
      requestPermission: () => runSystemScreen(reminderScheduler.requestPermission),
    },
    sharing: {
      ...sharing,
      async shareFile(path, options) {
        // A hardware keyboard can still focus and press the controls behind the lock screen.
        if (lockStore.getState().isLocked)
          throw new Error(`path ${path} cannot be shared while the app is locked`);
        const endGuard = guardSharedFile(services.fileStore, lockStore, path);
        return runSystemScreen(() => sharing.shareFile(path, options)).finally(endGuard);
      },
    },
  };
}
