import { act, screen } from '@testing-library/react-native';
import { storeLayerFixture } from '../../../test/fixtures';
import { advanceTime, enterText, openTab, pressControl, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';
import { readSettings, storeSettings } from '../../../test/stored-settings';

let services;

beforeEach(() => {
  services = createTestServices();
});

function setAuthenticationResult(result) {
  services.deviceAuthentication.authenticateUser.mockResolvedValue(result);
}

async function setAppStatuses(...statuses) {
  for (const status of statuses) {
    act(() => services.appState.setStatus(status));
    await advanceTime();
  }
}

describe('turning the lock on', () => {
  async function toggleLock() {
    await renderApp(services);
    await openTab('Settings');
    await pressControl('App lock', 'switch');
  }

  it('protects the app switcher', async () => {
    await toggleLock();

    expect(services.screenProtection.setEnabled).toHaveBeenLastCalledWith(true);
  });

  it('is refused with an explanation when the device has no passcode', async () => {
    services.deviceAuthentication.hasPasscode.mockResolvedValue(false);

    await toggleLock();

    expect(screen.getByRole('heading', { name: 'Set a passcode first' })).toBeOnTheScreen();
    expect(readSettings(services).isAppLockEnabled).toBe(false);
  });

  it('is abandoned when authentication is cancelled', async () => {
    setAuthenticationResult('cancelled');

    await toggleLock();

    expect(readSettings(services).isAppLockEnabled).toBe(false);
  });
});

describe('with the lock on', () => {
  beforeEach(() => storeSettings(services, { isAppLockEnabled: true, hasSeenCameraSetup: true }));

  it('mounts no journal content before the first unlock', async () => {
    storeLayerFixture(services);
    setAuthenticationResult('cancelled');

    await renderApp(services);

    expect(screen.queryByText('Tired', { includeHiddenElements: true })).toBeNull();
  });

  it('opens from the Unlock button after a cancelled prompt', async () => {
    setAuthenticationResult('cancelled');
    await renderApp(services);
    setAuthenticationResult('authenticated');

    await pressControl('Unlock');

    expect(screen.getByText('No pages yet')).toBeVisible();
  });

  it('hides the journal in the app switcher', async () => {
    await renderApp(services);

    await setAppStatuses('inactive');

    expect(screen.getByText('No pages yet', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('hides the journal from a screen reader after a return from the background', async () => {
    await renderApp(services);
    setAuthenticationResult('cancelled');

    await setAppStatuses('background', 'active');

    expect(screen.queryByText('No pages yet')).toBeNull();
  });

  it.each(['Calm', 'Note'])(
    'disables the hidden control %s for a hardware keyboard',
    async (label) => {
      await renderApp(services);
      await openTab('New');
      setAuthenticationResult('cancelled');

      await setAppStatuses('background', 'active');

      expect(screen.getByLabelText(label, { includeHiddenElements: true })).toBeDisabled();
    },
  );

  it('keeps unsaved text while it is locked', async () => {
    await renderApp(services);
    await openTab('New');
    enterText('Note', 'Half a thought');

    await setAppStatuses('background', 'active');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  it('keeps the camera off until it is unlocked', async () => {
    storeLayerFixture(services, { draftStep: 'canvas', mode: 'live' });
    await renderApp(services);
    await pressControl(/Resume/);
    expect(services.camera.getPreviewProps()).not.toBeNull();
    setAuthenticationResult('cancelled');

    await setAppStatuses('background', 'active');

    expect(services.camera.getPreviewProps()).toBeNull();
  });
});
