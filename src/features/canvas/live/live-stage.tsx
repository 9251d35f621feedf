import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CAMERA_FRAME_ASPECT } from '@/services/camera/camera';
import { CANVAS_COLORS } from '@/styles/canvas-colors';
import { useCanvas } from '../canvas-context';
import { GuideOverlay } from '../stage/guide-overlay';
import { useGuideGestureTarget } from '../stage/use-guide-gesture-target';
import { Viewport } from '../stage/viewport';
import { CameraProblemNotice } from './camera-problem-notice';
import { CornerMarks } from './corner-marks';
import { StaticOfferBanner } from './static-offer-banner';
import { TrackingCamera } from './tracking-camera';
import { useCameraStatus } from './use-camera-status';

/** Keeps the stage's sheet on the live store's corners, without a React render. */
function useLiveSheetCorners(): void {
  const { liveStore, stageStore } = useCanvas();

  useLayoutEffect(() => {
    stageStore.setState({ sheetCorners: liveStore.getState().sheetCorners });
    return liveStore.subscribe(({ sheetCorners }, previousState) => {
      if (sheetCorners !== previousState.sheetCorners) stageStore.setState({ sheetCorners });
    });
  }, [liveStore, stageStore]);
}

export function LiveStage() {
  const { cameraStatus, reportFailure, retryCamera } = useCameraStatus();
  const gestureTarget = useGuideGestureTarget();
  useLiveSheetCorners();

  if (cameraStatus !== 'on' && cameraStatus !== 'off') {
    return <CameraProblemNotice problem={cameraStatus} onRetry={retryCamera} />;
  }

  return (
    <>
      <Viewport aspect={CAMERA_FRAME_ASPECT} gestureTarget={gestureTarget}>
        <View style={styles.frame}>
          {cameraStatus === 'on' && <TrackingCamera onError={reportFailure} />}
          <GuideOverlay color={CANVAS_COLORS.liveGuide} />
          <CornerMarks />
        </View>
      </Viewport>
      <StaticOfferBanner />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: theme.colors.cardBackground },
}));
