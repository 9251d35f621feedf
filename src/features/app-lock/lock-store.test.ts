import { createMemoryFileStore } from '../../../dev/services/memory-file-store';
import { createLockAwareServices } from './lock-aware-services';
import { createLockStore } from './lock-store';

let services;
let lockStore;

function setAppStatus(appStatus) {
  lockStore.getState().setAppStatus(appStatus);
}

function requestUnlock(result) {
  services.deviceAuthentication.authenticateUser = async () => result;
  return lockStore.getState().requestUnlock('Unlock');
}

beforeEach(() => {
  services = {
    appState: { getStatus: () => 'active' },
    clock: { getTimestamp: () => '2027-01-07T21:00:00.000Z' },
    deviceAuthentication: {},
    fileStore: createMemoryFileStore(),
  };
  lockStore = createLockStore(services, {
    isLockEnabled: () => true,
    areSystemScreensExternal: true,
  });
});

it.each([
  ['authenticated', false],
  ['noPasscode', false],
  ['cancelled', true],
  ['failed', true],
])('after the result %s, isLocked is %s', async (result, expectedIsLocked) => {
  await requestUnlock(result);

  expect(lockStore.getState().isLocked).toBe(expectedIsLocked);
});

it('stays locked when authentication rejects', async () => {
  await requestUnlock(Promise.reject(new Error('activity is unavailable')));

  expect(lockStore.getState()).toMatchObject({ isLocked: true, promptStatus: 'failed' });
});

it('does not prompt again when a cancelled passcode screen returns to the app', async () => {
  const unlockRequest = requestUnlock('cancelled');
  setAppStatus('background');
  await unlockRequest;

  setAppStatus('active');

  expect(lockStore.getState().promptStatus).toBe('closed');
});

it('refuses to share a file while it is locked', async () => {
  const { sharing } = createLockAwareServices(services, lockStore);

  await expect(sharing.shareFile('exports/journal.zip')).rejects.toThrow('the app is locked');
});

describe('once unlocked', () => {
  beforeEach(() => requestUnlock('authenticated'));

  it('locks in the background', () => {
    setAppStatus('background');

    expect(lockStore.getState().isLocked).toBe(true);
  });

  it('does not lock while the app is only inactive', () => {
    setAppStatus('inactive');

    expect(lockStore.getState().isLocked).toBe(false);
  });

  it.each([
    ['camera', 'requestPermission'],
    ['imagePicker', 'takePhoto'],
    ['imagePicker', 'pickPhoto'],
    ['filePicker', 'pickArchive'],
    ['sharing', 'shareFile'],
    ['printer', 'printHtml'],
    ['reminderScheduler', 'requestPermission'],
    ['deviceAuthentication', 'authenticateUser'],
  ])('does not lock behind the system screen of %s.%s', async (serviceName, methodName) => {
    services[serviceName] = { [methodName]: async () => setAppStatus('background') };

    await createLockAwareServices(services, lockStore)[serviceName][methodName]();
    setAppStatus('active');

    expect(lockStore.getState().isLocked).toBe(false);
  });

  it('locks after more than three minutes behind a system screen', async () => {
    await lockStore.getState().runSystemScreen(async () => setAppStatus('background'));
    services.clock.getTimestamp = () => '2027-01-07T21:03:01.000Z';

    setAppStatus('active');

    expect(lockStore.getState().isLocked).toBe(true);
  });

  it('locks in the background after a system screen has failed to open', async () => {
    const openScreen = () => Promise.reject(new Error('no camera'));
    await expect(lockStore.getState().runSystemScreen(openScreen)).rejects.toThrow('no camera');

    setAppStatus('background');

    expect(lockStore.getState().isLocked).toBe(true);
  });
});

describe('where system screens open inside the app', () => {
  const path = 'exports/shared/journal.zip';

  /** Returns the function that closes the sheet. */
  function openShareSheet() {
    let resolveShare;
    services.fileStore.writeFile(path, 'archive');
    services.sharing = {
      shareFile: () =>
        new Promise((resolve) => {
          resolveShare = resolve;
        }),
    };
    const pendingShare = createLockAwareServices(services, lockStore).sharing.shareFile(path);
    return () => {
      resolveShare();
      return pendingShare;
    };
  }

  function leaveAndReturn() {
    setAppStatus('background');
    setAppStatus('active');
  }

  beforeEach(() => {
    lockStore = createLockStore(services, {
      isLockEnabled: () => true,
      areSystemScreensExternal: false,
    });
    return requestUnlock('authenticated');
  });

  it('locks when the user leaves with a share sheet open', () => {
    openShareSheet();

    leaveAndReturn();

    expect(lockStore.getState().isLocked).toBe(true);
  });

  it('ignores an authentication that succeeds after the user has left', async () => {
    leaveAndReturn();
    const unlockRequest = requestUnlock('authenticated');

    setAppStatus('background');
    await unlockRequest;

    expect(lockStore.getState().isLocked).toBe(true);
  });

  it('keeps a shared file readable in the background', () => {
    openShareSheet();

    setAppStatus('background');

    expect(services.fileStore.hasFile(path)).toBe(true);
  });

  it('hides a shared file from a share sheet above the lock screen', () => {
    openShareSheet();

    leaveAndReturn();

    expect(services.fileStore.hasFile(path)).toBe(false);
  });

  it('restores a shared file on unlock', async () => {
    openShareSheet();
    leaveAndReturn();

    await requestUnlock('authenticated');

    expect(services.fileStore.readText(path)).toBe('archive');
  });

  it('restores a shared file when the share sheet closes', async () => {
    const closeShareSheet = openShareSheet();
    leaveAndReturn();

    await closeShareSheet();

    expect(services.fileStore.readText(path)).toBe('archive');
  });
});
