import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../render-app';

describe('on a fresh install', () => {
  it('shows the empty state in the Journal', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'No pages yet' })).toBeOnTheScreen();
  });

  it('stores nothing but the format version', async () => {
    const services = await renderApp();

    expect(services.keyValueStore.listKeys()).toEqual(['formatVersion']);
  });

  it('opens the New tab from the empty state', async () => {
    await renderApp();

    await pressControl('Start a new page');

    expect(screen.getByLabelText('New')).toBeSelected();
  });
});
