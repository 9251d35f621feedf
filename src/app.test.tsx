import { screen } from '@testing-library/react-native';
import { failMethod } from '../test/fixtures';
import { openTab, pressControl, renderApp } from '../test/render-app';
import { createTestServices } from '../test/services/test-services';
import { storeSettings } from '../test/stored-settings';

it('opens a tab from the tab bar', async () => {
  await renderApp();

  await openTab('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

describe('after an error during rendering', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  it('asks for an update when the journal has a newer format', async () => {
    const services = createTestServices();
    services.keyValueStore.set('formatVersion', '2');

    await renderApp(services);

    expect(screen.getByRole('heading', { name: 'Update Onionskin' })).toBeOnTheScreen();
  });

  it('returns to the journal from the recovery screen', async () => {
    const services = createTestServices();
    const listKeysSpy = failMethod(services.keyValueStore, 'listKeys');
    await renderApp(services);
    listKeysSpy.mockRestore();

    await pressControl('Back to the journal');

    expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
  });
});

it('gives system dialogs the chosen theme', async () => {
  const services = createTestServices();
  storeSettings(services, { theme: 'dark' });

  await renderApp(services);

  expect(services.appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});
