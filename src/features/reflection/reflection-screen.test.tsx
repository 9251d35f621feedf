import { fireEvent, screen } from '@testing-library/react-native';
import { fillReflection, readStoredLayers, resumeDraftFixture } from '../../../test/entry-steps';
import { failMethod } from '../../../test/fixtures';
import { enterText, pressControl, relaunchApp } from '../../../test/render-app';

let services;

beforeEach(async () => {
  services = await resumeDraftFixture({ draftStep: 'reflection' });
});

function readLayer() {
  return readStoredLayers(services)[0];
}

it('saves with every field empty', async () => {
  await pressControl('Save');

  expect(readLayer()).toMatchObject({ status: 'complete', feelingsAfter: [], shift: 'none' });
});

it('retains an over-long sentence across a restart', async () => {
  enterText('One sentence', 'a'.repeat(201));

  await relaunchApp(services);
  await pressControl(/Resume/);

  expect(screen.getByLabelText('One sentence')).toHaveDisplayValue('a'.repeat(201));
});

it('selects a typed material once it is confirmed', async () => {
  await pressControl('Other');

  enterText('Other material', 'Ink');
  fireEvent(screen.getByLabelText('Other material'), 'submitEditing');

  expect(screen.getByRole('checkbox', { name: 'Ink' })).toBeChecked();
});

it('saves a material that is typed but not confirmed', async () => {
  await pressControl('Other');
  enterText('Other material', ' Ink ');

  await pressControl('Save');

  expect(readLayer().materials).toEqual(['Ink']);
});

it('retains the reflection when Save fails, and saves it on the next press', async () => {
  await fillReflection({ sentence: 'Slower now.' });
  const setSpy = failMethod(services.keyValueStore, 'set');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/aren’t saved yet/);
  setSpy.mockRestore();

  await pressControl('Save');

  expect(readLayer()).toMatchObject({ status: 'complete', reflection: 'Slower now.' });
});

describe('the free choice of colour', () => {
  async function submitHexCode(text) {
    await pressControl('Add a colour');
    await pressControl('Mix your own');
    enterText('Hex code', text);
    await pressControl('Add this colour');
  }

  it('stores a typed code in canonical form', async () => {
    await submitHexCode(' 3D5A75');

    expect(readLayer().colors).toEqual(['#3d5a75']);
  });

  it('explains an invalid code', async () => {
    await submitHexCode('3D5A7');

    expect(screen.getByRole('alert')).toHaveTextContent(/A hex code has six characters/);
  });
});
