import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { getLayerKey, getPageKey } from '@/db/keys';
import { storeSampleJournal } from '../../../dev/sample-journal/create-sample-journal';
import { listRecordKeys, readJournal, storeLayerFixture } from '../../../test/fixtures';
import { advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';

let services;

beforeEach(() => {
  services = createTestServices();
});

describe('a page card', () => {
  it('shows the check-in and date of the newest layer', async () => {
    const { pageId } = storeLayerFixture(services, { createdAt: '2026-12-28T08:00:00.000Z' });
    storeLayerFixture(services, {
      pageId,
      createdAt: '2027-01-05T20:00:00.000Z',
      feelingsBefore: ['joyful', 'grateful'],
      intensityBefore: 4,
    });

    await renderApp(services);

    const name = 'Monday morning, Tue, Jan 5, Joyful, Grateful, Intensity 4 of 5, 2 layers';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('takes its title from the time zone in which the page was made', async () => {
    storeLayerFixture(services, { createdAt: '2027-01-04T20:00:00.000Z', utcOffsetMinutes: 780 });

    await renderApp(services);

    expect(screen.getByText('Tuesday morning')).toBeOnTheScreen();
  });
});

describe('a page made today', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date('2027-01-07T23:59:00.000Z'));
    storeLayerFixture(services);
    await renderApp(services);
  });

  it('shows "Today" and its time', () => {
    expect(screen.getByText(/^Today · (23:59|11:59 PM)$/)).toBeOnTheScreen();
  });

  it('shows its date after midnight', async () => {
    await advanceTime(60_000);

    expect(screen.getByText('Thu, Jan 7')).toBeOnTheScreen();
  });

  it('shows its date when the app returns the next day', () => {
    act(() => services.appState.setStatus('background'));
    jest.setSystemTime(new Date('2027-01-08T09:00:00.000Z'));

    act(() => services.appState.setStatus('active'));

    expect(screen.getByText('Thu, Jan 7')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  beforeEach(async () => {
    storeLayerFixture(services, { draftStep: 'guideSetup' });
    await renderApp(services);
  });

  it('resumes at the step where it was left', async () => {
    await pressControl('Resume');

    expect(screen.getByRole('button', { name: 'Start drawing' })).toBeOnTheScreen();
  });

  it('is deleted once its discarding is confirmed', async () => {
    await pressControl('Discard draft');
    await pressControl('Discard');

    expect(listRecordKeys(services)).toEqual([]);
  });

  it('stays when its discarding is cancelled', async () => {
    await pressControl('Discard draft');
    await pressControl('Cancel');

    expect(readJournal(services).listLayerEntries()).toHaveLength(1);
  });
});

it.each([
  ['page', (layer) => getPageKey(layer.pageId)],
  ['layer', getLayerKey],
])('reports an invalid %s record beside the readable pages', async (_recordName, getKey) => {
  storeLayerFixture(services, { feelingsBefore: ['calm'] });
  // A draft has no recovery file from which its records could be repaired.
  const draftLayer = storeLayerFixture(services, { draftStep: 'canvas' });
  services.keyValueStore.set(getKey(draftLayer), '{"id":');

  await renderApp(services);

  expect(screen.getByText('This page can’t be read')).toBeOnTheScreen();
  expect(screen.getByText('Calm')).toBeOnTheScreen();
});

describe('a journal of 300 pages', () => {
  beforeAll(() => {
    // Views have no size under Jest, and FlashList mounts every row whose height is zero.
    View.prototype.measureLayout.mockImplementation((_parent, onSuccess) =>
      onSuccess(0, 0, 390, 160),
    );
  });

  afterAll(() => View.prototype.measureLayout.mockReset());

  async function listKeysReadAtLaunch(keyPrefix) {
    storeSampleJournal(services, 300);
    const getSpy = jest.spyOn(services.keyValueStore, 'get');
    await renderApp(services);
    return getSpy.mock.calls.map(([key]) => key).filter((key) => key.startsWith(keyPrefix));
  }

  it('reads only the pages near the top of the list', async () => {
    expect((await listKeysReadAtLaunch('page/')).length).toBeLessThan(20);
  });

  it('reads no event log', async () => {
    expect(await listKeysReadAtLaunch('events/')).toEqual([]);
  });
});
