import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useCanvas, useSessionStore } from './canvas-context';
import { LiveStage } from './live/live-stage';
import { SessionNotices } from './session/session-notices';
import { StaticStage } from './stage/static-stage';

/** The area between the header and the controls. */
export function CanvasStage() {
  const { stageStore } = useCanvas();
  const mode = useSessionStore((state) => state.mode);
  const { size, onLayout } = useLayoutSize();

  useLayoutEffect(() => stageStore.setState({ stageSize: size }), [stageStore, size]);

  return (
    <View testID="canvas-stage" onLayout={onLayout} style={styles.stage}>
      {mode === 'live' ? <LiveStage /> : <StaticStage />}
      <SessionNotices />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
