import { screen } from '@testing-library/react-native';
import { createStores } from '@/store/create-stores';
import { readStoredLayers } from '../../../test/entry-steps';
import { readJournal, storeLayerFixture } from '../../../test/fixtures';
import {
  adjustSlider,
  enterText,
  openTab,
  pressControl,
  renderApp,
} from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';

const readFeelings = (services) => createStores(services).feelingStore.getState().customFeelings;
const getChip = (name) => screen.getByRole('checkbox', { name });

function storeFeelingFixture({ isRemoved = false } = {}) {
  const services = createTestServices();
  const { addFeeling, updateFeeling } = createStores(services).feelingStore.getState();
  const feelingId = addFeeling({ label: 'Ilusión', elements: ['loop'] });
  updateFeeling(readFeelings(services)[0], { isRemoved });
  return { services, feelingId };
}

async function openCheckIn(services = createTestServices()) {
  await renderApp(services);
  await openTab('New');
  return services;
}

async function addWord(label, elementNames = []) {
  await pressControl('Your own word');
  enterText('Word', label);
  for (const name of elementNames) await pressControl(name, 'checkbox');
  await pressControl('Save');
}

async function openEditor(label) {
  await pressControl('Edit your words');
  await pressControl(label);
}

describe('adding', () => {
  it('generates the guide from the chosen elements', async () => {
    const services = await openCheckIn();

    await addWord('Wistful', ['Waves']);
    adjustSlider('How strong', 1);
    await pressControl('Continue');

    const [layer] = readStoredLayers(services);
    const { guideParams } = readJournal(services).readLayerRecords(layer.id);
    expect(guideParams.elements).toEqual(['wave', 'wave', 'wave']);
  });

  it('stores every element type by default', async () => {
    const services = await openCheckIn();

    await addWord('Wistful');

    expect(readFeelings(services)).toMatchObject([
      { elements: ['line', 'loop', 'wave', 'dots', 'region', 'openPath'] },
    ]);
  });

  it.each([
    [' NOT  sure', 'Not sure'],
    ['ilusion ', 'Ilusión'],
  ])('selects the listed feeling for "%s", and stores nothing', async (text, expectedLabel) => {
    const { services } = storeFeelingFixture();
    await openCheckIn(services);

    await addWord(text);

    expect(getChip(expectedLabel)).toBeChecked();
    expect(readFeelings(services)).toMatchObject([{ label: 'Ilusión', elements: ['loop'] }]);
  });

  it('reuses the id of a removed feeling', async () => {
    const { services, feelingId } = storeFeelingFixture({ isRemoved: true });
    await openCheckIn(services);

    await addWord('ilusion');

    expect(readFeelings(services)).toMatchObject([{ id: feelingId, isRemoved: false }]);
  });

  it('works inside the sheet of Reflection', async () => {
    const services = createTestServices();
    storeLayerFixture(services, { draftStep: 'reflection' });
    await renderApp(services);
    await pressControl(/Resume/);
    await pressControl(/^Now/);

    await addWord('Lighter');

    expect(getChip('Lighter')).toBeChecked();
  });
});

describe('editing', () => {
  it('renames a feeling under the same id', async () => {
    const { services, feelingId } = storeFeelingFixture();
    await openCheckIn(services);
    await openEditor('Ilusión');

    enterText('Word', 'Eager');
    await pressControl('Save');

    expect(readFeelings(services)).toMatchObject([{ id: feelingId, label: 'Eager' }]);
  });

  it('refuses the label of another feeling', async () => {
    await openCheckIn(storeFeelingFixture().services);
    await openEditor('Ilusión');

    enterText('Word', 'calm');

    expect(screen.getByText('“Calm” is already on the list. Try another word.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('removing', () => {
  it('takes a newly selected feeling out of the grid', async () => {
    await openCheckIn();
    await addWord('Wistful');

    await openEditor('Wistful');
    await pressControl('Remove word');
    await pressControl('Remove');

    expect(screen.getAllByRole('checkbox')).toHaveLength(18);
  });

  it('still offers the feeling in Edit for a layer that uses it, even when deselected', async () => {
    const { services, feelingId } = storeFeelingFixture({ isRemoved: true });
    storeLayerFixture(services, { feelingsBefore: [feelingId] });
    await renderApp(services);
    await pressControl('Thursday evening');
    await pressControl('Edit');

    await pressControl('Ilusión', 'checkbox');

    expect(getChip('Ilusión')).not.toBeChecked();
  });
});
