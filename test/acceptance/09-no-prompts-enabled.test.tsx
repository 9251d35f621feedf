import { screen } from '@testing-library/react-native';
import { resumeCanvas } from '../canvas-steps';
import { readJournal, storeLayerFixture } from '../fixtures';
import { openTab, pressControl, renderApp } from '../render-app';
import { createTestServices } from '../services/test-services';

const PROMPT_TEXT = 'Let a line change its mind halfway.';

async function openDrawer() {
  await openTab('Journal');
  await resumeCanvas();
  await pressControl(/^Prompt cards/);
}

async function disableAllPrompts() {
  const services = createTestServices();
  const layer = storeLayerFixture(services, { draftStep: 'canvas' });
  await renderApp(services);
  await openTab('Prompts');
  await pressControl('Prompt options');
  await pressControl('Turn all off');
  return { readRecords: () => readJournal(services).readLayerRecords(layer.id) };
}

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
});

it('shows "No prompts enabled" in the drawer until a prompt is enabled again', async () => {
  await disableAllPrompts();
  await openDrawer();
  expect(screen.getByText('No prompts enabled')).toBeOnTheScreen();
  await pressControl('Close');
  await pressControl('Close and keep draft');

  await openTab('Prompts');
  await pressControl(PROMPT_TEXT, 'switch');
  await openDrawer();

  expect(screen.getByText(PROMPT_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('No prompts enabled')).toBeNull();
});

it('enables a prompt from the drawer, with the drawing unchanged', async () => {
  const { readRecords } = await disableAllPrompts();
  await openDrawer();
  const expectedRecords = readRecords();

  await pressControl('Turn one on');

  expect(screen.getByRole('checkbox', { name: /^Star/ })).toBeOnTheScreen();
  expect(readRecords()).toEqual(expectedRecords);
});
