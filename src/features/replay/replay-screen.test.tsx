import { screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { getGeometryKey } from '@/db/keys';
import { setAppStatus } from '../../../test/canvas-steps';
import { createEvent, createEventLog, createTransformEvent } from '../../../test/event-fixtures';
import { makeRecordUnrecoverable, readJournal, storeLayerFixture } from '../../../test/fixtures';
import { adjustSlider, advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';

let services;

beforeEach(() => {
  services = createTestServices();
});

function storeDrawing(events = [], layerFields = {}) {
  return storeLayerFixture(services, { events: createEventLog(events), ...layerFields });
}

async function openReplay() {
  await renderApp(services);
  await pressControl('Thursday evening');
  await pressControl('Replay');
}

const getScrubber = () => screen.getByRole('adjustable', { name: 'Replay position' });
const getGuidePaths = () => within(screen.getByTestId('replay-guide')).UNSAFE_getAllByType(Path);

it('replays the layer that the user picks', async () => {
  const { pageId } = storeDrawing();
  storeDrawing([], { pageId, events: createEventLog([], 20_000) });
  await openReplay();

  await pressControl(/^Layer 2,/);

  expect(getScrubber()).toHaveAccessibilityValue({ text: '0:00 of 0:20' });
});

it('moves the guide without rendering its paths again', async () => {
  storeDrawing([1, 2, 3].map((tx) => createTransformEvent(1000 + tx * 100, 'move', { tx })));
  await openReplay();
  const initialProps = getGuidePaths()[0].props;

  await advanceTime(2000);

  expect(screen.getByText('You moved the guide')).toBeOnTheScreen();
  expect(getGuidePaths()[0].props).toBe(initialProps);
});

it('draws only the elements that were revealed', async () => {
  const layer = storeDrawing([createEvent(2000, 'show', { visibleElementCount: 1 })]);
  const [firstElement] = readJournal(services).readGeometry(layer.id).elements;
  await openReplay();

  await advanceTime(2000);

  expect(getGuidePaths()).toHaveLength(firstElement.shapes.length);
});

it('seeks with a screen reader', async () => {
  storeDrawing();
  await openReplay();

  adjustSlider('Replay position', 3);

  expect(getScrubber()).toHaveAccessibilityValue({ text: '0:15 of 1:40' });
});

it('pauses in the background, and stays paused on return', async () => {
  storeDrawing();
  await openReplay();

  await setAppStatus(services, 'background');
  await advanceTime(3000);
  await setAppStatus(services, 'active');
  await advanceTime(3000);

  expect(getScrubber()).toHaveAccessibilityValue({ text: '0:00 of 1:40' });
});

it('reports a guide that cannot be read', async () => {
  makeRecordUnrecoverable(services, getGeometryKey(storeDrawing().id));

  await openReplay();

  expect(screen.getByText('This replay can’t be read')).toBeOnTheScreen();
});
