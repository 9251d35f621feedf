import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { Profiler, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { App } from '@/app';
import { TILTED_SHEET_CORNERS } from '../../../dev/camera/scripted-tracker';
import {
  emitPose,
  getAnimatedPathData,
  openCanvas,
  performGesture,
  resumeCanvas,
  setAppStatus,
  skipCameraSetup,
} from '../../../test/canvas-steps';
import { failMethod, readJournal, storeLayerFixture } from '../../../test/fixtures';
import { advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

const getEventTypes = ({ events }) => events.map(({ type }) => type);

describe('controls', () => {
  it('hides the guide', async () => {
    await openCanvas();
    expect(screen.getByRole('img', { name: 'Guide' })).toBeVisible();

    await pressControl('Hide', 'switch');

    expect(screen.getByLabelText('Guide', { includeHiddenElements: true })).toHaveStyle({
      opacity: 0,
    });
  });

  it('plays a haptic effect when the guide is locked', async () => {
    await openCanvas();
    Haptics.impactAsync.mockClear();

    await pressControl('Lock', 'switch');

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  it('confirms a marker briefly', async () => {
    await openCanvas();

    await pressControl('Marker');
    expect(screen.getByText('Marker added')).toBeOnTheScreen();

    await advanceTime(2000);
    expect(screen.queryByText('Marker added')).not.toBeOnTheScreen();
  });

  it('moves, scales and rotates the guide with buttons', async () => {
    const { readRecords } = await openCanvas();
    await pressControl('More');
    await pressControl('Move, resize or turn');

    for (const name of ['Move right', 'Move up', 'Make larger', 'Turn left'])
      await pressControl(name);

    expect(readRecords().guideParams.transform).toEqual({
      tx: 0.025,
      ty: -0.025,
      scale: 1.1,
      rotation: -0.1745,
      mirrored: false,
    });
  });

  it('shows a hidden guide when the position buttons open', async () => {
    await openCanvas();
    await pressControl('Hide', 'switch');

    await pressControl('More');
    await pressControl('Move, resize or turn');

    expect(screen.getByRole('img', { name: 'Guide' })).toBeVisible();
  });

  it('guards against a double tap when a panel replaces another', async () => {
    await openCanvas();
    await pressControl('More');
    await pressControl('Move, resize or turn');
    await advanceTime(1000);
    expect(screen.queryByTestId('double-tap-guard')).not.toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: /^Finish/ }));

    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });

  it('resets the position of a guide that was dragged out of view', async () => {
    const { readRecords } = await openCanvas();
    await performGesture([{ from: { x: 0, y: 0 }, to: { x: 300, y: 400 } }]);
    expect(readRecords().guideParams.transform.tx).toBeGreaterThan(1);

    await pressControl('More');
    await pressControl('Reset position');

    expect(readRecords().guideParams.transform).toMatchObject({ tx: 0, ty: 0 });
  });
});

let hasWakeLock = false;

function useKeepAwakeMock() {
  useEffect(() => {
    hasWakeLock = true;
    return () => {
      hasWakeLock = false;
    };
  }, []);
}

it('keeps the screen awake only while the Canvas is in front', async () => {
  useKeepAwake.mockImplementation(useKeepAwakeMock);

  await openCanvas();
  expect(hasWakeLock).toBe(true);

  await pressControl('Done');
  expect(hasWakeLock).toBe(false);
});

describe('draft', () => {
  it('saves the timer within five seconds', async () => {
    const { readRecords } = await openCanvas({ isTimerEnabled: true });

    await advanceTime(4000);

    expect(readRecords().layer.durationSec).toBe(4);
  });

  it('logs a pause and a resume around time in the background', async () => {
    const { services, readRecords } = await openCanvas();

    await setAppStatus(services, 'background');
    await setAppStatus(services, 'active');

    expect(getEventTypes(readRecords())).toEqual(['create', 'pause', 'resume']);
  });

  it('remains in the Journal after Close', async () => {
    await openCanvas();

    await pressControl('Close and keep draft');

    expect(screen.getByRole('button', { name: /Resume/ })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('remains in the Journal after the system back button', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await openCanvas();

      const [, handleBackPress] = addListener.mock.lastCall;
      await act(async () => handleBackPress());
      await advanceTime();

      expect(screen.getByRole('button', { name: /Resume/ })).toBeOnTheScreen();
    });
  }

  it('moves to the reflection step on Done', async () => {
    const { readRecords } = await openCanvas();

    await pressControl('Done');

    expect(readRecords().layer.draftStep).toBe('reflection');
  });

  it('returns to the canvas step on Back from Reflection', async () => {
    const { readRecords } = await openCanvas();
    await pressControl('Done');

    await pressControl('Back');

    expect(readRecords().layer.draftStep).toBe('canvas');
  });

  it('is unchanged by a Canvas that mounts beneath Reflection', async () => {
    const services = createTestServices();
    const layer = storeLayerFixture(services, {
      draftStep: 'reflection',
      mode: 'live',
      isTimerEnabled: true,
    });
    const storedRecords = readJournal(services).readLayerRecords(layer.id);
    await renderApp(services);

    await pressControl(/Resume/);
    await advanceTime(10_000);

    expect(readJournal(services).readLayerRecords(layer.id)).toEqual(storedRecords);
    expect(await services.camera.getPermission()).toBe('undetermined');
  });

  it('is deleted after the user confirms Discard', async () => {
    await openCanvas();

    await pressControl('More');
    await pressControl('Discard draft');
    await pressControl('Discard');

    expect(screen.getByText('No pages yet')).toBeOnTheScreen();
  });

  it('stores a change on Retry after a failed write', async () => {
    const { services, readRecords } = await openCanvas();
    const failingWrite = failMethod(services.keyValueStore, 'set');
    await pressControl('Marker');
    failingWrite.mockRestore();

    await pressControl('Retry');

    expect(getEventTypes(readRecords())).toEqual(['create', 'marker']);
  });
});

describe('rendering', () => {
  async function openProfiledCanvas() {
    const services = createTestServices();
    const onRender = jest.fn();
    storeLayerFixture(services, { draftStep: 'canvas', mode: 'live' });
    skipCameraSetup(services);
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>,
    );
    await advanceTime();
    await resumeCanvas();
    await advanceTime();
    onRender.mockClear();
    return { services, onRender, initialPathData: getAnimatedPathData() };
  }

  it('commits at most once, for the final save, in a gesture of 60 frames', async () => {
    const { onRender, initialPathData } = await openProfiledCanvas();
    const fingers = [
      { from: { x: 120, y: 200 }, to: { x: 90, y: 120 } },
      { from: { x: 180, y: 200 }, to: { x: 240, y: 260 } },
    ];

    await performGesture(fingers, 60);

    expect(getAnimatedPathData()).not.toEqual(initialPathData);
    expect(onRender.mock.calls.length).toBeLessThanOrEqual(1);
  });

  it('follows 20 poses without a React commit', async () => {
    const { services, onRender, initialPathData } = await openProfiledCanvas();

    for (let index = 1; index <= 20; index += 1) {
      const corners = TILTED_SHEET_CORNERS.map(({ x, y }) => ({ x: x + index / 500, y }));
      await emitPose(services, corners, 'tracking');
    }

    expect(getAnimatedPathData()).not.toEqual(initialPathData);
    expect(onRender).not.toHaveBeenCalled();
  });
});
