import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { openCanvas } from '../../../test/canvas-steps';
import { failMethod } from '../../../test/fixtures';
import { enterText, openTab, pressControl, renderApp } from '../../../test/render-app';

const PROMPT_TEXT = 'Let a line change its mind halfway.';

describe('Prompts tab', () => {
  async function openPrompts() {
    const services = await renderApp();
    await openTab('Prompts');
    return services;
  }

  async function typeNewPrompt(text) {
    await pressControl('Add a prompt');
    enterText('Prompt', text);
  }

  it('lists only starred prompts under Starred', async () => {
    await openPrompts();

    await pressControl(`Star: ${PROMPT_TEXT}`, 'checkbox');
    await pressControl('Starred', 'radio');

    expect(screen.getByRole('switch')).toHaveAccessibleName(PROMPT_TEXT);
  });

  it('returns an edited built-in prompt to its original text', async () => {
    await openPrompts();
    await pressControl(`Edit: ${PROMPT_TEXT}`);
    enterText('Prompt', 'Wander.');
    await pressControl('Save');

    await pressControl('Edit: Wander.');
    await pressControl('Use the original');

    expect(screen.getByText(PROMPT_TEXT)).toBeOnTheScreen();
  });

  it('deletes a custom prompt', async () => {
    await openPrompts();
    await typeNewPrompt('Hum.');
    await pressControl('Save');

    await pressControl('Edit: Hum.');
    await pressControl('Delete prompt');
    await pressControl('Delete');

    expect(screen.queryByText('Hum.')).toBeNull();
    expect(screen.getByText(PROMPT_TEXT)).toBeOnTheScreen();
  });

  it('retains the typed text when the write fails', async () => {
    const services = await openPrompts();
    await typeNewPrompt('Hum.');
    failMethod(services.keyValueStore, 'set');

    await pressControl('Save');

    expect(screen.getByLabelText('Prompt')).toHaveDisplayValue('Hum.');
  });

  it('asks before closing the editor on unsaved text', async () => {
    await openPrompts();
    await typeNewPrompt('Hum.');

    await pressControl('Close');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

describe('Canvas drawer', () => {
  const getStar = () => screen.getByRole('checkbox', { name: /^Star/ });

  it('moves to another card on "Next prompt"', async () => {
    await openCanvas();
    await pressControl(/^Prompt cards/);
    await pressControl(/^Star/, 'checkbox');
    expect(getStar()).toBeChecked();

    await pressControl('Next prompt');

    expect(getStar()).not.toBeChecked();
  });

  it('does not merge its controls into one accessibility element', async () => {
    await openCanvas();

    await pressControl(/^Prompt cards/);

    expect(screen.UNSAFE_getByType(BottomSheet).props.accessible).toBe(false);
  });

  if (Platform.OS === 'android') {
    it('closes on the system back button, which leaves the Canvas open', async () => {
      await openCanvas();
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await pressControl(/^Prompt cards/);

      const [, handleBackPress] = addListener.mock.lastCall;
      await act(async () => handleBackPress());

      expect(screen.queryByRole('button', { name: 'Next prompt' })).toBeNull();
      expect(screen.getByRole('button', { name: 'Marker' })).toBeOnTheScreen();
    });
  }
});
