import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createStores } from '@/store/create-stores';
import { readJournal, storeLayerFixture } from './fixtures';
import { adjustSlider, advanceTime, pressControl, renderApp } from './render-app';
import { createTestServices } from './services/test-services';

/** The camera frame fills a stage of this size exactly. */
const STAGE_SIZE = { width: 300, height: 400 };
const FRAME_DURATION_MS = 16;
/** The values that Gesture Handler's native modules send. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };

/** Call this before `renderApp`, so that no sheet covers the first Live canvas. */
export function skipCameraSetup(services) {
  createStores(services).settingsStore.getState().updateSettings({ hasSeenCameraSetup: true });
}

export async function layOutStage(size = STAGE_SIZE) {
  fireEvent(screen.getByTestId('canvas-stage'), 'layout', { nativeEvent: { layout: size } });
  await advanceTime();
}

/** Opens the Journal's only draft at its Canvas, and lays the stage out. */
export async function resumeCanvas() {
  await pressControl(/Resume/);
  // The card of a page with a complete layer opens Page Detail first.
  if (screen.queryByRole('button', { name: 'Resume' })) await pressControl('Resume');
  await layOutStage();
}

/** Starts the app on the Canvas of a new draft, which is Static unless `layerFields` has a mode. */
export async function openCanvas(layerFields = {}, services = createTestServices()) {
  const layer = storeLayerFixture(services, { draftStep: 'canvas', ...layerFields });
  skipCameraSetup(services);
  await renderApp(services);
  await resumeCanvas();
  return { services, readRecords: () => readJournal(services).readLayerRecords(layer.id) };
}

/** Moves fingers in straight lines over the stage. Each finger is `{ from, to }`, in points. */
export async function performGesture(fingers, frameCount = 10) {
  const { handlerTag } = getByGestureTestId('stage-gesture');

  function emitTouches(eventType, fraction) {
    const touches = fingers.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));
    const event = { handlerTag, eventType, allTouches: touches, changedTouches: touches };
    act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
  }

  emitTouches(TOUCH_EVENT_TYPES.down, 0);
  for (let frameIndex = 1; frameIndex <= frameCount; frameIndex += 1) {
    emitTouches(TOUCH_EVENT_TYPES.move, frameIndex / frameCount);
    await advanceTime(FRAME_DURATION_MS);
  }
  emitTouches(TOUCH_EVENT_TYPES.up, 1);
  const endEvent = { handlerTag, oldState: State.ACTIVE, state: State.END };
  act(() => DeviceEventEmitter.emit('onGestureHandlerStateChange', endEvent));
  await advanceTime(2 * FRAME_DURATION_MS);
}

/** Drags the handle with the accessibility label `name` by `offset`, in points. */
export async function dragHandle(name, offset) {
  const start = { absoluteX: 0, absoluteY: 0 };
  const end = { absoluteX: offset.x, absoluteY: offset.y };
  act(() =>
    fireGestureHandler(getByGestureTestId(name), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
  await advanceTime(2 * FRAME_DURATION_MS);
}

/**
 * Completes the alignment that opens first on an added layer. It turns the previous layer 10°
 * clockwise, so the new layer's `alignTransform` has a rotation of -10°.
 */
export async function alignLayer() {
  await pressControl('Auto align');
  adjustSlider('Previous layer rotation', 2);
  await pressControl('Finish aligning');
}

export async function emitPose(services, corners, status) {
  act(() => services.camera.emitPose(corners, status));
  await advanceTime(3 * FRAME_DURATION_MS);
}

export async function setAppStatus(services, status) {
  act(() => services.appState.setStatus(status));
  await advanceTime(0);
}

/** Returns the page's corners in the viewport as "x,y", clockwise from its top left. */
export function getMarkedCorners() {
  const [pathData] = getAnimatedPathData('corner-marks');
  // Each mark is "M end L corner L end".
  return pathData
    .split('M')
    .slice(1)
    .map((mark) => mark.split('L')[1]);
}

/** Returns the path data that Reanimated has set on each path with `testID`. */
export function getAnimatedPathData(testID = 'guide-path') {
  return screen.UNSAFE_root.findAll(
    ({ props }) => props.testID === testID && props.jestAnimatedProps,
    { deep: false },
  ).map(({ props }) => props.jestAnimatedProps.value.d);
}
