import { render, screen } from '@testing-library/react-native';
import { createScriptedCamera } from './scripted-camera';

it('emits each scripted status at its time', () => {
  jest.useFakeTimers();
  const onPose = jest.fn();
  const script = [
    { atMs: 100, corners: null, status: 'unstable' },
    { atMs: 200, corners: null, status: 'lost' },
  ];
  createScriptedCamera({ script }).createPaperTracker({ onPose });

  jest.advanceTimersByTime(199);

  expect(onPose.mock.calls).toEqual([[null, 'unstable']]);
});

it('emits nothing from a disposed tracker', () => {
  jest.useFakeTimers();
  const onPose = jest.fn();
  const camera = createScriptedCamera();

  camera.createPaperTracker({ onPose }).dispose();
  camera.emitPose(null, 'lost');
  jest.runAllTimers();

  expect(onPose).not.toHaveBeenCalled();
});

it('leaves a blocked permission blocked after a request', async () => {
  expect(await createScriptedCamera({ permission: 'blocked' }).requestPermission()).toBe('blocked');
});

it('exposes the preview props only while the preview is mounted', () => {
  const camera = createScriptedCamera();
  render(<camera.Preview isTorchEnabled />);
  expect(camera.getPreviewProps()).toEqual({ isTorchEnabled: true });

  screen.unmount();

  expect(camera.getPreviewProps()).toBeNull();
});
