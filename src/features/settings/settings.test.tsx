import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';
import { completeCheckIn, pressCheckboxes } from '../../../test/entry-steps';
import { failMethod } from '../../../test/fixtures';
import { openTab, pressControl, relaunchApp, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';
import { storeSettings } from '../../../test/stored-settings';

jest.mock('expo-haptics');

const setThemeSpy = jest.spyOn(UnistylesRuntime, 'setTheme');
let services;

beforeEach(() => {
  services = createTestServices();
});

async function openSettings() {
  await renderApp(services);
  await openTab('Settings');
}

async function chooseSetting(rowName, valueName) {
  await pressControl(rowName);
  await pressControl(valueName, 'radio');
}

it('starts a new entry in the default mode', async () => {
  await openSettings();
  await chooseSetting('Default mode, Live', 'Static');

  await completeCheckIn();

  expect(screen.getByRole('radio', { name: 'Static' })).toBeChecked();
});

it('starts a new entry with the default timer', async () => {
  await openSettings();
  await pressControl('Quiet timer by default', 'switch');

  await completeCheckIn();

  expect(screen.getByRole('switch', { name: 'Quiet timer' })).toBeChecked();
});

it('applies the chosen theme after a relaunch', async () => {
  await openSettings();
  await chooseSetting('Theme, System', 'Dark');
  setThemeSpy.mockClear();

  await relaunchApp(services);

  expect(setThemeSpy).toHaveBeenLastCalledWith('dark');
});

it('follows the high contrast setting of the system', async () => {
  AccessibilityInfo.isDarkerSystemColorsEnabled.mockResolvedValueOnce(true);
  AccessibilityInfo.isHighTextContrastEnabled.mockResolvedValueOnce(true);

  await renderApp(services);

  expect(setThemeSpy).toHaveBeenLastCalledWith('lightHighContrast');
});

it('switches the language at once', async () => {
  await openSettings();

  await chooseSetting('Language, System', 'Español');

  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});

it('plays no haptic for a refused feeling once haptics are off', async () => {
  await openSettings();
  await pressControl('Haptics', 'switch');
  await openTab('New');

  await pressCheckboxes(['Calm', 'Tired', 'Sad']);

  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});

it('reports a setting that could not be saved', async () => {
  await openSettings();
  failMethod(services.keyValueStore, 'set');

  await pressControl('Haptics', 'switch');

  expect(screen.getByRole('alert')).toHaveTextContent(/^That couldn’t be saved/);
});

it('shows the date of the last export', async () => {
  storeSettings(services, { lastExportedAt: '2026-11-15T12:00:00.000Z' });

  await openSettings();

  expect(screen.getByText(/^Last exported .*Nov.* 2026$/)).toBeVisible();
});

it('says on the About page that the app is not treatment', async () => {
  await openSettings();

  await pressControl('About');

  expect(screen.getByText(/^Onionskin is a journal, not treatment/)).toBeVisible();
});

describe('the welcome', () => {
  it('leads from the empty Journal to Check-in in three screens', async () => {
    await renderApp(services);

    for (const name of ['How it works', 'Next', 'Next', 'Start a new page'])
      await pressControl(name);

    expect(screen.getByRole('heading', { name: 'How are you, right now?' })).toBeVisible();
  });

  it('returns to Settings when it is skipped', async () => {
    await openSettings();
    await pressControl('How it works');

    await pressControl('Skip');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
