import { fireEvent, screen } from '@testing-library/react-native';
import { createScriptedCamera } from '../../../../dev/camera/scripted-camera';
import { TILTED_SHEET_CORNERS } from '../../../../dev/camera/scripted-tracker';
import {
  dragHandle,
  emitPose,
  getMarkedCorners,
  openCanvas,
  performGesture,
  resumeCanvas,
} from '../../../../test/canvas-steps';
import { resumeDraftFixture } from '../../../../test/entry-steps';
import { advanceTime, pressControl, relaunchApp } from '../../../../test/render-app';
import { createTestServices } from '../../../../test/services/test-services';

const openLiveCanvas = (services) => openCanvas({ mode: 'live' }, services);

async function pressInMore(name, role) {
  await pressControl('More');
  await pressControl(name, role);
}

function performAccessibilityAction(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('manual corners', () => {
  it('can lie outside the frame, and survive a relaunch', async () => {
    const { services } = await openLiveCanvas();
    await pressInMore(/Paper corners/);

    // At the editing scale of 0.65, 39 points are 60 points of the full frame.
    await dragHandle('Top left corner', { x: -39, y: -39 });
    await relaunchApp(services);
    await resumeCanvas();

    expect(getMarkedCorners()[0]).toBe('-24.00,-8.00');
  });

  it('can be moved by a screen reader', async () => {
    const { readRecords } = await openLiveCanvas();
    await pressInMore(/Paper corners/);

    performAccessibilityAction('Top left corner', 'right');

    expect(readRecords().layer.manualCorners[0].x).toBeCloseTo(0.15);
  });

  it('are deleted by Automatic', async () => {
    const { readRecords } = await openCanvas({ mode: 'live', manualCorners: TILTED_SHEET_CORNERS });
    await pressInMore('Paper corners, By hand');

    await pressControl('Automatic');

    expect(readRecords().layer.manualCorners).toBeUndefined();
  });

  it('end the offer of Static', async () => {
    const { services } = await openLiveCanvas();
    await emitPose(services, null, 'lost');
    await advanceTime(3000);

    await pressControl('Set corners');
    await pressControl('Finish setting corners');
    await advanceTime(5000);

    expect(screen.queryByRole('button', { name: 'Switch to Static' })).not.toBeOnTheScreen();
  });
});

it('puts the page’s top left corner on the opposite corner after Turn sheet', async () => {
  await openLiveCanvas();

  await pressInMore('Turn sheet');

  expect(getMarkedCorners()[0]).toBe('276.00,340.00');
});

describe('magnification', () => {
  /** Doubles the fingers' distance about the point (100, 100), and twists them by 90°. */
  const PINCH = [
    { from: { x: 70, y: 60 }, to: { x: 160, y: 20 } },
    { from: { x: 130, y: 140 }, to: { x: 40, y: 180 } },
  ];

  it('scales the camera and the overlay about a pinch on a locked guide', async () => {
    await openLiveCanvas();
    await pressControl('Lock', 'switch');

    await performGesture(PINCH);

    expect(getMarkedCorners()[0]).toBe('-28.00,4.00');
    expect(screen.getByTestId('zoomed-frame').props.jestAnimatedStyle.value.transform).toEqual([
      { translateX: expect.closeTo(50) },
      { translateY: expect.closeTo(100) },
      { scale: expect.closeTo(2) },
    ]);
  });

  it('works by button', async () => {
    await openLiveCanvas();

    await pressInMore('Magnify');
    await pressControl('Move left');

    expect(getMarkedCorners()[0]).toBe('-3.00,-96.00');
  });

  it('ends when the guide is unlocked', async () => {
    await openLiveCanvas();
    await pressControl('Lock', 'switch');
    await performGesture(PINCH);

    await pressControl('Lock', 'switch');

    expect(getMarkedCorners()[0]).toBe('36.00,52.00');
  });
});

describe('hint', () => {
  const queryHint = () => screen.queryByText('Steady the phone, or add some light.');

  async function interruptTracking(services, durationMs) {
    await emitPose(services, TILTED_SHEET_CORNERS, 'unstable');
    await advanceTime(durationMs);
    await emitPose(services, TILTED_SHEET_CORNERS, 'tracking');
  }

  it('does not appear for brief interruptions', async () => {
    const { services } = await openLiveCanvas();

    await interruptTracking(services, 1000);
    await interruptTracking(services, 1000);

    expect(queryHint()).not.toBeOnTheScreen();
  });

  it('stays readable when tracking resumes just after it appears', async () => {
    const { services } = await openLiveCanvas();

    await interruptTracking(services, 1300);
    await advanceTime(3000);

    expect(queryHint()).toBeOnTheScreen();
  });

  it('does not return soon after it has gone', async () => {
    const { services } = await openLiveCanvas();
    await interruptTracking(services, 1300);
    await advanceTime(4000);

    await interruptTracking(services, 1300);

    expect(queryHint()).not.toBeOnTheScreen();
  });
});

describe('camera settings', () => {
  it.each([
    ['Torch', 'isTorchEnabled'],
    ['Hold focus', 'isFocusLocked'],
  ])('pass %s to the preview as %s', async (name, propName) => {
    const { services } = await openLiveCanvas();

    await pressInMore(name, 'switch');

    expect(services.camera.getPreviewProps()[propName]).toBe(true);
  });

  it('omit Hold focus when the camera lacks it', async () => {
    await openLiveCanvas(
      createTestServices({ camera: { ...createScriptedCamera(), canLockFocus: false } }),
    );

    await pressControl('More');

    expect(screen.queryByRole('switch', { name: 'Hold focus' })).not.toBeOnTheScreen();
  });
});

describe('guide appearance', () => {
  const getStrokeProps = () =>
    screen.UNSAFE_root.findAll(
      ({ props }) =>
        props.testID === 'guide-path' && props.fill === 'none' && props.jestAnimatedProps,
    )[0].props;

  it('is light on black paper', async () => {
    await openLiveCanvas();
    await pressInMore('Guide colour and weight');

    await pressControl('Black', 'radio');

    expect(getStrokeProps().stroke).toBe('#6FE0FF');
  });

  it('has wider strokes when Bold', async () => {
    await openLiveCanvas();
    await pressInMore('Guide colour and weight');
    const regularWidth = getStrokeProps().jestAnimatedProps.value.strokeWidth;

    await pressControl('Bold', 'radio');

    expect(getStrokeProps().jestAnimatedProps.value.strokeWidth / regularWidth).toBeCloseTo(1.8);
  });
});

describe('setup picture', () => {
  const queryPicture = () => screen.queryByRole('img', { name: /tall glass/ });

  it('opens on the first use of Live only', async () => {
    const services = await resumeDraftFixture({ draftStep: 'canvas', mode: 'live' });
    await pressControl('Got it');

    await relaunchApp(services);
    await pressControl(/Resume/);

    expect(queryPicture()).not.toBeOnTheScreen();
  });

  it('reopens from More', async () => {
    await openLiveCanvas();

    await pressInMore('How to prop your phone');

    expect(queryPicture()).toBeOnTheScreen();
  });
});

describe('folded controls', () => {
  it('ignore a drag over the stage', async () => {
    const { readRecords } = await openLiveCanvas();
    await pressControl('Fold controls away');

    await performGesture([{ from: { x: 150, y: 200 }, to: { x: 220, y: 260 } }]);

    expect(readRecords().guideParams.transform).toMatchObject({ tx: 0, ty: 0 });
  });

  it('leave one button, which ignores a tap', async () => {
    await openLiveCanvas();
    await pressControl('Fold controls away');

    await pressControl('Show controls');

    expect(screen.getAllByRole('button')).toHaveLength(1);
  });

  it('return when a screen reader activates that button', async () => {
    await openLiveCanvas();
    await pressControl('Fold controls away');

    performAccessibilityAction('Show controls', 'activate');

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });
});
