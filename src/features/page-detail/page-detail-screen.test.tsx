import { screen } from '@testing-library/react-native';
import { getLayerKey, getPageKey } from '@/db/keys';
import {
  failMethod,
  listRecordKeys,
  makeRecordUnrecoverable,
  readJournal,
  storeLayerFixture,
} from '../../../test/fixtures';
import { adjustSlider, pressControl, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openPage(title = 'Thursday evening') {
  await renderApp(services);
  await pressControl(title);
}

async function deleteOpenPage() {
  await pressControl('Page options');
  await pressControl('Delete page');
  await pressControl('Delete page');
}

it('shows every field of a layer', async () => {
  storeLayerFixture(services, {
    intention: 'slowDown',
    tags: ['work'],
    note: 'A long day.',
    feelingsAfter: ['calm', 'tender'],
    intensityAfter: 2,
    shift: 'easing',
    reflection: 'The loops got wider.',
    materials: ['watercolour', 'Tea'],
    colors: ['#2c3f66', '#e9c46a'],
    durationSec: 720,
  });

  await openPage();

  expect(screen.getByLabelText('Before: Tired, Intensity 3 of 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('After: Calm, Tender, Intensity 2 of 5')).toBeOnTheScreen();
  expect(screen.getByText('A long day.')).toBeOnTheScreen();
  expect(screen.getByText('The loops got wider.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Colours: Navy, #E9C46A')).toBeOnTheScreen();
  expect(
    screen.getByText('12 min · Watercolour · Tea · Slow down · Easing · Static'),
  ).toBeOnTheScreen();
  expect(screen.getByText('#work')).toBeOnTheScreen();
});

it('offers Resume for a draft on a page that has a complete layer', async () => {
  const { pageId } = storeLayerFixture(services);
  storeLayerFixture(services, { pageId, draftStep: 'guideSetup' });

  await openPage();

  expect(screen.getByRole('img', { name: 'Page preview, 1 layer shown' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('reports an unreadable layer beside the readable ones', async () => {
  const { pageId } = storeLayerFixture(services);
  makeRecordUnrecoverable(services, getLayerKey(storeLayerFixture(services, { pageId })));

  await openPage();

  expect(screen.getByText('1 layer can’t be read. It has been left as it is.')).toBeOnTheScreen();
});

it('has no Replay for a layer that was saved without drawing', async () => {
  storeLayerFixture(services);

  await openPage();

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Replay' })).toBeNull();
});

it('zooms the full-screen picture with a button', async () => {
  storeLayerFixture(services);
  await openPage();

  await pressControl('View full screen');
  await pressControl('Zoom in');

  expect(screen.getByText('Zoom 200%')).toBeOnTheScreen();
});

describe('a layer’s opacity', () => {
  it('is saved', async () => {
    const layer = storeLayerFixture(services);
    await openPage();

    adjustSlider('Layer 1 opacity', -3);

    expect(readJournal(services).readLayer(layer.id).stackOpacity).toBe(0.7);
  });

  it('returns to the stored value after a failed write', async () => {
    storeLayerFixture(services);
    await openPage();
    failMethod(services.keyValueStore, 'set');

    adjustSlider('Layer 1 opacity', -1);

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '100%' });
  });
});

describe('Compare', () => {
  const getCardLabels = () => screen.getAllByRole('group').map(({ props }) => props['aria-label']);

  async function compareLayers(feelingIds) {
    let pageId;
    for (const feelingId of feelingIds) {
      pageId = storeLayerFixture(services, { pageId, feelingsBefore: [feelingId] }).pageId;
    }
    await openPage();
    await pressControl('Compare');
  }

  it('shows the before and after of an only layer', async () => {
    storeLayerFixture(services, { feelingsAfter: ['calm'], intensityAfter: 1 });
    await openPage();

    await pressControl('Compare');

    expect(getCardLabels()).toEqual([
      'Before, Tired, Intensity 3 of 5',
      'After, Calm, Intensity 1 of 5',
    ]);
  });

  it('sets the chosen layer beside the newest', async () => {
    await compareLayers(['sad', 'numb', 'calm']);

    await pressControl('On the left, Layer 1');
    await pressControl(/^Layer 2,/);

    expect(getCardLabels()).toEqual([
      'Layer 2, Numb, Intensity 3 of 5',
      'Layer 3, Calm, Intensity 3 of 5',
      'Layer 2, Left unnamed',
      'Layer 3, Left unnamed',
      'Layer 2, None chosen',
      'Layer 3, None chosen',
    ]);
  });

  it('swaps the sides when one chooses the layer of the other', async () => {
    await compareLayers(['sad', 'calm']);

    await pressControl('On the left, Layer 1');
    await pressControl(/^Layer 2,/);

    expect(screen.getByRole('button', { name: 'On the right, Layer 1' })).toBeOnTheScreen();
  });

  it('shows a layer that is hidden in the stack', async () => {
    storeLayerFixture(services, { isVisible: false });
    await openPage();

    await pressControl('Compare');

    expect(screen.getByTestId('guide')).toBeOnTheScreen();
  });
});

describe('deleting a layer', () => {
  it('keeps the other layer of the page', async () => {
    const { pageId } = storeLayerFixture(services);
    storeLayerFixture(services, { pageId, feelingsBefore: ['calm'] });
    await openPage();

    await pressControl('Delete layer 1');
    await pressControl('Delete layer');

    expect(readJournal(services).readPageLayers(pageId)).toMatchObject([
      { feelingsBefore: ['calm'] },
    ]);
  });

  it('deletes the page when it has no other layer', async () => {
    storeLayerFixture(services);
    await openPage();

    await pressControl('Delete layer 1');
    await pressControl('Delete layer and page');

    expect(screen.getByRole('heading', { name: 'No pages yet' })).toBeOnTheScreen();
  });
});

describe('deleting a page', () => {
  it('deletes the records of every layer', async () => {
    const { pageId } = storeLayerFixture(services);
    storeLayerFixture(services, { pageId });
    await openPage();

    await deleteOpenPage();

    expect(listRecordKeys(services)).toEqual([]);
  });

  it('deletes nothing when it is cancelled', async () => {
    storeLayerFixture(services);
    await openPage();

    await pressControl('Page options');
    await pressControl('Delete page');
    await pressControl('Cancel');

    expect(readJournal(services).listLayerEntries()).toHaveLength(1);
  });

  it('works on a page that cannot be read', async () => {
    makeRecordUnrecoverable(services, getPageKey(storeLayerFixture(services).pageId));
    await openPage('This page can’t be read');

    await deleteOpenPage();

    expect(screen.getByRole('heading', { name: 'No pages yet' })).toBeOnTheScreen();
  });

  it('reports a failed write and stays on the page', async () => {
    storeLayerFixture(services);
    await openPage();
    failMethod(services.keyValueStore, 'delete');

    await deleteOpenPage();

    expect(screen.getByText(/^That couldn’t be deleted/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Thursday evening' })).toBeOnTheScreen();
  });
});
