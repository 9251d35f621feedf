import { createRectangleQuad } from '@/lib/geometry/quad';
import { createLiveStore } from './live-store';

const A_SERIES_ASPECT = 210 / 297;
const UPRIGHT_SHEET = createRectangleQuad({ x: 0.2, y: 0.2 }, { width: 0.56, height: 0.6 });

const shiftCorners = (corners, shift) => corners.map((_, index) => corners[(index + shift) % 4]);

/** Returns `UPRIGHT_SHEET` rotated clockwise about the centre of a 3:4 frame. */
function rotateSheet(degrees) {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return UPRIGHT_SHEET.map((corner) => {
    const x = (corner.x - 0.5) * 3;
    const y = (corner.y - 0.5) * 4;
    return { x: (cosine * x - sine * y) / 3 + 0.5, y: (sine * x + cosine * y) / 4 + 0.5 };
  });
}

/** Each pose is `[corners, status]`. Returns the page's corners after the last one. */
function applyPoses(poses, paperAspect = A_SERIES_ASPECT) {
  const store = createLiveStore({ page: { paperAspect }, layer: {} }, jest.fn());
  for (const [corners, status] of poses) store.getState().applyPose(corners, status);
  return store.getState().sheetCorners;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('centres a page of the right shape in the frame before any pose', () => {
  const [topLeft, , bottomRight] = applyPoses([[null, 'lost']], 1);

  expect(topLeft).toEqual({ x: expect.closeTo(0.07), y: expect.closeTo(0.1775) });
  expect(bottomRight).toEqual({ x: expect.closeTo(0.93), y: expect.closeTo(0.8225) });
});

it.each([0, 1, 2, 3])('shows the page upright when the tracker starts at corner %d', (shift) => {
  expect(applyPoses([[shiftCorners(UPRIGHT_SHEET, shift), 'tracking']])).toEqual(UPRIGHT_SHEET);
});

it('maps the long side of a portrait page to the long side of a sideways sheet', () => {
  expect(applyPoses([[shiftCorners(rotateSheet(80), 3), 'tracking']])).toEqual(rotateSheet(80));
});

it('shows a landscape page upright on a sideways sheet', () => {
  const corners = applyPoses([[rotateSheet(80), 'tracking']], 1 / A_SERIES_ASPECT);

  expect(corners).toEqual(shiftCorners(rotateSheet(80), 3));
});

it('follows a sheet that is turned upside down', () => {
  const poses = [0, 30, 60, 90, 120, 150, 180].map((degrees) => [rotateSheet(degrees), 'tracking']);

  expect(applyPoses(poses)).toEqual(rotateSheet(180));
});

it('takes the corner order nearest to the last pose after a loss', () => {
  const poses = [60, 90, 120, 150].map((degrees) => [rotateSheet(degrees), 'tracking']);

  const corners = applyPoses([
    ...poses,
    [null, 'lost'],
    [shiftCorners(rotateSheet(170), 2), 'tracking'],
  ]);

  expect(corners).toEqual(rotateSheet(170));
});

it.each(['unstable', 'lost'])('holds the last pose while %s', (status) => {
  expect(
    applyPoses([
      [UPRIGHT_SHEET, 'tracking'],
      [rotateSheet(20), status],
    ]),
  ).toEqual(UPRIGHT_SHEET);
});

it('ignores a movement of less than a pixel', () => {
  expect(
    applyPoses([
      [UPRIGHT_SHEET, 'tracking'],
      [rotateSheet(0.02), 'tracking'],
    ]),
  ).toEqual(UPRIGHT_SHEET);
});

function createStoreFixture(layer = {}, paperAspect = A_SERIES_ASPECT) {
  const saveDraft = jest.fn();
  const { getState } = createLiveStore({ page: { paperAspect }, layer }, saveDraft);
  return { getState, saveDraft };
}

describe('debouncedStatus', () => {
  const FRAME_INTERVAL_MS = 66;

  /** Each run is `[status, frameCount]`. Returns the values that `debouncedStatus` takes, in order. */
  function getStatusChanges(...runs) {
    const store = createLiveStore({ page: { paperAspect: A_SERIES_ASPECT }, layer: {} }, jest.fn());
    const changes = [];
    store.subscribe(({ debouncedStatus }, previousState) => {
      if (debouncedStatus !== previousState.debouncedStatus) changes.push(debouncedStatus);
    });
    for (const status of runs.flatMap(([value, frameCount]) => Array(frameCount).fill(value))) {
      store.getState().applyPose(status === 'lost' ? null : UPRIGHT_SHEET, status);
      jest.advanceTimersByTime(FRAME_INTERVAL_MS);
    }
    return changes;
  }

  it('ignores one unstable frame', () => {
    const changes = getStatusChanges(['tracking', 15], ['unstable', 1], ['tracking', 15]);

    expect(changes).toEqual(['tracking']);
  });

  it('ignores one tracking frame', () => {
    const changes = getStatusChanges(['unstable', 15], ['tracking', 1], ['unstable', 15]);

    expect(changes).toEqual(['unstable']);
  });

  it('follows a status that lasts a second', () => {
    const changes = getStatusChanges(['tracking', 15], ['unstable', 15], ['tracking', 15]);

    expect(changes).toEqual(['tracking', 'unstable', 'tracking']);
  });

  it('follows a loss and a recovery at once', () => {
    const changes = getStatusChanges(
      ['tracking', 1],
      ['unstable', 9],
      ['lost', 1],
      ['tracking', 1],
    );

    expect(changes).toEqual(['tracking', 'lost', 'tracking']);
  });
});

describe('manual corners', () => {
  it('are not moved by a pose', () => {
    const { getState } = createStoreFixture({ manualCorners: UPRIGHT_SHEET });

    getState().applyPose(rotateSheet(20), 'tracking');

    expect(getState().sheetCorners).toEqual(UPRIGHT_SHEET);
  });

  it('are replaced by the first pose after a redetection', () => {
    const { getState } = createStoreFixture({ manualCorners: UPRIGHT_SHEET });

    getState().redetectSheet();
    getState().applyPose(rotateSheet(20), 'tracking');

    expect(getState().sheetCorners).toEqual(rotateSheet(20));
  });
});

describe('offer of Static in a resumed draft', () => {
  it('stays dismissed', () => {
    const { getState, saveDraft } = createStoreFixture();
    getState().dismissStaticOffer();

    const resumedStore = createStoreFixture(saveDraft.mock.lastCall[0]);

    expect(resumedStore.getState().isStaticOfferDismissed).toBe(true);
  });

  it('is dismissed when corners were set manually', () => {
    const { getState, saveDraft } = createStoreFixture();
    getState().setManualCorners(UPRIGHT_SHEET);
    getState().saveManualCorners();

    const resumedStore = createStoreFixture(saveDraft.mock.lastCall[0]);

    expect(resumedStore.getState().isStaticOfferDismissed).toBe(true);
  });
});

describe('turnSheet', () => {
  const SQUARE_SHEET = createRectangleQuad({ x: 0.1, y: 0.2 }, { width: 0.8, height: 0.6 });

  it.each([
    ['a half turn on an oblong sheet', UPRIGHT_SHEET, A_SERIES_ASPECT, 2],
    ['a quarter turn on a square sheet', SQUARE_SHEET, 1, 1],
    ['a quarter turn of a page that lies across its sheet', UPRIGHT_SHEET, 1 / A_SERIES_ASPECT, 1],
  ])('saves %s', (_, manualCorners, paperAspect, expectedShift) => {
    const { getState, saveDraft } = createStoreFixture({ manualCorners }, paperAspect);

    getState().turnSheet();

    expect(saveDraft.mock.lastCall[0].manualCorners).toEqual(
      shiftCorners(manualCorners, expectedShift),
    );
  });

  it('persists through a loss of the sheet', () => {
    const { getState } = createStoreFixture();
    getState().applyPose(UPRIGHT_SHEET, 'tracking');

    getState().turnSheet();
    getState().applyPose(null, 'lost');
    getState().applyPose(rotateSheet(10), 'tracking');

    expect(getState().sheetCorners).toEqual(shiftCorners(rotateSheet(10), 2));
  });
});
