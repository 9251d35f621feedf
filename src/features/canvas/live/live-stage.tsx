import { useEffect } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CAMERA_FRAME_ASPECT } from '@/services/camera/camera';
import { useSetting } from '@/store/stores';
import { CANVAS_COLORS } from '@/styles/canvas-colors';
import { PreviousLayerOverlay } from '../alignment/previous-layer-overlay';
import { useCanvas } from '../canvas-context';
import { GuideOverlay } from '../stage/guide-overlay';
import { Viewport } from '../stage/viewport';
import { CameraProblemNotice } from './camera-problem-notice';
import { CornerMarks } from './corner-marks';
import { StaticOfferBanner } from './static-offer-banner';
import { TrackingCamera } from './tracking-camera';
import { useCameraStatus } from './use-camera-status';
import { ZoomedFrame } from './zoomed-frame';

const STROKE_SCALES = { fine: 0.6, regular: 1, bold: 1.8 };

export function LiveStage() {
  const { previousLayer, controlsStore } = useCanvas();
  const { cameraStatus, reportFailure, retryCamera } = useCameraStatus();
  const paperTone = useSetting('paperTone');
  const guideWeight = useSetting('guideWeight');
  const shouldShowSetup = !useSetting('hasSeenCameraSetup') && cameraStatus === 'on';

  useEffect(() => {
    if (shouldShowSetup) controlsStore.getState().openSheet('cameraSetup');
  }, [controlsStore, shouldShowSetup]);

  if (cameraStatus !== 'on' && cameraStatus !== 'off') {
    return <CameraProblemNotice problem={cameraStatus} onRetry={retryCamera} />;
  }

  return (
    <>
      <Viewport aspect={CAMERA_FRAME_ASPECT}>
        <View style={styles.frame}>
          <ZoomedFrame>
            {cameraStatus === 'on' && <TrackingCamera onError={reportFailure} />}
          </ZoomedFrame>
          {previousLayer && <PreviousLayerOverlay layer={previousLayer} />}
          <GuideOverlay
            color={CANVAS_COLORS.liveGuide[paperTone]}
            strokeScale={STROKE_SCALES[guideWeight]}
          />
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
