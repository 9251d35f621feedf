import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { readStoredLayers } from '../test/entry-steps';
import { storeLayerFixture } from '../test/fixtures';
import {
  adjustSlider,
  advanceTime,
  enterText,
  openTab,
  pressControl,
  renderApp,
} from '../test/render-app';
import { listAccessibilityViolations } from '../test/screen-reader';
import { createTestServices } from '../test/services/test-services';

/** Checks every control on the current screen, and then activates one. */
async function auditAndPress(name, role = 'button') {
  expect(listAccessibilityViolations()).toEqual([]);
  await pressControl(name, role);
}

async function createEntry(sentence) {
  await openTab('New');
  await auditAndPress('Anxious', 'checkbox');
  adjustSlider('How strong', 4);
  await auditAndPress('Continue');
  await auditAndPress('Static', 'radio');
  await auditAndPress('Start drawing');
  await auditAndPress('More');
  await auditAndPress('Move, resize or turn');
  await auditAndPress('Finish moving');
  await auditAndPress('Done');
  await auditAndPress(/^Now/);
  await auditAndPress('Calm', 'checkbox');
  await auditAndPress('Done');
  enterText('One sentence', sentence);
  await auditAndPress('Save');
  await auditAndPress('Back');
}

async function openDiscardConfirmation() {
  await renderApp();
  await openTab('New');
  await pressControl('Your own word');
  enterText('Word', 'Foggy');
  await advanceTime();
  await pressControl('Close');
}

async function getFocusedText() {
  await advanceTime();
  const [element] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  return element.props.children;
}

it('makes, finds and deletes an entry through roles, labels and accessibility actions', async () => {
  const services = createTestServices();
  const otherLayer = storeLayerFixture(services, { createdAt: '2027-01-04T19:00:00.000Z' });
  await renderApp(services);
  await createEntry('The rain stopped.');

  await auditAndPress('Search');
  enterText('Search your pages', 'rain');
  await advanceTime();
  await auditAndPress(/The rain stopped\., Anxious, Intensity 4 of 5/);

  await auditAndPress('Page options');
  await auditAndPress('Delete page');
  await auditAndPress('Delete page');

  expect(readStoredLayers(services).map(({ id }) => id)).toEqual([otherLayer.id]);
});

it.each(['Prompts', 'Settings'])('exposes every control of the %s tab', async (tabName) => {
  await renderApp();

  await openTab(tabName);

  expect(listAccessibilityViolations()).toEqual([]);
});

describe('a sheet that opens over another', () => {
  it('hides the covered sheet', async () => {
    await openDiscardConfirmation();

    expect(screen.queryByLabelText('Word')).toBeNull();
  });

  it('takes the focus on its title', async () => {
    await openDiscardConfirmation();

    expect(await getFocusedText()).toBe('Discard what you typed?');
  });

  it('returns the focus to the covered sheet when it closes', async () => {
    await openDiscardConfirmation();

    await pressControl('Cancel');

    expect(await getFocusedText()).toBe('Your own word');
  });
});
