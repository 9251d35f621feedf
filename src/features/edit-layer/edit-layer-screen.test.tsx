import { screen } from '@testing-library/react-native';
import { pressCheckboxes } from '../../../test/entry-steps';
import { failMethod, readJournal, storeLayerFixture } from '../../../test/fixtures';
import { enterText, pressControl, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';
import { listRenderedSnapshotPaths, takeSnapshot } from '../../../test/snapshot-steps';

let services;
let layer;

const readRecords = () => readJournal(services).readLayerRecords(layer.id);

beforeEach(async () => {
  services = createTestServices();
  layer = storeLayerFixture(services, {
    note: 'A long day.',
    reflection: 'Wider loops.',
    feelingsAfter: ['tender'],
    intensityAfter: 2,
  });
  await renderApp(services);
  await pressControl('Thursday evening');
  await pressControl('Edit');
});

it('labels the second feeling After', () => {
  expect(screen.getByRole('button', { name: /^After/ })).toHaveAccessibleName(
    'After, Tender, Intensity 2 of 5, Change',
  );
});

it('shows a new title on the page', async () => {
  enterText('Page title', '  After the call ');

  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'After the call' })).toBeOnTheScreen();
});

it('saves changed fields, with a tag that was not confirmed', async () => {
  await pressCheckboxes(['Calm', 'Pencil']);
  await pressControl('Easing', 'radio');
  await pressControl('Add a tag');
  enterText('New tag', 'work');

  await pressControl('Save');

  expect(readRecords().layer).toMatchObject({
    feelingsBefore: ['tired', 'calm'],
    materials: ['pencil'],
    shift: 'easing',
    tags: ['work'],
    note: 'A long day.',
  });
});

it('removes optional fields that were cleared', async () => {
  enterText('Note', '');
  enterText('One sentence', ' ');
  await pressControl(/Change$/);
  await pressControl('Clear');
  await pressControl('Done');

  await pressControl('Save');

  const { note, reflection, intensityAfter } = readRecords().layer;
  expect([note, reflection, intensityAfter]).toEqual([undefined, undefined, undefined]);
});

it('leaves the guide unchanged when the check-in changes', async () => {
  const { geometry, guideParams } = readRecords();
  await pressCheckboxes(['Angry']);
  await pressControl('Draw freely', 'radio');

  await pressControl('Save');

  expect(readRecords()).toMatchObject({
    geometry,
    guideParams,
    layer: { intention: 'drawFreely' },
  });
});

it('saves text that was typed before a snapshot was added', async () => {
  enterText('Note', 'A short day.');
  await takeSnapshot(services);

  await pressControl('Save');

  expect(screen.getByText('A short day.')).toBeOnTheScreen();
  expect(listRenderedSnapshotPaths()).toContain(readRecords().layer.snapshotPath);
});

it('cannot be saved without a feeling', async () => {
  await pressCheckboxes(['Tired']);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('refuses a title of 81 characters', async () => {
  enterText('Page title', 'a'.repeat(81));

  await pressControl('Save');

  expect(screen.getByText('Your title is too long. Shorten it to save.')).toBeOnTheScreen();
});

it('discards changes only after a confirmation', async () => {
  enterText('Note', 'A short day.');

  await pressControl('Back');
  await pressControl('Discard');

  expect(screen.getByText('A long day.')).toBeOnTheScreen();
});

it('says that Discard does not revert a new snapshot', async () => {
  enterText('Note', 'A short day.');
  await takeSnapshot(services);

  await pressControl('Back');

  expect(screen.getByText(/snapshot is already saved/)).toBeOnTheScreen();
});

it('retains the typed text after a failed write', async () => {
  enterText('Note', 'A short day.');
  failMethod(services.keyValueStore, 'set');

  await pressControl('Save');

  expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('A short day.');
});
