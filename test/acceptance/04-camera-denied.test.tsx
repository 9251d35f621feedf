import { act, screen } from '@testing-library/react-native';
import { createScriptedCamera } from '../../dev/camera/scripted-camera';
import { completeCheckIn, readStoredLayers } from '../entry-steps';
import { readJournal } from '../fixtures';
import { advanceTime, pressControl, renderApp } from '../render-app';
import { createTestServices } from '../services/test-services';

async function openGuideSetup(permissionAfterRequest) {
  const camera = createScriptedCamera({ permissionAfterRequest });
  const services = await renderApp(createTestServices({ camera }));
  await completeCheckIn();
  return services;
}

it('explains a denial and offers Static when Live is chosen', async () => {
  await openGuideSetup('denied');

  await pressControl('Live', 'radio');
  expect(screen.getByRole('heading', { name: 'Live needs the camera' })).toBeOnTheScreen();
  await pressControl('Use Static');

  expect(screen.getByRole('radio', { name: 'Static' })).toBeChecked();
});

it('completes an entry on the Static canvas after a denial', async () => {
  const services = await openGuideSetup('denied');
  await pressControl('Start drawing');

  await pressControl('Use Static');
  expect(services.camera.getPreviewProps()).toBeNull();
  await pressControl('Mirror', 'switch');
  await pressControl('Done');
  await pressControl('Save');

  const [layer] = readStoredLayers(services);
  expect(layer).toMatchObject({ status: 'complete', mode: 'static' });
  expect(readJournal(services).readGuideParams(layer.id).transform.mirrored).toBe(true);
});

it('opens the system settings after a permanent denial', async () => {
  const { appState } = await openGuideSetup('blocked');
  await pressControl('Start drawing');

  await pressControl('Open Settings');

  expect(appState.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('starts Live on return from allowing the camera in the system settings', async () => {
  const { appState, camera } = await openGuideSetup('blocked');
  await pressControl('Start drawing');

  act(() => appState.setStatus('background'));
  camera.setPermission('granted');
  act(() => appState.setStatus('active'));
  await advanceTime();
  await pressControl('Got it');

  expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
});
