import { act, screen } from '@testing-library/react-native';
import { createScriptedCamera } from '../../../../dev/camera/scripted-camera';
import { TILTED_SHEET_CORNERS } from '../../../../dev/camera/scripted-tracker';
import {
  emitPose,
  getMarkedCorners,
  layOutStage,
  openCanvas,
  setAppStatus,
} from '../../../../test/canvas-steps';
import { advanceTime, pressControl } from '../../../../test/render-app';
import { createTestServices } from '../../../../test/services/test-services';

async function openLiveCanvas(cameraOptions = {}) {
  const services = createTestServices({ camera: createScriptedCamera(cameraOptions) });
  const canvas = await openCanvas({ mode: 'live' }, services);
  await advanceTime();
  return canvas;
}

const queryStaticOffer = () => screen.queryByRole('button', { name: 'Switch to Static' });
const isCameraOn = (services) => services.camera.getPreviewProps() !== null;

it.each([
  [
    '3:4',
    { width: 300, height: 400 },
    ['36.00,52.00', '243.00,40.00', '276.00,340.00', '39.00,356.00'],
  ],
  [
    'tall',
    { width: 390, height: 700 },
    ['46.80,67.60', '315.90,52.00', '358.80,442.00', '50.70,462.80'],
  ],
  [
    'wide',
    { width: 320, height: 200 },
    ['18.00,26.00', '121.50,20.00', '138.00,170.00', '19.50,178.00'],
  ],
])(
  'draws the corner marks on the tracked corners in a %s stage',
  async (_, stageSize, expectedCorners) => {
    await openLiveCanvas();

    await layOutStage(stageSize);

    expect(getMarkedCorners()).toEqual(expectedCorners);
  },
);

it('shows the current tracking status', async () => {
  const { services } = await openLiveCanvas();
  expect(screen.getByText('Tracking')).toBeOnTheScreen();

  await emitPose(services, TILTED_SHEET_CORNERS, 'unstable');
  await advanceTime(700);
  expect(screen.getByText('Unstable')).toBeOnTheScreen();

  await emitPose(services, null, 'lost');
  expect(screen.getByText('Lost')).toBeOnTheScreen();
});

describe('offer of Static', () => {
  async function loseSheet(services, durationMs) {
    await emitPose(services, TILTED_SHEET_CORNERS, 'tracking');
    await emitPose(services, null, 'lost');
    await advanceTime(durationMs);
  }

  it('appears only after three unbroken seconds of Lost', async () => {
    const { services } = await openLiveCanvas();

    await loseSheet(services, 2900);
    await loseSheet(services, 2900);
    expect(queryStaticOffer()).not.toBeOnTheScreen();

    await advanceTime(100);
    expect(queryStaticOffer()).toBeOnTheScreen();
  });

  it('switches the mode and keeps the guide', async () => {
    const { services, readRecords } = await openLiveCanvas();
    await pressControl('Mirror', 'switch');
    await loseSheet(services, 3000);

    await pressControl('Switch to Static');

    expect(readRecords()).toMatchObject({
      layer: { mode: 'static' },
      guideParams: { transform: { mirrored: true } },
    });
    expect(isCameraOn(services)).toBe(false);
  });

  it('does not return once dismissed', async () => {
    const { services } = await openLiveCanvas();
    await loseSheet(services, 3000);

    await pressControl('Dismiss');
    await loseSheet(services, 5000);

    expect(queryStaticOffer()).not.toBeOnTheScreen();
  });
});

describe('camera', () => {
  it.each([
    ['a call', 'inactive'],
    ['a locked screen', 'background'],
  ])('stops during %s and then restarts', async (_, appStatus) => {
    const { services } = await openLiveCanvas();

    await setAppStatus(services, appStatus);
    expect(isCameraOn(services)).toBe(false);

    await setAppStatus(services, 'active');
    expect(isCameraOn(services)).toBe(true);
  });

  it('stops beneath Reflection', async () => {
    const { services } = await openLiveCanvas();

    await pressControl('Done');

    expect(isCameraOn(services)).toBe(false);
  });

  it('offers Static when its permission is denied', async () => {
    const { readRecords } = await openLiveCanvas({ permissionAfterRequest: 'denied' });

    await pressControl('Use Static');

    expect(readRecords().layer.mode).toBe('static');
  });

  it('starts after its permission is granted in the system settings', async () => {
    const { services } = await openLiveCanvas({ permission: 'blocked' });
    await pressControl('Open Settings');

    await setAppStatus(services, 'background');
    services.camera.setPermission('granted');
    await setAppStatus(services, 'active');

    expect(isCameraOn(services)).toBe(true);
  });

  it('explains a permission that was revoked in the background', async () => {
    const { services } = await openLiveCanvas();

    await setAppStatus(services, 'background');
    services.camera.setPermission('blocked');
    await setAppStatus(services, 'active');

    expect(screen.getByText('Live needs the camera')).toBeOnTheScreen();
    expect(isCameraOn(services)).toBe(false);
  });

  it('restarts on return from a call that made it fail', async () => {
    const { services } = await openLiveCanvas();
    act(() => services.camera.failPreview());

    await setAppStatus(services, 'inactive');
    await setAppStatus(services, 'active');

    expect(isCameraOn(services)).toBe(true);
  });

  it('restarts on request after a failure', async () => {
    const { services } = await openLiveCanvas();
    act(() => services.camera.failPreview());
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();

    await pressControl('Try again');

    expect(isCameraOn(services)).toBe(true);
  });

  it.each([
    ['granted', 'live'],
    ['denied', 'static'],
  ])(
    'with its permission %s, choosing Live in More saves the mode %s',
    async (permissionAfterRequest, expectedMode) => {
      const camera = createScriptedCamera({ permissionAfterRequest });
      const { readRecords } = await openCanvas({}, createTestServices({ camera }));

      await pressControl('More');
      await pressControl('Live', 'radio');

      expect(readRecords().layer.mode).toBe(expectedMode);
    },
  );
});
