import { fireEvent, screen } from '@testing-library/react-native';
import {
  completeCheckIn,
  fillCheckIn,
  readStoredLayers,
  resumeDraftFixture,
} from '../../../test/entry-steps';
import { storeLayerFixture } from '../../../test/fixtures';
import {
  adjustSlider,
  advanceTime,
  enterText,
  openTab,
  pressControl,
  renderApp,
} from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';

async function openFilledCheckIn(checkIn, services = createTestServices()) {
  await renderApp(services);
  await openTab('New');
  await fillCheckIn(checkIn);
  return services;
}

it('enables Continue only once a feeling and an intensity are set', async () => {
  await openFilledCheckIn({ intensity: 0 });
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  adjustSlider('How strong', 1);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

it('retains the form while another draft is resumed and closed', async () => {
  const services = createTestServices();
  storeLayerFixture(services, { draftStep: 'canvas' });
  await openFilledCheckIn({ note: 'Half a thought' }, services);

  await openTab('Journal');
  await pressControl(/Resume/);
  await pressControl('Close and keep draft');
  await openTab('New');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
});

it('retains the form across a switch of tabs', async () => {
  await openFilledCheckIn({ note: 'Half a thought' });

  await openTab('Journal');
  await openTab('New');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
});

it('creates one draft for a double tap on Continue', async () => {
  const services = await openFilledCheckIn();
  const continueButton = screen.getByRole('button', { name: 'Continue' });

  fireEvent.press(continueButton);
  fireEvent.press(continueButton);
  await advanceTime();

  expect(readStoredLayers(services)).toHaveLength(1);
});

it('names the note when it is too long to continue', async () => {
  await openFilledCheckIn({ note: 'a'.repeat(281) });

  await pressControl('Continue');

  expect(screen.getByText('Your note is too long. Shorten it to go on.')).toBeOnTheScreen();
});

it('dismisses the validation message once the note is valid', async () => {
  await openFilledCheckIn({ note: 'a'.repeat(281) });
  await pressControl('Continue');

  enterText('Note', 'Shorter');
  await pressControl('Continue');

  expect(screen.queryByText(/Your note is too long/)).toBeNull();
});

describe('tags', () => {
  function createServicesWithTag(tag) {
    const services = createTestServices();
    storeLayerFixture(services, { tags: [tag], createdAt: '2027-01-01T10:00:00.000Z' });
    return services;
  }

  it('replaces partly typed text with the suggestion that is pressed', async () => {
    const services = await openFilledCheckIn({}, createServicesWithTag('Work'));
    await pressControl('Add a tag');
    enterText('New tag', 'home, wo');

    await pressControl('Work', 'checkbox');
    await pressControl('Continue');

    expect(readStoredLayers(services)[0].tags).toEqual(['home', 'Work']);
  });

  it('suggests tags from the newest 60 layers only', async () => {
    const services = createServicesWithTag('Work');
    for (let index = 0; index < 60; index += 1) storeLayerFixture(services, { tags: ['home'] });

    await openFilledCheckIn({}, services);

    expect(screen.getByRole('checkbox', { name: 'home' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Work' })).toBeNull();
  });

  it('refuses a sixth tag with a hint', async () => {
    await openFilledCheckIn({ tags: ['a', 'b', 'c', 'd', 'e'] }, createServicesWithTag('Work'));

    await pressControl('Work', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Work' })).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent('Five tags at most. Remove one first.');
  });
});

describe('after Continue on the New tab', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await completeCheckIn({ feelings: ['Tired'] });
  });

  function readStoredFeelings() {
    return readStoredLayers(services).map((layer) => layer.feelingsBefore);
  }

  it('edits the same draft after Back', async () => {
    await pressControl('Back');

    await pressControl('Calm', 'checkbox');
    await pressControl('Continue');

    expect(readStoredFeelings()).toEqual([['tired', 'calm']]);
  });

  it('leaves the draft unchanged when another page is started', async () => {
    await pressControl('Back');

    await pressControl('Start another page');
    await completeCheckIn({ feelings: ['Calm'] });

    expect(readStoredFeelings()).toEqual([['calm'], ['tired']]);
  });

  it('clears the form once the draft is saved', async () => {
    await pressControl('Save without drawing');

    await pressControl('Back');
    await openTab('New');

    expect(screen.getByRole('checkbox', { name: 'Tired' })).not.toBeChecked();
  });
});

describe('on leaving a resumed check-in with typed text', () => {
  beforeEach(async () => {
    await resumeDraftFixture({ draftStep: 'guideSetup' });
    await pressControl('Back');
    enterText('Note', 'Half a thought');
    await pressControl('Back');
  });

  it('retains the text after Cancel', async () => {
    await pressControl('Cancel');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  it('returns to the Journal after Discard', async () => {
    await pressControl('Discard');

    expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
  });
});
