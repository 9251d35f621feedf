import { fireEvent, screen } from '@testing-library/react-native';
import { readJournal, storeLayerFixture } from './fixtures';
import { adjustSlider, enterText, openTab, pressControl, renderApp } from './render-app';
import { createTestServices } from './services/test-services';

export async function pressCheckboxes(names) {
  for (const name of names) await pressControl(name, 'checkbox');
}

/** Fills in the empty Check-in that is on screen. Options are the labels that the user sees. */
export async function fillCheckIn({
  feelings = ['Tired'],
  intensity = 3,
  intention,
  tags,
  note,
} = {}) {
  await pressCheckboxes(feelings);
  adjustSlider('How strong', intensity);
  if (intention) await pressControl(intention, 'radio');
  if (tags) {
    await pressControl('Add a tag');
    enterText('New tag', tags.join(', '));
    fireEvent(screen.getByLabelText('New tag'), 'submitEditing');
  }
  if (note) enterText('Note', note);
}

/** Goes from any tab to Guide Setup. */
export async function completeCheckIn(checkIn = {}) {
  await openTab('New');
  await fillCheckIn(checkIn);
  await pressControl('Continue');
}

/** Goes from Guide Setup to the Canvas. */
export async function completeGuideSetup({ mode = 'Static', isTimerEnabled = false } = {}) {
  await pressControl(mode, 'radio');
  if (isTimerEnabled) await pressControl('Quiet timer', 'switch');
  await pressControl('Start drawing');
}

/** Fills in the empty Reflection that is on screen, without saving it. */
export async function fillReflection({
  feelings,
  intensity = 0,
  shift,
  sentence,
  materials = [],
  colors,
}) {
  if (feelings) {
    await pressControl(/^Now/);
    await pressCheckboxes(feelings);
    adjustSlider('How strong', intensity);
    await pressControl('Done');
  }
  if (shift) await pressControl(shift, 'radio');
  if (sentence) enterText('One sentence', sentence);
  await pressCheckboxes(materials);
  if (colors) {
    await pressControl('Add a colour');
    await pressCheckboxes(colors);
    await pressControl('Done');
  }
}

/** Returns every stored layer, drafts included, newest first. */
export function readStoredLayers(services) {
  const journal = readJournal(services);
  return journal.listLayerEntries().map(({ id }) => journal.readLayer(id));
}

/** Launches the app with one stored draft, which has `layerFields`, and resumes it. */
export async function resumeDraftFixture(layerFields) {
  const services = createTestServices();
  storeLayerFixture(services, layerFields);
  await renderApp(services);
  await pressControl(/Resume/);
  return services;
}
