import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitAspect } from '@/lib/geometry/quad';
import type { Point, Size } from '@/models/geometry';
import type { GuideTransform } from '@/models/guide';
import { DURATIONS_MS } from '@/styles/tokens';
import { INITIAL_ZOOM, MIN_ZOOM_SCALE, panZoom, scaleZoom, type Zoom } from '../utils/zoom';

/** The change of scale for a button press or a double tap. */
const ZOOM_STEP_FACTOR = 2;
/** A button press pans by this part of the viewport. */
const PAN_STEP_FRACTION = 0.3;
/** In points. A touch that travels further is a pan. */
const MAX_TAP_DISTANCE = 16;

export type ZoomControl = ReturnType<typeof useZoom>;

/** Zooms and pans a sheet in a viewport, by gesture or by button. */
export function useZoom(viewportSize: Size, paperAspect: number) {
  const zoom = useSharedValue(INITIAL_ZOOM);
  // The zoom after the last gesture, or at the end of the running animation.
  const [targetZoom, setTargetZoom] = useState(INITIAL_ZOOM);
  const layout = { viewportSize, sheetSize: fitAspect(paperAspect, viewportSize) };
  const center = { x: viewportSize.width / 2, y: viewportSize.height / 2 };
  // The width is zero until the viewport has been measured.
  const sheetWidth = Math.max(layout.sheetSize.width, 1);

  const transform = useDerivedValue((): GuideTransform => {
    const { x, y, scale } = zoom.get();
    return { tx: x / sheetWidth, ty: y / sheetWidth, scale, rotation: 0, mirrored: false };
  });

  function animateZoom(nextZoom: Zoom): void {
    setTargetZoom(nextZoom);
    zoom.set(withTiming(nextZoom, { duration: DURATIONS_MS.medium }));
  }

  function toggleZoom(focus: Point): void {
    const isZoomed = targetZoom.scale > MIN_ZOOM_SCALE;
    animateZoom(isZoomed ? INITIAL_ZOOM : scaleZoom(targetZoom, ZOOM_STEP_FACTOR, focus, layout));
  }

  /** Shows the part of the sheet that lies in `direction`. */
  function panView(direction: Point): void {
    const offset = {
      x: -direction.x * viewportSize.width * PAN_STEP_FRACTION,
      y: -direction.y * viewportSize.height * PAN_STEP_FRACTION,
    };
    animateZoom(panZoom(targetZoom, offset, layout));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, layout));
    })
    .onEnd(() => scheduleOnRN(setTargetZoom, zoom.get()));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, layout));
    })
    .onEnd(() => scheduleOnRN(setTargetZoom, zoom.get()));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(toggleZoom);

  return {
    transform,
    scale: targetZoom.scale,
    sheetSize: layout.sheetSize,
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    increaseZoom: () => animateZoom(scaleZoom(targetZoom, ZOOM_STEP_FACTOR, center, layout)),
    decreaseZoom: () => animateZoom(scaleZoom(targetZoom, 1 / ZOOM_STEP_FACTOR, center, layout)),
    panView,
  };
}
